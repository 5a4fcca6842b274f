import { doublePrecision, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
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
