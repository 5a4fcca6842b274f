import { addDays } from '@towfolk/domain/dates';
import { getPeriodDates } from '@towfolk/domain/figures';
import { SALE_EVENTS } from '@towfolk/domain/ledger';
import { sql } from 'drizzle-orm';
import { isAnswerOrSilence } from '../../bookings/replyTimes.js';
import { folded } from '../../database/lookUpText.js';

const getLocalWeekStart = (instant) =>
  sql`date_trunc('week', ${instant} at time zone bookings.time_zone)::date`;

// For the index: the extra day at each end covers every time zone.
const isNearPeriod = (instant, { startDate, endDate }) =>
  sql`${instant} >= ${addDays(startDate, -1)} and ${instant} < ${addDays(endDate, 2)}`;

/** One row per ledger entry, closed request and search counter in the period. */
function selectFacts({ city, ...period }) {
  const dates = getPeriodDates(period);
  return sql`(
    select * from (
      select ${getLocalWeekStart(sql`posted_at`)} as week_start, approx_city as city,
        account, event, amount_cents, null::float8 as reply_minutes, 0 as search_count
      from ledger_entries join bookings on bookings.id = booking_id
      where ${isNearPeriod(sql`posted_at`, dates)}
        and event not in ('capture', 'refund', 'payout', 'payout_return')
      union all
      select ${getLocalWeekStart(sql`booking_history.at`)}, approx_city,
        null, event, 0, date_part('epoch', booking_history.at - bookings.created_at) / 60, 0
      from booking_history join bookings on bookings.id = booking_id
      where ${isNearPeriod(sql`booking_history.at`, dates)} and ${isAnswerOrSilence}
      union all
      select week_start, city, null, null, 0, null, search_count from empty_searches
    ) nearby
    where week_start between ${dates.startDate} and ${dates.endDate}
      ${city ? sql`and city = ${city}` : undefined}
  ) facts`;
}

const sumDebits = (condition) => sql`coalesce(sum(amount_cents) filter (where ${condition}), 0)`;

// A booking's trip is posted once, when it is paid, with one entry for the renter.
const FIGURE_COLUMNS = sql`
  count(*) filter (where event = 'trip' and account = 'renter_payable') as "bookingCount",
  -${sumDebits(sql`account = 'owner_payable' and event in ${SALE_EVENTS}`)} as "rentCents",
  -${sumDebits(sql`account = 'service_fee_income'`)} as "serviceFeeCents",
  -${sumDebits(sql`account = 'coverage_income'`)} as "coverageCents",
  ${sumDebits(sql`account = 'claims_expense'`)} as "claimsCents",
  ${sumDebits(sql`account = 'goodwill_expense'`)} as "goodwillCents",
  -${sumDebits(
    sql`account in ('service_fee_income', 'coverage_income', 'claims_expense', 'goodwill_expense')`,
  )} as "revenueCents",
  -${sumDebits(sql`account = 'tax_payable'`)} as "taxCents",
  count(*) filter (where event = 'accept') as "acceptedCount",
  count(*) filter (where event = 'decline') as "declinedCount",
  count(*) filter (where event = 'expire') as "expiredCount",
  round(100.0 * count(*) filter (where event = 'accept')
    / nullif(count(reply_minutes), 0)) as "acceptancePercent",
  round(percentile_cont(0.5) within group (order by reply_minutes)
    filter (where event in ('accept', 'decline'))) as "medianReplyMinutes",
  coalesce(sum(search_count), 0) as "emptySearchCount"`;

/** The row whose `weekStart` is null holds the period's totals. */
export const selectWeeks = (query) => sql`
  select week_start::text as "weekStart", ${FIGURE_COLUMNS}
  from ${selectFacts(query)} group by rollup (week_start)`;

export const selectWeeksByCity = (query) => sql`
  select week_start::text as "weekStart", city, ${FIGURE_COLUMNS}
  from ${selectFacts(query)} group by week_start, city order by week_start, city`;

const getCityKey = (text) => sql`translate(${folded(text)}, ' ,.-''', '')`;

/** Highest `sortBy` first. `after` is the `[value, city]` of the previous page's last row. */
export function selectCities(period, { q = '', sortBy, after, rowCount }) {
  const value = sql.identifier(sortBy);
  return sql`
    select * from (
      select city, ${FIGURE_COLUMNS} from ${selectFacts(period)}
      group by city having strpos(${getCityKey(sql`city`)}, ${getCityKey(q)}) > 0
    ) cities
    ${after && sql`where (-${value}, city) > (${-after[0]}, ${after[1]})`}
    order by ${value} desc, city limit ${rowCount}`;
}
