import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { findMissing, listingChangesSchema, listingSpecsField } from '@towfolk/domain/listings';
import { planMarket } from '../../dev/samples/market.js';
import { inventTrailer } from '../../dev/samples/trailers/index.js';
import { Gazetteer } from '../src/places/gazetteer.js';

const fleets = planMarket(new Gazetteer(), '2027-01-05');
const countDistinct = (values) => new Set(values).size;

test('the sample market has hundreds of trailers in 40 metros, and every type in the first', () => {
  expect(fleets).toHaveLength(40);
  expect(fleets.flat().length).toBeGreaterThan(300);
  expect(new Set(fleets[0].map(({ type }) => type))).toEqual(new Set(TRAILER_TYPE_IDS));
});

test('each sample trailer is one that an owner could have published', () => {
  for (const { type, serial, lat, lng } of fleets.flat()) {
    const trailer = { ...inventTrailer(type, serial), lat, lng };
    expect(listingChangesSchema.safeParse(trailer).error).toBeUndefined();
    expect(listingSpecsField(type).parse(trailer.specs)).toEqual(trailer.specs);
    expect(findMissing({ ...trailer, photoIds: ['cover'] })).toEqual({});
  }
});

test('no two trailers in a metro share their pictures or their title', () => {
  for (const fleet of fleets) {
    const titles = fleet.map(({ type, serial }) => inventTrailer(type, serial).title);
    expect(countDistinct(titles)).toBe(fleet.length);
    expect(countDistinct(fleet.map(({ type, seed }) => `${type} ${seed}`))).toBe(fleet.length);
  }
});
