import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn } from '@towfolk/domain/dates';
import { findStayProblem, listOutDays, occupiedDays } from '@towfolk/domain/trips';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { blockedDates, listings } from '../database/schema/listings.js';
import { Refusal } from '../http/refusal.js';
import { isTrailerOut } from './trailerOut.js';

// A draft has no zone of its own until its pickup area is set.
const UNPLACED_TIME_ZONE = 'America/Los_Angeles';

/** SQL for a JSON object that maps each blocked day to its reason. The arguments may be columns. */
export function selectBlockedDays(listingId, { startDate, endDate }) {
  const { date, reason } = blockedDates;
  const isInRange = and(gte(date, startDate), endDate && lte(date, endDate));
  return sql`(select coalesce(json_object_agg(${date}, ${reason} order by ${date}), '{}')
    from ${blockedDates} where ${eq(blockedDates.listingId, listingId)} and ${isInRange})`;
}

function assertNoProblem(stay, calendar) {
  const problem = findStayProblem(stay, calendar);
  if (!problem) return;
  const { code, field, message } = problem;
  const status = code === 'dates_unavailable' ? 409 : 400;
  throw new Refusal(status, code, message, { fields: { [field]: message } });
}

/** Which days a trailer can be had. Whoever changes them holds the listing's lock. */
@Injectable()
@Dependencies(CLOCK)
export class Availability {
  constructor(clock) {
    this.clock = clock;
  }

  /** Doesn't hold up rows that only refer to the listing. */
  async lockListing(tx, id) {
    const [row] = await tx.select().from(listings).where(eq(listings.id, id)).for('no key update');
    return row;
  }

  todayAt(listing) {
    return dayIn(this.clock.now(), listing.timeZone ?? UNPLACED_TIME_ZONE);
  }

  /** What `findStayProblem` needs to judge any stay, or only `stay`. */
  async calendar(db, listing, stay) {
    const calendar = await this.readStoredCalendar(db, listing, stay);
    const outDays = calendar.isOut ? listOutDays(calendar.today) : [];
    const heldByTrip = Object.fromEntries(outDays.map((day) => [day, 'booking']));
    return { ...calendar, blocked: { ...heldByTrip, ...calendar.blocked } };
  }

  /** The owner's view: `isOut` says that the trailer is overdue, and `blocked` is only what is stored. */
  async readStoredCalendar(db, listing, stay) {
    const today = this.todayAt(listing);
    const { rows } = await db.execute(
      sql`select ${selectBlockedDays(listing.id, stay ?? { startDate: today })} as blocked,
        ${isTrailerOut(listing.id, this.clock.now())} as "isOut"`,
    );
    return { today, minDays: listing.minDays, ...rows[0] };
  }

  async assertBookable(db, listing, stay) {
    assertNoProblem(stay, await this.calendar(db, listing, stay));
  }

  /** Takes a booking's days, which the caller has found free under the listing's lock. */
  async reserve(tx, booking) {
    const { id: bookingId, listingId } = booking;
    await tx
      .insert(blockedDates)
      .values(
        occupiedDays(booking).map((date) => ({ listingId, date, reason: 'booking', bookingId })),
      );
  }

  async free(tx, bookingId) {
    await tx.delete(blockedDates).where(eq(blockedDates.bookingId, bookingId));
  }
}
