import { say, threadOn, typeAndSend } from '../support/chat.js';
import { AUSTIN } from '../support/listings.js';
import { createSignal, savedOn } from '../support/signal.js';
import { expect, press, shown, signInWithGoogle, supplyPhotos, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

const GATE_CODE = 'The gate code is 4471';

const lastMessage = async (person, { conversationId }) =>
  (await person.get(`/conversations/${conversationId}/messages`)).items[0];

test('after a cold start without signal, results, trips and threads are readable and a photo still goes out', async ({
  openApp,
  signUp,
  servers,
}) => {
  const { renter, owner, listing, booking } = await acceptedTrip(signUp);
  await say(servers, owner, booking.conversationId, [GATE_CODE, 'See you then']);
  const signal = createSignal(servers);
  const page = await openApp({
    as: renter,
    prepare: signal.prepare,
    permissions: ['geolocation'],
    geolocation: { latitude: AUSTIN.lat, longitude: AUSTIN.lng },
  });
  const firstResult = shown(page, '/day');
  await firstResult.click();
  await expect(shown(page, 'Message owner')).toBeVisible();
  await press(page, 'Back');
  // Neither the Trips tab nor the Inbox has been opened.
  for (const cachedText of [listing.description, booking.pickup.address, GATE_CODE]) {
    await expect.poll(() => savedOn(page)).toContain(cachedText);
  }

  await signal.lose();
  await page.goto('/');
  await expect(shown(page, 'You’re offline.')).toBeVisible();
  await firstResult.click();
  await expect(shown(page, 'Message owner')).toBeVisible();
  await page.goto(`/trips/${booking.id}`);
  await expect(shown(page, '1100 Congress Ave')).toBeVisible();
  await press(page, 'More');
  await expect(shown(page, '(512) 555-0142')).toBeVisible();
  await page.goto(`/conversations/${booking.conversationId}`);
  await expect(threadOn(page)).toContainText(GATE_CODE);

  await press(page, 'Add photos');
  await supplyPhotos(page, () => press(page, 'Choose from library'));
  await press(page, 'Send');
  await expect(shown(page, '1 item will send later')).toBeVisible();
  await page.goto('/outbox');
  await expect(shown(page, 'Message to Olivia H.')).toBeVisible();
  signal.regain();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await lastMessage(owner, booking)).toMatchObject({ photoId: expect.any(String) });
});

test('a queued message waits for its author, and signing out leaves nothing else behind', async ({
  openApp,
  signUp,
  servers,
}) => {
  const { renter, owner, booking } = await acceptedTrip(signUp);
  await say(servers, owner, booking.conversationId, [GATE_CODE]);
  const signal = createSignal(servers);
  const path = `/conversations/${booking.conversationId}`;
  const page = await openApp({ as: renter, path, prepare: signal.prepare });
  async function signOut() {
    await page.goto('/profile');
    await press(page, 'Sign out');
    await press(page.getByRole('dialog'), 'Sign out');
    await expect.poll(() => savedOn(page)).not.toContain(GATE_CODE);
  }

  await expect.poll(() => savedOn(page)).toContain(GATE_CODE);
  await signal.lose();
  await typeAndSend(page, 'Running late');
  await expect(shown(page, /^Queued$/)).toBeVisible();
  await signOut();
  signal.regain();
  await expect.poll(() => savedOn(page)).not.toContain(renter.token);
  await expect(renter.get('/me')).rejects.toThrow('401');

  // The owner may write in this thread, so only the app keeps the message from going out as theirs.
  await page.goto(path);
  await signInWithGoogle(page, owner);
  await typeAndSend(page, 'All set?');
  await expect.poll(async () => (await lastMessage(owner, booking)).text).toBe('All set?');
  await expect(threadOn(page)).not.toContainText('Running late');
  await signOut();

  await page.goto(path);
  await signInWithGoogle(page, renter);
  await expect
    .poll(() => lastMessage(owner, booking))
    .toMatchObject({ text: 'Running late', senderId: renter.id });
});
