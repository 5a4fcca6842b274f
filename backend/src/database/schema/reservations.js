import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { listings } from './listings.js';

// The time that trips hold; a changed trip has several adjacent rows. Drizzle can't declare the
// exclusion constraint `reservations_no_overlap`, so only the migration has it.
export const reservations = pgTable(
  'reservations',
  {
    id: primaryId(),
    listingId: idOf(listings),
    // An instant booking reserves its time before its row exists.
    bookingId: uuid().notNull(),
    // Set on a change's extra time until that change is applied.
    changeId: uuid(),
    startsAt: instant().notNull(),
    dueAt: instant().notNull(),
    // The part of a trip that version 1.0.0 let run into the next one. The constraint skips it.
    isLegacyOverlap: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.listingId, table.dueAt, table.startsAt),
    index().on(table.bookingId),
    index('reservations_legacy_overlaps')
      .on(table.listingId)
      .where(sql`is_legacy_overlap`),
    check('reservations_not_empty', sql`starts_at < due_at`),
  ],
);
