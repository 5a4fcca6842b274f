import { photographSides } from '../support/inspections.js';
import { expect, press, shown, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

test('7. Pickup inspection: three photos are rejected with "4 photos required"', async ({
  signUp,
  openApp,
}) => {
  const { renter, booking } = await acceptedTrip(signUp);
  const page = await openApp({ as: renter, path: `/trips/${booking.id}` });
  await press(page, 'Start pickup inspection');
  await photographSides(page, ['front', 'rear', 'left']);
  await press(page, 'Submit and confirm');
  await expect(shown(page, '4 photos required')).toBeVisible();
  await expect(shown(page, 'Still to take: right.')).toBeVisible();

  const photoIds = await renter.uploadPhotos('inspection', 3);
  const direct = renter.post('/inspections', { bookingId: booking.id, kind: 'pickup', photoIds });
  await expect(direct).rejects.toThrow('4 photos required');
  expect((await renter.get(`/inspections?bookingId=${booking.id}`)).items).toEqual([]);
});
