// What the app's receipt and the PDF both show of a Booking, as its renter or an agent gets it.
import { formatCard } from '../cards/index.js';
import { dayIn } from '../dates/index.js';
import { formatFullDay, formatMoney } from '../format/index.js';
import { PURPOSE_NAMES, REFUND_STATES } from '../payments/index.js';
import { sumAmounts } from '../pricing/index.js';

const CHARGE_STATES = {
  held: { label: 'On hold', tone: 'waiting' },
  capturing: { label: 'Charge pending', tone: 'waiting' },
  charged: { label: 'Charged', tone: 'neutral' },
};
const UNKNOWN_STATE = { label: 'Pending', tone: 'waiting' };

// A cancellation reverses each of the trip's lines, less any goodwill that was refunded before it.
const isReversal = ({ source, code, amountCents }) =>
  source === 'cancellation' && (amountCents <= 0 || code === 'goodwill');

/** The trip's price, then every later line, with a cancellation's reversals as one. */
export function listReceiptLines({ lineItems, adjustments }) {
  const reversals = adjustments.filter(isReversal);
  const laterLines = adjustments.flatMap((line) => {
    if (!isReversal(line)) return [line];
    const cancellation = { code: 'cancellation', label: 'Trip cancelled' };
    return line === reversals[0] ? [{ ...cancellation, amountCents: sumAmounts(reversals) }] : [];
  });
  return [...lineItems, ...laterLines];
}

/** The lines that sum to `balanceDueCents`. */
export const listUnpaidLines = ({ balances }) =>
  balances.filter(({ status }) => status === 'due').flatMap(({ lineItems }) => lineItems);

/** Every charge and refund, oldest first: `{ id, name, state, date, card, amountCents }`. */
export function listPayments({ receipt: { charges, refunds }, timeZone }) {
  const buildPayment = ({ id, at }, charge, fields) => ({
    ...{ id, at, ...fields },
    state: fields.state ?? UNKNOWN_STATE,
    date: formatFullDay(dayIn(at, timeZone)),
    card: formatCard({ brand: charge?.cardBrand, last4: charge?.cardLast4 }),
  });
  return [
    ...charges.map((charge) =>
      buildPayment(charge, charge, {
        name: PURPOSE_NAMES[charge.purpose] ?? 'Charge',
        state: CHARGE_STATES[charge.status],
        amountCents: charge.amountCents,
      }),
    ),
    ...refunds.map((refund) => {
      const charge = charges.find(({ id }) => id === refund.chargeId);
      const state = REFUND_STATES[refund.status];
      return buildPayment(refund, charge, {
        name: 'Refund',
        state,
        amountCents: -refund.amountCents,
      });
    }),
  ].sort((first, second) => new Date(first.at) - new Date(second.at));
}

/** The money that has yet to move, as `{ label, amountCents }`. */
export function listOutstandingAmounts({ receipt: { charges, refunds }, balanceDueCents }) {
  const sumWithStatus = (payments, expected) =>
    sumAmounts(payments.filter(({ status }) => status === expected));
  return [
    ...['held', 'capturing'].map((status) => ({
      label: CHARGE_STATES[status].label,
      amountCents: sumWithStatus(charges, status),
    })),
    ...['pending', 'delayed'].map((status) => ({
      label: REFUND_STATES[status].label,
      amountCents: sumWithStatus(refunds, status),
    })),
    { label: 'Left to pay', amountCents: balanceDueCents },
  ].filter(({ amountCents }) => amountCents > 0);
}

/** "$207.00 paid · $20.00 refund pending". It calls paid only what the gateway has confirmed. */
export function summarizePayments(booking) {
  const { paidCents, refundedCents } = booking.receipt;
  const parts = [
    { label: 'paid', amountCents: paidCents },
    { label: 'refunded', amountCents: refundedCents },
    ...listOutstandingAmounts(booking),
  ]
    .filter(({ amountCents }) => amountCents > 0)
    .map(({ label, amountCents }) => `${formatMoney(amountCents)} ${label.toLowerCase()}`);
  return parts.join(' · ') || 'Hold released, nothing charged';
}
