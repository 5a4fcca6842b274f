import { SERVICE_KIND_IDS } from '@towfolk/domain/maintenance';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';
import { listings } from './listings.js';

export const serviceKind = pgEnum('service_kind', SERVICE_KIND_IDS);

export const maintenanceReminders = pgTable(
  'maintenance_reminders',
  {
    id: primaryId(),
    listingId: idOf(listings),
    ownerId: idOf(users),
    kind: serviceKind().notNull(),
    dueOn: date().notNull(),
    remindAt: instant().notNull(),
    isNotified: boolean().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.listingId, table.kind),
    index().on(table.ownerId, table.remindAt),
    index('maintenance_reminders_unnotified')
      .on(table.remindAt)
      .where(sql`not is_notified`),
  ],
);

/** Sorts an item that is still to do ahead of every finished one. */
export const SERVICE_SORT_DAY = sql`coalesce(done_on, '2099-12-31')`;

export const serviceItems = pgTable(
  'service_items',
  {
    id: primaryId(),
    listingId: idOf(listings),
    ownerId: idOf(users),
    kind: serviceKind().notNull(),
    description: text().notNull(),
    costCents: integer(),
    // Null while the item is still to do. Its cost counts on this day.
    doneOn: date(),
    // Set if the item came from a return inspection's checklist.
    bookingId: optionalIdOf(bookings),
    checkId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('service_items_log').on(table.listingId, SERVICE_SORT_DAY, table.createdAt, table.id),
    index().on(table.listingId, table.doneOn),
    index().on(table.ownerId, table.doneOn),
    uniqueIndex().on(table.bookingId, table.checkId),
  ],
);
