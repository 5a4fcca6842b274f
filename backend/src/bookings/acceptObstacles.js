import { dayIn } from '@towfolk/domain/dates';
import { findAcceptObstacle } from '@towfolk/domain/trips';
import { eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isInGoodStanding } from '../accounts/standing.js';
import { isTrailerOut } from '../availability/trailerOut.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';
import { blockedDates } from '../database/schema/listings.js';

const renter = alias(users, 'renter');
const owner = alias(users, 'owner');

const blockedDays = sql`(
  select coalesce(json_object_agg(${blockedDates.date}, ${blockedDates.reason}), '{}')
  from ${blockedDates}
  where ${blockedDates.listingId} = ${bookings.listingId}
    and ${blockedDates.date} between ${bookings.startDate} and ${bookings.endDate})`;

/** One query for any number of bookings. Maps each open request's id to its obstacle, or null. */
export async function loadAcceptObstacles(db, rows, now) {
  const requests = rows.filter(({ status, captureId }) => status === 'requested' && !captureId);
  if (!requests.length) return new Map();
  const requestsById = new Map(requests.map((request) => [request.id, request]));
  const facts = await db
    .select({
      id: bookings.id,
      renter,
      owner,
      blocked: blockedDays,
      isTrailerOut: isTrailerOut(bookings.listingId, now),
    })
    .from(bookings)
    .innerJoin(renter, eq(renter.id, bookings.renterId))
    .innerJoin(owner, eq(owner.id, bookings.ownerId))
    .where(inArray(bookings.id, [...requestsById.keys()]));

  return new Map(
    facts.map((row) => {
      const request = requestsById.get(row.id);
      const obstacle = findAcceptObstacle(request, {
        ...row,
        isOwnerEligible: isInGoodStanding(row.owner),
        isRenterEligible: isInGoodStanding(row.renter),
        today: dayIn(now, request.timeZone),
      });
      return [row.id, obstacle];
    }),
  );
}
