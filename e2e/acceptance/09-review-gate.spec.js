import { handOver } from '../support/inspections.js';
import { expect, press, shown, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

test('9. Review gate: an active booking has no review button', async ({
  signUp,
  openApp,
  devConsole,
}) => {
  const trip = await acceptedTrip(signUp);
  const { renter, owner, listing, booking } = trip;
  await handOver(trip, 'pickup');
  const page = await openApp({ as: renter, path: `/trips/${booking.id}` });
  const reviewButton = page.getByRole('button', { name: 'Write a review' });
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expect(reviewButton).toHaveCount(0);

  await handOver(trip, 'return');
  await expect(page.getByRole('button', { name: 'Report damage' })).toBeVisible();
  await expect(reviewButton).toHaveCount(0);

  await devConsole.advanceHours(48);
  await reviewButton.click();
  await page.getByRole('radio', { name: '4 stars, Good' }).click();
  await page.getByLabel('Your review').fill('Tracked straight at 65.');
  await press(page, 'Submit review');
  await expect(shown(page, 'Hidden until Olivia H. writes one too')).toBeVisible();

  await owner.post('/reviews', { bookingId: booking.id, stars: 5, text: 'Back early, and swept.' });
  await expect(shown(page, 'Back early, and swept.')).toBeVisible();
  await page.goto(`/trailers/${listing.id}`);
  await shown(page, 'Tracked straight at 65.').click();
  await expect(page.getByRole('img', { name: '4 stars: 1 review' })).toBeVisible();
});
