import { z } from 'zod';
import { monthField } from '../hosting/index.js';
import { normalizeNumericText, textField } from '../input/index.js';

// prettier-ignore
export const STATE_CODES = [
  'AK', 'AL', 'AR', 'AS', 'AZ', 'CA', 'CO', 'CT', 'DC', 'DE', 'FL', 'GA', 'GU', 'HI',
  'IA', 'ID', 'IL', 'IN', 'KS', 'KY', 'LA', 'MA', 'MD', 'ME', 'MI', 'MN', 'MO', 'MP',
  'MS', 'MT', 'NC', 'ND', 'NE', 'NH', 'NJ', 'NM', 'NV', 'NY', 'OH', 'OK', 'OR', 'PA',
  'PR', 'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VA', 'VI', 'VT', 'WA', 'WI', 'WV', 'WY',
];

const MAX_TAX_PERCENT = 30;
const MAX_TAX_NAME_LENGTH = 60;

const STATE_MESSAGE = 'Give the state’s two-letter code, like TX.';
const RATE_MESSAGE = `Enter a rate of 0 to ${MAX_TAX_PERCENT} percent with at most three decimals, like 8.25.`;
const TYPED_PERCENT = /^(\d+(?:\.\d*)?|\.\d+) ?%?$/;

export const stateCodeField = z.preprocess(
  (value) => (typeof value === 'string' ? value.trim().toUpperCase() : value),
  z.enum(STATE_CODES, { error: STATE_MESSAGE }),
);

const parsePercent = (value) =>
  typeof value === 'string' ? Number(normalizeNumericText(value).match(TYPED_PERCENT)?.[1]) : value;

/** For the API and the back office's form. A rate of 0 stops the state's tax. */
export const taxRateSchema = z.object(
  {
    name: textField({
      max: MAX_TAX_NAME_LENGTH,
      required: 'Name the tax as renters will see it, like Sales tax.',
    }),
    ratePercent: z.preprocess(
      parsePercent,
      z
        .number({ error: RATE_MESSAGE })
        .min(0)
        .max(MAX_TAX_PERCENT)
        .refine((percent) => percent === Number(percent.toFixed(3)), RATE_MESSAGE),
    ),
    includesFees: z.boolean({ error: 'Say whether Towfolk’s fees are taxed too.' }).default(false),
  },
  { error: 'Send the tax’s name and rate.' },
);

export const taxRateFormSchema = taxRateSchema.extend({ state: stateCodeField });

export const taxExportSchema = z.object({ month: monthField });

export const getTaxExportName = (month) => `towfolk-tax-${month}.csv`;
