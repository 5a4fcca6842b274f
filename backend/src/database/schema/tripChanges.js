import { CHANGE_STATUSES } from '@towfolk/domain/changes';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';
import { charges } from './payments.js';

export const changeStatus = pgEnum('change_status', CHANGE_STATUSES);

const isOpen = sql`status = 'requested'`;

// A row is written only under its booking's lock.
export const tripChanges = pgTable(
  'trip_changes',
  {
    id: uuid().primaryKey(),
    seq: bigserial({ mode: 'number' }),
    bookingId: idOf(bookings),
    ownerId: idOf(users),
    status: changeStatus().notNull(),
    // A key of CHANGE_CAUSES if Towfolk ended it, and the owner's words if they declined.
    cause: text(),
    reason: text().notNull().default(''),
    isInstant: boolean().notNull(),

    startDate: date().notNull(),
    endDate: date().notNull(),
    days: integer().notNull(),
    startsAt: instant().notNull(),
    dueAt: instant().notNull(),
    // The same five fields of the trip, at the proposal.
    previous: jsonb().notNull(),

    differenceCents: integer().notNull(),
    payoutDifferenceCents: integer().notNull(),
    // Null unless `differenceCents` is positive.
    chargeId: optionalIdOf(charges),
    captureId: uuid(),
    captureStartedAt: instant(),

    createdAt: instant().notNull(),
    respondBy: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    index().on(table.bookingId, table.seq),
    uniqueIndex('trip_changes_one_open').on(table.bookingId).where(isOpen),
    index('trip_changes_open_by_owner').on(table.ownerId).where(isOpen),
    index('trip_changes_to_expire').on(table.respondBy).where(isOpen),
  ],
);
