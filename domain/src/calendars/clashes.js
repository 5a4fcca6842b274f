import { occupiedDays } from '../trips/index.js';

const isInEvent = (event) => (day) => day >= event.firstDay && day <= event.lastDay;

/**
 * The booked days that an imported calendar has also taken.
 *
 * Another site may republish this listing's feed under its own UIDs, merged with adjacent events.
 * An event counts as such an echo of a trip, and not as a clash, if the trip `isExported`, the site
 * doesn't call the event a reservation, the event covers all of the trip's remaining days, and each
 * of its days is either a Towfolk day or was in the calendar before (`previous.days`).
 *
 * `events` are `{ firstDay, lastDay, isReservation }`, and `days` is their union.
 */
export function findClashDays({ events, days, previous, trips, exportedDays, today }) {
  const previousDays = new Set(previous.days);
  // Some sites add the return day to a stay.
  const ownDays = new Set([...exportedDays, ...trips.map(({ endDate }) => endDate)]);
  const newForeignDays = days.filter((day) => !previousDays.has(day) && !ownDays.has(day));

  return trips.flatMap((trip) => {
    const tripDays = occupiedDays(trip).filter((day) => day >= today);
    const isEcho = (event) =>
      trip.isExported &&
      !event.isReservation &&
      tripDays.every(isInEvent(event)) &&
      !newForeignDays.some(isInEvent(event));
    const clashingEvents = events
      .filter(({ firstDay, lastDay }) => firstDay <= tripDays.at(-1) && lastDay >= tripDays[0])
      .filter((event) => !isEcho(event));
    const isOngoingClash = (day) => previous.clashDays.includes(day) && days.includes(day);
    return tripDays.filter(
      (day) => isOngoingClash(day) || clashingEvents.some((event) => isInEvent(event)(day)),
    );
  });
}

/** The booked trips of a schedule that have a day in `clashDays`. */
export const findClashingTrips = (trips, clashDays) =>
  trips.filter(
    (trip) =>
      trip.status !== 'requested' && occupiedDays(trip).some((day) => clashDays.includes(day)),
  );
