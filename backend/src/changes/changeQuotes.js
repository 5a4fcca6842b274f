import { Dependencies, Injectable } from '@nestjs/common';
import { completeStay, freeHeldDays, listExtensions, quoteChange } from '@towfolk/domain/changes';
import { findClosedDays, roleIn } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { Availability, createStayRefusal } from '../availability/availability.js';
import { BookingAccounting } from '../bookings/bookingAccounting.js';
import { Blocks } from '../chat/blocks.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { notFound } from '../http/refusal.js';
import { assertChangeableBy } from './changeChecks.js';

/** What a trip can be changed to, and at what price. */
@Injectable()
@Dependencies(Database, Availability, BookingAccounting, Blocks)
export class ChangeQuotes {
  constructor(database, availability, accounting, blocks) {
    Object.assign(this, { db: database.db, availability, accounting, blocks });
  }

  async readQuote(bookingId, userId, requested) {
    return this.requireQuote(this.db, await this.#readBooking(bookingId, userId), requested);
  }

  /** The priced extensions, and the calendar on which to pick any other dates. */
  async readOptions(bookingId, userId) {
    const booking = await this.#readBooking(bookingId, userId);
    const context = await this.#loadContext(this.db, booking);
    const { today, minDays, blocked } = context.calendar;
    const closedDays = findClosedDays(context.calendar);
    return {
      ...listExtensions(context),
      calendar: { today, minDays: Math.min(minDays, booking.days), blocked, closedDays },
    };
  }

  async requireQuote(db, booking, requested) {
    const context = await this.#loadContext(db, booking);
    const { problem, quote } = quoteChange(completeStay(requested, booking), context);
    if (problem) throw createStayRefusal(problem);
    return quote;
  }

  async #readBooking(id, userId) {
    const [booking] = await this.db.select().from(bookings).where(eq(bookings.id, id));
    const role = booking && roleIn(booking, userId);
    if (!role) throw notFound('trip');
    assertChangeableBy(booking, role);
    return booking;
  }

  async #loadContext(db, booking) {
    const [listing] = await db.select().from(listings).where(eq(listings.id, booking.listingId));
    // An overdue trip's extension also takes days that have passed.
    const [startDate] = [booking.startDate, this.availability.todayAt(listing)].sort();
    const range = { startDate, ignoredBookingId: booking.id };
    const standing = await this.blocks.between(db, booking.renterId, booking.ownerId);
    return {
      booking,
      listing,
      isBlocked: standing.blockedByViewer || standing.blockedByOther,
      tripLines: await this.accounting.listTripLines(db, booking.id),
      calendar: freeHeldDays(await this.availability.loadCalendar(db, listing, range), booking),
    };
  }
}
