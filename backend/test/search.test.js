import { boundsAround, isInBounds } from '@towfolk/domain/places';
import { eq } from 'drizzle-orm';
import { listings } from '../src/database/schema/listings.js';
import { Gazetteer } from '../src/places/gazetteer.js';
import { readZips } from '../src/places/placeTables.js';
import { buildNearestQuery } from '../src/search/nearestQuery.js';
import { AUSTIN, publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip } from './support/trips.js';

// Each test has a city of its own, out of the others' range.
const SEATTLE = { lat: 47.61, lng: -122.33 };
const DENVER = { lat: 39.74, lng: -104.99 };
const PUEBLO = { lat: 38.27, lng: -104.61 };
const MIAMI = { lat: 25.77, lng: -80.2 };
const NEW_YORK = { lat: 40.75, lng: -73.98 };
const PHILADELPHIA = { lat: 39.95, lng: -75.16 };
const FARGO = { lat: 46.86, lng: -96.81 };

const api = useTestApi();
let owner;
let photoIds;
beforeAll(async () => {
  owner = await api.signUp();
  photoIds = await owner.uploadPhotos('listing');
});

const publish = (fields) => publishListing(owner, { photoIds, ...fields });
const read = async (path, query) => (await api.guest.get(path, query).expect(200)).body;
const idsFound = async (query) => (await read('/listings', query)).items.map(({ id }) => id);

test('two trailers in one ZIP area have equal distances and one pin, from anywhere', async () => {
  await publish({ lat: 30.2395, lng: -97.7712, dayPriceCents: 55_00 });
  await publish({ lat: 30.2481, lng: -97.7603 });
  for (const from of [AUSTIN, { lat: 30.2395, lng: -97.7712 }, { lat: 29.42, lng: -98.49 }]) {
    const [first, second] = (await read('/listings', from)).items;
    expect(Number.isInteger(first.distanceMi)).toBe(true);
    expect(second.distanceMi).toBe(first.distanceMi);
    expect((await read('/map/pins', boundsAround(from, 100))).items).toEqual([
      {
        lat: 30.2428,
        lng: -97.7658,
        approxCity: 'Austin, TX',
        lowestPriceCents: 40_00,
        count: 2,
        more: false,
      },
    ]);
  }

  // Moving a trailer within the area changes nothing, not even a cursor.
  const query = { ...AUSTIN, limit: 1 };
  const page = await read('/listings', query);
  await owner.patch(`/listings/${page.items[0].id}`, { lat: 30.2444, lng: -97.7699 }).expect(200);
  expect(await read('/listings', query)).toEqual(page);
});

test('today is the trailer’s own, not the server’s', async () => {
  const { id } = await publish(SEATTLE);
  const query = { ...SEATTLE, startDate: '2027-01-09', endDate: '2027-01-09' };
  api.setClock('2027-01-09T16:30:00-08:00');
  expect((await read('/listings', query)).items).toMatchObject([{ id, totalCents: 44_00 }]);

  api.setClock('2027-01-10T00:00:00-08:00');
  const { body } = await api.guest.get('/listings', query).expect(400);
  expect(body.message).toMatch('pickup date has passed');
});

test('an accepted trip hides its days, and leaves the turnover days open', async () => {
  const listing = await publish(MIAMI);
  await acceptedTrip(api, { owner, listing, startDate: '2027-01-10', endDate: '2027-01-11' });
  const foundFor = (startDate, endDate) => idsFound({ ...MIAMI, startDate, endDate });
  expect(await foundFor('2027-01-09', '2027-01-10')).toEqual([listing.id]);
  expect(await foundFor('2027-01-11', '2027-01-12')).toEqual([listing.id]);
  expect(await foundFor('2027-01-10', '2027-01-10')).toEqual([]);
});

