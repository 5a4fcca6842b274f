// Times and instant booking as the model states them, by brute force.
import { addDays, addHours, instantAt, weekdayOf } from '@towfolk/domain/dates';
import { isBooked, isStayFree, listOutTrips, listTripsOn } from './rules.js';

const TIME_ZONE = 'America/Chicago';
const DEFAULT_SCHEDULE = { handoverTime: '09:00', handoverHours: [], instantBook: false };

const HALF_HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0')).flatMap(
  (hour) => [`${hour}:00`, `${hour}:30`],
);

export const getSchedule = (listing) => ({ ...DEFAULT_SCHEDULE, ...listing.schedule });

export const overlapsInTime = (first, second) =>
  first.startsAt < second.dueAt && second.startsAt < first.dueAt;

function listTimes({ handoverHours, handoverTime }, day) {
  if (handoverHours.length === 0) return [handoverTime];
  return HALF_HOURS.filter((time) =>
    handoverHours.some(
      ({ weekday, from, to }) => weekday === weekdayOf(day) && from <= time && time <= to,
    ),
  );
}

function listDueInstants(schedule, { startDate, endDate }, pickupTime) {
  const times = listTimes(schedule, endDate);
  const isOffered = (time) =>
    startDate === endDate
      ? time > pickupTime
      : !times.some((other) => pickupTime <= other && other < time);
  const instants = times.filter(isOffered).map((time) => instantAt(endDate, time, TIME_ZONE));
  const isDueAtMidnight = startDate === endDate && instants.length === 0;
  return isDueAtMidnight ? [instantAt(addDays(endDate, 1), '00:00', TIME_ZONE)] : instants;
}

/** The `{ startsAt, dueAt }` that a request for `stay` would get, or undefined if it is refused. */
export function findTripTimes(world, listing, stay) {
  if (!isStayFree(world, listing, stay)) return undefined;
  const schedule = getSchedule(listing);
  const bookedTrips = listTripsOn(world, listing).filter(isBooked);
  const options = listTimes(schedule, stay.startDate).flatMap((pickupTime) => {
    const startsAt = instantAt(stay.startDate, pickupTime, TIME_ZONE);
    if (startsAt < world.now && schedule.handoverHours.length > 0) return [];
    const times = listDueInstants(schedule, stay, pickupTime)
      .map((dueAt) => ({ startsAt, dueAt }))
      .findLast((range) => !bookedTrips.some((trip) => overlapsInTime(trip, range)));
    return times ? { pickupTime, times } : [];
  });
  const option = stay.pickupTime
    ? options.find(({ pickupTime }) => pickupTime === stay.pickupTime)
    : (options.find(({ pickupTime }) => pickupTime >= schedule.handoverTime) ?? options[0]);
  return option?.times;
}

export function booksInstantly({ renter, listing, stay }, world) {
  const recentCancellations = world.trips.filter(
    (trip) =>
      trip.renter === renter &&
      trip.isInstant &&
      trip.renterCancelledAt > addHours(world.now, -30 * 24),
  );
  return (
    getSchedule(listing).instantBook &&
    findTripTimes(world, listing, stay)?.startsAt >= addHours(world.now, 2) &&
    listOutTrips(world, listing).length === 0 &&
    recentCancellations.length < 2
  );
}
