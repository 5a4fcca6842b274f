import { addDays } from '@towfolk/domain/dates';
import { checkoutPath, fillCard, paymentSheet } from '../support/checkout.js';
import { signInAsLead, watchLedger } from '../support/ledger.js';
import { publishListing } from '../support/listings.js';
import { checkScreen } from '../support/screenCheck.js';
import { checkSheet } from '../support/sheetCheck.js';
import { expect, press, shown, test } from '../support/test.js';
import { movesOf } from '../support/trips.js';

const pickTime = (page, groupName, time) =>
  page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name: time, exact: true })
    .click();

test('a host sets hours for every trailer, and a renter books one instantly at 1 PM and extends it', async ({
  signUp,
  openApp,
  devConsole,
  servers,
}) => {
  const readLedgerChanges = await watchLedger(await signInAsLead(servers));
  const [owner, renter] = [await signUp({ name: 'Olivia Hart' }), await signUp()];
  const [listing, otherListing] = [await publishListing(owner), await publishListing(owner)];

  const hostPage = await openApp({ as: owner, path: `/host/listings/${listing.id}` });
  await hostPage.getByRole('button', { name: /^Pickup hours/ }).click();
  await shown(hostPage, 'Weekly hours').click();
  await hostPage.getByRole('button', { name: /^Monday/ }).click();
  await pickTime(hostPage, 'From', '7 AM');
  await checkScreen(hostPage, 'editor-hours');
  await press(hostPage, 'Use daily');
  await press(hostPage, 'Apply to all my trailers');
  await press(hostPage, 'Use them for all');
  await press(hostPage, 'Done');
  await expect(shown(hostPage, 'Daily 7 AM – 6 PM')).toBeVisible();
  expect((await owner.get(`/listings/${otherListing.id}`)).handoverHours).toHaveLength(7);

  await hostPage.getByRole('button', { name: /^Instant book/ }).click();
  await hostPage.getByRole('switch').click();
  await checkScreen(hostPage, 'editor-instant-book');
  await press(hostPage, 'Save changes');
  await expect(shown(hostPage, 'Changes saved.')).toBeVisible();

  const stay = { startDate: addDays(listing.today, 10), endDate: addDays(listing.today, 13) };
  const page = await openApp({ as: renter, path: checkoutPath(listing, stay) });
  await pickTime(page, 'Pickup time', '1 PM');
  await expect(shown(page, 'Back by 1 PM')).toBeVisible();
  await checkScreen(page, 'checkout-instant');
  await press(page, 'Change return time');
  await checkSheet(page, /^Return on/, 'checkout-return-time');
  await press(page, 'Continue to payment');
  await fillCard(page);
  await press(paymentSheet(page), 'Book now');
  await expect(page).toHaveURL(/\/trips\//);

  const [booking] = (await renter.get('/bookings')).items;
  expect(booking).toMatchObject({ status: 'accepted', pickupTime: '13:00', returnTime: '13:00' });
  expect(await movesOf(devConsole, booking)).toEqual(['authorize 13200', 'capture 13200']);

  await press(page, 'Extend this trip');
  await page.getByRole('radio', { name: /^\+1 day/ }).click();
  await checkScreen(page, 'trip-extend');
  await press(page, 'Extend for $44.00');
  await expect(shown(page, 'It’s yours until')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await owner.get(`/bookings/${booking.id}`)).toMatchObject({
    endDate: addDays(stay.endDate, 1),
    returnTime: '13:00',
    totalCents: 176_00,
    payouts: [{ amountCents: 120_00 }, { amountCents: 40_00 }],
  });
  expect((await movesOf(devConsole, booking)).slice(2)).toEqual(['authorize 4400', 'capture 4400']);
  expect(await readLedgerChanges()).toEqual({
    gateway: 176_00,
    owner_payable: -160_00,
    service_fee_income: -16_00,
  });
});
