import fc from 'fast-check';
import {
  allocateInOrder,
  calculateTaxCents,
  COVERAGE_TIER_IDS,
  diffLineItems,
  findRateErrors,
  mergeLineItems,
  priceTrip,
  sumAmounts,
} from './index.js';

const TRIP_207 = { dayPriceCents: 40_00, days: 3, coverageTier: 'premium' };
const LONG_RATES = { dayPriceCents: 125_00, weekPriceCents: 500_00, monthPriceCents: 1600_00 };
const TEN_PERCENT = { state: 'TX', name: 'Sales tax', ratePercent: 10, includesFees: false };

const anyDays = fc.integer({ min: 1, max: 90 });
const anyTerms = fc.integer({ min: 1_00, max: 2000_00 }).chain((dayPriceCents) =>
  fc.record({
    dayPriceCents: fc.constant(dayPriceCents),
    weekPriceCents: fc.option(fc.integer({ min: dayPriceCents, max: 7 * dayPriceCents })),
    monthPriceCents: fc.option(fc.integer({ min: dayPriceCents, max: 30 * dayPriceCents })),
    coverageTier: fc.constantFrom(...COVERAGE_TIER_IDS),
    taxRate: fc.constantFrom(null, TEN_PERCENT, { ...TEN_PERCENT, includesFees: true }),
  }),
);

const priceDifference = (terms, oldDays, newDays) =>
  diffLineItems(
    priceTrip({ ...terms, days: oldDays }).lineItems,
    priceTrip({ ...terms, days: newDays }).lineItems,
  );

describe('rent', () => {
  test.each([
    [3, 375_00, '$125 × 3 days'],
    [4, 500_00, '$125 × 4 days'],
    [5, 500_00, '$500 × 1 week'],
    [8, 625_00, '$500 × 1 week + $125 × 1 day'],
    [21, 1500_00, '$500 × 3 weeks'],
    [23, 1600_00, '$1,600 × 1 month'],
  ])('for %i days is %i', (days, amountCents, label) => {
    const { lineItems } = priceTrip({ ...LONG_RATES, coverageTier: 'none', days });
    expect(lineItems[0]).toEqual({
      code: 'rent',
      label,
      quantity: days,
      amountCents,
      payee: 'owner',
    });
  });

  test('states its saving against the day price', () => {
    expect(priceTrip({ ...LONG_RATES, coverageTier: 'none', days: 21 }).savingCents).toBe(1125_00);
  });

  test('equals the minimum found by dynamic programming', () => {
    fc.assert(
      fc.property(anyTerms, anyDays, (terms, days) => {
        const minimums = [0];
        for (let day = 1; day <= days; day += 1) {
          minimums[day] = Math.min(
            minimums[day - 1] + terms.dayPriceCents,
            minimums[Math.max(0, day - 7)] + (terms.weekPriceCents ?? Infinity),
            minimums[Math.max(0, day - 30)] + (terms.monthPriceCents ?? Infinity),
          );
        }
        expect(priceTrip({ ...terms, days }).subtotalCents).toBe(minimums[days]);
      }),
    );
  });

  test.each([
    [{}, []],
    [{ weekPriceCents: 875_00, monthPriceCents: 3750_00 }, []],
    [{ weekPriceCents: 124_99 }, ['weekPriceCents']],
    [{ weekPriceCents: 875_01 }, ['weekPriceCents']],
    [{ monthPriceCents: 499_99 }, ['monthPriceCents']],
    [{ weekPriceCents: null, monthPriceCents: 3750_01 }, ['monthPriceCents']],
  ])('rates with %j have errors at %j', (changes, expectedFields) => {
    expect(Object.keys(findRateErrors({ ...LONG_RATES, ...changes }))).toEqual(expectedFields);
  });
});

describe('tax', () => {
  test.each([
    [false, 219_00],
    [true, 227_70],
  ])('with includesFees %s brings $207 to %i', (includesFees, totalCents) => {
    const taxRate = { ...TEN_PERCENT, includesFees };
    expect(priceTrip({ ...TRIP_207, taxRate })).toMatchObject({ totalCents, payoutCents: 120_00 });
  });

  test('rounds half up for any rate with three decimals', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000_00), fc.nat(30_000), (cents, thousandths) => {
        const expected = (BigInt(cents) * BigInt(thousandths) + 50_000n) / 100_000n;
        expect(calculateTaxCents(cents, { ratePercent: thousandths / 1000 })).toBe(
          Number(expected),
        );
      }),
    );
  });
});

test('extras go to the owner, are taxed, and carry no service fee', () => {
  const selectedExtras = [
    { name: 'Straps', priceCents: 5_00, per: 'day' },
    { name: 'Ball mount', priceCents: 10_00, per: 'trip' },
  ];
  expect(priceTrip({ ...TRIP_207, selectedExtras, taxRate: TEN_PERCENT })).toMatchObject({
    subtotalCents: 120_00,
    payoutCents: 145_00,
    serviceFeeCents: 12_00,
    taxCents: 14_50,
  });
});

test('delivery rounds its miles up', () => {
  const selectedDelivery = { baseCents: 25_00, perMileCents: 3_00, distanceMi: 12.2 };
  expect(priceTrip({ ...TRIP_207, selectedDelivery }).lineItems[1]).toMatchObject({
    label: 'Delivery, 13 miles',
    amountCents: 64_00,
  });
});

describe('the difference between two prices', () => {
  test('is $69 for one more day of the $207 trip', () => {
    expect(sumAmounts(priceDifference(TRIP_207, 3, 4))).toBe(69_00);
  });

  test('is only coverage inside a week’s price', () => {
    const terms = { ...LONG_RATES, coverageTier: 'standard' };
    expect(sumAmounts(priceDifference(terms, 4, 6))).toBe(24_00);
  });

  test('merged with the old lines gives the new lines', () => {
    fc.assert(
      fc.property(anyTerms, anyDays, anyDays, (terms, oldDays, newDays) => {
        const { lineItems } = priceTrip({ ...terms, days: oldDays });
        expect(mergeLineItems([...lineItems, ...priceDifference(terms, oldDays, newDays)])).toEqual(
          priceTrip({ ...terms, days: newDays }).lineItems,
        );
      }),
    );
  });
});

test('an allocation fills each limit before the next', () => {
  expect(allocateInOrder(196_00, [69_00, 207_00, 10_00])).toEqual([69_00, 127_00, 0]);
});
