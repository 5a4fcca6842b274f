import { addHours } from '@towfolk/domain/dates';
import { findInstantObstacle, INSTANT_CANCELLATION_DAYS } from '@towfolk/domain/trips';
import { and, count, eq, gt, isNotNull } from 'drizzle-orm';
import { bookingHistory, bookings, isCancelledInstant } from '../database/schema/bookings.js';
import { calendarImports } from '../database/schema/calendars.js';

async function countInstantCancellations(db, renterId, now) {
  const [{ rowCount }] = await db
    .select({ rowCount: count() })
    .from(bookings)
    .innerJoin(bookingHistory, eq(bookingHistory.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.renterId, renterId),
        isCancelledInstant,
        eq(bookingHistory.event, 'cancel'),
        eq(bookingHistory.actor, 'renter'),
        gt(bookingHistory.at, addHours(now, -24 * INSTANT_CANCELLATION_DAYS)),
      ),
    );
  return rowCount;
}

const countFailingCalendars = (db, listingId) =>
  db.$count(
    calendarImports,
    and(eq(calendarImports.listingId, listingId), isNotNull(calendarImports.failureCode)),
  );

/**
 * Whether Towfolk would accept a stay for the owner: `{ isInstant, instantObstacle }`. The quote and
 * the request both ask here. `facts` go to `findInstantObstacle`; a guest has no `renterId`.
 */
export async function decideInstantBooking(db, listing, { renterId, ...facts }) {
  if (!listing.instantBook) return { isInstant: false, instantObstacle: null };
  const cancellationCount = renterId ? await countInstantCancellations(db, renterId, facts.now) : 0;
  const hasFailingCalendar = (await countFailingCalendars(db, listing.id)) > 0;
  const instantObstacle = findInstantObstacle({ ...facts, hasFailingCalendar, cancellationCount });
  return { isInstant: !instantObstacle, instantObstacle };
}
