import { say, threadOn, typeAndSend } from '../support/chat.js';
import { expect, shown, test } from '../support/test.js';
import { requestedTrip } from '../support/trips.js';

test('11. Offline messaging: a message is queued, then delivered when back online', async ({
  openApp,
  signUp,
  servers,
}) => {
  const { renter, owner, booking } = await requestedTrip(signUp);
  const path = `/conversations/${booking.conversationId}`;
  const delivered = async () =>
    (await owner.get(`${path}/messages`)).items.filter(({ senderId }) => senderId === renter.id);
  const page = await openApp({ as: renter, path });
  await expect(threadOn(page)).toContainText('requested');

  await page.context().setOffline(true);
  await expect(shown(page, 'You’re offline.')).toBeVisible();
  await typeAndSend(page, 'I’m at the gate');
  await expect(shown(page, /^Queued$/)).toBeVisible();
  await say(servers, owner, booking.conversationId, ['Are you close?']);
  expect(await delivered()).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, /^Sent$/)).toBeVisible();
  await expect(threadOn(page)).toContainText('Are you close?');
  expect(await delivered()).toMatchObject([{ text: 'I’m at the gate' }]);
});
