import { expect, shown, test } from '../support/test.js';
import { movesOf, requestedTrip } from '../support/trips.js';

test('6. Expiry: a request unanswered for 24 h is expired and its authorization void', async ({
  signUp,
  openApp,
  devConsole,
}) => {
  const { renter, booking } = await requestedTrip(signUp);
  await devConsole.advanceHours(23);
  const page = await openApp({ as: renter, path: `/trips/${booking.id}` });
  await expect(shown(page, 'Waiting for the host')).toBeVisible();

  await devConsole.advanceHours(1);
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await expect(shown(page, 'Hold released')).toBeVisible();
  expect(await movesOf(devConsole, booking)).toEqual(['authorize 20700', 'void 20700']);
});
