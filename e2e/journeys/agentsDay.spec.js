import { recordInspection } from '../support/inspections.js';
import { completeIdChecklist, goTo, openInQueue } from '../support/staff.js';
import { expect, press, test } from '../support/test.js';
import { acceptedTrip, movesOf, requestedTrip } from '../support/trips.js';

async function giveReason(office, reason, confirm) {
  await office.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await press(office, confirm);
  await expect(office.getByRole('dialog')).toHaveCount(0);
}

test('a name that changes during an ID check has to be checked again', async ({
  signUp,
  openOffice,
}) => {
  const person = await signUp({ name: 'Ida Vance', verified: false });
  const [frontPhotoId, selfiePhotoId] = await person.uploadPhotos('id', 2);
  await person.post('/verification', { frontPhotoId, selfiePhotoId });
  const office = await openOffice();
  await openInQueue(office, 'ID checks', 'Ida Vance');
  await completeIdChecklist(office, 'Ida Vance');

  // The name changes at the worst moment: after the agent has pressed Approve.
  await office.route('**/approve', async (route) => {
    await person.patch('/me', { name: 'Mallory Stone' });
    await route.continue();
  });
  await press(office, 'Approve');
  await expect(office.getByLabel('The name on the ID is Mallory Stone')).not.toBeChecked();
  await expect(office.getByRole('button', { name: 'Approve' })).toBeDisabled();

  await press(office, 'Reject');
  await press(office, 'Name differs');
  await press(office, 'Reject ID');
  await expect(office.getByText('We told Mallory Stone what to correct.')).toBeVisible();
  expect((await person.get('/me')).idRejectReason).toContain('The name on your ID differs');
});

test('an agent acts on a report, and undoes it from the look-up', async ({
  signUp,
  openOffice,
}) => {
  const owner = await signUp({ name: 'Rex Dunmore' });
  const { renter, listing, booking } = await requestedTrip(signUp, { owner });
  await renter.post('/reports', { listingId: listing.id, reason: 'unsafe' });
  const office = await openOffice();

  await openInQueue(office, 'Reports', 'The trailer is unsafe');
  await press(office, 'Take down');
  await giveReason(office, 'The axle is cracked.', 'Take listing down');
  await press(office, 'Suspend');
  await giveReason(office, 'You hid a cracked axle.', 'Suspend account');
  await press(office, 'Close report');
  await giveReason(office, 'Took it down.', 'Close the report');
  expect((await renter.get(`/bookings/${booking.id}`)).status).toBe('declined');
  expect((await owner.get('/me')).suspensionReason).toBe('You hid a cracked axle.');

  await goTo(office, 'Look up');
  await office.getByRole('searchbox').fill('dunmore, rex');
  await expect(office.getByRole('row')).toContainText(['Standing', 'Suspended']);
  await expect(office.getByRole('row')).toHaveCount(2);
  await office.getByRole('link', { name: 'Rex Dunmore' }).click();
  await press(office, 'Reinstate');
  await giveReason(office, 'Thanks for the repair photos.', 'Reinstate account');
  await office.getByRole('region', { name: 'Listings' }).getByRole('link').click();
  await press(office, 'Restore');
  await giveReason(office, 'The new axle looks good.', 'Restore listing');
  expect((await owner.post(`/listings/${listing.id}/publish`)).status).toBe('active');
});

test('an agent gets stuck trips moving', async ({ signUp, openOffice, devConsole }) => {
  const silent = await acceptedTrip(signUp, { renter: await signUp({ name: 'Stu Kendrick' }) });
  const noShow = await acceptedTrip(signUp, { renter: silent.renter, owner: silent.owner });
  const { photoIds } = await recordInspection(silent.renter, silent.booking, 'pickup');
  await devConsole.advanceHours(15 * 24);
  const office = await openOffice();

  await goTo(office, 'Look up');
  await office.getByRole('link', { name: 'Stu Kendrick' }).click();
  await office.getByRole('link', { name: 'Unconfirmed pickup' }).click();
  await expect(office.getByRole('region', { name: 'Awaiting pickup' })).toBeVisible();
  await recordInspection(silent.renter, silent.booking, 'pickup', { photoIds, notes: 'A dent.' });
  await press(office, 'I’ve read the changes');
  await press(office, 'Confirm for the host');
  await giveReason(office, 'The owner confirmed by phone.', 'Confirm the pickup');
  await press(office, 'Trailer never came back');
  await giveReason(office, 'The renter can’t be reached.', 'Open dispute');
  await office.getByRole('region', { name: 'Trip', exact: true }).getByRole('link').click();
  await expect(office.getByText('Awaiting answer')).toBeVisible();

  await office.goto(`trips/${noShow.booking.id}`);
  await press(office, 'Refund');
  await office.getByLabel('Amount').fill('7');
  await giveReason(office, 'For the wasted drive.', 'Send refund');
  await press(office, 'Cancel trip');
  await office.getByRole('radio', { name: '(host)' }).check();
  await expect(office.getByText('The renter gets $200.00 back')).toBeVisible();
  await giveReason(office, 'The owner never showed up.', 'Cancel the trip');
  expect((await movesOf(devConsole, noShow.booking)).slice(2)).toEqual([
    'refund 700',
    'refund 20000',
  ]);
});
