import { Dependencies, Injectable } from '@nestjs/common';
import { getSlotTimes } from '@towfolk/domain/trips';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { keepsTrailerOut } from '../availability/trailerOut.js';
import { CLOCK } from '../config/parts.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';

@Injectable()
@Dependencies(AccountsPresenter, CLOCK)
export class ListingTrips {
  constructor(accounts, clock) {
    Object.assign(this, { accounts, clock });
  }

  /** One trailer's trips in brief, soonest first. Unpaged: only for open statuses, which stay few. */
  async inStatus(db, listingId, statuses) {
    const { id, status, startDate, endDate, startsAt, dueAt, timeZone } = bookings;
    const overdue = and(ne(status, 'disputed'), keepsTrailerOut('bookings', this.clock.now()));
    const trips = await db
      .select({ id, status, startDate, endDate, startsAt, dueAt, timeZone, overdue, renter: users })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.renterId))
      .where(and(eq(bookings.listingId, listingId), inArray(status, statuses)))
      .orderBy(startDate, id);
    return trips.map((trip) => {
      const { pickupTime: handoverTime, returnTime } = getSlotTimes(trip);
      return { ...trip, handoverTime, returnTime, renter: this.accounts.person(trip.renter) };
    });
  }
}
