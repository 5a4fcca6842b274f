/** Validation issues as `{ 'card.number': message }`, with the first message of each field. */
export function fieldErrors(issues) {
  const messages = new Map();
  for (const { path = [], message } of issues) {
    const field = path.join('.');
    if (field && !messages.has(field)) messages.set(field, message);
  }
  return Object.fromEntries(messages);
}
