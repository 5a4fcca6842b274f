// SQL fragments that read reservations. Their arguments may be values or columns.
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { reservations } from '../database/schema/reservations.js';

const overlapsRange = (listingId, { startsAt, dueAt }, ignoredBookingId) =>
  and(
    eq(reservations.listingId, listingId),
    gt(reservations.dueAt, startsAt),
    lt(reservations.startsAt, dueAt),
    ignoredBookingId && ne(reservations.bookingId, ignoredBookingId),
  );

/** A JSON array of the `[startsAt, dueAt]` pairs that overlap `range`. */
export const selectReservedRanges = (listingId, range, ignoredBookingId) =>
  sql`(select coalesce(json_agg(json_build_array(${reservations.startsAt}, ${reservations.dueAt})), '[]')
    from ${reservations} where ${overlapsRange(listingId, range, ignoredBookingId)})`;

/** Whether another trip holds any of the time that `booking` asks for. */
export const isTimeReserved = (booking) =>
  sql`exists (select from ${reservations} where ${overlapsRange(booking.listingId, booking, booking.id)})`;

/**
 * The id of the open trip that overlaps the trip in the table or alias named `tableName`, or null.
 * Only version 1.0.0 could store such a pair.
 */
export function selectOverlappingTripId(tableName) {
  const trip = sql.identifier(tableName);
  return sql`case when exists (
      select from reservations where listing_id = ${trip}.listing_id and is_legacy_overlap)
    then (select other_trip.id from bookings other_trip
      where other_trip.listing_id = ${trip}.listing_id and other_trip.id <> ${trip}.id
        and other_trip.status in ('accepted', 'active') and ${trip}.status in ('accepted', 'active')
        and other_trip.starts_at < ${trip}.due_at and other_trip.due_at > ${trip}.starts_at
      order by other_trip.starts_at limit 1) end`;
}
