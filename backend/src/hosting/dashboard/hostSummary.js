import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn, monthOf } from '@towfolk/domain/dates';
import { chartMonths } from '@towfolk/domain/hosting';
import { and, desc, eq, inArray, isNotNull, max, min, ne, sql } from 'drizzle-orm';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { bookings } from '../../database/schema/bookings.js';
import { listings } from '../../database/schema/listings.js';
import { serviceItems } from '../../database/schema/maintenance.js';
import { payouts } from '../../database/schema/payouts.js';
import { Earnings } from '../earnings/earnings.js';
import { sumFailedCents, sumOnTheWayCents } from '../earnings/payoutFilter.js';

// Until a trailer has a place there are no earnings either, so any US zone will do.
const ZONE_WITHOUT_TRAILERS = 'America/Chicago';

/** The first and last month with a payout or a finished service item, or null. */
function getStatementMonths(payoutMonths, { firstDay, lastDay }) {
  const months = [payoutMonths?.from, payoutMonths?.to, firstDay, lastDay]
    .filter(Boolean)
    .map(monthOf)
    .sort();
  return months.length > 0 ? { from: months[0], to: months.at(-1) } : null;
}

@Injectable()
@Dependencies(Database, Earnings, CLOCK)
export class HostSummary {
  constructor(database, earnings, clock) {
    Object.assign(this, { db: database.db, earnings, clock });
  }

  async of(ownerId) {
    const [[standing], payoutMonths, [serviceSpan]] = await Promise.all([
      this.#readStanding(ownerId),
      this.earnings.monthSpan(ownerId),
      this.#readServiceSpan(ownerId),
    ]);
    const { timeZone, hasListings, onTheWayCents, failedCents, failureReason } = standing;
    const today = dayIn(this.clock.now(), timeZone ?? ZONE_WITHOUT_TRAILERS);
    const charted = chartMonths(today);
    const [totals, [todayCounts]] = await Promise.all([
      this.earnings.byMonth(ownerId, { from: charted[0], to: charted.at(-1) }),
      this.#countTodaysTrips(ownerId, today),
    ]);
    const months = charted.map(
      (month) =>
        totals.find((total) => total.month === month) ?? {
          month,
          paidCents: 0,
          unpaidCents: 0,
          onTheWayCents: 0,
          failedCents: 0,
          payoutCount: 0,
        },
    );
    // Someone who deleted every trailer still needs their payouts and statements.
    const isHost = hasListings || Boolean(payoutMonths);
    return {
      isHost,
      today,
      todayCounts,
      earnedCents: months.at(-1).paidCents,
      yearPaidCents: months
        .filter(({ month }) => month.startsWith(today.slice(0, 4)))
        .reduce((sum, { paidCents }) => sum + paidCents, 0),
      onTheWayCents,
      payoutFailure: failedCents > 0 ? { amountCents: failedCents, reason: failureReason } : null,
      months,
      payoutMonths,
      statementMonths: getStatementMonths(payoutMonths, serviceSpan),
    };
  }

  #countTodaysTrips(ownerId, today) {
    const { status, startDate, endDate, returnRecordedAt } = bookings;
    const countWhere = (condition) => sql`count(*) filter (where ${condition})`.mapWith(Number);
    return this.db
      .select({
        pickupCount: countWhere(and(eq(status, 'accepted'), eq(startDate, today))),
        returnCount: countWhere(eq(endDate, today)),
        outCount: countWhere(sql`${status} = 'active' and ${returnRecordedAt} is null`),
      })
      .from(bookings)
      .where(and(eq(bookings.ownerId, ownerId), inArray(status, ['accepted', 'active'])));
  }

  #readServiceSpan(ownerId) {
    return this.db
      .select({ firstDay: min(serviceItems.doneOn), lastDay: max(serviceItems.doneOn) })
      .from(serviceItems)
      .where(eq(serviceItems.ownerId, ownerId));
  }

  #readStanding(ownerId) {
    const newestListing = (condition) =>
      this.db
        .select({ timeZone: listings.timeZone })
        .from(listings)
        .where(and(eq(listings.ownerId, ownerId), condition))
        .orderBy(desc(listings.createdAt))
        .limit(1);
    return this.db
      .select({
        timeZone: sql`${newestListing(isNotNull(listings.timeZone))}`,
        hasListings: sql`exists ${newestListing(ne(listings.status, 'deleted'))}`,
        onTheWayCents: sumOnTheWayCents(),
        failedCents: sumFailedCents(),
        // All failed payouts went to the current account, so any one reason describes it.
        failureReason: sql`max(${payouts.failureReason}) filter (where ${payouts.status} = 'failed')`,
      })
      .from(payouts)
      .where(and(eq(payouts.ownerId, ownerId), ne(payouts.status, 'paid')));
  }
}
