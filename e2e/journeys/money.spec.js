import { readFile } from 'node:fs/promises';
import { addDays } from '@towfolk/domain/dates';
import { DEV_LEAD_EMAIL } from '../../dev/logins.js';
import { checkoutPath } from '../support/checkout.js';
import { answerClaim, createReturnedTrip, reportDamage } from '../support/claims.js';
import { checkScreen, DESKTOP_VIEWPORTS } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

async function downloadText(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

test('a mistyped award is warned about, lowered by a lead, paid and receipted', async ({
  signUp,
  openApp,
  openOffice,
}) => {
  const trip = await createReturnedTrip(signUp, { coverageTier: 'none', saveCard: true });
  const { renter, listing, booking } = trip;
  await reportDamage(trip);
  await answerClaim(trip);
  const office = await openOffice({ email: DEV_LEAD_EMAIL, path: `trips/${booking.id}` });

  await test.step('Enter decides nothing, however often it is pressed', async () => {
    await press(office, 'Decide');
    await office.getByLabel('Reason').fill('The dent is new.');
    await office.getByLabel('Owed to the host').fill('14000');
    await office.keyboard.press('Enter');
    await expect(office.getByText('This is more than was claimed')).toBeVisible();
    await office.keyboard.press('Enter');
    await checkScreen(office, 'office-decision-review', DESKTOP_VIEWPORTS);
    expect((await renter.get(`/bookings/${booking.id}`)).status).toBe('disputed');
    await press(office, 'Send decision');
    await expect(office.getByText('The renter owes $14,000.00')).toBeVisible();
  });

  await test.step('the lead lowers the balance on the renter’s page', async () => {
    await office.goto(`people/${renter.id}`);
    await press(office, 'Lower');
    await office.getByLabel('New balance').fill('1,250.33');
    await office.getByLabel('Reason').fill('The award was mistyped.');
    await press(office, 'Review');
    await press(office, 'Lower the balance');
    await expect(office.getByText('Owes $1,250.33')).toBeVisible();
    await expect(office.getByRole('dialog')).toBeHidden();
    await checkScreen(office, 'office-balance', DESKTOP_VIEWPORTS);
  });

  const stay = { startDate: addDays(listing.today, 20), endDate: addDays(listing.today, 23) };
  const page = await openApp({ as: renter, path: checkoutPath(listing, stay) });

  await test.step('the renter pays it before the next checkout', async () => {
    await expect(shown(page, 'First, an unpaid balance')).toBeVisible();
    await checkScreen(page, 'checkout-balance');
    await press(page, 'Pay the balance');
    await press(page, 'Pay $1,250.33');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(shown(page, 'Send request · $132.00')).toBeVisible();
  });

  await test.step('the receipt has both charges', async () => {
    await page.goto(`/trips/${booking.id}/receipt`);
    await expect(shown(page, 'You paid').locator('..')).toContainText('$1,382.33');
    await checkScreen(page, 'receipt');
    await shown(page, 'Company and job reference').click();
    await page.getByLabel('Company name').fill('Peña Hauling');
    await press(page, 'Save');
    await expect(shown(page, 'Peña Hauling')).toBeVisible();
    expect(await downloadText(page, 'Download PDF')).toMatch(/^%PDF-/);
  });
});

test('a lead sets a tax rate, exports a month, and reads the ledger and the numbers', async ({
  signUp,
  openOffice,
}) => {
  await acceptedTrip(signUp);
  const office = await openOffice({ email: DEV_LEAD_EMAIL, path: 'tax' });
  await press(office, 'Add a state');
  // No other test lists a trailer in Vermont.
  await office.getByRole('combobox', { name: 'State' }).selectOption('VT');
  await office.getByLabel('Percent').fill('10 %');
  await expect(office.getByRole('dialog')).toContainText('$219.00');
  await checkScreen(office, 'office-tax-rate', DESKTOP_VIEWPORTS);
  await press(office, 'Save rate');
  await expect(office.getByRole('row', { name: 'VT' })).toContainText('10%');
  expect(await downloadText(office, 'Download CSV')).toContain('Tax owed (USD)');
  await checkScreen(office, 'office-tax', DESKTOP_VIEWPORTS);

  await office.getByRole('link', { name: 'Ledger' }).click();
  await expect(office.getByRole('row', { name: 'Money at the gateway' })).toBeVisible();
  await checkScreen(office, 'office-ledger', DESKTOP_VIEWPORTS);

  await office.getByRole('link', { name: 'Numbers' }).click();
  const cityLink = office.getByRole('link', { name: 'Austin, TX' });
  await expect(cityLink).toBeVisible();
  await checkScreen(office, 'office-numbers', DESKTOP_VIEWPORTS);
  await office.getByLabel('Coverage income by week').hover();
  await expect(office.getByRole('status').filter({ hasText: 'Week of' })).toContainText('Claims');
  await cityLink.click();
  await expect(office.getByRole('heading', { name: 'Numbers for Austin, TX' })).toBeVisible();
  expect(await downloadText(office, 'Download CSV')).toContain('"Austin, TX"');
});
