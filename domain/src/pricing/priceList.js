// What a listing's fees and its extras have in common: a short list of `{ id, name, priceCents }`.
import { z } from 'zod';
import { publicTextField } from '../masking/index.js';

const MAX_NAME_LENGTH = 60;

export const LIST_PRICE_LIMITS = { min: 1_00, max: 1_000_00 };

export const createListNameField = (required) =>
  publicTextField({ max: MAX_NAME_LENGTH, required }).overwrite((name) =>
    name.replace(/\s+/g, ' '),
  );

/** At most `maxCount` of `itemSchema`, no two with the same id or name. `noun` words the errors. */
export const createPriceListField = (itemSchema, { noun, maxCount }) =>
  z
    .array(itemSchema, { error: `Give the ${noun}s as a list.` })
    .max(maxCount, { error: `A listing can have at most ${maxCount} ${noun}s.`, abort: true })
    .superRefine((items, context) => {
      for (const key of ['id', 'name']) {
        const values = items.map((item) => item[key].toLowerCase());
        const index = values.findIndex((value, valueIndex) => values.indexOf(value) < valueIndex);
        if (index < 0) continue;
        const message = `Another ${noun} has this ${key}.`;
        context.addIssue({ code: 'custom', path: [index, key], message });
      }
    });
