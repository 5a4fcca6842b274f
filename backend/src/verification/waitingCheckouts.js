import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS, dayIn } from '@towfolk/domain/dates';
import { and, desc, eq, gte, notExists } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { idChecks } from '../database/schema/verification.js';

const NO_DATES = { startDate: null, endDate: null };
const MAX_UNDATED_AGE_MS = 14 * DAY_MS;

export function buildCheckoutLink({ listingId, startDate, endDate }) {
  const path = `/trailers/${listingId}/book`;
  return startDate ? `${path}?${new URLSearchParams({ startDate, endDate })}` : path;
}

/** Reads the checkout that a person left to verify their ID. Their latest check stores it. */
@Injectable()
@Dependencies(CLOCK)
export class WaitingCheckouts {
  constructor(clock) {
    this.clock = clock;
  }

  /** Null once it is stale, or the trailer is unlisted or requested. Past dates are null. */
  async find(db, userId) {
    const [check] = await db
      .select()
      .from(idChecks)
      .where(eq(idChecks.userId, userId))
      .orderBy(desc(idChecks.submittedAt), idChecks.status)
      .limit(1);
    if (!check?.listingId) return null;

    const { listingId, startDate, endDate, submittedAt } = check;
    const laterRequests = db
      .select({ id: bookings.id })
      .from(bookings)
      .where(
        and(
          eq(bookings.renterId, userId),
          eq(bookings.listingId, listingId),
          gte(bookings.createdAt, submittedAt),
        ),
      );
    const [listing] = await db
      .select({ title: listings.title, timeZone: listings.timeZone })
      .from(listings)
      .where(
        and(eq(listings.id, listingId), eq(listings.status, 'active'), notExists(laterRequests)),
      );
    if (!listing) return null;

    const now = this.clock.now();
    const isUpcoming = startDate && startDate >= dayIn(now, listing.timeZone);
    if (!isUpcoming && now - submittedAt > MAX_UNDATED_AGE_MS) return null;
    return { listingId, title: listing.title, ...(isUpcoming ? { startDate, endDate } : NO_DATES) };
  }
}
