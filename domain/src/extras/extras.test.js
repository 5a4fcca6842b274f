import { TRAILER_TYPE_IDS } from '../catalog/index.js';
import { BLANK_LISTING, formValuesOf, readListingForm } from '../listings/index.js';
import { extrasField, listExtraSuggestions, typedExtrasField } from './index.js';

const STRAPS = { id: 'straps', name: 'Ratchet straps', priceCents: 10_00, per: 'trip' };

const listSuggestedNames = (fields) =>
  listExtraSuggestions({ ...BLANK_LISTING, ...fields }).map(({ name }) => name);

test.each(TRAILER_TYPE_IDS)('every suggestion for type %s can be saved', (type) => {
  const listing = { ...BLANK_LISTING, type, hitch: 'ball_2in', brakes: 'electric' };
  const extras = listExtraSuggestions(listing).map((suggestion, index) => ({
    ...suggestion,
    id: `${index}`,
    priceCents: 5_00,
  }));
  expect(extrasField.parse(extras)).toEqual(extras);
});

test.each([
  ['included as gear', { gear: ['straps'] }, 'Ratchet straps'],
  ['already offered', { extras: [STRAPS] }, 'Ratchet straps'],
  ['built in', { specs: { tarp: true } }, 'Tarp'],
  ['for another hitch', { hitch: 'pintle' }, 'Ball mount'],
])('what is %s isn’t suggested', (_description, fields, name) => {
  const dumpTrailer = { type: 'dump', hitch: 'ball_2in' };
  expect(listSuggestedNames(dumpTrailer)).toContain(name);
  expect(listSuggestedNames({ ...dumpTrailer, ...fields })).not.toContain(name);
});

test.each([
  ['$10 per trip', 'trip', 10_00],
  ['5/day', 'day', 5_00],
  ['5/day', 'trip', undefined],
])('%j typed as a price per %s reads as %j', (priceCents, per, expected) => {
  const { data } = typedExtrasField.safeParse([{ ...STRAPS, priceCents, per }]);
  expect(data?.[0].priceCents).toBe(expected);
});

test('the editor reads back the extras and delivery that it shows', () => {
  const options = {
    extras: [STRAPS],
    delivery: { radiusMi: 30, baseCents: 0, perMileCents: 2_50 },
  };
  expect(readListingForm(formValuesOf({ ...BLANK_LISTING, ...options })).fields).toMatchObject(
    options,
  );
});
