import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { idStatus, users } from './accounts.js';
import { listings } from './listings.js';

/** Sorts a check without a pickup date after all others. */
export const NO_PICKUP_DATE = '2099-12-31';
export const QUEUE_DATE = sql.raw(`coalesce(start_date, '${NO_PICKUP_DATE}')`);

export const idChecks = pgTable(
  'id_checks',
  {
    id: primaryId(),
    userId: idOf(users),
    frontPhotoId: uuid().notNull(),
    selfiePhotoId: uuid().notNull(),
    status: idStatus().notNull().default('pending'),
    rejectReason: text(),
    submittedAt: instant().notNull(),
    // The checkout that waits for this check.
    listingId: optionalIdOf(listings),
    startDate: date(),
    endDate: date(),
    // What the approving agent read on the ID; null if not recorded.
    expiresOn: date(),
    isAdult: boolean(),
  },
  (table) => [
    index().on(table.userId, table.submittedAt),
    uniqueIndex('id_checks_one_pending')
      .on(table.userId)
      .where(sql`status = 'pending'`),
    index('id_checks_by_pickup')
      .on(QUEUE_DATE, table.submittedAt, table.id)
      .where(sql`status = 'pending'`),
    index('id_checks_queue')
      .on(table.submittedAt, table.id)
      .where(sql`status = 'pending'`),
  ],
);
