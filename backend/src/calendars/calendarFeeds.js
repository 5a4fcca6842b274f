import { randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { addDays, groupConsecutiveDays } from '@towfolk/domain/dates';
import { MAX_TRIP_DAYS } from '@towfolk/domain/trips';
import { and, eq } from 'drizzle-orm';
import { Availability } from '../availability/availability.js';
import { listOwnBlocks } from '../availability/importedBlocks.js';
import { CLOCK, SETTINGS } from '../config/parts.js';
import { Database } from '../database/database.js';
import { calendarFeeds } from '../database/schema/calendars.js';
import { listings } from '../database/schema/listings.js';
import { formatICalendar } from '../http/iCalendar.js';
import { notFound } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';

const KEY_BYTES = 24;
const EVENT_SUMMARIES = { booking: 'Booked on Towfolk', owner: 'Blocked on Towfolk' };

const createKey = () => randomBytes(KEY_BYTES).toString('hex');

/** Part of every UID in a listing's feed, by which an import recognizes the listing's own events. */
export const getUidMarker = (listingId) => `towfolk-${listingId}`;

/** Each listing's secret iCalendar feed, which holds dates and nothing about any person. */
@Injectable()
@Dependencies(Database, Listings, Availability, SETTINGS, CLOCK)
export class CalendarFeeds {
  constructor(database, listings, availability, settings, clock) {
    Object.assign(this, { database, listings, availability, settings, clock });
  }

  /** `{ url, lastReadAt }`. The first call creates the feed. */
  getLink(ownerId, listingId) {
    return this.#upsertFeed(ownerId, listingId, { listingId });
  }

  resetLink(ownerId, listingId) {
    return this.#upsertFeed(ownerId, listingId, { key: createKey() });
  }

  // Imported days are left out: two sites that import each other would block them forever.
  async renderFeed(listingId, key) {
    const { db } = this.database;
    const now = this.clock.now();
    const [listing] = await db
      .update(calendarFeeds)
      .set({ lastReadAt: now })
      .from(listings)
      .where(
        and(
          eq(calendarFeeds.listingId, listingId),
          eq(calendarFeeds.key, key),
          eq(listings.id, listingId),
        ),
      )
      .returning({ title: listings.title, timeZone: listings.timeZone });
    if (!listing) throw notFound('calendar');

    const firstDay = addDays(this.availability.todayAt(listing), -MAX_TRIP_DAYS);
    const blocks = await listOwnBlocks(db, listingId, firstDay);
    const events = groupConsecutiveDays(blocks, ({ bookingId }) => bookingId).map((range) => ({
      uid: `${getUidMarker(listingId)}-${range.reason}-${range.firstDay}`,
      summary: EVENT_SUMMARIES[range.reason],
      start: range.firstDay,
      end: addDays(range.lastDay, 1),
    }));
    return formatICalendar({ name: `Towfolk: ${listing.title}`, events, now });
  }

  async eraseForListing(tx, listingId) {
    await tx.delete(calendarFeeds).where(eq(calendarFeeds.listingId, listingId));
  }

  #upsertFeed(ownerId, listingId, changes) {
    return this.database.transaction(async (tx) => {
      await this.listings.lockOwn(tx, listingId, ownerId);
      const [{ key, lastReadAt }] = await tx
        .insert(calendarFeeds)
        .values({ listingId, key: createKey() })
        .onConflictDoUpdate({ target: calendarFeeds.listingId, set: changes })
        .returning();
      // The key is in the query string, which the request log omits.
      return {
        url: `${this.settings.PUBLIC_URL}/listings/${listingId}/calendar.ics?key=${key}`,
        lastReadAt,
      };
    });
  }
}
