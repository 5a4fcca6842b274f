import { boolean, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

export const taxRates = pgTable('tax_rates', {
  state: text().primaryKey(),
  name: text().notNull(),
  ratePercent: numeric({ precision: 5, scale: 3, mode: 'number' }).notNull(),
  includesFees: boolean().notNull(),
  updatedAt: instant().notNull(),
});
