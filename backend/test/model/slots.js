// Times and instant booking as the model states them, by brute force.
import { addDays, addHours, instantAt, wallClock, weekdayOf } from '@towfolk/domain/dates';
import {
  declineRequests,
  isBooked,
  isStayFree,
  listOccupiedDays,
  listOutTrips,
  listTripsOn,
  mapUnavailableDays,
  TIME_ZONE,
} from './rules.js';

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

export function booksInstantly({ renter, listing, stay, options }, world) {
  const recentCancellations = world.trips.filter(
    (trip) =>
      trip.renter === renter &&
      trip.isInstant &&
      trip.renterCancelledAt > addHours(world.now, -30 * 24),
  );
  return (
    getSchedule(listing).instantBook &&
    !options.isDelivered &&
    findTripTimes(world, listing, stay)?.startsAt >= addHours(world.now, 2) &&
    listOutTrips(world, listing).length === 0 &&
    recentCancellations.length < 2
  );
}

/** Declines the requests and changes that ask for any day or minute of `trip`. */
export function declineOverlapping(world, trip) {
  const days = listOccupiedDays(trip);
  const overlaps = (stay) =>
    overlapsInTime(stay, trip) || listOccupiedDays(stay).some((day) => days.includes(day));
  declineRequests(
    listTripsOn(world, trip.listing).filter((other) => overlaps(other.change ?? other)),
  );
}

export const getPickupTime = ({ startsAt }) => wallClock(startsAt, TIME_ZONE).time;

/** Whether all that `change`, a stay with its times, adds to `trip` is free, past days included. */
export function isChangeFree(world, trip, change) {
  const otherTrips = listTripsOn(world, trip.listing).filter((other) => other !== trip);
  const unavailable = mapUnavailableDays(
    { ...world, trips: otherTrips },
    trip.listing,
    change.startDate,
  );
  for (const day of listOccupiedDays(trip)) delete unavailable[day];
  return (
    listOccupiedDays(change).every((day) => !unavailable[day]) &&
    unavailable[change.endDate] !== 'owner' &&
    !otherTrips.some((other) => isBooked(other) && overlapsInTime(other, change))
  );
}

/** `trip`'s pickup time and the last free return on other dates, or undefined if there is none. */
export function findChangeTimes(world, trip, stay) {
  const schedule = getSchedule(trip.listing);
  const pickupTime = getPickupTime(trip);
  const startsAt = instantAt(stay.startDate, pickupTime, TIME_ZONE);
  const isPickupOffered =
    stay.startDate === trip.startDate ||
    (startsAt >= world.now && listTimes(schedule, stay.startDate).includes(pickupTime));
  if (stay.endDate < stay.startDate || !isPickupOffered) return undefined;
  const dueAt = listDueInstants(schedule, stay, pickupTime).findLast(
    (instant) =>
      instant >= world.now && isChangeFree(world, trip, { ...stay, startsAt, dueAt: instant }),
  );
  if (!dueAt) return undefined;
  const due = wallClock(dueAt, TIME_ZONE);
  return { startsAt, dueAt, returnTime: due.day === stay.endDate ? due.time : null };
}
