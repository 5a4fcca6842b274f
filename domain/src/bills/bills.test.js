import fc from 'fast-check';
import { MINUTE_MS } from '../dates/index.js';
import { buildPriceTerms, typedFeesField } from '../pricing/index.js';
import { countLateDays } from '../trips/index.js';
import {
  buildBillDecision,
  createBillDecisionFormSchema,
  findReviewCause,
  priceBill,
} from './index.js';

const TERMS = buildPriceTerms({ dayPriceCents: 40_00, coverageTier: 'premium' });

const countDaysAfter = (dueAt, minutes) =>
  countLateDays({ dueAt, timeZone: 'America/Chicago' }, Date.parse(dueAt) + minutes * MINUTE_MS);

describe('countLateDays', () => {
  test.each([
    [-600, 0],
    [59, 0],
    [60, 1],
    [24 * 60, 1],
    [24 * 60 + 1, 2],
    [25 * 60, 2],
  ])('%i minutes late makes %i', (minutes, expected) => {
    expect(countDaysAfter('2027-01-18T15:00:00Z', minutes)).toBe(expected);
  });

  test('follows the listing’s clock through a 25-hour day', () => {
    expect(countDaysAfter('2027-11-06T14:00:00Z', 24.5 * 60)).toBe(1);
  });

  test('follows the listing’s clock through a 23-hour day', () => {
    expect(countDaysAfter('2027-03-13T15:00:00Z', 23.5 * 60)).toBe(2);
  });

  test('never falls, and rises by at most one in an hour', () => {
    const anyDueAt = fc
      .nat(365 * 48)
      .map((slot) => new Date(Date.UTC(2027, 0, 1) + slot * 30 * MINUTE_MS).toISOString());
    fc.assert(
      fc.property(anyDueAt, fc.nat(10 * 24 * 60), (dueAt, minutes) => {
        expect([0, 1]).toContain(
          countDaysAfter(dueAt, minutes + 60) - countDaysAfter(dueAt, minutes),
        );
      }),
    );
  });
});

describe('priceBill', () => {
  test('charges a late day at the day price, with coverage and the service fee', () => {
    expect(
      priceBill({ ...TERMS, weekPriceCents: 100_00 }, { lateDays: 7, fees: [] }),
    ).toMatchObject({ totalCents: 7 * 69_00, payoutCents: 7 * 40_00 });
  });

  test('repeats daily extras, but neither per-trip extras nor delivery', () => {
    const terms = {
      ...TERMS,
      selectedExtras: [
        { name: 'Ramps', priceCents: 5_00, per: 'day' },
        { name: 'Straps', priceCents: 9_00, per: 'trip' },
      ],
      selectedDelivery: { baseCents: 25_00, perMileCents: 3_00, distanceMi: 4 },
    };
    expect(priceBill(terms, { lateDays: 1, fees: [] }).totalCents).toBe(74_00);
  });

  test('taxes a fee, and adds no service fee to it', () => {
    const terms = { ...TERMS, taxRate: { name: 'Tax', ratePercent: 8.25 } };
    const fees = [{ name: 'Cleaning', priceCents: 50_00 }];
    expect(priceBill(terms, { lateDays: 0, fees })).toMatchObject({
      totalCents: 54_13,
      payoutCents: 50_00,
    });
  });
});

test.each([
  [250_00, null],
  [250_01, 'high_fees'],
])('an unanswered bill with %i cents of fees has the review cause %s', (priceCents, expected) => {
  const { lineItems } = priceBill(TERMS, { lateDays: 5, fees: [{ name: 'Dumping', priceCents }] });
  const bill = { lineItems, lateDays: 5, recordedLateDays: 5 };
  expect(findReviewCause(bill, { paymentMethodId: 'card' })).toBe(expected);
});

test('an agent’s typed amounts keep, lower and drop fees', () => {
  const fees = ['kept', 'lowered', 'dropped'].map((id) => ({ id, priceCents: 1_000_00 }));
  const typed = { lateDays: 0, feeAmounts: ['1,000', ' $20.5 ', '0'], reason: 'See the photos.' };
  expect(buildBillDecision(fees, createBillDecisionFormSchema(fees).parse(typed))).toMatchObject({
    feeIds: ['kept', 'lowered'],
    loweredFees: [{ id: 'lowered', amountCents: 20_50 }],
  });
});

test('a fee list refuses a repeated name, whatever its case', () => {
  const fees = ['Cleaning', ' cleaning'].map((name, index) => ({
    id: `fee${index}`,
    name,
    priceCents: '$50',
  }));
  expect(typedFeesField.safeParse(fees).error.issues).toMatchObject([{ path: [1, 'name'] }]);
});
