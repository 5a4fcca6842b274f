import { fillCard, openCheckout, payForRequest, paymentSheet } from '../support/checkout.js';
import { savedOn } from '../support/signal.js';
import { expect, press, shown, test } from '../support/test.js';
import { TEST_CARDS } from '../support/trips.js';

test('12. Declined card: the reason shows, no booking exists, and another card works', async ({
  signUp,
  openApp,
}) => {
  const { page, renter } = await openCheckout({ signUp, openApp });
  await payForRequest(page, TEST_CARDS.declined);
  await expect(paymentSheet(page).getByRole('alert')).toContainText('Your card was declined.');
  await expect(page).toHaveURL(/\/book\?/);
  expect((await renter.get('/bookings')).items).toEqual([]);

  await fillCard(page);
  await press(page, 'Send request');
  await expect(shown(page, 'Waiting for the host')).toBeVisible();
  expect((await renter.get('/bookings')).items).toHaveLength(1);
  expect(await savedOn(page)).not.toMatch(/(4242 ?){4}|4000 ?(0000 ?){2}/);
});
