import { isLateToCancel } from './deadlines.js';

export const LATE_REFUND_PERCENT = 50;

/** What was captured for the trip and hasn't gone back yet. */
export const refundableCents = ({ acceptedAt, totalCents, refundCents }) =>
  acceptedAt ? totalCents - refundCents : 0;

/** The owner's share of a late cancellation. An odd cent goes to the renter. */
export const lateCancellationCents = (subtotalCents) =>
  Math.floor((subtotalCents * (100 - LATE_REFUND_PERCENT)) / 100);

/** 'late' costs the renter; 'fee_waived' would have, had the trailer not been in doubt. */
export function getCancellationCause({ startsAt, lateFeeWaived }, party, now) {
  if (party !== 'renter' || !isLateToCancel(startsAt, now)) return null;
  return lateFeeWaived ? 'fee_waived' : 'late';
}

/**
 * What follows if `party` cancels at `now`: `refundCents` goes back to the card, and `keptCents`
 * to the owner. A request has only a hold, so withdrawing it moves nothing.
 */
export function cancellationTerms(booking, party, now) {
  if (booking.status === 'requested') return { refundCents: 0, keptCents: 0, late: false };
  const late = getCancellationCause(booking, party, now) === 'late';
  const keptCents = late ? lateCancellationCents(booking.subtotalCents) : 0;
  const refundCents = Math.min(booking.totalCents - keptCents, refundableCents(booking));
  return { refundCents, keptCents, late };
}
