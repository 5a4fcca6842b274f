import { mergeLineItems, TRIP_PRICE_SOURCES } from '@towfolk/domain/pricing';
import { presentReceipt } from '../payments/payments.presenter.js';
import { presentPayout } from '../payouts/payouts.presenter.js';

const isTripPrice = ({ source }) => TRIP_PRICE_SOURCES.includes(source);

function getPaymentState({ status, acceptedAt, captureId }) {
  if (acceptedAt) return 'charged';
  if (status !== 'requested') return 'released';
  return captureId ? 'capturing' : 'held';
}

const presentAdjustment = ({ source, code, label, quantity, amountCents, payee, createdAt }) => ({
  ...{ source, code, label, quantity, amountCents, payee },
  at: createdAt,
});

export const presentBalance = (balance) => ({
  id: balance.id,
  bookingId: balance.bookingId,
  source: balance.source,
  sourceId: balance.sourceId,
  status: balance.status,
  amountCents: balance.amountCents,
  ownerCents: balance.ownerCents,
  loweredCents: balance.loweredCents,
  waivedCents: balance.waivedCents,
  lineItems: balance.lineItems,
  createdAt: balance.createdAt,
});

/** The money fields of a Booking. `viewer` is renter, owner or staff. */
export function presentBookingMoney(record, viewer) {
  const { booking, lineItems, charges, operations, balances, payouts } = record;
  const { gatewayRef, cardBrand, cardLast4 } = charges.find(({ id }) => id === booking.chargeId);
  const { paymentMethodId, captureFailed } = booking;
  const showsCards = viewer !== 'owner';
  return {
    paymentRef: gatewayRef,
    payment: {
      state: getPaymentState(booking),
      captureFailed,
      ...(showsCards && { cardBrand, cardLast4, paymentMethodId }),
    },
    lineItems: mergeLineItems(lineItems.filter(isTripPrice)),
    savingCents: booking.dayPriceCents * booking.days - booking.subtotalCents,
    adjustments: lineItems.filter((line) => !isTripPrice(line)).map(presentAdjustment),
    balances: balances.map(presentBalance),
    receipt: showsCards ? presentReceipt(charges, operations) : null,
    payouts: viewer === 'renter' ? [] : payouts.map(presentPayout),
  };
}
