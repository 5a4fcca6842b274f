import { DAY_MS } from '../dates/index.js';

const PICKUP_NOTICE_MS = 2 * DAY_MS;

/** The viewer's rental that is under way, or else the first that starts within two days. */
export function findCurrentTrip(bookings, now) {
  const rentals = bookings
    .filter(({ role }) => role === 'renter')
    .sort((a, b) => new Date(a.startsAt) - new Date(b.startsAt));
  return (
    rentals.find(({ status }) => status === 'active') ??
    rentals.find(
      ({ status, startsAt }) =>
        status === 'accepted' && new Date(startsAt) - now <= PICKUP_NOTICE_MS,
    )
  );
}
