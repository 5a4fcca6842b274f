import { dayIn } from '@towfolk/domain/dates';
import { boundsAround, isInBounds, toRadians } from '@towfolk/domain/places';
import { NO_FILTERS, toSearchCriteria } from '@towfolk/domain/search';
import { checkTow } from '@towfolk/domain/towing';
import { findStayProblem, planStay } from '@towfolk/domain/trips';
import fc from 'fast-check';
import { addRandomListings, anySearch } from './support/searchWorld.js';
import { useTestApi } from './support/testApi.js';
import { requestTrip } from './support/trips.js';

const api = useTestApi();
let world;
beforeAll(async () => {
  world = await addRandomListings(api, 250);
});

function haversineMiles(from, { publicLat, publicLng }) {
  const halfSine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const squeeze = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(publicLat));
  const share = halfSine(publicLat - from.lat) + squeeze * halfSine(publicLng - from.lng);
  return 2 * 3958.756 * Math.asin(Math.sqrt(share));
}

const hasSpec = (stated, asked) =>
  !asked || (typeof asked === 'number' ? stated >= asked : stated === asked);

const isBookable = (listing, stay, now) =>
  !planStay(stay, { ...listing, now: new Date(now), today: dayIn(now, listing.timeZone) }).problem;

function isMatch(listing, { now, stay, kind, vehicle, filters }) {
  const {
    minCapacityLb = 0,
    minLengthFt = 0,
    hitch = listing.hitch,
    maxPriceCents = Infinity,
  } = filters;
  return (
    listing.status === 'active' &&
    listing.standing === 'good' &&
    listing.capacityLb >= minCapacityLb &&
    listing.lengthFt >= minLengthFt &&
    listing.hitch === hitch &&
    listing.dayPriceCents <= maxPriceCents &&
    (!kind || listing.type === kind.type) &&
    Object.entries(kind?.specs ?? {}).every(([id, asked]) => hasSpec(listing.specs[id], asked)) &&
    (!vehicle || checkTow(vehicle, listing).verdict !== 'over') &&
    (!filters.instantBook || listing.instantBook) &&
    (!stay || isBookable(listing, stay, now))
  );
}

const bruteForce = (search) =>
  world
    .filter((listing) => isMatch(listing, search))
    .map((listing) => ({ ...listing, miles: haversineMiles(search.point, listing) }))
    .filter(({ miles }) => miles <= 250)
    .sort((a, b) => a.miles - b.miles || (a.id < b.id ? -1 : 1));

/** As the app sends them. */
const criteriaOf = ({ stay, kind, vehicle, filters }) =>
  toSearchCriteria({
    dates: stay,
    filters: { ...NO_FILTERS, ...filters, ...kind, fitsVehicle: Boolean(vehicle) },
    vehicle,
  });

async function readEveryPage(path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await api.guest.get(path, { ...query, cursor });
    // In place of an empty list, a day that has passed at the place itself is named.
    if (body.code === 'dates_past') return items;
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

test('search gives the rows of brute force, in its order, and each can be booked', async () => {
  const renter = await api.signUp();
  let rowsSeen = 0;
  await fc.assert(
    fc.asyncProperty(anySearch, async (search) => {
      const { now, point, limit, stay } = search;
      api.setClock(now);
      const expected = bruteForce(search);
      const found = await readEveryPage('/listings', { ...point, limit, ...criteriaOf(search) });
      expect(found.map(({ id, distanceMi }) => [id, distanceMi])).toEqual(
        expected.map(({ id, miles }) => [id, Math.round(miles)]),
      );
      rowsSeen += found.length;
      if (!stay || !found.length) return;

      // A quote runs every check that a request does, short of the card.
      const quotes = await Promise.all(
        found.map(({ id }) => api.guest.get(`/listings/${id}/quote`, stay).expect(200)),
      );
      expect(quotes.map(({ body }) => body.totalCents)).toEqual(found.map((row) => row.totalCents));
      const terms = {
        ...stay,
        coverageTier: expected[0].minCoverageTier,
        totalCents: found[0].totalCents,
      };
      const booking = await requestTrip(renter, expected[0], terms);
      await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
    }),
    { numRuns: 60 },
  );
  expect(rowsSeen).toBeGreaterThan(500);
});

test('a listing’s calendar and quote allow the dates that brute force does', async () => {
  const visible = world.filter(
    ({ status, standing }) => status === 'active' && standing === 'good',
  );
  const datedSearch = anySearch.filter(({ stay }) => stay);
  await fc.assert(
    fc.asyncProperty(
      datedSearch,
      fc.noBias(fc.constantFrom(...visible)),
      async ({ now, stay }, listing) => {
        api.setClock(now);
        const calendar = await api.guest.get(`/listings/${listing.id}/calendar`).expect(200);
        const quote = await api.guest.get(`/listings/${listing.id}/quote`, stay);
        const expected = isBookable(listing, stay, now);
        expect([!findStayProblem(stay, calendar.body), quote.status === 200]).toEqual([
          expected,
          expected,
        ]);
      },
    ),
    { numRuns: 100 },
  );
});

test('map pins are the matches of brute force, grouped by their public point', async () => {
  let pinsSeen = 0;
  await fc.assert(
    fc.asyncProperty(anySearch, async (search) => {
      api.setClock(search.now);
      const bounds = boundsAround(search.point, 90);
      const inView = bruteForce(search).filter(({ publicLat: lat, publicLng: lng }) =>
        isInBounds({ lat, lng }, bounds),
      );
      const cheapestAt = ({ lat, lng }) =>
        inView
          .filter(({ publicLat, publicLng }) => publicLat === lat && publicLng === lng)
          .sort((a, b) => a.dayPriceCents - b.dayPriceCents);
      const { body } = await api.guest
        .get('/map/pins', { ...bounds, ...criteriaOf(search) })
        .expect(200);

      expect(new Set(body.items.flatMap(cheapestAt))).toEqual(new Set(inView));
      for (const pin of body.items) {
        const there = cheapestAt(pin);
        expect(pin).toMatchObject({
          lowestPriceCents: there[0].dayPriceCents,
          count: Math.min(there.length, 10),
          more: there.length > 10,
        });
      }
      pinsSeen += body.items.length;
      if (!body.items.length) return;

      const [{ lat, lng }] = body.items;
      const cards = await readEveryPage('/map/listings', {
        lat,
        lng,
        limit: 7,
        ...criteriaOf(search),
      });
      expect(cards.map(({ id }) => id)).toEqual(cheapestAt({ lat, lng }).map(({ id }) => id));
    }),
    { numRuns: 40 },
  );
  expect(pinsSeen).toBeGreaterThan(50);
});
