import { randomUUID } from 'node:crypto';
import { BRAKE_IDS, HITCH_IDS, PLUG_IDS, specsOf } from '@towfolk/domain/catalog';
import { addDays, instantAt } from '@towfolk/domain/dates';
import { COVERAGE_TIER_IDS } from '@towfolk/domain/pricing';
import { handoverHoursField } from '@towfolk/domain/trips';
import fc from 'fast-check';
import { blockedDates, listings } from '../../src/database/schema/listings.js';
import { reservations } from '../../src/database/schema/reservations.js';
import { Gazetteer } from '../../src/places/gazetteer.js';

// The clocks skip from 2 to 3 AM on March 14.
const FIRST_DAY = '2027-03-12';
const TYPES = ['utility', 'enclosed', 'dump'];

const oneOf = (values) => fc.constantFrom(...values);
const usually = (value, ...others) => oneOf([...Array(8).fill(value), ...others]);
const seldom = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
const multiple = (step, min, max) => fc.integer({ min, max }).map((count) => count * step);
const day = fc.nat(6).map((offset) => addDays(FIRST_DAY, offset));

// Across the Central and Eastern time line, wider than the search radius, and crowded in two towns.
const point = fc.oneof(
  oneOf([
    { lat: 41.88, lng: -87.63 },
    { lat: 41.68, lng: -86.25 },
  ]),
  fc.noBias(
    fc.record({ lat: multiple(0.001, 38_500, 43_500), lng: multiple(0.001, -91_000, -84_000) }),
  ),
);

const SPEC_VALUES = {
  flag: () => fc.boolean(),
  choice: ({ options }) => oneOf(Object.keys(options)),
  number: ({ steps = [12, 24] }) => oneOf(steps),
};
const specsFor = (type, maybe) =>
  fc.record(
    Object.fromEntries(specsOf(type).map((spec) => [spec.id, maybe(SPEC_VALUES[spec.kind](spec))])),
  );

const time = oneOf([
  '00:00',
  '01:30',
  '02:00',
  '02:30',
  '08:00',
  '09:00',
  '11:30',
  '12:00',
  '18:00',
]);
const hoursWindow = fc
  .tuple(
    fc.nat(6),
    fc.tuple(time, time).map((times) => times.toSorted()),
  )
  .map(([weekday, [from, to]]) => ({ weekday, from, to }));
const handoverHours = fc
  .array(hoursWindow, { minLength: 8, maxLength: 14 })
  .map((windows) => handoverHoursField.safeParse(windows).data)
  .filter(Boolean);

const trailer = oneOf(TYPES).chain((type) =>
  fc.record({
    id: fc.uuid({ version: 4 }),
    status: usually('active', 'draft', 'paused', 'deleted'),
    standing: usually('good', 'suspended', 'unverified'),
    type: fc.constant(type),
    specs: specsFor(type, fc.option),
    capacityLb: multiple(1000, 1, 8),
    lengthFt: multiple(0.5, 16, 40),
    hitch: oneOf(HITCH_IDS),
    emptyWeightLb: fc.option(multiple(500, 1, 8)),
    brakes: fc.option(oneOf(BRAKE_IDS)),
    dayPriceCents: multiple(999, 2, 12),
    instantBook: usually(false, true, true, true),
    minDays: usually(1, 2, 3),
    minCoverageTier: oneOf(COVERAGE_TIER_IDS),
    handoverTime: time,
    handoverHours: fc.option(handoverHours, { nil: [], freq: 2 }),
    // When each booked day's trip starts, and is due on the next day.
    bookedTime: oneOf(['00:00', '09:00', '12:00', '18:30']),
    point,
    blocked: fc.dictionary(day, oneOf(['owner', 'booking']), { maxKeys: 2 }),
  }),
);

const vehicle = fc.record({
  towRatingLb: multiple(1000, 3, 9),
  tongueRatingLb: fc.option(multiple(150, 3, 10)),
  hitches: fc.subarray(HITCH_IDS),
  plug: fc.option(oneOf(PLUG_IDS)),
  brakeController: fc.option(fc.boolean()),
  loadLb: fc.option(multiple(1000, 0, 4)),
});

const stay = fc
  .tuple(fc.oneof(fc.constant(FIRST_DAY), day), fc.nat(3))
  .map(([startDate, nights]) => ({ startDate, endDate: addDays(startDate, nights) }));

export const anySearch = fc.record({
  // Noon, and the hour when the Eastern zone has begun the next day and the Central one hasn't.
  now: oneOf(['2027-03-12T18:00:00Z', '2027-03-13T05:30:00Z']),
  point,
  limit: fc.integer({ min: 7, max: 50 }),
  stay: fc.option(stay, { nil: undefined }),
  kind: seldom(
    oneOf(TYPES).chain((type) =>
      fc.record({ type: fc.constant(type), specs: specsFor(type, seldom) }),
    ),
  ),
  vehicle: seldom(vehicle),
  filters: fc.record({
    minCapacityLb: seldom(multiple(1000, 1, 8)),
    minLengthFt: seldom(multiple(0.5, 16, 40)),
    hitch: seldom(oneOf(HITCH_IDS)),
    instantBook: seldom(fc.constant(true)),
    maxPriceCents: seldom(multiple(999, 2, 12)),
  }),
});

const listReservedRanges = ({ blocked, bookedTime, timeZone }) =>
  Object.keys(blocked)
    .filter((date) => blocked[date] === 'booking')
    .map((date) => ({
      startsAt: instantAt(date, bookedTime, timeZone),
      dueAt: instantAt(addDays(date, 1), bookedTime, timeZone),
    }));

/** Stores `count` random listings, and returns their rows with `standing`, `blocked` and `reserved`. */
export async function addRandomListings(api, count) {
  const owners = {
    good: await api.signUp(),
    suspended: await api.signUp({ suspendedAt: api.clock.now() }),
    unverified: await api.signUp({ idStatus: 'none' }),
  };
  const photoIds = await owners.good.uploadPhotos('listing');
  const rows = fc.sample(fc.noBias(trailer), count).map(({ point, specs, blocked, ...drawn }) => ({
    ...drawn,
    ...point,
    ...api.app.get(Gazetteer).locate(point),
    // Drizzle trips over the objects without a prototype that fast-check makes.
    specs: { ...specs },
    blocked: { ...blocked },
    ownerId: owners[drawn.standing].id,
    photoIds,
    createdAt: api.clock.now(),
    updatedAt: api.clock.now(),
  }));
  const blockedDays = rows.flatMap(({ id, blocked }) =>
    Object.entries(blocked).map(([date, reason]) => ({ listingId: id, date, reason })),
  );
  await api.db.insert(listings).values(rows);
  await api.db.insert(blockedDates).values(blockedDays);
  const world = rows.map((row) => ({ ...row, reserved: listReservedRanges(row) }));
  const reservedRanges = world.flatMap(({ id, reserved }) =>
    reserved.map((range) => ({ ...range, listingId: id, bookingId: randomUUID() })),
  );
  await api.db.insert(reservations).values(reservedRanges);
  return world;
}
