import { and, eq, inArray, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../database/schema/accounts.js';
import { bookingHistory, bookings } from '../database/schema/bookings.js';
import { payouts } from '../database/schema/payouts.js';
import { competesWith } from './competesWith.js';

const request = alias(bookings, 'request');

const selectRivals = (db, requestIds) =>
  db
    .select({
      bookingId: request.id,
      id: bookings.id,
      startDate: bookings.startDate,
      endDate: bookings.endDate,
      payoutCents: bookings.payoutCents,
      renterName: users.name,
    })
    .from(request)
    .innerJoin(bookings, and(competesWith(request), ne(bookings.id, request.id)))
    .innerJoin(users, eq(users.id, bookings.renterId))
    .where(inArray(request.id, requestIds))
    .orderBy(bookings.startDate, bookings.id);

/** Four queries for any number of bookings. Returns a function from a booking to its own rows. */
export async function loadRelated(db, rows) {
  const ids = rows.map(({ id }) => id);
  const requestIds = rows.filter(({ status }) => status === 'requested').map(({ id }) => id);
  const partyIds = rows.flatMap(({ renterId, ownerId }) => [renterId, ownerId]);
  const [people, steps, owed, rivals] = await Promise.all([
    db.select().from(users).where(inArray(users.id, partyIds)),
    db
      .select()
      .from(bookingHistory)
      .where(inArray(bookingHistory.bookingId, ids))
      .orderBy(bookingHistory.seq),
    db.select().from(payouts).where(inArray(payouts.bookingId, ids)).orderBy(payouts.kind),
    selectRivals(db, requestIds),
  ]);

  return (booking) => {
    const own = (related) => related.filter(({ bookingId }) => bookingId === booking.id);
    return {
      renter: people.find(({ id }) => id === booking.renterId),
      owner: people.find(({ id }) => id === booking.ownerId),
      history: own(steps),
      payouts: own(owed),
      rivals: own(rivals),
    };
  };
}
