import { z } from 'zod';
import { COVERAGE_TIER_IDS, PAYEES } from '../pricing/index.js';
import { cents, defineComponent, flag, integer, makeNullable, text } from './common.js';

export const coverageTier = z.enum(COVERAGE_TIER_IDS);

export const LONG_RATES = makeNullable({ weekPriceCents: cents, monthPriceCents: cents });
export const DELIVERY_RATES = { baseCents: cents, perMileCents: cents };

export const feeSchema = defineComponent('Fee', { id: text, name: text, priceCents: cents });
export const extraSchema = defineComponent('Extra', {
  ...feeSchema.shape,
  per: z.enum(['day', 'trip']),
});

export const taxRateSchema = defineComponent('TaxRate', {
  state: text,
  name: text,
  ratePercent: z.number(),
  includesFees: flag,
});

export const lineItemSchema = defineComponent('LineItem', {
  code: text,
  label: text,
  quantity: integer,
  amountCents: cents,
  payee: z.enum(PAYEES),
});

const priceTermsSchema = defineComponent('PriceTerms', {
  dayPriceCents: cents,
  ...LONG_RATES,
  coverageTier,
  coverageDayCents: cents,
  coverageCapCents: cents,
  serviceFeePercent: z.number(),
  selectedExtras: z.array(extraSchema),
  selectedDelivery: z.strictObject({ ...DELIVERY_RATES, distanceMi: integer }).nullable(),
  taxRate: taxRateSchema.nullable(),
});

export const TRIP_PRICE = {
  days: integer,
  coverageTier,
  dayPriceCents: cents,
  subtotalCents: cents,
  coverageCents: cents,
  serviceFeeCents: cents,
  taxCents: cents,
  totalCents: cents,
  payoutCents: cents,
  savingCents: cents,
  lineItems: z.array(lineItemSchema),
  priceTerms: priceTermsSchema,
};
