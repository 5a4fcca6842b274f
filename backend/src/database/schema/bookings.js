import { BOOKING_STATUSES } from '@towfolk/domain/trips';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant } from '../columns.js';
import { users } from './accounts.js';
import { coverageTier, listings, trailerType } from './listings.js';

export const bookingStatus = pgEnum('booking_status', BOOKING_STATUSES);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    listingId: idOf(listings),
    renterId: idOf(users),
    ownerId: idOf(users),
    status: bookingStatus().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    days: integer().notNull(),
    note: text().notNull().default(''),
    towVehicle: jsonb(),

    coverageTier: coverageTier().notNull(),
    dayPriceCents: integer().notNull(),
    subtotalCents: integer().notNull(),
    coverageCents: integer().notNull(),
    serviceFeeCents: integer().notNull(),
    totalCents: integer().notNull(),
    payoutCents: integer().notNull(),
    refundCents: integer().notNull().default(0),
    paymentRef: text().notNull(),
    cardBrand: text().notNull(),
    cardLast4: text().notNull(),

    // Frozen from the listing: later edits don't reach a booking.
    title: text().notNull(),
    type: trailerType().notNull(),
    coverPhotoId: uuid().notNull(),
    rules: text().notNull(),
    handoverTime: text().notNull(),
    timeZone: text().notNull(),
    approxCity: text().notNull(),
    address: text().notNull(),
    pickupNotes: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),

    createdAt: instant().notNull(),
    respondBy: instant().notNull(),
    startsAt: instant().notNull(),
    dueAt: instant().notNull(),
    claimBy: instant(),
    completedAt: instant(),
  },
  (table) => [
    index().on(table.renterId, table.startsAt, table.id),
    index().on(table.ownerId, table.startsAt, table.id),
    index().on(table.listingId, table.status, table.startDate),
  ],
);
