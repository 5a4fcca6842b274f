import { z } from 'zod';
import { BILL_REVIEW_CAUSES, BILL_STATUSES } from '../bills/index.js';
import {
  cents,
  defineComponent,
  defineKeyEnum,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  photoSchema,
  text,
} from './common.js';
import { feeSchema, lineItemSchema } from './pricing.js';

export const billStandingSchema = defineComponent('BillStanding', {
  status: defineKeyEnum(BILL_STATUSES),
  actions: z.array(text),
  totalCents: cents,
  respondBy: instant,
  chargesAutomatically: flag,
});

const billedFeeSchema = feeSchema.extend({
  photoIds: z.array(id),
  photos: z.array(photoSchema),
  upheldCents: cents.nullable().describe('What an agent’s decision left of it.'),
});

const BILLED_RETURN = {
  bookingId: id,
  dueAt: instant,
  lateDays: integer,
  maxLateDays: integer,
  earlierLateDays: integer.describe('Charged by `earlierBills`, and left out of the other counts.'),
  collectionFailedAt: instant.nullable(),
  ...makeNullable({ receivedAt: instant, recordedAt: instant, recordedLateDays: integer }),
  fees: z.array(billedFeeSchema),
  lineItems: z.array(lineItemSchema),
  payoutCents: cents,
};

export const billRecordSchema = defineComponent('BillRecord', {
  id,
  ...billStandingSchema.shape,
  ...BILLED_RETURN,
  billedCents: cents,
  createdAt: instant,
  returnDeniedAt: instant.nullable(),
  reviewCause: defineKeyEnum(BILL_REVIEW_CAUSES).nullable(),
  escalatedAt: instant.nullable(),
  dispute: z.strictObject({ reason: text, photos: z.array(photoSchema), at: instant }).nullable(),
  decision: z.strictObject({ reason: text, at: instant }).nullable(),
});

const earlierBills = z.array(billRecordSchema).describe('Those of returns that the owner denied.');

export const billSchema = defineComponent('Bill', { ...billRecordSchema.shape, earlierBills });

const draftSchema = defineComponent('BillDraft', {
  status: z.literal('draft'),
  actions: z.array(text),
  totalCents: cents,
  sendBy: instant,
  billableFees: z.array(feeSchema),
  earlierBills,
  ...BILLED_RETURN,
});

export const BILL_REPLIES = {
  'GET /bookings/{id}/bill': z.union([billSchema, draftSchema]),
  'POST /bookings/{id}/bill': billSchema,
  'POST /bookings/{id}/bill/pay': billSchema,
  'POST /bookings/{id}/bill/dispute': billSchema,
  'POST /bookings/{id}/bill/withdraw': billSchema,
};