test('price help compares the nearest trailers of a type, or says that they are too few', async () => {
  const addDump = (place, dollars) =>
    publish({ ...place, type: 'dump', dayPriceCents: dollars * 100 });
  const help = () => read('/price-help', { ...DENVER, type: 'dump' });
  await Promise.all([addDump(DENVER, 100), addDump(DENVER, 121), publish(DENVER)]);
  expect(await help()).toEqual({ count: 2, radiusMi: 250, prices: null });

  await Promise.all([addDump(PUEBLO, 60), addDump(PUEBLO, 300)]);
  expect(await help()).toEqual({
    count: 4,
    radiusMi: 250,
    prices: { lowCents: 60_00, medianCents: 110_50, highCents: 300_00 },
  });

  await addDump(DENVER, 150);
  expect(await help()).toEqual({
    count: 3,
    radiusMi: 25,
    prices: { lowCents: 100_00, medianCents: 121_00, highCents: 150_00 },
  });
});

describe('a crowded city', () => {
  beforeAll(() =>
    Promise.all(
      Array.from({ length: 22 }, () => publish({ ...FARGO, title: 'Wide trailer '.repeat(6) })),
    ),
  );

  test('fills a page of 20 that stays under 15 kB', async () => {
    const { body, text } = await api.guest.get('/listings', FARGO).expect(200);
    expect(body.items).toHaveLength(20);
    expect(Buffer.byteLength(text)).toBeLessThan(15_000);
    expect(await idsFound({ ...FARGO, cursor: body.nextCursor })).toHaveLength(2);
  });

  test('leads the top cities, as a place to search from', async () => {
    const [{ lat, lng, ...city }] = (await read('/top-cities')).items;
    expect(city).toMatchObject({ label: 'Fargo, ND', count: 22, more: false });
    expect(await idsFound({ lat, lng, limit: 50 })).toHaveLength(22);
  });

  test('has a pin that stops counting', async () => {
    const pins = await read('/map/pins', boundsAround(FARGO, 20));
    expect(pins).toMatchObject({ items: [{ count: 10, more: true }], more: false });
  });
});

test('a wide map view over many ZIP codes returns the 60 pins nearest to its center', async () => {
  const gazetteer = api.app.get(Gazetteer);
  const { id } = await publish(PHILADELPHIA);
  const [{ id: _id, pos: _pos, ...template }] = await api.db
    .select()
    .from(listings)
    .where(eq(listings.id, id));
  const cityZips = readZips().filter((zip) => isInBounds(zip, boundsAround(NEW_YORK, 8)));
  await api.db
    .insert(listings)
    .values(cityZips.map((zip) => ({ ...template, ...gazetteer.locate(zip) })));

  const { items, more } = await read('/map/pins', boundsAround(NEW_YORK, 200));

  expect(items).toHaveLength(60);
  expect(items.map(({ approxCity }) => approxCity)).not.toContain('Philadelphia, PA');
  expect(more).toBe(true);
});

async function explainSearch(criteria) {
  const { text, values } = buildNearestQuery({ ...AUSTIN, ...criteria }, { count: 21 });
  const { rows } = await api.database.transaction(async ({ client }) => {
    // The planner would use a sequential scan for a table this small.
    await client.query('set local enable_seqscan = off');
    return client.query(`explain ${text}`, values);
  });
  return rows.map((row) => row['QUERY PLAN']).join('\n');
}

