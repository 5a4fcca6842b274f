import { DEFAULT_WEEK_COUNT, getWeekStart, listWeekStarts } from '@towfolk/domain/figures';
import { and, sql } from 'drizzle-orm';
import { folded } from '../../database/lookUpText.js';
import { ALL_CITIES, pendingFacts } from '../../database/schema/figures.js';
import { getFigureColumn, mapFigureColumns, WEEKLY_COLUMNS } from './figureColumns.js';
import { selectWeeklySubtotals } from './subtotals.js';

/**
 * Defines `subtotals`: the period's rollup rows, and rows for the facts that are still pending.
 * `queued` rules out a parallel plan, whose workers take longer to start than the query to run.
 */
const defineSubtotals = (period) => sql`
  with queued as materialized (select * from ${pendingFacts}),
  pending as materialized (${selectWeeklySubtotals(sql`queued`)}),
  subtotals as not materialized (
    select * from (
      select ${WEEKLY_COLUMNS} from weekly_figures union all select ${WEEKLY_COLUMNS} from pending
    ) every_week
    where week_start = any(${sql.param(listWeekStarts(period))})
  )`;

// The driver returns a float8 as a number, and a bigint as a string.
const TOTAL_COLUMNS = sql`${mapFigureColumns((column, name) => `sum(${column}::float8) as "${name}"`)},
  json_agg(reply_histogram) as "replyHistograms"`;

export const selectWeeks = ({ city, ...period }) => sql`
  ${defineSubtotals(period)}
  select week_start::text as "weekStart", ${TOTAL_COLUMNS}
  from subtotals where city = ${city || ALL_CITIES} group by week_start`;

export const selectWeekByCity = (weekStart, city) => sql`
  ${defineSubtotals({ lastDay: weekStart, weekCount: 1 })}
  select city, ${TOTAL_COLUMNS}
  from subtotals where ${city ? sql`city = ${city}` : sql`city <> ${ALL_CITIES}`}
  group by city order by city`;

const getCityKey = (text) => sql`translate(${folded(text)}, ' ,.-''', '')`;

const followsCursor = (value, after) =>
  after && sql`(-${value}, city) > (${-after[0]}, ${after[1]})`;

/** The cities that can be on a page by rent: those with pending rent, and at least `rowCount` others. */
function selectRentCandidates({ lastDay }, { after, rowCount }) {
  const pendingCities = sql`(select distinct city from pending where rent_cents <> 0)`;
  return sql`(
    select city from period_rents
    where ${and(sql`last_week_start = ${getWeekStart(lastDay)}`, followsCursor(sql`rent_cents`, after))}
    order by -rent_cents, city limit ${rowCount} + (select count(*) from ${pendingCities} cities)
  ) union ${pendingCities}`;
}

/**
 * Highest `sortBy` first. `after` is the `[value, city]` of the previous page's last row.
 * `isPositiveOnly` leaves out the cities whose value is zero or less, which are usually most.
 */
export function selectCities(period, { q, sortBy, after, rowCount, isPositiveOnly }) {
  const column = getFigureColumn(sortBy);
  const value = sql`sum(${column}::float8)`;
  const isOnPage = and(
    sql`city <> ${ALL_CITIES}`,
    isPositiveOnly ? sql`${value} > 0` : undefined,
    // The aggregate makes PostgreSQL fold each city's name once instead of once a week.
    q ? sql`strpos(${getCityKey(sql`min(city)`)}, ${getCityKey(q)}) > 0` : undefined,
    followsCursor(value, after),
  );
  const isDefaultRanking = sortBy === 'rentCents' && period.weekCount === DEFAULT_WEEK_COUNT && !q;
  const isCandidate = and(
    sql`${column} <> 0`,
    isDefaultRanking
      ? sql`city = any(array(${selectRentCandidates(period, { after, rowCount })}))`
      : undefined,
  );
  return sql`
    ${defineSubtotals(period)}
    select city, ${TOTAL_COLUMNS} from subtotals
    where city = any(array(
      select city from subtotals ${isPositiveOnly ? sql`where ${isCandidate}` : undefined}
      group by city having ${isOnPage} order by ${value} desc, city limit ${rowCount}
    ))
    group by city order by ${value} desc, city`;
}
