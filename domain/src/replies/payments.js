import { z } from 'zod';
import {
  BANK_ACCOUNT_TYPES,
  PAYOUT_KINDS,
  PAYOUT_STATUSES,
  PAYOUT_WAITS,
} from '../payouts/index.js';
import { LINE_ITEM_SOURCES } from '../pricing/index.js';
import {
  cents,
  day,
  defineComponent,
  defineKeyEnum,
  definePage,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  party,
  text,
} from './common.js';
import { lineItemSchema } from './pricing.js';

export const CARD = makeNullable({ cardBrand: text, cardLast4: text });

const MOVEMENT = { id, purpose: text, status: text, amountCents: cents, at: instant };

export const receiptSchema = defineComponent('Receipt', {
  charges: z.array(z.strictObject({ ...MOVEMENT, ...CARD })),
  refunds: z.array(z.strictObject({ ...MOVEMENT, chargeId: id })),
  chargedCents: cents,
  refundedCents: cents,
  refundPendingCents: cents,
  paidCents: cents,
});

export const balanceSchema = defineComponent('Balance', {
  id,
  bookingId: id,
  source: z.enum(LINE_ITEM_SOURCES),
  sourceId: id,
  status: z.enum(['due', 'paid', 'cancelled']),
  amountCents: cents,
  ownerCents: cents,
  loweredCents: cents,
  waivedCents: cents,
  lineItems: z.array(lineItemSchema),
  createdAt: instant,
});

export const dueBalanceSchema = defineComponent('DueBalance', {
  ...balanceSchema.shape,
  title: text,
  role: party,
});

export const payoutSchema = defineComponent('Payout', {
  id,
  ownerId: id,
  listingId: id,
  bookingId: id,
  kind: defineKeyEnum(PAYOUT_KINDS),
  amountCents: cents,
  status: z.enum(PAYOUT_STATUSES),
  releaseAt: instant,
  waitingFor: defineKeyEnum(PAYOUT_WAITS).nullable(),
  failureReason: text.nullable(),
  paidAt: instant.nullable(),
  countsOn: day,
});

const paymentMethodSchema = defineComponent('PaymentMethod', {
  id,
  brand: text,
  last4: text,
  expMonth: integer,
  expYear: integer,
  isExpired: flag,
});

const bankAccountSchema = defineComponent('BankAccount', {
  holder: text,
  accountType: defineKeyEnum(BANK_ACCOUNT_TYPES).nullable(),
  last4: text,
  heldUntil: instant.nullable(),
  updatedAt: instant,
});
const payoutAccountSchema = z.strictObject({ account: bankAccountSchema.nullable() });

const receiptDetailsSchema = defineComponent('ReceiptDetails', {
  number: text,
  companyName: text,
  jobReference: text,
});

export const PAYMENT_REPLIES = {
  'GET /payment-methods': definePage(paymentMethodSchema),
  'GET /balances': definePage(dueBalanceSchema),
  'GET /bookings/{id}/receipt/details': receiptDetailsSchema,
  'PUT /bookings/{id}/receipt/details': receiptDetailsSchema,
  'GET /payout-account': payoutAccountSchema,
  'PUT /payout-account': payoutAccountSchema,
};
