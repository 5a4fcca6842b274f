import { Dependencies, Injectable } from '@nestjs/common';
import { DEFAULT_WEEK_COUNT } from '@towfolk/domain/figures';
import { sql } from 'drizzle-orm';
import { Deadlines } from '../../clock/deadlines.js';
import {
  ALL_CITIES,
  monthlyTaxes,
  pendingFacts,
  periodRents,
  weeklyFigures,
} from '../../database/schema/figures.js';
import { mapFigureColumns, TAX_COLUMNS, WEEKLY_COLUMNS } from './figureColumns.js';
import { selectTaxSubtotals, selectWeeklySubtotals } from './subtotals.js';

const FACTS_PER_SWEEP = 20_000;

/** Leaves one pair for each number of minutes in `histogram`, a jsonb array. */
const compactHistogram = (histogram) => sql`(
  select coalesce(json_agg(array[minutes, reply_count] order by minutes), '[]')
  from (
    select (pair -> 0)::int as minutes, sum((pair -> 1)::int) as reply_count
    from jsonb_array_elements(${histogram}) pair group by minutes
  ) pairs)`;

/**
 * Moves the oldest pending facts into the rollups in one statement, so a reader counts each fact once.
 * Two servers take different facts, and the inserts' order prevents a deadlock between them.
 */
export const ROLL_UP_FACTS = sql`
  with batch as (
    delete from ${pendingFacts} where id = any(array(
      select id from ${pendingFacts} order by id limit ${FACTS_PER_SWEEP} for update skip locked))
    returning *
  ), taxes as (
    insert into ${monthlyTaxes} as stored (${TAX_COLUMNS})
    select ${TAX_COLUMNS} from (${selectTaxSubtotals(sql`batch`)}) subtotals
    order by month_start, rate
    on conflict (month_start, rate) do update set
      taxable_cents = stored.taxable_cents + excluded.taxable_cents,
      collected_cents = stored.collected_cents + excluded.collected_cents,
      refunded_cents = stored.refunded_cents + excluded.refunded_cents
  ), weeks as (
    ${selectWeeklySubtotals(sql`batch`)}
  ), rents as (
    insert into ${periodRents} as stored (last_week_start, city, rent_cents)
    select week_start + 7 * week_offset as last_week_start, city, sum(rent_cents)
    from weeks, generate_series(0, ${DEFAULT_WEEK_COUNT - 1}) week_offset
    where city <> ${ALL_CITIES} and rent_cents <> 0
    group by last_week_start, city order by last_week_start, city
    on conflict (last_week_start, city) do update set
      rent_cents = stored.rent_cents + excluded.rent_cents
  )
  insert into ${weeklyFigures} as stored (${WEEKLY_COLUMNS})
  select week_start, city, ${mapFigureColumns((column) => column)},
    ${compactHistogram(sql`reply_histogram::jsonb`)}
  from weeks order by week_start, city
  on conflict (week_start, city) do update set
    ${mapFigureColumns((column) => `${column} = stored.${column} + excluded.${column}`)},
    reply_histogram = ${compactHistogram(sql`stored.reply_histogram::jsonb || excluded.reply_histogram::jsonb`)}`;

@Injectable()
@Dependencies(Deadlines)
export class Rollups {
  constructor(deadlines) {
    deadlines.register('figure rollups', {
      table: pendingFacts,
      // Only the oldest row is due, so that a sweep runs the statement once.
      where: sql`id = (select min(id) from pending_facts)`,
      dueAt: pendingFacts.queuedAt,
      getCutoff: () => new Date(),
      settle: (tx) => tx.execute(ROLL_UP_FACTS),
    });
  }
}
