import { addHours } from '../dates/index.js';
import { isCaptureBlocking, isPickupUnderWay, RESPONSE_HOURS } from '../trips/index.js';

export const CHANGE_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
  'unpaid',
];

/** How many of a trip's changes may end without an acceptance. */
export const MAX_UNACCEPTED_CHANGES = 30;

export const movesPickup = (change, booking) =>
  change.startsAt.getTime() !== booking.startsAt.getTime();

export const isExtension = (change, booking) =>
  !movesPickup(change, booking) && change.dueAt > booking.dueAt;

/** A later `dueAt` would erase a recorded return's late days, or charge `earlierLateDays` again. */
export const isChangeable = ({ status, returnRecordedAt, earlierLateDays, takedownReason }) =>
  (status === 'accepted' || status === 'active') &&
  !returnRecordedAt &&
  !earlierLateDays &&
  !takedownReason;

const isPickupRecorded = (booking) =>
  booking.status !== 'accepted' || isPickupUnderWay(booking) || booking.ownerRecordedPickup;

export const canMovePickup = (booking, now) => !isPickupRecorded(booking) && now < booking.startsAt;

export function getChangeDeadline(change, booking, now) {
  const pickupTimes = movesPickup(change, booking) ? [booking.startsAt, change.startsAt] : [];
  return new Date(Math.min(addHours(now, RESPONSE_HOURS), ...pickupTimes));
}

/** Whether Towfolk accepts `change` for the owner. */
export const isInstantChange = (change, booking, { listing, isBlocked, now }) =>
  listing.instantBook &&
  listing.status === 'active' &&
  !isBlocked &&
  now <= booking.dueAt &&
  isExtension(change, booking);

/** Why an open `change` has expired, whether or not that is stored yet, or null. */
export function findExpiryCause(change, booking, now) {
  if (now >= change.respondBy) return 'no_answer';
  if (booking.takedownReason) return 'listing_unavailable';
  if (!isChangeable(booking)) return 'trip_ended';
  if (movesPickup(change, booking) && isPickupRecorded(booking)) return 'picked_up';
  // An early return refunds nothing, so an active trip can't be shortened.
  return booking.status === 'active' && !isExtension(change, booking) ? 'picked_up' : null;
}

/** An instant change that wasn't paid may be sent again under its id, with another card. */
export const isRetryable = ({ isInstant, status }) => isInstant && status === 'unpaid';

export const CHANGE_ACTIONS = { renter: ['withdraw'], owner: ['accept', 'decline'], staff: [] };

export function listChangeActions(change, role, now, acceptObstacle) {
  if (change.status !== 'requested' || isCaptureBlocking(change, now)) return [];
  return CHANGE_ACTIONS[role].filter((action) => action !== 'accept' || !acceptObstacle);
}
