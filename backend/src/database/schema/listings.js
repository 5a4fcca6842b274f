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
const EMPTY_WEIGHT = sql`coalesce(empty_weight_lb, 0)`;

export const DELIVERY_RADIUS_MI = `(delivery ->> 'radiusMi')::float8`;
// Contains every point that the listing delivers to. The margin covers the lift of `pos`.
export const DELIVERY_BOX = `cube_enlarge(pos, ${DELIVERY_RADIUS_MI} / ${EARTH_RADIUS_MI} + 1e-6, 3)`;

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
    index('listings_search')
      .using(
        'gist',
        table.type,
        table.hitch,
        table.pos,
        table.capacityLb,
        table.lengthFt,
        table.dayPriceCents,
        EMPTY_WEIGHT,
      )
      // Only a filter on type or hitch implies this predicate. Without one, a scan descends all 60
      // type and hitch subtrees, yet the planner estimates the same cost as for listings_nearby.
      .where(sql`status = 'active' and (type is not null or hitch is not null)`),
    index('listings_nearby')
      .using('gist', table.pos, table.capacityLb, table.lengthFt, table.dayPriceCents, EMPTY_WEIGHT)
      .where(sql`status = 'active'`),
    index('listings_specs')
      .using(
        'gist',
        table.type,
        table.pos,
        sql.raw(SPEC_POINT),
        table.hitch,
        table.capacityLb,
        table.lengthFt,
        table.dayPriceCents,
      )
      .where(sql`status = 'active' and ${sql.raw(HAS_SPECS)}`),
    index('listings_instant')
      .using('gist', table.pos, table.type, table.hitch)
      .where(sql`status = 'active' and instant_book`),
    index('listings_delivery')
      .using('gist', table.pos, sql.raw(DELIVERY_BOX), table.type, table.hitch)
      .where(sql`status = 'active' and delivery is not null`),
    index('listings_cities')
      .on(table.approxCity, table.type, table.id)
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
