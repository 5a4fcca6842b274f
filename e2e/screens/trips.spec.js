import { addDays } from '@towfolk/domain/dates';
import { checkoutPath } from '../support/checkout.js';
import {
  handOver,
  inspectionPath,
  photographSides,
  recordInspection,
} from '../support/inspections.js';
import { publishListing } from '../support/listings.js';
import { signUp } from '../support/people.js';
import { checkScreen } from '../support/screenCheck.js';
import { checkSheet } from '../support/sheetCheck.js';
import { expect, press, shown, test } from '../support/test.js';
import { requestTrip } from '../support/trips.js';

let renter;
let owner;

test.beforeAll(async ({ servers }) => {
  renter = await signUp(servers, { name: 'Sam Rivera' });
  owner = await signUp(servers, { name: 'Olivia Hart' });
});

const createRequestedBooking = async () => requestTrip(renter, await publishListing(owner));

async function createAcceptedBooking() {
  const { id } = await createRequestedBooking();
  return owner.post(`/bookings/${id}/accept`);
}

test('checkout and the payment sheet', async ({ openApp }) => {
  const listing = await publishListing(owner);
  const stay = { startDate: addDays(listing.today, 10), endDate: addDays(listing.today, 13) };
  const page = await openApp({ as: renter, path: checkoutPath(listing, stay) });
  await page.getByRole('radio', { name: 'Premium' }).click();
  await checkScreen(page, 'checkout');
  await press(page, 'Continue to payment');
  await checkSheet(page, 'Payment', 'checkout-payment');
});

test('Trips and its role sheet', async ({ openApp }) => {
  await createAcceptedBooking();
  const page = await openApp({ as: renter, path: '/trips' });
  await expect(page.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  await checkScreen(page, 'trips');
  await press(page, 'Show: All trips');
  await checkSheet(page, 'Show', 'trips-role');
});

test('a request as its owner sees it, and the decline sheet', async ({ openApp }) => {
  const { id } = await createRequestedBooking();
  const page = await openApp({ as: owner, path: `/trips/${id}` });
  await expect(shown(page, 'left to answer')).toBeVisible();
  await checkScreen(page, 'trip-requested');
  await press(page, 'Decline');
  await checkSheet(page, 'Decline this request?', 'trip-decline');
});

test('an accepted trip as its renter sees it, and the cancellation sheet', async ({ openApp }) => {
  const { id } = await createAcceptedBooking();
  const page = await openApp({ as: renter, path: `/trips/${id}` });
  await expect(shown(page, 'Directions')).toBeVisible();
  await checkScreen(page, 'trip-accepted');
  await press(page, 'Cancel trip');
  await checkSheet(page, 'Cancel this trip?', 'trip-cancel');
});

test('the sheet that takes Cancel’s place during the pickup', async ({ openApp }) => {
  const booking = await createAcceptedBooking();
  await recordInspection(renter, booking, 'pickup');
  const page = await openApp({ as: renter, path: `/trips/${booking.id}` });
  await press(page, 'I didn’t take it');
  await checkSheet(page, 'Didn’t take the trailer?', 'trip-deny-pickup');
});

test('a pickup inspection in draft, and the photo menu', async ({ openApp }) => {
  const booking = await createAcceptedBooking();
  const page = await openApp({ as: renter, path: inspectionPath(booking, 'pickup') });
  await photographSides(page, ['front']);
  await checkScreen(page, 'inspection-draft');
  await press(page, 'Change the front photo');
  await checkSheet(page, 'Front photo', 'inspection-photo-menu');
});

test('a return inspection to confirm', async ({ openApp }) => {
  const booking = await createAcceptedBooking();
  await handOver({ booking, renter, owner }, 'pickup');
  await recordInspection(owner, booking, 'return', { notes: 'New scuff on the left fender.' });
  const page = await openApp({ as: renter, path: inspectionPath(booking, 'return') });
  await expect(shown(page, 'Before and after')).toBeVisible();
  await checkScreen(page, 'inspection-report');
});

test('a return that is rewritten while the host reads it', async ({ openApp }) => {
  const booking = await createAcceptedBooking();
  await handOver({ booking, renter, owner }, 'pickup');
  const admission = { notes: 'I broke the left light.' };
  const { photoIds } = await recordInspection(renter, booking, 'return', admission);
  const page = await openApp({ as: owner, path: inspectionPath(booking, 'return') });
  await expect(shown(page, admission.notes)).toBeVisible();
  await recordInspection(renter, booking, 'return', { photoIds, notes: 'All good.' });

  await expect(shown(page, 'Sam R. just changed this record')).toBeVisible();
  await checkScreen(page, 'inspection-changed');
  await press(page, 'See what changed');
  await checkSheet(page, 'What changed', 'inspection-changes');
  await press(page, 'It isn’t back');
  await checkSheet(page, 'Your trailer isn’t back?', 'inspection-not-returned');
});
