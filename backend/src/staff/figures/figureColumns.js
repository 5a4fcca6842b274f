import { SUMMED_FIGURES } from '@towfolk/domain/figures';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

export const getFigureColumn = (name) => sql.identifier(toSnakeCase(name));

/** An SQL list with `formatItem(column, name)` for each summed figure of weekly_figures. */
export const mapFigureColumns = (formatItem) =>
  sql.raw(SUMMED_FIGURES.map((name) => formatItem(toSnakeCase(name), name)).join(', '));

export const WEEKLY_COLUMNS = sql`week_start, city, ${mapFigureColumns((column) => column)}, reply_histogram`;

export const TAX_COLUMNS = sql`month_start, rate, taxable_cents, collected_cents, refunded_cents`;
