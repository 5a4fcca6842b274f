import { PARTIES } from '@towfolk/domain/trips';
import { and, desc, eq, inArray, lt, lte, ne } from 'drizzle-orm';
import { isClaimOf } from '../../claims/claimRows.js';
import { bookings } from '../../database/schema/bookings.js';
import { claims } from '../../database/schema/claims.js';
import { listings } from '../../database/schema/listings.js';

const MAX_MATCH_COUNT = 5;
const PICKED_UP_STATUSES = ['active', 'returned', 'disputed', 'completed'];

async function isFirstTrip(db, booking, role) {
  const idField = `${role}Id`;
  const earlierTrips = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings[idField], booking[idField]),
        lt(bookings.startsAt, booking.startsAt),
        inArray(bookings.status, PICKED_UP_STATUSES),
      ),
    )
    .limit(1);
  return earlierTrips.length === 0;
}

/** The pair's trips with an earlier claim, whichever of the two was the owner. */
async function listClaimedTrips(db, { id, renterId, ownerId, createdAt }) {
  const pair = [renterId, ownerId];
  const rows = await db
    .select({ booking: bookings })
    .from(claims)
    .innerJoin(bookings, isClaimOf(bookings.id))
    .where(
      and(
        inArray(claims.renterId, pair),
        inArray(claims.ownerId, pair),
        lte(claims.createdAt, createdAt),
        ne(claims.id, id),
      ),
    )
    .orderBy(desc(claims.createdAt))
    .limit(MAX_MATCH_COUNT);
  return rows.map(({ booking }) => booking);
}

async function listSameVinListings(db, listingId) {
  const [{ vin }] = await db
    .select({ vin: listings.vin })
    .from(listings)
    .where(eq(listings.id, listingId));
  if (!vin) return [];
  return db
    .select()
    .from(listings)
    .where(and(eq(listings.vin, vin), ne(listings.id, listingId), ne(listings.status, 'draft')))
    .orderBy(listings.createdAt)
    .limit(MAX_MATCH_COUNT);
}

/** The signs of fraud that an agent should check before deciding `claim`. */
export async function findClaimWarnings(db, booking, claim) {
  const isFirstByParty = await Promise.all(PARTIES.map((role) => isFirstTrip(db, booking, role)));
  return {
    firstTripRoles: PARTIES.filter((_role, index) => isFirstByParty[index]),
    claimedTrips: await listClaimedTrips(db, claim),
    sameVinListings: await listSameVinListings(db, booking.listingId),
  };
}
