import { listActiveFilters, NO_FILTERS, toSearchCriteria } from './index.js';

const filters = {
  type: 'enclosed',
  specs: { insideHeightIn: 78, rearDoor: 'ramp', eTrack: false },
  minCapacityLb: 5000,
  minLengthFt: 16.5,
  hitch: 'ball_2_5_16in',
  maxPriceCents: 99_50,
  fitsVehicle: true,
};

test('each active filter has a plain label', () => {
  expect(listActiveFilters(NO_FILTERS)).toEqual([]);
  expect(listActiveFilters(filters).map(({ label }) => label)).toEqual([
    'Enclosed',
    'Inside height 78+ in',
    'Ramp door',
    '5,000+ lb',
    '16.5+ ft',
    '2-5/16″ ball hitch',
    'Up to $99.50/day',
    'Fits my vehicle',
  ]);
});

test('removing a filter leaves the others, but a type takes its specs along', () => {
  const countsLeft = listActiveFilters(filters).map(
    ({ without }) => listActiveFilters(without).length,
  );
  expect(countsLeft).toEqual([5, 7, 7, 7, 7, 7, 7, 7]);
});

test('a query names only what is set, and a vehicle goes without its name', () => {
  const vehicle = { name: 'Dad’s truck', towRatingLb: 9000 };
  expect(toSearchCriteria({ dates: null, filters: NO_FILTERS, vehicle })).toEqual({});
  expect(toSearchCriteria({ dates: null, filters, vehicle })).toMatchObject({
    specs: '{"insideHeightIn":78,"rearDoor":"ramp"}',
    vehicle: '{"towRatingLb":9000}',
  });
});
