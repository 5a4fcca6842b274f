import { UNDER_WAY_STATUSES } from '../trips/index.js';

const isUnderWay = ({ status }) => UNDER_WAY_STATUSES.includes(status);

/**
 * A renter's `trips` with one trailer, earliest first, once `changed` has its new status. What is
 * written with no trip under way is masked until the next acceptance.
 */
export function applyTripChange(trips, changed) {
  const { requestMasked = true } = trips.find(({ id }) => id === changed.id) ?? {};
  const current = [
    ...trips.filter(({ id }) => id !== changed.id),
    { ...changed, requestMasked, reasonMasked: true },
  ].sort((a, b) => a.startDate.localeCompare(b.startDate));
  if (!current.some(isUnderWay)) return current;
  return current.map((trip) => ({ ...trip, requestMasked: false, reasonMasked: false }));
}

/** What a renter's trips with one trailer, earliest first, mean for their thread. */
export function threadStateFor(trips, lastChangedId) {
  const pinned = trips.find((trip) => isUnderWay(trip) || trip.status === 'requested');
  return {
    bookingId: pinned?.id ?? lastChangedId,
    tripUnderWay: trips.some(isUnderWay),
  };
}
