import { addHours } from '@towfolk/domain/dates';
import { OVERDUE_HOURS, WRITE_OFF_CAUSES } from '@towfolk/domain/trips';
import { sql } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';

// A trailer is out while a trip on it is overdue (see `isOverdue`) or disputed before its return.
// The text ends at the comparison's right operand, so that raw SQL and Drizzle can each bind it.
export const KEEPS_TRAILER_OUT_AT = `out_trip.status in ('accepted', 'active', 'disputed')
  and case
    when out_trip.loss_cause is not null then '-infinity'
    when out_trip.return_recorded_at is not null then null
    when out_trip.status = 'active' then out_trip.due_at
    when out_trip.status = 'accepted' and out_trip.renter_recorded_pickup
      and out_trip.pickup_denied_at is null then out_trip.due_at
  end <=`;

export const getOverdueCutoff = (now) => addHours(now, -OVERDUE_HOURS);

/** `isTrailerOut` for an `overdueCutoff`, which may be a placeholder. */
export const isTrailerOutSince = (listingId, overdueCutoff, filter = sql`true`) =>
  sql`exists (select from bookings out_trip where out_trip.listing_id = ${listingId}
    and ${sql.raw(KEEPS_TRAILER_OUT_AT)} ${overdueCutoff} and ${filter})`;

/** An SQL condition. `listingId` is a value or a column; `filter` may refer to `out_trip`. */
export const isTrailerOut = (listingId, now, filter) =>
  isTrailerOutSince(listingId, getOverdueCutoff(now), filter);

/** An SQL condition: an open dispute says that the trailer was stolen or never came back. */
export const isTrailerMissing = (listingId, now) =>
  isTrailerOut(listingId, now, sql`out_trip.loss_cause in ${WRITE_OFF_CAUSES}`);

/** An SQL condition on `bookings`: an earlier trip still has the trailer. */
export const followsOutTrip = (overdueCutoff) =>
  isTrailerOutSince(
    bookings.listingId,
    overdueCutoff,
    sql`out_trip.starts_at < ${bookings.startsAt}`,
  );

/** An SQL condition: the trip in the table or alias named `tableName` keeps its trailer out. */
export function keepsTrailerOut(tableName, now) {
  const trip = sql.identifier(tableName);
  return isTrailerOut(sql`${trip}.listing_id`, now, sql`out_trip.id = ${trip}.id`);
}

/** An SQL condition on `bookings`: an earlier trip has the trailer, overdue or not. */
export const followsUnreturnedTrip = sql`exists (select from bookings out_trip
  where out_trip.listing_id = ${bookings.listingId} and out_trip.starts_at < ${bookings.startsAt}
    and ${sql.raw(KEEPS_TRAILER_OUT_AT)} 'infinity')`;
