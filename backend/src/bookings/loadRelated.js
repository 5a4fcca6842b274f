import { awaitsTrailer } from '@towfolk/domain/trips';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { followsOutTrip } from '../availability/trailerOut.js';
import { users } from '../database/schema/accounts.js';
import { bookingHistory, bookings } from '../database/schema/bookings.js';
import { payouts } from '../database/schema/payouts.js';
import { loadAcceptObstacles } from './acceptObstacles.js';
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

/** The ids of the bookings that wait for a trailer which an earlier trip still has. */
async function listIdsBehindOutTrip(db, rows, now) {
  const ids = rows.filter((row) => awaitsTrailer(row, now)).map(({ id }) => id);
  if (!ids.length) return [];
  const behind = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(inArray(bookings.id, ids), followsOutTrip(now)));
  return behind.map(({ id }) => id);
}

/** The same few queries for any number of bookings. Returns a function from a booking to its own rows. */
export async function loadRelated(db, rows, now) {
  const ids = rows.map(({ id }) => id);
  const requestIds = rows.filter(({ status }) => status === 'requested').map(({ id }) => id);
  const partyIds = rows.flatMap(({ renterId, ownerId }) => [renterId, ownerId]);
  const [people, steps, owed, rivals, obstacles, idsBehindOutTrip] = await Promise.all([
    db.select().from(users).where(inArray(users.id, partyIds)),
    db
      .select()
      .from(bookingHistory)
      .where(inArray(bookingHistory.bookingId, ids))
      .orderBy(bookingHistory.seq),
    db.select().from(payouts).where(inArray(payouts.bookingId, ids)).orderBy(payouts.kind),
    selectRivals(db, requestIds),
    loadAcceptObstacles(db, rows, now),
    listIdsBehindOutTrip(db, rows, now),
  ]);

  return (booking) => {
    const own = (related) => related.filter(({ bookingId }) => bookingId === booking.id);
    return {
      renter: people.find(({ id }) => id === booking.renterId),
      owner: people.find(({ id }) => id === booking.ownerId),
      history: own(steps),
      payouts: own(owed),
      rivals: own(rivals),
      acceptObstacle: obstacles.get(booking.id) ?? null,
      isTrailerOut: idsBehindOutTrip.includes(booking.id),
    };
  };
}
