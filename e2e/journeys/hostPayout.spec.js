import { readFile } from 'node:fs/promises';
import { addDays, HOUR_MS } from '@towfolk/domain/dates';
import { formatMonth } from '@towfolk/domain/format';
import { handOver } from '../support/inspections.js';
import { publishListing } from '../support/listings.js';
import { expect, press, shown, test } from '../support/test.js';
import { requestedTrip, TEST_BANK_ACCOUNTS } from '../support/trips.js';

test('a host accepts a request and sees its payout go from pending to paid in its month', async ({
  openApp,
  signUp,
  devConsole,
}) => {
  const owner = await signUp({ name: 'Olivia Hart' });
  const listing = await publishListing(owner);
  const page = await openApp({ as: owner, path: '/host' });
  const openTab = (name) => page.getByRole('tab', { name }).click();

  await page.getByRole('button', { name: /Add a payout account/ }).click();
  await page.getByLabel('Routing number').fill(TEST_BANK_ACCOUNTS.good.routingNumber);
  await page.getByLabel('Account number').fill(TEST_BANK_ACCOUNTS.good.accountNumber);
  await press(page, 'Save account');
  await expect(shown(page, 'ending in 6789')).toBeVisible();
  await press(page, 'Back');

  const trip = await requestedTrip(signUp, { owner, listing });
  await expect(page.getByRole('tab', { name: 'Host, 1 new' })).toBeVisible();
  await openTab('Requests 1');
  await press(page, 'Accept');
  await expect(shown(page, 'No requests waiting')).toBeVisible();

  const payday = addDays(trip.booking.startDate, 1);
  await openTab('Payouts');
  await page
    .getByRole('button', { name: new RegExp(`^${formatMonth(payday)} .*120 on the way`) })
    .click();
  await expect(shown(page, 'Pending')).toBeVisible();

  await handOver(trip, 'pickup');
  const now = await devConsole.advanceHours(0);
  await devConsole.advanceHours(
    (Date.parse(trip.booking.startsAt) - Date.parse(now)) / HOUR_MS + 24,
  );
  await expect(shown(page, /^Paid$/)).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: `${formatMonth(payday)}, $120` })).toBeVisible();

  await press(page, 'Statement');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, payday.slice(0, 4)),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    new RegExp(`^${payday},.*,Paid,120.00,`, 'm'),
  );
});
