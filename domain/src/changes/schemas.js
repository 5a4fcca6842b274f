import { z } from 'zod';
import { dayField, idField } from '../input/index.js';
import { checkPaymentSource, PAYMENT_SOURCE_FIELDS } from '../payments/index.js';
import { SLOT_FIELDS } from '../trips/index.js';

/** A field that is left out keeps the trip's value. */
const STAY_FIELDS = {
  startDate: dayField.optional(),
  endDate: dayField.optional(),
  ...SLOT_FIELDS,
};

export const changeQuoteSchema = z.object(STAY_FIELDS);

export const changeRequestSchema = checkPaymentSource(
  z.object(
    {
      id: idField,
      ...STAY_FIELDS,
      differenceCents: z.int32({ error: 'Give the difference that was shown, in whole cents.' }),
      ...PAYMENT_SOURCE_FIELDS,
    },
    { error: 'Send the change’s id, its dates or times, and the difference in price.' },
  ),
  { isRequired: false },
);
