/** Starts counting on `page`. The returned function gives `{ tapCount, fieldCount }` so far. */
export async function trackInputEvents(page) {
  const state = await page.evaluateHandle(() => {
    const events = { tapCount: 0, editedFields: new Set() };
    globalThis.addEventListener('pointerdown', () => (events.tapCount += 1), true);
    globalThis.addEventListener(
      'input',
      ({ target }) => target.type !== 'file' && events.editedFields.add(target),
      true,
    );
    return events;
  });
  return () =>
    state.evaluate(({ tapCount, editedFields }) => ({ tapCount, fieldCount: editedFields.size }));
}
