import { Dependencies, Injectable } from '@nestjs/common';
import { monthOf } from '@towfolk/domain/dates';
import { monthCursorSchema, shiftMonth } from '@towfolk/domain/hosting';
import { count, desc, eq, max, min, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { decodeCursor, encodeCursor, fetchPage, sortKey } from '../../database/paging.js';
import { listings } from '../../database/schema/listings.js';
import { serviceItems } from '../../database/schema/maintenance.js';
import { payouts } from '../../database/schema/payouts.js';
import { DashboardPresenter, TRAILER_COLUMNS } from '../dashboard/dashboard.presenter.js';
import {
  matchesFilter,
  sumPaidCents,
  sumFailedCents,
  sumOnTheWayCents,
  sumUnpaidCents,
} from './payoutFilter.js';
import { matchesServiceFilter, sumServiceCents } from './serviceCosts.js';

const sums = () => ({
  paidCents: sumPaidCents().as('paid_cents'),
  unpaidCents: sumUnpaidCents().as('unpaid_cents'),
  onTheWayCents: sumOnTheWayCents().as('on_the_way_cents'),
  failedCents: sumFailedCents().as('failed_cents'),
  payoutCount: count().as('payout_count'),
});

const sumsFrom = (subquery, combine = (column) => column) =>
  Object.fromEntries(Object.keys(sums()).map((name) => [name, combine(subquery[name])]));

const coalesceToZero = (column) => sql`coalesce(${column}, 0)`.mapWith(Number);

/** A host's totals, summed from the payouts. `unpaidCents` is `onTheWayCents` plus `failedCents`. */
@Injectable()
@Dependencies(Database, DashboardPresenter)
export class Earnings {
  constructor(database, presenter) {
    Object.assign(this, { db: database.db, presenter });
  }

  async total(ownerId, filter) {
    const serviceCosts = this.db
      .select({ cents: sumServiceCents() })
      .from(serviceItems)
      .where(matchesServiceFilter(ownerId, filter));
    const [total] = await this.db
      .select({ ...sums(), serviceCents: sql`${serviceCosts}`.mapWith(Number) })
      .from(payouts)
      .where(matchesFilter(ownerId, filter));
    return total;
  }

  /** The months that have payouts, latest first. */
  byMonth(ownerId, filter) {
    // Days first, which the index serves in order: naming each payout's month costs more than the sums.
    const days = this.db
      .select({ day: payouts.countsOn, ...sums() })
      .from(payouts)
      .where(matchesFilter(ownerId, filter))
      .groupBy(payouts.countsOn)
      .as('days');
    const month = sql`to_char(${days.day}, 'YYYY-MM')`;
    return this.db
      .select({ month, ...sumsFrom(days, (column) => sql`sum(${column})`.mapWith(Number)) })
      .from(days)
      .groupBy(month)
      .orderBy(desc(month));
  }

  /** A page spans `limit` calendar months, so it costs the same however long the history is. */
  async pageByMonth(ownerId, { cursor, limit }) {
    const [to] = cursor ? decodeCursor(cursor, monthCursorSchema) : [];
    const span = await this.monthSpan(ownerId, { to });
    if (!span) return { items: [], nextCursor: null };
    const from = shiftMonth(span.to, 1 - limit);
    return {
      items: await this.byMonth(ownerId, { from, to }),
      nextCursor: span.from < from ? encodeCursor([shiftMonth(from, -1)]) : null,
    };
  }

  /** The best earners first. */
  pageByTrailer(ownerId, query) {
    const totals = this.db
      .select({ listingId: payouts.listingId, ...sums() })
      .from(payouts)
      .where(matchesFilter(ownerId, query))
      .groupBy(payouts.listingId)
      .as('totals');
    const costs = this.db
      .select({
        listingId: serviceItems.listingId,
        serviceCents: sumServiceCents().as('service_cents'),
      })
      .from(serviceItems)
      .where(matchesServiceFilter(ownerId, query))
      .groupBy(serviceItems.listingId)
      .as('costs');
    const selection = this.db
      .select({
        trailer: TRAILER_COLUMNS,
        ...sumsFrom(totals, coalesceToZero),
        serviceCents: coalesceToZero(costs.serviceCents),
      })
      .from(totals)
      .fullJoin(costs, eq(costs.listingId, totals.listingId))
      .innerJoin(listings, eq(listings.id, sql`coalesce(${totals.listingId}, ${costs.listingId})`));
    return fetchPage(selection, query, {
      // Omits an inherited payout's listing, and keeps the planner from scanning every listing.
      where: eq(listings.ownerId, ownerId),
      by: [sortKey(coalesceToZero(totals.paidCents), 'PgBigInt53'), listings.id],
      keyOf: (row) => [row.paidCents, row.trailer.id],
      present: ({ trailer, ...total }) => ({ ...this.presenter.trailer(trailer), ...total }),
    });
  }

  /** The first and last month with a payout, or null. */
  async monthSpan(ownerId, filter = {}) {
    const [{ first, last }] = await this.db
      .select({ first: min(payouts.countsOn), last: max(payouts.countsOn) })
      .from(payouts)
      .where(matchesFilter(ownerId, filter));
    return first && { from: monthOf(first), to: monthOf(last) };
  }
}
