import { addDays, HOUR_MS } from '@towfolk/domain/dates';
import { pickDates } from '../support/calendar.js';
import { payForRequest } from '../support/checkout.js';
import { recordOnScreen } from '../support/inspections.js';
import { publishListing } from '../support/listings.js';
import { searchNear } from '../support/search.js';
import { approveId } from '../support/staff.js';
import { expect, press, shown, signInWithGoogle, test } from '../support/test.js';
import { addPayoutAccount, movesOf } from '../support/trips.js';
import { submitIdPhotos } from '../support/verification.js';

// Out of range of the other tests' trailers.
const FARGO = { lat: 46.88, lng: -96.79, address: '412 Elm St' };

test('a whole trip, from search to payout, with renter, owner and agent', async ({
  signUp,
  openApp,
  openOffice,
  devConsole,
}) => {
  test.slow();
  const owner = await signUp({ name: 'Olivia Hart' });
  await addPayoutAccount(owner);
  const listing = await publishListing(owner, FARGO);
  const ownerPage = await openApp({ as: owner, path: '/trips' });
  const renterPage = await openApp();
  const expectBothToSee = async (text) => {
    for (const page of [renterPage, ownerPage]) await expect(shown(page, text)).toBeVisible();
  };
  const advanceTo = async (instant) =>
    devConsole.advanceHours(
      (Date.parse(instant) - Date.parse(await devConsole.advanceHours(0))) / HOUR_MS,
    );

  async function handOverOnScreen(kind, recorder, reviewer, lookOver) {
    await press(recorder, `Start ${kind} inspection`);
    await recordOnScreen(recorder);
    await press(reviewer, `Review ${kind} inspection`);
    await lookOver?.();
    await press(reviewer, `Confirm ${kind}`);
    await expectBothToSee('Confirmed by both sides');
    for (const page of [recorder, reviewer]) await press(page, 'Done');
  }

  await test.step('a guest finds the trailer and signs up', async () => {
    await searchNear(renterPage, 'fargo', 'Fargo, ND');
    await press(renterPage, 'Add dates');
    const [startDate, endDate] = [3, 6].map((days) => addDays(listing.today, days));
    await pickDates(renterPage, { startDate, endDate });
    await shown(renterPage, listing.title).click();
    await press(renterPage, 'Request to book');
    await signInWithGoogle(renterPage, { name: 'Wendy Okafor', email: 'wendy@towfolk.test' });
    await renterPage.getByLabel('Mobile phone').fill('7015550188');
    await press(renterPage, 'Continue');
    await submitIdPhotos(renterPage);
  });

  await test.step('an agent approves the ID', async () =>
    approveId(await openOffice(), 'Wendy Okafor'));

  await test.step('the renter requests it', async () => {
    await renterPage.getByRole('radio', { name: 'Premium' }).click();
    await shown(renterPage, 'Add a note to the host').click();
    await renterPage.getByLabel('Note to the host').fill('Moving a riding mower.');
    await payForRequest(renterPage);
    await expect(shown(renterPage, '$207.00 is held on your card')).toBeVisible();
    await expect(shown(renterPage, FARGO.address)).toBeHidden();
  });
  const [booking] = (await owner.get('/bookings')).items;

  await test.step('the owner accepts', async () => {
    await shown(ownerPage, 'Needs your answer').click();
    await expect(shown(ownerPage, 'Moving a riding mower.')).toBeVisible();
    await press(ownerPage, 'Accept');
    await expect(shown(renterPage, FARGO.address)).toBeVisible();
    await expect(ownerPage.getByRole('button', { name: 'Call Wendy O.' })).toBeVisible();
  });

  await test.step('they inspect it out', async () => {
    await advanceTo(booking.startsAt);
    await handOverOnScreen('pickup', renterPage, ownerPage);
    await expectBothToSee(/^Active$/);
  });

  await test.step('they inspect it back', async () => {
    await advanceTo(booking.dueAt);
    await handOverOnScreen('return', ownerPage, renterPage, async () => {
      await press(renterPage, 'Left at pickup, from the camera');
      await press(renterPage, 'Next photo');
      await expect(shown(renterPage, 'Left at return')).toBeVisible();
      await press(renterPage, 'Close photos');
    });
    await expectBothToSee(/^Returned$/);
  });

  await test.step('it completes, and the owner has been paid', async () => {
    await devConsole.advanceHours(48);
    await expectBothToSee(/^Completed$/);
    await expectBothToSee('Write a review');
    await expect(shown(ownerPage, '$120.00 paid')).toBeVisible();
    expect(await movesOf(devConsole, booking)).toEqual([
      'authorize 20700',
      'capture 20700',
      'payout 12000',
    ]);
  });
});
