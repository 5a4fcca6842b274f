import { z } from 'zod';
import { MAX_CLAIM_PHOTOS } from '../claims/index.js';
import { centsField, dollarsField, idField, textField } from '../input/index.js';
import { checkPaymentSource, PAYMENT_SOURCE_FIELDS } from '../payments/index.js';
import { feeIdField, LIST_PRICE_LIMITS, MAX_FEES } from '../pricing/index.js';
import { staffReasonSchema } from '../staff/actions.js';

export const MAX_DISPUTE_LENGTH = 2000;
export const EMPTY_BILL_MESSAGE = 'Add a late day or a fee.';

const MISSING_PHOTO_MESSAGE = 'Add a photo that shows why this fee is due.';

const lateDaysField = z.int32({ error: 'Give the late days as a whole number, or 0.' }).min(0);

const createPhotoIdsField = (error) =>
  z.array(idField, { error }).max(MAX_CLAIM_PHOTOS, `Add at most ${MAX_CLAIM_PHOTOS} photos.`);

const hasUniqueIds = (fees) => new Set(fees.map(({ id }) => id)).size === fees.length;

const billedFeeSchema = z.object(
  { id: feeIdField, photoIds: createPhotoIdsField(MISSING_PHOTO_MESSAGE).min(1) },
  { error: 'Give each fee’s id and photos.' },
);

/** Without `lateDays`, all of the trip's late days are billed. */
export const billSchema = z
  .object(
    {
      lateDays: lateDaysField.optional(),
      fees: z
        .array(billedFeeSchema, { error: 'Give the fees as a list.' })
        .max(MAX_FEES, `A bill can have at most ${MAX_FEES} fees.`)
        .refine(hasUniqueIds, 'Each fee can be billed only once.')
        .default([]),
    },
    { error: 'Send the late days and the fees.' },
  )
  .prefault({});

/** Without a card, the trip's own pays. */
export const billPaymentSchema = checkPaymentSource(
  z.object(PAYMENT_SOURCE_FIELDS, { error: 'Send a card, or no body for the trip’s card.' }),
  { isRequired: false },
).prefault({});

export const billDisputeSchema = z
  .object(
    {
      reason: textField({ max: MAX_DISPUTE_LENGTH }).default(''),
      photoIds: createPhotoIdsField('Give the photos as a list of ids.').default([]),
    },
    { error: 'Send what is wrong with the bill.' },
  )
  .prefault({});

export const billDisputeFormSchema = billDisputeSchema.unwrap().extend({
  reason: textField({ max: MAX_DISPUTE_LENGTH, required: 'Say what’s wrong with the bill.' }),
});

const UPHELD_AMOUNT = {
  min: 1,
  max: LIST_PRICE_LIMITS.max,
  required: 'Enter the amount that stands.',
};

const loweredFeeSchema = z.object(
  { id: feeIdField, amountCents: centsField(UPHELD_AMOUNT) },
  { error: 'Give each lowered fee’s id and amount.' },
);

/** The late days and fees that an agent upholds. A fee stands in full unless it is in `loweredFees`. */
export const billDecisionSchema = staffReasonSchema.extend({
  lateDays: lateDaysField,
  feeIds: z.array(feeIdField, { error: 'List the fees that stand.' }).max(MAX_FEES),
  loweredFees: z
    .array(loweredFeeSchema, { error: 'Give the lowered fees as a list.' })
    .max(MAX_FEES)
    .refine(hasUniqueIds, 'Give one amount for each lowered fee.')
    .default([]),
});

/** The agent's form: `feeAmounts` has the dollars that stand of each of `fees`, and 0 drops one. */
export const createBillDecisionFormSchema = (fees) =>
  staffReasonSchema.extend({
    lateDays: lateDaysField,
    feeAmounts: z.tuple(
      fees.map(({ priceCents }) =>
        dollarsField({ ...UPHELD_AMOUNT, min: 0, max: priceCents, period: 'trip' }),
      ),
    ),
  });

/** Converts that form's parsed values to the input of `billDecisionSchema`. */
export function buildBillDecision(fees, { feeAmounts, ...decision }) {
  const upheldFees = fees
    .map((fee, index) => ({ ...fee, amountCents: feeAmounts[index] }))
    .filter(({ amountCents }) => amountCents > 0);
  return {
    ...decision,
    feeIds: upheldFees.map(({ id }) => id),
    loweredFees: upheldFees
      .filter(({ amountCents, priceCents }) => amountCents < priceCents)
      .map(({ id, amountCents }) => ({ id, amountCents })),
  };
}
