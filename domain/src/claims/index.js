import { z } from 'zod';
import { centsField, dollarsField, idField, textField } from '../input/index.js';
import { createLineItem, sumAmounts } from '../pricing/index.js';

/** An agent waits this long for the other side's answer before deciding without it. */
export const ANSWER_HOURS = 48;
const MAX_CLAIM_CENTS = 100_000_00;
export const MAX_CLAIM_PHOTOS = 12;
export const MAX_CLAIM_TEXT_LENGTH = 2000;

/**
 * Towfolk pays the owner up to the coverage cap; the rest is the renter's balance. A renter who kept
 * the trailer also owes Towfolk what it paid.
 */
export function splitDamage({ damageCents, keptByRenter }, { coverageCapCents }) {
  const coveredCents = Math.min(damageCents, coverageCapCents);
  const balanceLines = [
    createLineItem(
      'damage',
      keptByRenter ? 'Trailer not returned' : 'Damage',
      damageCents - coveredCents,
    ),
    createLineItem(
      'coverage_recovery',
      'Paid to the host by Towfolk',
      keptByRenter ? coveredCents : 0,
    ),
  ].filter(({ amountCents }) => amountCents > 0);
  return { coveredCents, balanceCents: sumAmounts(balanceLines), balanceLines };
}

/** An answer is taken until the decision, but the decision waits for it only until `answerBy`. */
export function claimStatus({ withdrawnAt, decidedAt, answeredAt, answerBy }, now) {
  if (withdrawnAt) return 'withdrawn';
  if (decidedAt) return 'decided';
  return answeredAt || now >= answerBy ? 'in_review' : 'awaiting_answer';
}

const words = (required) => textField({ max: MAX_CLAIM_TEXT_LENGTH, required });
const AMOUNT = { min: 1_00, max: MAX_CLAIM_CENTS, required: 'Enter what the damage will cost.' };
const photoIds = z
  .array(idField, { error: 'Add at least one photo of the damage.' })
  .max(MAX_CLAIM_PHOTOS, `Add at most ${MAX_CLAIM_PHOTOS} photos.`);

export const claimReportSchema = z.object(
  {
    photoIds: photoIds.min(1),
    text: words('Describe the damage.'),
    amountCents: centsField(AMOUNT),
  },
  { error: 'Send photos, a description and an amount.' },
);

export const claimReportFormSchema = claimReportSchema.extend({
  amountCents: dollarsField(AMOUNT),
});

const ANSWER_AMOUNT = { min: 0, max: MAX_CLAIM_CENTS };

export const claimAnswerSchema = z.object(
  {
    text: words('Tell your side of what happened.'),
    photoIds: photoIds.default([]),
    amountCents: centsField(ANSWER_AMOUNT),
  },
  { error: 'Send your answer’s text.' },
);

export const claimAnswerFormSchema = claimAnswerSchema.extend({
  amountCents: dollarsField(ANSWER_AMOUNT),
});

const AWARD = { min: 0, max: MAX_CLAIM_CENTS, required: 'Enter what the host is owed, or 0.' };
const REFUND = { ...AWARD, required: 'Enter the renter’s refund, or 0.' };

/** `damageCents` goes to the owner; `refundCents` goes to the renter, at Towfolk's cost. */
export const claimDecisionSchema = z.object(
  {
    damageCents: centsField(AWARD),
    refundCents: centsField(REFUND).default(0),
    keptByRenter: z.boolean({ error: 'Say whether the renter kept the trailer.' }).default(false),
    reason: words('Explain the decision. Both people will read it.'),
  },
  { error: 'Send the amounts and the reason.' },
);

export const claimDecisionFormSchema = claimDecisionSchema.extend({
  damageCents: dollarsField(AWARD),
  refundCents: dollarsField(REFUND),
});
