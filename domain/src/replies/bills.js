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

const BILLED_RETURN = {
  bookingId: id,
  dueAt: instant,
  lateDays: integer,
  maxLateDays: integer,
  ...makeNullable({ receivedAt: instant, recordedAt: instant, recordedLateDays: integer }),
  fees: z.array(feeSchema.extend({ photoIds: z.array(id), photos: z.array(photoSchema) })),
  lineItems: z.array(lineItemSchema),
  payoutCents: cents,
};

export const billSchema = defineComponent('Bill', {
  id,
  ...billStandingSchema.shape,
  ...BILLED_RETURN,
  billedCents: cents,
  createdAt: instant,
  reviewCause: defineKeyEnum(BILL_REVIEW_CAUSES).nullable(),
  escalatedAt: instant.nullable(),
  dispute: z.strictObject({ reason: text, photos: z.array(photoSchema), at: instant }).nullable(),
  decision: z.strictObject({ reason: text, at: instant }).nullable(),
});

const draftSchema = defineComponent('BillDraft', {
  status: z.literal('draft'),
  actions: z.array(text),
  totalCents: cents,
  sendBy: instant,
  ...BILLED_RETURN,
});

export const BILL_REPLIES = {
  'GET /bookings/{id}/bill': z.union([billSchema, draftSchema]),
  'POST /bookings/{id}/bill': billSchema,
  'POST /bookings/{id}/bill/pay': billSchema,
  'POST /bookings/{id}/bill/dispute': billSchema,
  'POST /bookings/{id}/bill/withdraw': billSchema,
};
