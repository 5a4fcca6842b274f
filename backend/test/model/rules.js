// The rules as the model states them. They import nothing from domain/trips, so that a mistake
// there can't agree with itself.
import { addDays, addHours, daysBetween, listDays } from '@towfolk/domain/dates';

export const TIME_ZONE = 'America/Chicago';
export const ROLES = ['renter', 'owner'];

export const isUnderWay = ({ status }) =>
  ['accepted', 'active', 'returned', 'disputed'].includes(status);
export const isOpen = (trip) => trip.status === 'requested' || isUnderWay(trip);
export const isBooked = (trip) => isUnderWay(trip) || trip.status === 'completed';

export const isEligible = ({ isVerified, isSuspended }) => isVerified && !isSuspended;
export const isBookable = ({ status, owner }) => status === 'active' && isEligible(owner);

export const listOccupiedDays = ({ startDate, endDate }) =>
  listDays(startDate, Math.max(1, daysBetween(startDate, endDate)));

export const listTripsOn = (world, listing) =>
  world.trips.filter((trip) => trip.listing === listing);

export const listTripsOf = (world, person) =>
  world.trips.filter(({ renter, owner }) => renter === person || owner === person);

export const listRequests = (trips) => trips.filter(({ status }) => status === 'requested');

/** Also declines the open changes of `trips`. */
export function declineRequests(trips) {
  for (const trip of trips) trip.change = null;
  for (const request of listRequests(trips)) request.status = 'declined';
}

export const hasBegunPickup = (trip) =>
  trip.pickupWitnesses.has('renter') || Boolean(trip.isCodeOpened);

export const isTaken = (trip) =>
  trip.status === 'active' ||
  (trip.status === 'accepted' && trip.pickupWitnesses.has('renter') && !trip.isPickupDenied);

export const isOverdue = (trip, { now }) =>
  isTaken(trip) && !trip.inspections.return && now >= addHours(trip.dueAt, 1);

export const listOutTrips = (world, listing) =>
  listTripsOn(world, listing).filter(
    (trip) => isOverdue(trip, world) || (trip.status === 'disputed' && trip.lossCause),
  );

/** Maps each day from `firstDay` on that can't be had to 'owner' or 'booking'. */
export function mapUnavailableDays(world, listing, firstDay = world.today) {
  const outDays = listOutTrips(world, listing).length ? [world.today, addDays(world.today, 1)] : [];
  const bookedDays = listTripsOn(world, listing).filter(isBooked).flatMap(listOccupiedDays);
  const entries = [
    ...outDays.map((day) => [day, 'booking']),
    ...[...listing.blockedDays, ...listing.importedDays].map((day) => [day, 'owner']),
    ...bookedDays.map((day) => [day, 'booking']),
  ];
  return Object.fromEntries(entries.filter(([day]) => day >= firstDay));
}

export function isStayFree(world, listing, stay) {
  const unavailable = mapUnavailableDays(world, listing);
  return (
    listOccupiedDays(stay).every((day) => !unavailable[day]) &&
    unavailable[stay.endDate] !== 'owner'
  );
}

export function pickStay({ today, pick }) {
  const startDate = addDays(today, pick([0, 1, 1, 2, 3, 4]));
  return { startDate, endDate: addDays(startDate, pick([0, 1, 1, 2])) };
}

/** What the renter gets back and the owner keeps if `party` cancels now. */
export function priceCancellation(trip, party, { now }) {
  if (trip.status !== 'accepted') return { refundCents: 0, keptCents: 0 };
  const isShortNotice = trip.isChangedLate || now >= addHours(trip.startsAt, -48);
  const isLate = party === 'renter' && !trip.isFeeWaived && isShortNotice;
  const keptCents = isLate ? Math.floor(trip.subtotalCents / 2) : 0;
  const refundCents = Math.min(trip.totalCents - keptCents, trip.totalCents - trip.refundedCents);
  return { refundCents, keptCents };
}

export function cancelTrip(trip, party, world) {
  const { refundCents, keptCents } = priceCancellation(trip, party, world);
  trip.refundedCents += refundCents;
  trip.earnedCents = keptCents;
  trip.status = 'cancelled';
  if (party === 'renter') trip.renterCancelledAt = world.now;
}

export function completeTrip(trip, at) {
  trip.status = 'completed';
  trip.reviewBy = addHours(at, 14 * 24);
}
