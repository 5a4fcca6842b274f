import { dayIn } from '@towfolk/domain/dates';
import { findAcceptObstacle } from '@towfolk/domain/trips';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isInGoodStanding } from '../accounts/standing.js';
import { selectBlockedDays } from '../availability/availability.js';
import { isTimeReserved } from '../availability/reservedTime.js';
import { isTrailerOut } from '../availability/trailerOut.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';

const renter = alias(users, 'renter');
const owner = alias(users, 'owner');

const blockedDays = selectBlockedDays(bookings.listingId, bookings);
const awaitsAnswer = sql`${bookings.status} = 'requested'`;

/** A select of `fields` from bookings, with their `renter`, `owner` and what `getAcceptObstacle` reads. */
export const selectWithAcceptFacts = (db, now, fields) =>
  db
    .select({
      ...fields,
      renter,
      owner,
      blocked: sql`case when ${awaitsAnswer} then ${blockedDays} end`,
      isTimeReserved: sql`${awaitsAnswer} and ${isTimeReserved(bookings)}`,
      isTrailerOut: sql`${awaitsAnswer} and ${isTrailerOut(bookings.listingId, now)}`,
    })
    .from(bookings)
    .innerJoin(renter, eq(renter.id, bookings.renterId))
    .innerJoin(owner, eq(owner.id, bookings.ownerId));

/** Null unless `booking` is an open request with an obstacle. */
export function getAcceptObstacle(booking, facts, now) {
  if (booking.status !== 'requested' || booking.captureId) return null;
  return findAcceptObstacle(booking, {
    ...facts,
    isOwnerEligible: isInGoodStanding(facts.owner),
    isRenterEligible: isInGoodStanding(facts.renter),
    today: dayIn(now, booking.timeZone),
  });
}

export async function loadAcceptObstacle(db, request, now) {
  const [facts] = await selectWithAcceptFacts(db, now).where(eq(bookings.id, request.id));
  return getAcceptObstacle(request, facts, now);
}
