import { buildPriceTerms, createLineItem, priceTrip } from '@towfolk/domain/pricing';

function buildReceipt({ payment, totalCents, refundCents, createdAt, history }) {
  const { state, cardBrand, cardLast4 } = payment;
  const charge = { id: 'trip', purpose: 'trip', status: state, amountCents: totalCents };
  const refund = { id: 'refund', chargeId: 'trip', status: 'refunded', amountCents: refundCents };
  const chargedCents = state === 'charged' ? totalCents : 0;
  return {
    charges: state === 'released' ? [] : [{ ...charge, cardBrand, cardLast4, at: createdAt }],
    refunds: refundCents ? [{ ...refund, at: history.at(-1).at }] : [],
    chargedCents,
    refundedCents: refundCents,
    refundPendingCents: 0,
    paidCents: chargedCents - refundCents,
  };
}

/** A JSON reviver that gives each Booking cached by version 1.0.0 the money fields of today's. */
export function reviveRelease1Booking(_key, value) {
  if (!value?.payment || !value.coverageTier || value.lineItems) return value;
  return {
    ...value,
    priceTerms: buildPriceTerms(value),
    lineItems: priceTrip(value).lineItems,
    adjustments: value.refundCents
      ? [createLineItem('goodwill', 'Refund', -value.refundCents)]
      : [],
    balances: [],
    receipt: value.role === 'renter' ? buildReceipt(value) : null,
  };
}
