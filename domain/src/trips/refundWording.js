import { formatMoney } from '../format/index.js';
import { sumAmounts } from '../pricing/index.js';

function describeProgress({ role, otherPerson, receipt }, amount) {
  if (role !== 'renter') return `${otherPerson.name} gets ${amount} back.`;
  const statuses = receipt.refunds.map(({ status }) => status);
  if (statuses.includes('delayed')) return `Your ${amount} refund is delayed, and we’re on it.`;
  return statuses.includes('pending')
    ? `${amount} goes back to your card.`
    : `${amount} was refunded to your card.`;
}

/** A cancelled Booking's refund: the figure that was confirmed, and any from support apart from it. */
export function describeCancellationRefund(booking) {
  const lines = booking.adjustments.filter(({ source }) => source === 'cancellation');
  const cents = lines.length > 0 ? Math.abs(sumAmounts(lines)) : booking.refundCents;
  const supportCents = booking.refundCents - cents;
  return [
    cents > 0 && describeProgress(booking, formatMoney(cents)),
    supportCents > 0 && `Support gave a separate refund of ${formatMoney(supportCents)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
