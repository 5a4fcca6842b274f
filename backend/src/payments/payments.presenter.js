import { isCardExpired } from '@towfolk/domain/cards';

/** What an agent sees of a gateway operation. */
export const presentOperation = (operation) => ({
  id: operation.id,
  bookingId: operation.bookingId,
  chargeId: operation.chargeId,
  kind: operation.kind,
  purpose: operation.purpose,
  status: operation.status,
  amountCents: operation.amountCents,
  failureReason: operation.failureReason,
  needsAttention: operation.needsAttention,
  canRetry: operation.needsAttention && operation.status === 'failed',
  createdAt: operation.createdAt,
});

export const presentPaymentMethod = (method, now) => ({
  id: method.id,
  brand: method.brand,
  last4: method.last4,
  expMonth: method.expMonth,
  expYear: method.expYear,
  isExpired: isCardExpired(method, now),
});

const presentCharge = (charge) => ({
  id: charge.id,
  purpose: charge.purpose,
  status: charge.capturedCents ? 'charged' : charge.status,
  amountCents: charge.heldCents,
  cardBrand: charge.cardBrand,
  cardLast4: charge.cardLast4,
  at: charge.capturedAt ?? charge.createdAt,
});

function getRefundStatus({ status, delayedAt }) {
  if (status === 'succeeded') return 'refunded';
  return status === 'failed' || delayedAt ? 'delayed' : 'pending';
}

const presentRefund = (refund) => ({
  id: refund.id,
  chargeId: refund.chargeId,
  purpose: refund.purpose,
  status: getRefundStatus(refund),
  amountCents: refund.amountCents,
  at: refund.createdAt,
});

// A failed refund that no longer needs attention was retried, and the retry stands for it.
const isCurrentRefund = ({ kind, status, needsAttention }) =>
  kind === 'refund' && (status !== 'failed' || needsAttention);

/** A booking's charges and refunds. `paidCents` counts only what the gateway has confirmed. */
export function presentReceipt(charges, operations) {
  const sumColumn = (name) => charges.reduce((sum, charge) => sum + charge[name], 0);
  return {
    charges: charges.map(presentCharge).filter(({ status }) => status !== 'released'),
    refunds: operations.filter(isCurrentRefund).map(presentRefund),
    chargedCents: sumColumn('capturedCents'),
    refundedCents: sumColumn('refundedCents'),
    refundPendingCents: sumColumn('refundPendingCents'),
    paidCents: sumColumn('capturedCents') - sumColumn('refundedCents'),
  };
}
