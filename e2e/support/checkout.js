import { addDays } from '@towfolk/domain/dates';
import { publishListing } from './listings.js';
import { press } from './phone.js';
import { TEST_CARDS } from './trips.js';

export const checkoutPath = (listing, stay) =>
  `/trailers/${listing.id}/book?${new URLSearchParams(stay)}`;

/** A new $40 trailer, and a verified renter at its checkout for three days. */
export async function openCheckout({ signUp, openApp }) {
  const [owner, renter] = [await signUp({ name: 'Olivia Hart' }), await signUp()];
  const listing = await publishListing(owner);
  const stay = { startDate: addDays(listing.today, 10), endDate: addDays(listing.today, 13) };
  const page = await openApp({ as: renter, path: checkoutPath(listing, stay) });
  return { page, owner, renter, listing };
}

export const paymentSheet = (page) => page.getByRole('dialog', { name: 'Payment' });

export async function fillCard(page, { number, expMonth, expYear, cvc, zip } = TEST_CARDS.good) {
  const sheet = paymentSheet(page);
  await sheet.getByLabel('Card number').fill(number);
  await sheet.getByLabel('Expiry').fill(`${expMonth}/${expYear}`);
  await sheet.getByLabel('CVC').fill(cvc);
  await sheet.getByLabel('Billing ZIP').fill(zip);
}

/** From the checkout screen, through the payment sheet. */
export async function payForRequest(page, card) {
  await press(page, 'Continue to payment');
  await fillCard(page, card);
  await press(page, 'Send request');
}
