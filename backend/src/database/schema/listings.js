import { BRAKE_IDS, HITCH_IDS, PLUG_IDS, TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { EARTH_RADIUS_MI } from '@towfolk/domain/places';
import { COVERAGE_TIER_IDS } from '@towfolk/domain/pricing';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { cube, idOf, instant, primaryId } from '../columns.js';
import { LOAD_POINT } from '../loadPoint.js';
import { LISTING_TEXT } from '../lookUpText.js';
import { HAS_SPECS, SPEC_POINT } from '../specPoint.js';
import { users } from './accounts.js';

export const trailerType = pgEnum('trailer_type', TRAILER_TYPE_IDS);
export const hitch = pgEnum('hitch', HITCH_IDS);
export const brakes = pgEnum('brakes', BRAKE_IDS);
export const plug = pgEnum('plug', PLUG_IDS);
export const coverageTier = pgEnum('coverage_tier', COVERAGE_TIER_IDS);
export const listingStatus = pgEnum('listing_status', ['draft', 'active', 'paused', 'deleted']);
export const blockReason = pgEnum('block_reason', ['owner', 'booking']);

// Thousands of listings can share a ZIP code's center, and a search would have to read every tie.
// Lifting each by up to four meters, in the order of its id, lets the index tell them apart.
const RADIUS = sql`(1 + (get_byte(uuid_send(id), 0) * 256 + get_byte(uuid_send(id), 1)) * 1e-11::float8)`;

// The tow check counts an unstated weight as zero.
export const EMPTY_WEIGHT = 'coalesce(empty_weight_lb, 0)';
export const STATED_BRAKES = `coalesce(brakes, 'none')`;

const getOrdinal = (column, { enumName, enumValues }) =>
  `array_position('{${enumValues}}'::${enumName}[], ${column})`;

// No query reads these points. GiST groups entries into pages by its first column, and only a
// two-dimensional point gives pages that barely overlap: a cube or an enum doesn't. `pos` is within
// ±1, so each `column` and `row` is a separate copy of the map.
const buildGroupingPoint = (column = 0, row = 0) =>
  sql.raw(`point((pos -> 1) + 3 * (${column}), (pos -> 3) + 3 * (${row}))`);

const BY_PLACE = buildGroupingPoint();
const BY_TYPE_AND_PLACE = buildGroupingPoint(getOrdinal('type', trailerType));
const BY_EQUIPMENT_AND_PLACE = buildGroupingPoint(
  getOrdinal('type', trailerType),
  `${getOrdinal('hitch', hitch)} * 2 + (${STATED_BRAKES} = 'electric')::int`,
);

// Every active listing meets both. A query states one to choose its index, because the planner
// estimates about the same cost for the two.
export const NEARBY_INDEX_PREDICATE = 'public_lat is not null';
export const SEARCH_INDEX_PREDICATE = 'type is not null';

const listFilterColumns = (table) => [
  table.type,
  table.hitch,
  sql.raw(STATED_BRAKES),
  table.capacityLb,
  table.lengthFt,
  table.dayPriceCents,
  sql.raw(EMPTY_WEIGHT),
  sql.raw(LOAD_POINT),
];

export const DELIVERY_RADIUS_MI = `(delivery ->> 'radiusMi')::float8`;
// Contains every point that the listing delivers to. The margin covers the lift of `pos`.
export const DELIVERY_BOX = `cube_enlarge(pos, ${DELIVERY_RADIUS_MI} / ${EARTH_RADIUS_MI} + 1e-6, 3)`;

// Evenly distributed, which ids needn't be: clients choose them.
export const ID_HASH = '(md5(id::text)::uuid)';

// A draft may be incomplete, so most columns are optional here; publishing checks them.
export const listings = pgTable(
  'listings',
  {
    id: primaryId(),
    ownerId: idOf(users),
    status: listingStatus().notNull().default('draft'),
    type: trailerType(),
    title: text().notNull().default(''),
    description: text().notNull().default(''),
    rules: text().notNull().default(''),
    photoIds: uuid().array().notNull().default([]),

    capacityLb: integer(),
    lengthFt: doublePrecision(),
    hitch: hitch(),
    emptyWeightLb: integer(),
    deckWidthIn: doublePrecision(),
    axles: integer(),
    brakes: brakes(),
    plug: plug(),
    gear: text().array().notNull().default([]),
    specs: jsonb().notNull().default({}),

    // Private: see getVisibleIdentification.
    plate: text().notNull().default(''),
    vin: text().notNull().default(''),
    tireSize: text().notNull().default(''),
    spareLocation: text().notNull().default(''),

    dayPriceCents: integer(),
    weekPriceCents: integer(),
    monthPriceCents: integer(),
    // `[{ id, name, priceCents }]`, which the owner may bill after a return.
    fees: jsonb().notNull().default([]),
    // `[{ id, name, priceCents, per }]`, which the renter may add at checkout.
    extras: jsonb().notNull().default([]),
    // `{ radiusMi, baseCents, perMileCents }`
    delivery: jsonb(),
    selfService: boolean().notNull().default(false),
    minDays: integer().notNull().default(1),
    handoverTime: text().notNull().default('09:00'),
    handoverHours: jsonb().notNull().default([]),
    instantBook: boolean().notNull().default(false),
    minCoverageTier: coverageTier().notNull().default('none'),

    // Private until a booking is accepted.
    lat: doublePrecision(),
    lng: doublePrecision(),
    pickedCity: text().notNull().default(''),
    address: text().notNull().default(''),
    pickupNotes: text().notNull().default(''),
    accessCode: text().notNull().default(''),

    // Public: the center of the nearest ZIP code. `pos` is that point on a unit sphere.
    approxCity: text(),
    // The two-letter code of approxCity's state.
    state: text(),
    timeZone: text(),
    publicLat: doublePrecision(),
    publicLng: doublePrecision(),
    pos: cube().generatedAlwaysAs(
      sql`case when public_lat is not null then cube(array[${RADIUS} * cosd(public_lat) * cosd(public_lng), ${RADIUS} * cosd(public_lat) * sind(public_lng), ${RADIUS} * sind(public_lat)]) end`,
    ),

    ratingAvg: doublePrecision(),
    ratingCount: integer().notNull().default(0),
    takedownReason: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index('listings_without_state')
      .on(table.id)
      .where(sql`state is null and lat is not null`),
    index('listings_by_vin')
      .on(table.vin)
      .where(sql`vin <> ''`),
    index('listings_look_up').using('gin', sql`${LISTING_TEXT} gin_trgm_ops`),
    index('listings_nearby')
      .using('gist', BY_PLACE, table.pos)
      .where(sql.raw(`status = 'active' and ${NEARBY_INDEX_PREDICATE}`)),
    index('listings_search')
      .using('gist', BY_EQUIPMENT_AND_PLACE, table.pos, ...listFilterColumns(table))
      .where(sql.raw(`status = 'active' and ${SEARCH_INDEX_PREDICATE}`)),
    index('listings_specs')
      .using(
        'gist',
        BY_TYPE_AND_PLACE,
        table.pos,
        table.type,
        sql.raw(SPEC_POINT),
        table.hitch,
        table.capacityLb,
        table.lengthFt,
        table.dayPriceCents,
      )
      .where(sql`status = 'active' and ${sql.raw(HAS_SPECS)}`),
    index('listings_instant')
      .using('gist', BY_PLACE, table.pos, ...listFilterColumns(table))
      .where(sql`status = 'active' and instant_book`),
    index('listings_delivery')
      .using('gist', table.pos, sql.raw(DELIVERY_BOX), table.type, table.hitch)
      .where(sql`status = 'active' and delivery is not null`),
    index('listings_cities')
      .on(table.approxCity, table.type, table.id)
      .where(sql`status = 'active'`),
    index('listings_sitemap')
      .on(sql.raw(ID_HASH))
      .where(sql`status = 'active'`),
    index('listings_pins')
      .on(
        sql`floor(public_lng)`,
        table.publicLat,
        table.publicLng,
        table.dayPriceCents,
        table.id,
        table.type,
        table.hitch,
        table.capacityLb,
        table.lengthFt,
      )
      .where(sql`status = 'active'`),
  ],
);

// The primary key is what makes a double booking impossible.
export const blockedDates = pgTable(
  'blocked_dates',
  {
    listingId: idOf(listings),
    date: date().notNull(),
    reason: blockReason().notNull(),
    bookingId: uuid(),
    // Set on a change's extra dates until that change is applied.
    changeId: uuid(),
    // The row exists only because an imported calendar has the day.
    isImported: boolean().notNull().default(false),
    // Only the owner reads it.
    note: text().notNull().default(''),
  },
  (table) => [primaryKey({ columns: [table.listingId, table.date] }), index().on(table.bookingId)],
);
