import { Dependencies, Injectable } from '@nestjs/common';
import { addDays, dayIn } from '@towfolk/domain/dates';
import { findClosedDays, listOutDays, planStay } from '@towfolk/domain/trips';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { definePreparedQuery, SINGLE_ROW } from '../database/preparedQuery.js';
import { blockedDates, listings } from '../database/schema/listings.js';
import { Refusal } from '../http/refusal.js';
import { selectReservedRanges } from './reservedTime.js';
import { getOverdueCutoff, isTrailerOutSince } from './trailerOut.js';

// A draft has no zone of its own until its pickup area is set.
const UNPLACED_TIME_ZONE = 'America/Los_Angeles';

const CONFLICT_CODES = ['dates_unavailable', 'slot_unavailable'];

export const getTimeZone = (listing) => listing.timeZone ?? UNPLACED_TIME_ZONE;

export function createStayRefusal({ code, field, message }) {
  const status = CONFLICT_CODES.includes(code) ? 409 : 400;
  return new Refusal(status, code, message, { fields: { [field]: message } });
}

/** SQL for a JSON object that maps each blocked day to its reason. The arguments may be columns. */
export function selectBlockedDays(listingId, { startDate, endDate }, ignoredBookingId) {
  const { date, reason, bookingId } = blockedDates;
  const condition = and(
    eq(blockedDates.listingId, listingId),
    gte(date, startDate),
    endDate && lte(date, endDate),
    ignoredBookingId && sql`${bookingId} is distinct from ${ignoredBookingId}`,
  );
  return sql`(select coalesce(json_object_agg(${date}, ${reason} order by ${date}), '{}')
    from ${blockedDates} where ${condition})`;
}

/** A range of instants that contains the dates in every time zone. */
const widenToInstants = ({ startDate, endDate }) => ({
  startsAt: new Date(addDays(startDate, -1)),
  dueAt: endDate ? new Date(addDays(endDate, 2)) : 'infinity',
});

const queryCalendarRows = definePreparedQuery(
  (db, { listingId, ignoredBookingId, overdueCutoff, ...range }) => {
    const isOtherTrip = ignoredBookingId && sql`out_trip.id <> ${ignoredBookingId}`;
    return db
      .select({
        blocked: selectBlockedDays(listingId, range, ignoredBookingId),
        reserved: selectReservedRanges(listingId, range, ignoredBookingId),
        isOut: isTrailerOutSince(listingId, overdueCutoff, isOtherTrip),
      })
      .from(SINGLE_ROW);
  },
  'listing_calendar',
);

function addOutDays({ isOut, blocked }, today) {
  if (!isOut) return blocked;
  return { ...Object.fromEntries(listOutDays(today).map((day) => [day, 'booking'])), ...blocked };
}

/** When a trailer can be had. Whoever changes that holds the listing's lock. */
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
    return dayIn(this.clock.now(), getTimeZone(listing));
  }

  /** What `findStayProblem` needs to judge any stay. With `trip`, that booking's own days are free. */
  async calendar(db, listing, trip) {
    const calendar = await this.loadCalendar(db, listing, { ignoredBookingId: trip?.id });
    const { today, minDays, blocked, isOut } = calendar;
    return { today, minDays, blocked, isOut, closedDays: findClosedDays(calendar) };
  }

  /** The owner's view: `isOut` says that the trailer is overdue, and `blocked` is only what is stored. */
  async readStoredCalendar(db, listing) {
    const today = this.todayAt(listing);
    const { blocked, isOut } = await this.#readRows(db, listing.id, { startDate: today });
    return { today, minDays: listing.minDays, blocked, isOut };
  }

  /** What `planStay` takes, for the days from `startDate` (default: today) to `endDate`, if given. */
  async loadCalendar(db, listing, { startDate, endDate, ignoredBookingId }) {
    const now = this.clock.now();
    const timeZone = getTimeZone(listing);
    const today = dayIn(now, timeZone);
    const range = { startDate: startDate ?? today, endDate };
    const rows = await this.#readRows(db, listing.id, range, ignoredBookingId);
    const { minDays, handoverHours, handoverTime } = listing;
    return {
      now,
      today,
      timeZone,
      minDays,
      handoverHours,
      handoverTime,
      isOut: rows.isOut,
      blocked: addOutDays(rows, today),
      reserved: rows.reserved.map(([startsAt, dueAt]) => ({
        startsAt: new Date(startsAt),
        dueAt: new Date(dueAt),
      })),
    };
  }

  /**
   * Returns `planStay`'s times with `isTrailerOut`, or refuses. `trip` is the booking that a change
   * would move. A request's `stay.id` keeps a repeat of it from competing with itself.
   */
  async checkStay(db, listing, stay, trip) {
    const { startDate, endDate } = stay;
    const ignoredBookingId = trip?.id ?? stay.id;
    const calendar = await this.loadCalendar(db, listing, { startDate, endDate, ignoredBookingId });
    const { problem, times } = planStay(stay, calendar, trip);
    if (times) return { isTrailerOut: calendar.isOut, ...times };
    throw createStayRefusal(problem);
  }

  async #readRows(db, listingId, range, ignoredBookingId) {
    const rows = await queryCalendarRows(db, {
      listingId,
      ignoredBookingId,
      overdueCutoff: getOverdueCutoff(this.clock.now()),
      ...range,
      ...widenToInstants(range),
    });
    return rows[0];
  }
}
