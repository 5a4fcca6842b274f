import { z } from 'zod';
import { asTypedDollars, centsField, dollarsField, textField } from '../input/index.js';
import { createListNameField, createPriceListField, LIST_PRICE_LIMITS } from '../pricing/index.js';

export const MAX_EXTRAS = 10;
export const EXTRA_PERIODS = { trip: 'Per trip', day: 'Per day' };

const PRICE_LIMITS = { ...LIST_PRICE_LIMITS, required: 'Enter the extra’s price.' };

// The client makes it, and it is unique only within one listing. A query string joins ids by commas.
const extraIdField = textField({ max: 64, required: 'Give the extra’s id.' }).refine(
  (id) => !id.includes(','),
  'An extra’s id can’t contain a comma.',
);

const createExtrasField = (createPriceField) =>
  createPriceListField(
    z.discriminatedUnion(
      'per',
      Object.keys(EXTRA_PERIODS).map((period) =>
        z.object({
          id: extraIdField,
          name: createListNameField('Say what the extra is.'),
          priceCents: createPriceField({ ...PRICE_LIMITS, period }),
          per: z.literal(period),
        }),
      ),
      { error: 'Give each extra’s id, name and price, per day or per trip.' },
    ),
    { noun: 'extra', maxCount: MAX_EXTRAS },
  );

export const extrasField = createExtrasField(centsField);

/** The editor's side of `extrasField`, with prices in dollars. */
export const typedExtrasField = createExtrasField(dollarsField);

export const asTypedExtra = ({ id, name, priceCents, per }) => ({
  id,
  name,
  priceCents: asTypedDollars(priceCents),
  per,
});

/** The renter's choice: a list of ids, or one string of ids joined by commas. */
export const extraIdsField = z
  .preprocess(
    (value) => (typeof value === 'string' ? value.split(',').filter((id) => id.trim()) : value),
    z
      .array(extraIdField, { error: 'Give the extras as a list of ids.' })
      .max(MAX_EXTRAS, `Choose at most ${MAX_EXTRAS} extras.`)
      .overwrite((ids) => [...new Set(ids)]),
  )
  .default([]);
