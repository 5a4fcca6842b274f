import { openCheckout, payForRequest } from '../support/checkout.js';
import { expect, shown, test } from '../support/test.js';
import { movesOf } from '../support/trips.js';

test('5. Price breakdown: $40 for 3 days with Premium shows $120 + $75 + $12 = $207', async ({
  signUp,
  openApp,
  devConsole,
}) => {
  const { page, renter } = await openCheckout({ signUp, openApp });
  await page.getByRole('radio', { name: 'Premium' }).click();

  const line = (label) => shown(page, label).locator('..');
  await expect(line('$40 × 3 days')).toContainText('$120.00');
  await expect(line('Premium coverage')).toContainText('$75.00');
  await expect(line('Service fee')).toContainText('$12.00');
  await expect(line(/^Total$/)).toContainText('$207.00');

  await payForRequest(page);
  await expect(line('On hold')).toContainText('$207.00');
  const [booking] = (await renter.get('/bookings')).items;
  expect(await movesOf(devConsole, booking)).toEqual(['authorize 20700']);
});
