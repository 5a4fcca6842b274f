import { Dependencies, Injectable } from '@nestjs/common';
import { addDays, dayIn } from '@towfolk/domain/dates';
import { FLEET_CALENDAR_DAYS } from '@towfolk/domain/hosting';
import { findUnbookableReason } from '@towfolk/domain/listings';
import { MAX_TRIP_DAYS, OPEN_STATUSES, UNDER_WAY_STATUSES } from '@towfolk/domain/trips';
import { and, between, eq, inArray, sql } from 'drizzle-orm';
import { keepsTrailerOut } from '../../availability/trailerOut.js';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { bookings } from '../../database/schema/bookings.js';
import { blockedDates, listings } from '../../database/schema/listings.js';
import { DashboardPresenter, TRAILER_COLUMNS, TRIP_COLUMNS } from './dashboard.presenter.js';
import { listedKey } from './fleet.js';

/** One week of each trailer: its trips, its requests and the days that its owner blocked. */
@Injectable()
@Dependencies(Database, DashboardPresenter, CLOCK)
export class FleetCalendar {
  constructor(database, presenter, clock) {
    Object.assign(this, { db: database.db, presenter, clock });
  }

  async page(owner, { firstDay, ...query }) {
    const selection = this.db
      .select({
        ...TRAILER_COLUMNS,
        takedownReason: listings.takedownReason,
        timeZone: listings.timeZone,
        createdAt: listings.createdAt,
      })
      .from(listings);
    const page = await fetchPage(selection, query, {
      where: and(eq(listings.ownerId, owner.id), inArray(listings.status, ['active', 'paused'])),
      by: listedKey(listings),
      keyOf: listedKey,
    });
    const week = {
      now: this.clock.now(),
      ids: page.items.map(({ id }) => id),
      firstDay,
      lastDay: addDays(firstDay, FLEET_CALENDAR_DAYS - 1),
    };
    const [trips, blocks] = await Promise.all([this.#trips(week), this.#blocks(week)]);
    const items = page.items.map((listing) => {
      const isOwn = ({ listingId }) => listingId === listing.id;
      return {
        ...this.presenter.trailer(listing),
        unbookableReason: findUnbookableReason(listing, owner),
        firstDay,
        today: dayIn(week.now, listing.timeZone),
        trips: trips.filter(isOwn),
        blockedDays: blocks.filter(isOwn).map(({ date }) => date),
        importedDays: blocks
          .filter((block) => isOwn(block) && block.isImported)
          .map(({ date }) => date),
      };
    });
    return { ...page, items };
  }

  /** The trips that touch the week, and those that still have their trailer, however old. */
  async #trips({ ids, firstDay, lastDay, now }) {
    const isOut = keepsTrailerOut('bookings', now);
    const touchesWeek = and(
      inArray(bookings.status, [...OPEN_STATUSES, 'completed']),
      between(bookings.startDate, addDays(firstDay, -MAX_TRIP_DAYS), lastDay),
      sql`${bookings.startDate} + ${bookings.days} > ${firstDay}`,
    );
    const selectTrips = (condition) =>
      this.db
        .select({ id: bookings.id })
        .from(bookings)
        .where(and(inArray(bookings.listingId, ids), condition));
    const rows = await this.db
      .select({ ...TRIP_COLUMNS, isOut })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.renterId))
      .where(
        inArray(
          bookings.id,
          selectTrips(touchesWeek).union(
            selectTrips(and(inArray(bookings.status, UNDER_WAY_STATUSES), isOut)),
          ),
        ),
      )
      .orderBy(bookings.startDate, bookings.id);
    return rows.map((row) => ({ ...this.presenter.trip(row), isOut: row.isOut }));
  }

  #blocks({ ids, firstDay, lastDay }) {
    const { listingId, reason, date } = blockedDates;
    return this.db
      .select()
      .from(blockedDates)
      .where(and(inArray(listingId, ids), eq(reason, 'owner'), between(date, firstDay, lastDay)))
      .orderBy(date);
  }
}
