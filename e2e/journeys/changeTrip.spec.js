import { addDays } from '@towfolk/domain/dates';
import { pickDates, pickDay } from '../support/calendar.js';
import { handOver } from '../support/inspections.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';
import { acceptedTrip, movesOf } from '../support/trips.js';

const DAILY_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  from: '08:00',
  to: '18:00',
}));

const openDates = (page) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: /\d days$/ })
    .click();

test('a renter moves and shortens a trip, and the host accepts in the conversation', async ({
  signUp,
  openApp,
  devConsole,
}) => {
  const { renter, owner, listing, booking } = await acceptedTrip(signUp);
  await owner.patch(`/listings/${listing.id}`, { handoverHours: DAILY_HOURS });
  const stay = { startDate: addDays(booking.startDate, 2), endDate: addDays(booking.endDate, 1) };

  const page = await openApp({ as: renter, path: `/trips/${booking.id}` });
  await press(page, 'More');
  await shown(page, 'Change dates or times').click();
  await openDates(page);
  await pickDates(page, stay);
  await page
    .getByRole('radiogroup', { name: 'Pickup time' })
    .getByRole('radio', { name: '10 AM' })
    .click();
  await expect(shown(page, 'You get $69.00 back')).toBeVisible();
  await checkScreen(page, 'trip-change');
  await page.getByRole('button', { name: /^Ask / }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'trip-change-waiting');

  const hostPage = await openApp({ as: owner, path: `/conversations/${booking.conversationId}` });
  await expect(shown(hostPage, 'you earn $40.00 less')).toBeVisible();
  await checkScreen(hostPage, 'conversation-change');
  await press(hostPage, 'Accept');
  await expect(shown(hostPage, 'Trip changed')).toBeVisible();

  await expect(page.getByRole('button', { name: 'Withdraw change' })).toBeHidden();
  expect(await renter.get(`/bookings/${booking.id}`)).toMatchObject({
    ...stay,
    pickupTime: '10:00',
  });
  await expect.poll(() => movesOf(devConsole, booking)).toContain('refund 6900');
});

test('a host declines an extension from “Needs you now”, and the renter reads why', async ({
  signUp,
  openApp,
}) => {
  const trip = await acceptedTrip(signUp);
  const { renter, owner, booking } = trip;
  await handOver(trip, 'pickup');

  const page = await openApp({ as: renter, path: `/trips/${booking.id}` });
  await press(page, 'Extend this trip');
  await press(page, 'Another date or time');
  await openDates(page);
  await pickDay(
    page.getByRole('dialog', { name: 'Choose your return day' }),
    addDays(booking.endDate, 4),
  );
  await page.getByRole('button', { name: /^Ask .*\$276\.00/ }).click();

  const hostPage = await openApp({ as: owner, path: '/host' });
  await shown(hostPage, 'asks for a change').click();
  await expect(shown(hostPage, 'you earn $160.00 more')).toBeVisible();
  await expect(hostPage).toHaveURL(/\/host$/);
  await checkScreen(hostPage, 'host-change-answer');
  await press(hostPage, 'Decline');
  await shown(hostPage, 'Not available').click();
  await press(hostPage, 'Decline change');
  await expect(shown(page, 'those dates.” Your trip stays as booked.')).toBeVisible();
});
