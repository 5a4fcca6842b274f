import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { users } from './accounts.js';

// A row is deleted in the transaction that notifies its user.
export const cityAlerts = pgTable(
  'city_alerts',
  {
    id: primaryId(),
    userId: idOf(users),
    city: text().notNull(),
    // The city's center, never the user's position.
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.city), index().on(table.lat, table.lng)],
);

// Triggers on city_alerts maintain it, so that ranking the cities doesn't read every alert.
export const cityAlertCounts = pgTable(
  'city_alert_counts',
  { city: text().primaryKey(), userCount: integer().notNull() },
  (table) => [index('city_alert_counts_ranking').on(sql`(-user_count)`, table.city)],
);
