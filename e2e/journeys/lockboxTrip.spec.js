import { HOUR_MS } from '@towfolk/domain/dates';
import { inspectionPath, recordInspection, recordOnScreen } from '../support/inspections.js';
import { signInAsLead, watchLedger } from '../support/ledger.js';
import { publishListing } from '../support/listings.js';
import { checkScreen, DESKTOP_VIEWPORTS } from '../support/screenCheck.js';
import { checkSheet } from '../support/sheetCheck.js';
import { createSignal, savedOn } from '../support/signal.js';
import { goTo } from '../support/staff.js';
import { expect, press, shown, supplyPhotos, test } from '../support/test.js';
import { acceptedTrip, addPayoutAccount, movesOf } from '../support/trips.js';

const ACCESS_CODE = '4821#';

const openPath = (page, path) => page.goto(new URL(path, page.url()).href);

test('a lockbox trip is returned late, billed and paid', async ({
  signUp,
  openApp,
  openOffice,
  devConsole,
  servers,
}) => {
  const owner = await signUp({ name: 'Olivia Hart' });
  await addPayoutAccount(owner);
  const listing = await publishListing(owner);
  const ownerPage = await openApp({ as: owner, path: `/host/listings/${listing.id}` });

  await test.step('the host turns on self-service and lists a fee', async () => {
    await ownerPage.getByRole('button', { name: 'Self-service' }).click();
    await ownerPage.getByRole('switch', { name: 'Offer self-service' }).click();
    await ownerPage.getByLabel('Access code').fill(ACCESS_CODE);
    await checkScreen(ownerPage, 'editor-self-service');
    await press(ownerPage, 'Save changes');
    await ownerPage.getByRole('button', { name: 'Fees after a trip' }).click();
    await press(ownerPage, 'Cleaning');
    await ownerPage.getByLabel('Price').fill('49.99');
    await checkScreen(ownerPage, 'editor-fees');
    await press(ownerPage, 'Save changes');
    await expect(ownerPage.getByRole('button', { name: /^Fees/ })).toContainText('Cleaning');
  });

  const renter = await signUp({ name: 'Lou Bexley' });
  const signal = createSignal(servers);
  const renterPage = await openApp({
    as: renter,
    path: `/trailers/${listing.id}`,
    prepare: signal.prepare,
  });
  await renterPage.getByRole('button', { name: 'Possible fees' }).click();
  await expect(shown(renterPage, '$49.99')).toBeVisible();
  await checkSheet(renterPage, 'Possible fees', 'fee-list');

  const { booking } = await acceptedTrip(signUp, { owner, renter, listing });
  const tripPath = `/trips/${booking.id}`;
  const advanceTo = async (instant, hoursAfter = 0) =>
    devConsole.advanceHours(
      (Date.parse(instant) - Date.parse(await devConsole.advanceHours(0))) / HOUR_MS + hoursAfter,
    );

  await test.step('the renter opens the code, and keeps it without signal', async () => {
    await advanceTo(booking.startsAt);
    await openPath(renterPage, tripPath);
    await press(renterPage, 'Open the access code');
    await press(renterPage.getByRole('dialog'), 'Show the code');
    await expect.poll(() => savedOn(renterPage)).toContain(ACCESS_CODE);
    await signal.lose();
    await renterPage.reload();
    await expect(shown(renterPage, ACCESS_CODE)).toBeVisible();
    await checkScreen(renterPage, 'trip-access-code');
    signal.regain();
  });

  await test.step('the host’s silence confirms the pickup, and a return 25 hours late', async () => {
    await recordInspection(renter, booking, 'pickup');
    await advanceTo(booking.dueAt, 25);
    await openPath(renterPage, inspectionPath(booking, 'return'));
    await recordOnScreen(renterPage);
    await expect(shown(renterPage, 'You don’t have to wait here.')).toBeVisible();
    await devConsole.advanceHours(12);
    await expect(shown(renterPage, /^Confirmed automatically$/)).toBeVisible();
  });

  await test.step('the host bills both late days and the fee', async () => {
    await openPath(ownerPage, '/host');
    await ownerPage.getByRole('button', { name: 'Bill Lou B. for late days?' }).click();
    await ownerPage.getByRole('checkbox', { name: 'Cleaning' }).click();
    await press(ownerPage, 'Add photos');
    await supplyPhotos(ownerPage, () => press(ownerPage, 'Choose from library'));
    await expect(ownerPage.getByRole('button', { name: 'Review and send' })).toBeEnabled();
    await checkScreen(ownerPage, 'bill-form');
    await press(ownerPage, 'Review and send');
    await press(ownerPage, 'Send bill');
    await expect(shown(ownerPage, 'You billed Lou B. $187.99')).toBeVisible();
  });

  await test.step('the renter disputes it', async () => {
    await openPath(renterPage, tripPath);
    await press(renterPage, 'Pay or dispute');
    await expect(renterPage.getByRole('button', { name: 'Pay the bill' })).toBeVisible();
    await checkScreen(renterPage, 'bill');
    await press(renterPage, 'Dispute');
    await renterPage.getByLabel('What’s wrong with it?').fill('I hosed it out.');
    await press(renterPage, 'Send to support');
    await expect(shown(ownerPage, 'I hosed it out.')).toBeVisible();
  });

  const lead = await signInAsLead(servers);
  const readLedgerChanges = await watchLedger(lead);

  await test.step('an agent upholds one late day and the fee', async () => {
    const office = await openOffice({ as: lead });
    await goTo(office, 'Bills');
    const row = office.getByRole('row', { name: 'Lou Bexley' });
    await expect(row).toContainText('$187.99');
    await checkScreen(office, 'office-bills', DESKTOP_VIEWPORTS);
    await row.getByRole('link').first().click();
    await expect(office.getByRole('region', { name: 'Host’s bill' })).toContainText(
      'I hosed it out.',
    );
    await checkScreen(office, 'office-bill', DESKTOP_VIEWPORTS);
    await press(office, 'Decide bill');
    await office.getByLabel('Late days that stand').selectOption('1');
    await office.getByLabel('Reason').fill('The second day had barely begun. The photo shows mud.');
    await press(office, 'Send decision');
    await expect(shown(ownerPage, 'The bill is paid')).toBeVisible();
  });

  await test.step('the ledger and the gateway agree to the cent', async () => {
    expect(await readLedgerChanges()).toEqual({
      gateway: 118_99,
      owner_payable: -89_99,
      coverage_income: -25_00,
      service_fee_income: -4_00,
    });
    await devConsole.advanceHours(24);
    expect(await movesOf(devConsole, booking)).toEqual([
      ...['authorize 20700', 'capture 20700', 'payout 12000'],
      ...['authorize 11899', 'capture 11899', 'payout 8999'],
    ]);
  });
});
