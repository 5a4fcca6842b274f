import { sql } from 'drizzle-orm';
import { date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { listings } from './listings.js';

export const calendarFeeds = pgTable('calendar_feeds', {
  listingId: idOf(listings).primaryKey(),
  key: text().notNull(),
  lastReadAt: instant(),
});

export const calendarImports = pgTable(
  'calendar_imports',
  {
    id: primaryId(),
    listingId: idOf(listings),
    ownerId: idOf(users),
    name: text().notNull(),
    url: text().notNull(),
    // As of the last successful sync: the calendar's days, and those that a trip also had.
    days: date().array().notNull().default([]),
    clashDays: date().array().notNull().default([]),
    // domain/src/calendars/clashes.js defines these three.
    clashes: jsonb().notNull().default([]),
    echoes: jsonb().notNull().default([]),
    echoTitleHashes: text().array().notNull().default([]),
    syncedAt: instant().notNull(),
    attemptedAt: instant().notNull(),
    nextSyncAt: instant().notNull(),
    // A key of CALENDAR_FAILURES.
    failureCode: text(),
    failingSince: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.listingId),
    index().on(table.nextSyncAt),
    index('calendar_imports_failing')
      .on(table.ownerId)
      .where(sql`failure_code is not null`),
    index('calendar_imports_clashing')
      .on(table.ownerId)
      .where(sql`clash_days <> '{}'`),
  ],
);
