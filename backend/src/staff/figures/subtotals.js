// The figures' definitions. Each query turns `pending`, rows of pending_facts, into rows of a rollup.
// A changed definition needs a migration that empties the rollups and queues every fact again.
import { SALE_EVENTS } from '@towfolk/domain/ledger';
import { sql } from 'drizzle-orm';
import { isAnswerOrSilence } from '../../bookings/replyTimes.js';
import { ALL_CITIES } from '../../database/schema/figures.js';

const truncateLocally = (unit, instant) =>
  sql.raw(`date_trunc('${unit}', ${instant} at time zone bookings.time_zone)::date`);

const joinLedgerEntries = (pending) => sql`${pending}
  join ledger_entries on ledger_entries.seq = ledger_seq
  join bookings on bookings.id = booking_id`;

const selectFacts = (pending) => sql`
  select ${truncateLocally('week', 'posted_at')} as week_start, approx_city as city,
    account, event, amount_cents, null::int as reply_minutes, 0 as search_count
  from ${joinLedgerEntries(pending)}
  union all
  select ${truncateLocally('week', 'booking_history.at')}, approx_city,
    null, event, 0, (extract(epoch from booking_history.at - bookings.created_at) / 60)::int, 0
  from ${pending}
  join booking_history on booking_history.seq = history_seq
  join bookings on bookings.id = booking_id
  where ${isAnswerOrSilence}
  union all
  select week_start, city, null, null, 0, null, search_count
  from ${pending} where search_count is not null`;

const sumDebits = (condition) => sql`coalesce(sum(amount_cents) filter (where ${condition}), 0)`;

// A booking's trip is posted once, when it is paid, with one entry for the renter.
export const selectWeeklySubtotals = (pending) => sql`
  select week_start, coalesce(city, ${ALL_CITIES}) as city,
    count(*) filter (where event = 'trip' and account = 'renter_payable') as booking_count,
    -${sumDebits(sql`account = 'owner_payable' and event in ${SALE_EVENTS}`)} as rent_cents,
    -${sumDebits(sql`account = 'service_fee_income'`)} as service_fee_cents,
    -${sumDebits(sql`account = 'coverage_income'`)} as coverage_cents,
    ${sumDebits(sql`account = 'claims_expense'`)} as claims_cents,
    ${sumDebits(sql`account = 'goodwill_expense'`)} as goodwill_cents,
    -${sumDebits(
      sql`account in ('service_fee_income', 'coverage_income', 'claims_expense', 'goodwill_expense')`,
    )} as revenue_cents,
    -${sumDebits(sql`account = 'tax_payable'`)} as tax_cents,
    count(*) filter (where event = 'accept') as accepted_count,
    count(*) filter (where event = 'decline') as declined_count,
    count(*) filter (where event = 'expire') as expired_count,
    sum(search_count) as empty_search_count,
    coalesce(json_agg(array[reply_minutes, 1]) filter (where event in ('accept', 'decline')), '[]')
      as reply_histogram
  from (${selectFacts(pending)}) facts
  group by week_start, rollup (city)`;

export const selectTaxSubtotals = (pending) => sql`
  select ${truncateLocally('month', 'posted_at')} as month_start, rate,
    -${sumDebits(sql`account = 'owner_payable' or ((rate ->> 'includesFees')::boolean
      and account in ('service_fee_income', 'coverage_income'))`)} as taxable_cents,
    -${sumDebits(sql`account = 'tax_payable' and amount_cents < 0`)} as collected_cents,
    ${sumDebits(sql`account = 'tax_payable' and amount_cents > 0`)} as refunded_cents
  from ${joinLedgerEntries(pending)}
  cross join lateral (select price_terms -> 'taxRate' as rate) terms
  where event in ${SALE_EVENTS} and rate <> 'null'
  group by month_start, rate`;
