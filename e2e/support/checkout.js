import { press } from './phone.js';
import { TEST_CARDS } from './trips.js';

export const checkoutPath = (listing, stay) =>
  `/trailers/${listing.id}/book?${new URLSearchParams(stay)}`;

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
