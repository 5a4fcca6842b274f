import fc from 'fast-check';
import { splitDamage } from '../claims/index.js';
import { dollarsField } from '../input/index.js';
import { buildPriceTerms, countTripDays, COVERAGE_TIER_IDS, priceTrip } from './index.js';

test('$40 for 3 days with Premium is $120 + $75 + $12', () => {
  expect(priceTrip({ dayPriceCents: 40_00, days: 3, coverageTier: 'premium' })).toMatchObject({
    days: 3,
    subtotalCents: 120_00,
    coverageCents: 75_00,
    serviceFeeCents: 12_00,
    totalCents: 207_00,
    payoutCents: 120_00,
  });
});

test('a price typed as "19.99" loses no cent', () => {
  const dayPriceCents = dollarsField({ min: 1_00, max: 2000_00 }).parse('19.99');
  expect(dayPriceCents).toBe(1999);
  expect(priceTrip({ dayPriceCents, days: 3, coverageTier: 'standard' })).toMatchObject({
    serviceFeeCents: 600,
    totalCents: 10197,
  });
});

test('a trip that ends on its first day is one day', () => {
  expect(countTripDays({ startDate: '2027-01-09', endDate: '2027-01-09' })).toBe(1);
});

test('the fee is a tenth, rounded half up, and the owner gets the whole subtotal', () => {
  const terms = fc.record({
    dayPriceCents: fc.integer({ min: 1_00, max: 2000_00 }),
    days: fc.integer({ min: 1, max: 90 }),
    coverageTier: fc.constantFrom(...COVERAGE_TIER_IDS),
  });
  fc.assert(
    fc.property(terms, (trip) => {
      const price = priceTrip(trip);
      expect(BigInt(price.serviceFeeCents)).toBe((BigInt(price.subtotalCents) + 5n) / 10n);
      expect(price.payoutCents).toBe(trip.dayPriceCents * trip.days);
      expect(price.totalCents - price.payoutCents).toBe(
        price.coverageCents + price.serviceFeeCents,
      );
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['none', 450_00, 0, 450_00],
  ['standard', 15_000_00, 15_000_00, 0],
  ['standard', 15_000_01, 15_000_00, 1],
  ['premium', 40_000_00, 35_000_00, 5000_00],
])(
  'with %s coverage, damage of %i is %i covered and %i owed',
  (tier, damage, coveredCents, balanceCents) => {
    const terms = buildPriceTerms({ coverageTier: tier });
    expect(splitDamage({ damageCents: damage }, terms)).toMatchObject({
      coveredCents,
      balanceCents,
    });
  },
);
