import { SUMMED_FIGURES } from '@towfolk/domain/figures';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

const total = () => bigint({ mode: 'number' }).notNull();

// What the rollups below don't include yet. Triggers add a row for a ledger entry, the end of a
// request, or a change in `empty_searches`, so the writers of those update no shared row.
export const pendingFacts = pgTable('pending_facts', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  queuedAt: instant().notNull().defaultNow(),
  ledgerSeq: bigint({ mode: 'number' }),
  historySeq: bigint({ mode: 'number' }),
  weekStart: date(),
  city: text(),
  searchCount: integer(),
});

/** The `city` of the row that totals a week. */
export const ALL_CITIES = '';

export const weeklyFigures = pgTable(
  'weekly_figures',
  {
    weekStart: date().notNull(),
    ...Object.fromEntries(SUMMED_FIGURES.map((name) => [name, total()])),
    city: text().notNull(),
    // `[[minutes, replyCount], …]`
    replyHistogram: json().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.weekStart, table.city] }),
    // Ranks the cities by rent for the periods that periodRents lacks.
    index('weekly_figures_rent')
      .on(table.weekStart, table.city, table.rentCents)
      .where(sql`rent_cents <> 0`),
  ],
);

// Each city's rent in the DEFAULT_WEEK_COUNT weeks up to `lastWeekStart`, so that the default ranking
// reads a page of cities instead of summing them all.
export const periodRents = pgTable(
  'period_rents',
  { lastWeekStart: date().notNull(), city: text().notNull(), rentCents: total() },
  (table) => [
    primaryKey({ columns: [table.lastWeekStart, table.city] }),
    index('period_rents_ranking').on(table.lastWeekStart, sql`(-rent_cents)`, table.city),
  ],
);

export const monthlyTaxes = pgTable(
  'monthly_taxes',
  {
    monthStart: date().notNull(),
    // The `taxRate` of the bookings' price terms.
    rate: jsonb().notNull(),
    taxableCents: total(),
    collectedCents: total(),
    refundedCents: total(),
  },
  (table) => [primaryKey({ columns: [table.monthStart, table.rate] })],
);
