import { handOver } from '../support/inspections.js';
import { checkScreen, DESKTOP_VIEWPORTS } from '../support/screenCheck.js';
import { signInAsAgent, sendDecision } from '../support/staff.js';
import { expect, press, shown, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

test('a renter found to have kept the trailer owes the whole award', async ({
  servers,
  signUp,
  devConsole,
  openOffice,
  openApp,
}) => {
  const day = await devConsole.daysFromToday(1);
  const trip = await acceptedTrip(signUp, { startDate: day, endDate: day });
  const { renter, booking } = trip;
  await handOver(trip, 'pickup');
  await devConsole.advanceHours(49);

  const office = await openOffice({
    as: await signInAsAgent(servers),
    path: `trips/${booking.id}`,
  });
  await press(office, 'Trailer never came back');
  await office.getByLabel('Reason').fill('No one can reach the renter.');
  await press(office, 'Open dispute');
  await expect(office.getByText('Awaiting answer')).toBeVisible();
  await renter.post(`/bookings/${booking.id}/claim/answer`, { text: 'I’m keeping it.' });
  await press(office, 'Decide');
  await office.getByLabel('Owed to the host').fill('3000');
  await office.getByLabel('The renter kept the trailer').check();
  await office.getByLabel('Reason').fill('The renter says so.');
  await checkScreen(office, 'office-kept-trailer', DESKTOP_VIEWPORTS);
  await sendDecision(office);

  const page = await openApp({ as: renter, path: `/trips/${booking.id}/claim` });
  await expect(shown(page, 'Pay the balance')).toBeVisible();
  await checkScreen(page, 'claim-kept-trailer');
});
