import {
  addTaxLine,
  calculateTaxCents,
  createLineItem,
  negateLineItems,
} from '../pricing/index.js';
import { isLateToCancel } from './deadlines.js';

export const LATE_REFUND_PERCENT = 50;

/** What was captured for the trip and hasn't gone back yet. */
export const getRefundableCents = ({ acceptedAt, totalCents, refundCents }) =>
  acceptedAt ? totalCents - refundCents : 0;

/** The owner's share of a late cancellation. An odd cent goes to the renter. */
export const calculateLateCancellationCents = (subtotalCents) =>
  Math.floor((subtotalCents * (100 - LATE_REFUND_PERCENT)) / 100);

/** 'late' costs the renter; 'fee_waived' would have, had the trailer not been in doubt. */
export function getCancellationCause({ startsAt, changedLateAt, lateFeeWaived }, party, now) {
  // Moving a trip at short notice doesn't win back its free cancellation.
  const isLate = Boolean(changedLateAt) || isLateToCancel(startsAt, now);
  if (party !== 'renter' || !isLate) return null;
  return lateFeeWaived ? 'fee_waived' : 'late';
}

/**
 * What follows if `party` cancels at `now`: `refundCents` goes back to the card, `keptCents` goes to
 * the owner, and `keptTaxCents` is the tax on that. A request has only a hold, so withdrawing it moves nothing.
 */
export function getCancellationTerms(booking, party, now) {
  if (booking.status === 'requested') {
    return { refundCents: 0, keptCents: 0, keptTaxCents: 0, late: false };
  }
  const late = getCancellationCause(booking, party, now) === 'late';
  const keptCents = late ? calculateLateCancellationCents(booking.subtotalCents) : 0;
  const keptTaxCents = calculateTaxCents(keptCents, booking.priceTerms?.taxRate);
  const dueCents = booking.totalCents - keptCents - keptTaxCents;
  return {
    refundCents: Math.min(dueCents, getRefundableCents(booking)),
    keptCents,
    keptTaxCents,
    late,
  };
}

/** The lines that reverse `tripLines`, and those for what a late cancellation keeps. */
export function buildCancellationLines(tripLines, { keptCents }, taxRate) {
  const keptLines = keptCents
    ? addTaxLine([createLineItem('late_cancellation', 'Late cancellation', keptCents)], taxRate)
    : [];
  return [...negateLineItems(tripLines), ...keptLines];
}
