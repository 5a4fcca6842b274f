import { threadOn, typeAndSend } from '../support/chat.js';
import { expect, shown, test } from '../support/test.js';
import { requestedTrip } from '../support/trips.js';

test('10. Contact masking: a phone number in a requested booking’s chat shows masked', async ({
  openApp,
  signUp,
}) => {
  const { renter, owner, listing, booking } = await requestedTrip(signUp);
  const renterApp = await openApp({ as: renter, path: `/trailers/${listing.id}/message` });
  const ownerApp = await openApp({ as: owner, path: '/inbox' });

  await typeAndSend(renterApp, 'Call me at (512) 555-0142');
  await expect(threadOn(renterApp)).toContainText('Call me at [phone hidden]');
  await expect(shown(renterApp, 'hidden until a booking is accepted')).toBeVisible();

  await expect(ownerApp.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
  await ownerApp.getByRole('button', { name: /^Sam R., 1 unread/ }).click();
  await expect(threadOn(ownerApp)).toContainText('Call me at [phone hidden]');
  await expect(ownerApp.getByText('555-0142')).toHaveCount(0);
  await expect(shown(renterApp, /^Read$/)).toBeVisible();

  await owner.post(`/bookings/${booking.id}/accept`);
  await expect(threadOn(renterApp)).toContainText('accepted');
  await typeAndSend(renterApp, 'It’s (512) 555-0142');
  await expect(threadOn(ownerApp)).toContainText('It’s (512) 555-0142');
});
