import { findChangeObstacle, findExpiryCause } from '@towfolk/domain/changes';
import { dayIn } from '@towfolk/domain/dates';
import { findAcceptObstacle } from '@towfolk/domain/trips';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isInGoodStanding } from '../accounts/standing.js';
import { selectBlockedDays } from '../availability/availability.js';
import { isTimeReserved } from '../availability/reservedTime.js';
import { getOverdueCutoff, isTrailerOutSince } from '../availability/trailerOut.js';
import { selectJsonRow } from '../database/jsonRows.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';
import { tripChanges } from '../database/schema/tripChanges.js';

const renter = alias(users, 'renter');
const owner = alias(users, 'owner');

const blockedDays = selectBlockedDays(bookings.listingId, bookings);
const blockedChangeDays = sql`(select ${selectBlockedDays(bookings.listingId, tripChanges, bookings.id)}
  from ${tripChanges} where ${tripChanges.id} = ${bookings.openChangeId})`;
const awaitsAnswer = sql`${bookings.status} = 'requested'`;

/** A select of `fields` from bookings, with their `renter`, `owner` and what `getAcceptObstacle` reads. */
export const selectWithAcceptFacts = (db, overdueCutoff, fields) =>
  db
    .select({
      ...fields,
      renter: selectJsonRow(renter),
      owner: selectJsonRow(owner),
      blocked: sql`case when ${awaitsAnswer} then ${blockedDays} else ${blockedChangeDays} end`,
      isTimeReserved: sql`${awaitsAnswer} and ${isTimeReserved(bookings)}`,
      isTrailerOut: sql`${awaitsAnswer} and ${isTrailerOutSince(bookings.listingId, overdueCutoff)}`,
    })
    .from(bookings)
    .innerJoin(renter, eq(renter.id, bookings.renterId))
    .innerJoin(owner, eq(owner.id, bookings.ownerId));

export const getEligibility = (parties) => ({
  isOwnerEligible: isInGoodStanding(parties.owner),
  isRenterEligible: isInGoodStanding(parties.renter),
});

/** Null unless `booking` is an open request with an obstacle. */
export function getAcceptObstacle(booking, facts, now) {
  if (booking.status !== 'requested' || booking.captureId) return null;
  return findAcceptObstacle(booking, {
    ...facts,
    ...getEligibility(facts),
    today: dayIn(now, booking.timeZone),
  });
}

/** Null unless `booking` has an open change, among `changes`, with an obstacle. */
export function getChangeObstacle({ booking, changes, blocked, ...parties }, now) {
  const change = changes.find(({ id }) => id === booking.openChangeId);
  if (!change || change.captureId || findExpiryCause(change, booking, now)) return null;
  // A trip that reserves the change's time declines it, so only blocked days matter here.
  const calendar = { blocked, reserved: [] };
  return findChangeObstacle(change, booking, { ...getEligibility(parties), calendar });
}

export async function loadAcceptObstacle(db, request, now) {
  const [facts] = await selectWithAcceptFacts(db, getOverdueCutoff(now)).where(
    eq(bookings.id, request.id),
  );
  return getAcceptObstacle(request, facts, now);
}
