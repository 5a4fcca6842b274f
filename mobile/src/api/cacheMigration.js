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

function migrateBooking(booking) {
  return {
    ...booking,
    priceTerms: buildPriceTerms(booking),
    lineItems: priceTrip(booking).lineItems,
    adjustments: booking.refundCents
      ? [createLineItem('goodwill', 'Refund', -booking.refundCents)]
      : [],
    balances: [],
    receipt: booking.role === 'renter' ? buildReceipt(booking) : null,
  };
}

function migrateHostSummary(summary) {
  const yearPaidCents = summary.months
    .filter(({ month }) => month.startsWith(summary.today.slice(0, 4)))
    .reduce((sum, { paidCents }) => sum + paidCents, 0);
  return { ...summary, yearPaidCents };
}

/** A JSON reviver that gives the replies cached by version 1.0.0 the fields that screens now read. */
export function reviveRelease1Reply(_key, value) {
  if (value?.payment && value.coverageTier) return migrateBooking(value);
  if (value?.months && value.today) return migrateHostSummary(value);
  if (value?.unpaidCents !== undefined) return { ...value, onTheWayCents: value.unpaidCents };
  return value;
}