test('the database reads the nearest listings from an index, in order', async () => {
  const plan = await explainSearch({
    type: 'dump',
    startDate: '2027-01-09',
    endDate: '2027-01-12',
  });
  expect(plan).toMatch(/Index Scan using listings_(search|nearby).*Order By: \(pos <->/s);
});

test('a search without a filter uses the index of positions alone', async () => {
  expect(await explainSearch({})).toContain('Index Scan using listings_nearby');
});

test('the index evaluates a vehicle’s tow rating', async () => {
  const plan = await explainSearch({ vehicle: { towRatingLb: 1500, loadLb: 1400, hitches: [] } });
  expect(plan).toMatch(/Index Cond: .*COALESCE\(empty_weight_lb, 0\) <= 100/);
});

test.each([
  ['a load’s size', { load: { widthIn: 120 } }, 'deck_width_in'],
  ['the types that carry a load', { load: { preset: 'pontoon' } }, 'type <>'],
  ['a lack of brake wiring', { vehicle: { brakeController: false, hitches: [] } }, 'brakes'],
  ['a list of hitches', { vehicle: { hitches: ['pintle', 'gooseneck'] } }, 'hitch <>'],
])('the index evaluates %s', async (_description, criteria, condition) => {
  expect(await explainSearch(criteria)).toMatch(new RegExp(`Index Cond: .*${condition}`));
});

test('the index evaluates a type’s own specs', async () => {
  const plan = await explainSearch({ type: 'utility', specs: { sideHeightIn: 180 } });
  expect(plan).toMatch(/listings_specs.*\n.*Index Cond: .*sideHeightIn/);
});

test('places are suggested, named and listed for a map', async () => {
  expect((await read('/places', { q: 'ft worth tx' })).items).toMatchObject([
    {
      label: 'Fort Worth, TX',
      city: 'Fort Worth',
      state: 'TX',
      lat: expect.closeTo(32.725),
      lng: expect.closeTo(-97.32),
    },
  ]);
  expect(await read('/places/nearest', AUSTIN)).toMatchObject({ label: 'Austin, TX', ...AUSTIN });
  expect((await read('/places/largest', boundsAround(DENVER, 30))).items[0].city).toBe('Denver');
});

test('an unknown place gets a message that names it', async () => {
  expect(await read('/places', { q: 'Xyzzyville' })).toMatchObject({
    items: [],
    message: expect.stringContaining('No US city or ZIP code matches “Xyzzyville”'),
  });
  const { body } = await api.guest.get('/places/nearest', { lat: 48.86, lng: 2.35 }).expect(404);
  expect(body.message).toMatch('only in the US');
});

test.each([
  [{ startDate: '2027-01-12', endDate: '2027-01-09' }, 'return date is before the pickup date'],
  [{ startDate: '2027-01-01', endDate: '2027-01-09' }, 'pickup date has passed'],
  [{ startDate: '2027-02-30', endDate: '2027-03-01' }, 'real date'],
  [{ startDate: '2027-01-09', endDate: '2027-06-01' }, 'at most 90 days'],
  [{ startDate: '2029-01-09', endDate: '2029-01-10' }, '18 months'],
  [{ startDate: '2027-01-09' }, 'return date too'],
  [{ cursor: 'nonsense' }, 'cursor isn’t valid'],
  [{ lat: undefined }, 'latitude'],
  [{ lat: '' }, 'latitude'],
  [{ lng: '1e999' }, 'longitude'],
  [{ type: 'rocket' }, 'trailer type'],
  [{ hitch: '\0' }, 'hitch'],
  [{ minCapacityLb: '99999999999' }, '1,000,000 lb'],
  [{ limit: 51 }, '1 to 50'],
  [{ specs: '{"tarp":true}' }, 'Choose a type'],
  [{ type: 'horse', specs: '{"tarp":true}' }, 'don’t belong to the Horse type'],
  [{ type: 'horse', specs: 'null' }, 'Horse type'],
  [{ type: 'horse', specs: '{' }, 'JSON object'],
  [{ vehicle: '[]' }, 'tow vehicle'],
])('a search with %j is refused, naming the cause', async (query, cause) => {
  const { body } = await api.guest.get('/listings', { ...AUSTIN, ...query }).expect(400);
  expect(body.message).toMatch(cause);
});

test.each([
  { south: -90, west: -180, north: 90, east: 180 },
  { south: 90, west: 180, north: 90, east: 180 },
  { south: 0, west: 0, north: 1e-320, east: 1e-320 },
])('the ends of the earth hold no trailers: %j', async (bounds) => {
  expect((await read('/map/pins', bounds)).items).toEqual([]);
  expect(await idsFound({ lat: bounds.north, lng: bounds.east })).toEqual([]);
});
