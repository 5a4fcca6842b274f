// The fees that a host may bill after a return, such as for cleaning.
import { z } from 'zod';
import { centsField, dollarsField, textField } from '../input/index.js';
import { publicTextField } from '../masking/index.js';

export const MAX_FEES = 10;
export const MAX_FEE_NAME_LENGTH = 60;

const FEE_PRICE_LIMITS = { min: 1_00, max: 1_000_00, required: 'Enter the fee’s price.' };

/** The client makes it, and it is unique only within one listing. */
export const feeIdField = textField({ max: 64, required: 'Give the fee’s id.' });

const feeNameField = publicTextField({
  max: MAX_FEE_NAME_LENGTH,
  required: 'Say what the fee is for.',
}).overwrite((name) => name.replace(/\s+/g, ' '));

function refuseDuplicates(fees, context) {
  for (const key of ['id', 'name']) {
    const values = fees.map((fee) => fee[key].toLowerCase());
    const index = values.findIndex((value, valueIndex) => values.indexOf(value) < valueIndex);
    if (index >= 0) {
      context.addIssue({
        code: 'custom',
        path: [index, key],
        message: `Another fee has this ${key}.`,
      });
    }
  }
}

const createFeesField = (priceField) =>
  z
    .array(
      z.object(
        { id: feeIdField, name: feeNameField, priceCents: priceField },
        { error: 'Give each fee’s id, name and price.' },
      ),
      { error: 'Give the fees as a list.' },
    )
    .max(MAX_FEES, { error: `A listing can have at most ${MAX_FEES} fees.`, abort: true })
    .superRefine(refuseDuplicates);

export const feesField = createFeesField(centsField(FEE_PRICE_LIMITS));

/** The editor's side of `feesField`, with prices in dollars. */
export const typedFeesField = createFeesField(dollarsField(FEE_PRICE_LIMITS));
