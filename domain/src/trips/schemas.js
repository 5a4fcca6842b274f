import { z } from 'zod';
import { deliveryAddressField, zipField } from '../delivery/index.js';
import { extraIdsField } from '../extras/index.js';
import {
  choiceField,
  dayField,
  createDisplayedCentsField,
  idField,
  pageQuerySchema,
  textField,
  timeField,
} from '../input/index.js';
import { checkPaymentSource, PAYMENT_SOURCE_FIELDS } from '../payments/index.js';
import { COVERAGE_TIER_IDS, feesField } from '../pricing/index.js';
import { towVehicleSchema } from '../towing/index.js';
import { PARTIES } from './statuses.js';

export const MAX_NOTE_LENGTH = 500;

const noteField = textField({ max: MAX_NOTE_LENGTH }).default('');

/** Either may be left out for its default slot. A null `returnTime` is a quote's "by midnight". */
export const SLOT_FIELDS = { pickupTime: timeField.nullish(), returnTime: timeField.nullish() };

/** The listing's paid options, as a quote and a request choose them. */
export const OPTION_FIELDS = { extraIds: extraIdsField, deliveryZip: zipField.nullish() };

/** A request without its way to pay. */
export const tripRequestSchema = z.object(
  {
    id: idField,
    listingId: idField,
    startDate: dayField,
    endDate: dayField,
    ...SLOT_FIELDS,
    ...OPTION_FIELDS,
    deliveryAddress: deliveryAddressField.nullish(),
    isInstant: z.boolean('Send true or false, as the quote showed.').optional(),
    coverageTier: choiceField(COVERAGE_TIER_IDS, 'Choose None, Standard or Premium coverage.'),
    totalCents: createDisplayedCentsField('total'),
    // The listing's fees as checkout showed them.
    fees: feesField.optional(),
    note: noteField,
    towVehicle: towVehicleSchema.nullable().default(null),
  },
  { error: 'Send the trailer, dates, coverage, total and card.' },
);

export const bookingRequestSchema = checkPaymentSource(
  tripRequestSchema.extend(PAYMENT_SOURCE_FIELDS),
);

const optionalBody = (shape) =>
  z.object(shape, { error: 'Send a JSON object, or no body.' }).prefault({});

export const declineSchema = optionalBody({ reason: noteField });

export const pickupDenialSchema = optionalBody({ reason: noteField });

export const cancelSchema = optionalBody({
  reason: noteField,
  refundCents: createDisplayedCentsField('refund').optional(),
});

export const bookingListSchema = pageQuerySchema.extend({
  role: choiceField(PARTIES, 'The role is renter or owner.').optional(),
  when: choiceField(['upcoming', 'past'], 'Ask for upcoming or past trips.').optional(),
});
