// Handover without the host: an access code, and confirmation by the host's silence.
import { addHours } from '../dates/index.js';
import { awaitedParties } from '../inspections/index.js';
import { ACCESS_CODE_HOURS, sharesPickupNotes } from '../trips/index.js';

export const AUTO_CONFIRM_HOURS = 12;

const HANDOVER_DUE = { pickup: 'startsAt', return: 'dueAt' };

export const getAccessOpensAt = ({ startsAt }) => addHours(startsAt, -ACCESS_CODE_HOURS);

/**
 * Where the renter stands with a booking's access code: `withheld`, `scheduled`, `trailer_out`,
 * `available` or `opened`. Null if the trip has no code, or no longer.
 */
export function getAccessState(booking, { isEarlierTripOut, isRenterSuspended }, now) {
  const isPickupDenied = booking.status === 'accepted' && booking.pickupDeniedAt;
  if (!booking.selfService || !sharesPickupNotes(booking) || isPickupDenied) return null;
  const awaitsPickup = booking.status === 'accepted' && !booking.renterRecordedPickup;
  const needsCodeForReturn = booking.accessCodeOpenedAt && !awaitsPickup;
  if (isRenterSuspended && !needsCodeForReturn) return 'withheld';
  if (booking.accessCodeOpenedAt) return 'opened';
  if (now < getAccessOpensAt(booking)) return 'scheduled';
  if (isEarlierTripOut) return 'trailer_out';
  return awaitsPickup && now >= booking.dueAt ? null : 'available';
}

/** Counted from the renter's record or the time that the handover was due, whichever is later. */
export function getAutoConfirmTime(booking, { kind, renterConfirmedAt }) {
  const from = Math.max(new Date(renterConfirmedAt), new Date(booking[HANDOVER_DUE[kind]]));
  return addHours(from, AUTO_CONFIRM_HOURS);
}

/** The inspection that the owner's silence confirms next, as `{ inspection, at }`, if any. */
export function findAutoConfirmation(booking, inspections) {
  const isOpen =
    booking.status === 'active' || (booking.status === 'accepted' && !booking.pickupDeniedAt);
  if (!booking.selfService || !isOpen) return undefined;
  return inspections
    .filter((inspection) => !inspection.setAsideAt && awaitedParties(inspection).join() === 'owner')
    .map((inspection) => ({ inspection, at: getAutoConfirmTime(booking, inspection) }))
    .sort((first, second) => first.at - second.at)[0];
}
