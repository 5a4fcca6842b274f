import { formatPrice } from '../format/index.js';
import { INSPECTION_KINDS, revisionField } from '../inspections/index.js';
import {
  centsField,
  choiceField,
  createDisplayedCentsField,
  dollarsField,
} from '../input/index.js';
import { LOSS_CAUSES, PARTIES } from '../trips/index.js';
import { staffReasonSchema } from './actions.js';

export const handoverRecordSchema = staffReasonSchema.extend({
  kind: choiceField(INSPECTION_KINDS, 'Choose pickup or return.'),
});

/** Without `revision`, only an inspection that was never revised can be confirmed. */
export const handoverConfirmationSchema = handoverRecordSchema.extend({
  revision: revisionField.default(1),
});

export const staffCancellationFormSchema = staffReasonSchema.extend({
  party: choiceField(PARTIES, 'Choose whose cancellation this is.'),
});

export const staffCancellationSchema = staffCancellationFormSchema.extend({
  refundCents: createDisplayedCentsField('refund'),
});

export const disputeSchema = staffReasonSchema.extend({
  cause: choiceField(LOSS_CAUSES, 'Choose what happened to the trailer.').default('never_returned'),
});

// No trip costs this much; what was charged for it is the real limit.
const REFUND = { min: 1, max: 250_000_00, required: 'Enter the amount to refund.' };

export const refundFormSchema = (refundableCents) =>
  staffReasonSchema.extend({ amountCents: dollarsField({ ...REFUND, max: refundableCents }) });

/** `refundedCents` is the total refunded that the agent saw, so the same refund can't go out twice. */
export const refundSchema = staffReasonSchema.extend({
  amountCents: centsField(REFUND),
  refundedCents: createDisplayedCentsField('total refunded'),
});

/** Only a lead can award more than this on a claim, or refund more than this on a trip. */
export const MAX_AGENT_CENTS = 5_000_00;
export const AGENT_LIMIT_MESSAGE = `Only a lead can award or refund more than ${formatPrice(MAX_AGENT_CENTS)} on a trip.`;

const LOWER_BALANCE = { min: 0, max: REFUND.max, required: 'Enter the new balance, or 0.' };

export const balanceReductionSchema = staffReasonSchema.extend({
  amountCents: centsField(LOWER_BALANCE),
});

export const createBalanceReductionFormSchema = (balanceCents) =>
  staffReasonSchema.extend({
    amountCents: dollarsField({ ...LOWER_BALANCE, max: balanceCents - 1 }),
  });
