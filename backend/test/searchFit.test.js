import { randomUUID } from 'node:crypto';
import { LOAD_PRESETS, specsOf, TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { checkFit, createLoad, EMPTY_LOAD } from '@towfolk/domain/loads';
import { checkTow, VEHICLE_CLASSES } from '@towfolk/domain/towing';
import fc from 'fast-check';
import { listings } from '../src/database/schema/listings.js';
import { Gazetteer } from '../src/places/gazetteer.js';
import { useTestApi } from './support/testApi.js';

const POINT = { lat: 41.88, lng: -87.63 };

const SPEC_VALUES = {
  flag: () => [true, false],
  choice: ({ options }) => Object.keys(options),
  number: ({ min, steps = [6, 24] }) => [min, ...steps],
  text: () => ['Tow dolly'],
};

const generateTrailer = (type) =>
  fc.record({
    type: fc.constant(type),
    capacityLb: fc.constantFrom(1000, 5000, 9000, 20_000),
    lengthFt: fc.constantFrom(8, 14, 20, 24),
    deckWidthIn: fc.constantFrom(null, 54, 83, 102),
    emptyWeightLb: fc.constantFrom(null, 500, 3000, 9000),
    specs: fc.record(
      Object.fromEntries(
        specsOf(type).map((spec) => [
          spec.id,
          fc.constantFrom(null, ...SPEC_VALUES[spec.kind](spec)),
        ]),
      ),
    ),
  });

const api = useTestApi();
let allCards;

async function searchCards(criteria) {
  const cards = [];
  let cursor;
  do {
    const { body } = await api.guest
      .get('/listings', { ...POINT, limit: 50, ...criteria, cursor })
      .expect(200);
    cards.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return cards;
}

const listIds = (cards) => cards.map(({ id }) => id);

beforeAll(async () => {
  const owner = await api.signUp();
  const sharedColumns = {
    ...POINT,
    ...api.app.get(Gazetteer).locate(POINT),
    ownerId: owner.id,
    photoIds: await owner.uploadPhotos('listing'),
    status: 'active',
    hitch: 'ball_2in',
    dayPriceCents: 40_00,
    createdAt: api.clock.now(),
    updatedAt: api.clock.now(),
  };
  const trailers = TRAILER_TYPE_IDS.flatMap((type) =>
    fc.sample(fc.noBias(generateTrailer(type)), 16),
  );
  await api.db.insert(listings).values(
    trailers.map((trailer) => ({
      id: randomUUID(),
      ...sharedColumns,
      ...trailer,
      specs: { ...trailer.specs },
    })),
  );
  allCards = await searchCards({});
});

const LOAD_CASES = [
  ...Object.keys(LOAD_PRESETS).map((preset) => [preset, createLoad(preset)]),
  ['a length alone', { ...EMPTY_LOAD, lengthFt: 18 }],
];

test.each(LOAD_CASES)(
  'a search for %s omits exactly the cards that it doesn’t fit',
  async (_name, load) => {
    const expected = allCards.filter((card) => checkFit({ load }, card).status !== 'over');
    expect(expected.length).toBeLessThan(allCards.length);
    expect(listIds(await searchCards({ load: JSON.stringify(load) }))).toEqual(listIds(expected));
  },
);

test.each(Object.keys(VEHICLE_CLASSES))(
  'a search with a %s omits exactly the cards that are over',
  async (vehicleClass) => {
    const vehicle = { vehicleClass, loadLb: 1500 };
    const expected = allCards.filter((card) => checkTow(vehicle, card).verdict !== 'over');
    expect(listIds(await searchCards({ vehicle: JSON.stringify(vehicle) }))).toEqual(
      listIds(expected),
    );
  },
);

test('an unknown preset is refused at its field', async () => {
  const { body } = await api.guest
    .get('/listings', { ...POINT, load: '{"preset":"piano"}' })
    .expect(400);
  expect(body.fields).toEqual({ 'load.preset': 'Choose a load from the list.' });
});
