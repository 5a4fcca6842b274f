import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

// Nothing here identifies a person, a position or a time of day.
export const emptySearches = pgTable(
  'empty_searches',
  { weekStart: date().notNull(), city: text().notNull(), searchCount: integer().notNull() },
  (table) => [primaryKey({ columns: [table.weekStart, table.city] })],
);
