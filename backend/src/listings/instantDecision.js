import { addHours } from '@towfolk/domain/dates';
import { findInstantObstacle, INSTANT_CANCELLATION_DAYS } from '@towfolk/domain/trips';
import { and, count, eq, exists, gt, isNotNull, sql } from 'drizzle-orm';
import { definePreparedQuery, SINGLE_ROW } from '../database/preparedQuery.js';
import { bookingHistory, bookings, isCancelledInstant } from '../database/schema/bookings.js';
import { calendarImports } from '../database/schema/calendars.js';

const queryInstantFacts = definePreparedQuery((db, { listingId, renterId, cancelledAfter }) => {
  const cancellations = db
    .select({ rowCount: count() })
    .from(bookings)
    .innerJoin(bookingHistory, eq(bookingHistory.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.renterId, renterId),
        isCancelledInstant,
        eq(bookingHistory.event, 'cancel'),
        eq(bookingHistory.actor, 'renter'),
        gt(bookingHistory.at, cancelledAfter),
      ),
    );
  const failingImports = db
    .select({ id: calendarImports.id })
    .from(calendarImports)
    .where(and(eq(calendarImports.listingId, listingId), isNotNull(calendarImports.failureCode)));
  return db
    .select({
      cancellationCount: renterId ? sql`${cancellations}::int` : sql`0`,
      hasFailingCalendar: exists(failingImports),
    })
    .from(SINGLE_ROW);
}, 'instant_facts');

/**
 * Whether Towfolk would accept a stay for the owner: `{ isInstant, instantObstacle }`. The quote and
 * the request both ask here. `facts` go to `findInstantObstacle`; a guest has no `renterId`.
 */
export async function decideInstantBooking(db, listing, { renterId, ...facts }) {
  if (!listing.instantBook) return { isInstant: false, instantObstacle: null };
  const cancelledAfter = addHours(facts.now, -24 * INSTANT_CANCELLATION_DAYS);
  const [{ cancellationCount, hasFailingCalendar }] = await queryInstantFacts(db, {
    listingId: listing.id,
    renterId,
    cancelledAfter,
  });
  const instantObstacle = findInstantObstacle({ cancellationCount, hasFailingCalendar, ...facts });
  return { isInstant: !instantObstacle, instantObstacle };
}
