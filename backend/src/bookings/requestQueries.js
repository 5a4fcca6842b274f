import { and, eq, getTableColumns, gt, inArray, or } from 'drizzle-orm';
import { standingWith } from '../chat/blocks.js';
import { definePreparedQuery, SINGLE_ROW } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';
import { pendingBookings } from '../database/schema/pendingBookings.js';

/** The renter and the owner, each with their standing with the renter. */
export const queryParties = definePreparedQuery((db, { renterId, ownerId }) =>
  db
    .select({ ...getTableColumns(users), ...standingWith(renterId) })
    .from(users)
    .where(inArray(users.id, [renterId, ownerId])),
);

/** The `booking` and the `pending` one with this `id`, and the renter's unpaid or duplicate bookings. */
export const queryRelatedBookings = definePreparedQuery(
  (db, { id, renterId, listingId, startDate, endDate, now }) => {
    const isDuplicate = and(
      eq(bookings.renterId, renterId),
      eq(bookings.listingId, listingId),
      eq(bookings.status, 'requested'),
      eq(bookings.startDate, startDate),
      eq(bookings.endDate, endDate),
      gt(bookings.respondBy, now),
    );
    const isUnpaid = and(eq(bookings.renterId, renterId), gt(bookings.balanceDueCents, 0));
    // One statement sees an instant booking either as pending or as stored, never as neither.
    return db
      .select({ booking: bookings, pending: pendingBookings })
      .from(SINGLE_ROW)
      .leftJoin(bookings, or(eq(bookings.id, id), isUnpaid, isDuplicate))
      .leftJoin(pendingBookings, eq(pendingBookings.id, id));
  },
);
