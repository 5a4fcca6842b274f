import { z } from 'zod';
import { ACTORS } from '../trips/index.js';
import { cents, defineComponent, flag, id, instant, party, photoSchema, text } from './common.js';

const STATEMENT = { text, amountCents: cents.nullable(), photos: z.array(photoSchema) };

const decisionSchema = z.strictObject({
  damageCents: cents,
  coveredCents: cents,
  balanceCents: cents,
  loweredCents: cents,
  waivedCents: cents,
  balanceDueCents: cents,
  refundCents: cents,
  keptByRenter: flag,
  reason: text,
  at: instant,
});

export const claimSchema = defineComponent('Claim', {
  id,
  bookingId: id,
  status: text,
  actions: z.array(text),
  reporter: z.enum(ACTORS),
  ...STATEMENT,
  createdAt: instant,
  respondent: party,
  answerBy: instant,
  answer: z.strictObject({ ...STATEMENT, at: instant }).nullable(),
  decision: decisionSchema.nullable(),
});

const tripClaimSchema = defineComponent('TripClaim', {
  claim: claimSchema.nullable(),
  offerPause: flag,
});

export const CLAIM_REPLIES = {
  'GET /bookings/{id}/claim': tripClaimSchema,
  'POST /bookings/{id}/claim': tripClaimSchema,
  'POST /bookings/{id}/claim/answer': tripClaimSchema,
  'POST /bookings/{id}/claim/pay': tripClaimSchema,
};
