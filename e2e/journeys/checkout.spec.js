import { addDays } from '@towfolk/domain/dates';
import { formatDay, formatShortDay } from '@towfolk/domain/format';
import { pickDay } from '../support/calendar.js';
import {
  checkoutPath,
  fillCard,
  openCheckout,
  payForRequest,
  paymentSheet,
} from '../support/checkout.js';
import { trackInputEvents } from '../support/inputEvents.js';
import { handOver } from '../support/inspections.js';
import { publishListing } from '../support/listings.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';
import { movesOf } from '../support/trips.js';

const isRequest = (request) => request.method() === 'POST' && request.url().endsWith('/bookings');

/** Cuts the connection of each booking request, after the server has acted on it or before. */
async function dropRequests(page, { delivered }) {
  await page.route('**/bookings', async (route) => {
    if (!isRequest(route.request())) return route.continue();
    if (delivered) await route.fetch();
    return route.abort();
  });
}

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Guam']) {
  test(`a day tapped in ${timezoneId} is that day on every screen`, async ({ signUp, openApp }) => {
    const listing = await publishListing(await signUp());
    const renter = await signUp();
    const day = addDays(listing.today, 4);
    const page = await openApp({ as: renter, path: checkoutPath(listing), timezoneId });
    await pickDay(page.getByRole('dialog'), day);
    await press(page, 'Save dates');
    await expect(shown(page, 'Times are local to Austin, TX.')).toBeVisible();
    await expect(shown(page, formatDay(day))).toBeVisible();

    await payForRequest(page);
    for (const time of [/^By midnight$/, /^9\sAM$/]) {
      await expect(shown(page, time).locator('..')).toContainText(formatDay(day));
    }
    await press(page, 'Back');
    await expect(shown(page, `${formatShortDay(day)} · 1 day`)).toBeVisible();
    expect((await renter.get('/bookings')).items).toMatchObject([{ startDate: day, endDate: day }]);
  });
}

test('lost requests, a lost reply and restarts end in one booking and one hold', async ({
  signUp,
  openApp,
  devConsole,
}) => {
  const { page, renter } = await openCheckout({ signUp, openApp });
  const sentIds = [];
  page.on('request', (request) => isRequest(request) && sentIds.push(request.postDataJSON().id));
  const failure = shown(paymentSheet(page), 'We can’t reach Towfolk.');

  await dropRequests(page, { delivered: false });
  await payForRequest(page);
  await expect(failure).toBeVisible();

  await page.reload();
  await dropRequests(page, { delivered: true });
  await payForRequest(page);
  await expect(shown(page, 'Your request went through')).toBeVisible();
  await press(page, 'View trip');
  await expect(shown(page, 'Waiting for the host')).toBeVisible();

  const [id] = sentIds;
  expect(sentIds).toEqual([id, id]);
  expect((await renter.get('/bookings')).items).toMatchObject([{ id }]);
  expect(await movesOf(devConsole, { id })).toEqual(['authorize 13200']);
});

test('a price raised during checkout is shown before anything is held', async ({
  signUp,
  openApp,
}) => {
  const { page, owner, renter, listing } = await openCheckout({ signUp, openApp });
  await expect(shown(page, '$132.00')).toBeVisible();
  await press(page, 'Continue to payment');
  await fillCard(page);
  await owner.patch(`/listings/${listing.id}`, { dayPriceCents: 50_00 });
  await press(page, 'Send request');
  await expect(paymentSheet(page).getByRole('alert')).toContainText('$165.00');
  await expect(shown(page, 'We hold $165.00')).toBeVisible();
  expect((await renter.get('/bookings')).items).toEqual([]);

  await press(page, 'Send request');
  await expect(shown(page, 'On hold').locator('..')).toContainText('$165.00');
});

test('a repeat booking takes at most six taps and no typing, and keeps its coverage', async ({
  signUp,
  openApp,
  devConsole,
}) => {
  const { page, owner, renter, listing } = await openCheckout({ signUp, openApp });
  await page.getByRole('radio', { name: 'Premium' }).click();
  await press(page, 'Continue to payment');
  await fillCard(page);
  await page.getByRole('checkbox', { name: 'Save this card' }).click();
  await press(page, 'Send request');
  await expect(shown(page, 'Waiting for the host')).toBeVisible();

  const [booking] = (await renter.get('/bookings')).items;
  await owner.post(`/bookings/${booking.id}/accept`);
  for (const kind of ['pickup', 'return']) await handOver({ owner, renter, booking }, kind);
  await owner.patch(`/listings/${listing.id}`, { weekPriceCents: 160_00 });
  await devConsole.advanceHours(49);
  expect((await renter.get(`/bookings/${booking.id}`)).actions).toContain('review');

  const readCounts = await trackInputEvents(page);
  await press(page, 'Book it again');
  const startDate = booking.endDate;
  const endDate = addDays(startDate, 8);
  for (const day of [startDate, endDate]) await pickDay(page.getByRole('dialog'), day);
  await press(page, 'Save dates');
  await expect(shown(page, 'Saves $120')).toBeVisible();
  await checkScreen(page, 'checkout-saved-card');
  await press(page, 'Send request · $420.00');
  await expect(shown(page, 'Waiting for the host')).toBeVisible();

  const { tapCount, fieldCount } = await readCounts();
  // Five, and one more if the calendar has to turn to the next month.
  expect(tapCount).toBeLessThanOrEqual(6);
  expect(fieldCount).toBe(0);
  const { items } = await renter.get('/bookings?when=upcoming');
  expect(items).toMatchObject([{ startDate, coverageTier: 'premium' }]);
});
