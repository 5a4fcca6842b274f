import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  CALENDAR_FAILURE_NOTICE_HOURS,
  CALENDAR_SYNC_MINUTES,
  classifyOverlaps,
  findClashingTrips,
} from '@towfolk/domain/calendars';
import { addHours, MINUTE_MS } from '@towfolk/domain/dates';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { Availability } from '../availability/availability.js';
import { applyImportedBlocks, listOwnBlocks } from '../availability/importedBlocks.js';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { calendarFeeds, calendarImports } from '../database/schema/calendars.js';
import { listings } from '../database/schema/listings.js';
import { Notifier } from '../notifications/notifier.js';
import { JobQueue } from '../queue/jobQueue.js';
import { Realtime } from '../realtime/realtime.js';
import { buildClashNotice, buildFailureNotice } from './calendarNotices.js';
import { CalendarReader } from './calendarReader.js';

const SYNC_JOB = 'sync-calendar';
const CONCURRENT_SYNCS = 4;

const getNextSyncTime = (now) => new Date(now.getTime() + CALENDAR_SYNC_MINUTES * MINUTE_MS);

const pickVisibleState = ({ days, clashDays, failureCode }) => ({ days, clashDays, failureCode });

/** Refreshes imported calendars and applies their days to the listing. */
@Injectable()
@Dependencies(
  Database,
  CalendarReader,
  Availability,
  Notifier,
  Realtime,
  CLOCK,
  Deadlines,
  JobQueue,
)
export class CalendarSync {
  constructor(database, reader, availability, notifier, realtime, clock, deadlines, queue) {
    Object.assign(this, { database, reader, availability, notifier, realtime, clock, queue });
    deadlines.register('calendar syncs', {
      table: calendarImports,
      dueAt: calendarImports.nextSyncAt,
      settle: (tx, calendarImport, now) => this.#queueSync(tx, calendarImport, now),
    });
    queue.handle(SYNC_JOB, (job) => this.#runJob(job), { concurrency: CONCURRENT_SYNCS });
  }

  /** Returns the updated row, or undefined if the import was removed during the fetch. */
  async syncImport({ id, url }, listing) {
    const attemptedAt = this.clock.now();
    const result = { ...(await this.reader.readCalendar(url, listing)), attemptedAt };
    return this.database.transaction(async (tx) => {
      await this.availability.lockListing(tx, listing.id);
      const [current] = await tx.select().from(calendarImports).where(eq(calendarImports.id, id));
      // A slow fetch must not overwrite the result of one that started later.
      if (!current || current.attemptedAt > attemptedAt) return current;
      return result.failureCode
        ? this.#saveFailure(tx, current, listing, result)
        : this.saveSuccess(tx, current, listing, result);
    });
  }

  /** The caller holds the listing's lock. */
  async saveSuccess(tx, previous, listing, { events, days, attemptedAt }) {
    const today = this.availability.todayAt(listing);
    const trips = await this.#listBookedTrips(tx, listing.id);
    const exportedDays = (await listOwnBlocks(tx, listing.id, today)).map(({ day }) => day);
    const overlaps = classifyOverlaps({ events, days, previous, trips, exportedDays, today });
    const saved = await this.#saveAttempt(tx, previous, {
      ...overlaps,
      ...{ days, attemptedAt, syncedAt: attemptedAt },
      ...{ failureCode: null, failingSince: null },
    });
    await applyImportedBlocks(tx, listing.id);
    const newClashDays = saved.clashDays.filter((day) => !previous.clashDays.includes(day));
    for (const trip of findClashingTrips(trips, newClashDays)) {
      await this.notifier.notify(tx, buildClashNotice(saved, listing, trip));
    }
    return saved;
  }

  async #saveFailure(tx, previous, listing, { failureCode, attemptedAt }) {
    const failingSince = previous.failingSince ?? attemptedAt;
    const saved = await this.#saveAttempt(tx, previous, { failureCode, failingSince, attemptedAt });
    if (attemptedAt >= addHours(failingSince, CALENDAR_FAILURE_NOTICE_HOURS)) {
      await this.notifier.notify(tx, buildFailureNotice(saved, listing));
    }
    return saved;
  }

  async #saveAttempt(tx, previous, changes) {
    const [saved] = await tx
      .update(calendarImports)
      .set({ ...changes, nextSyncAt: getNextSyncTime(changes.attemptedAt) })
      .where(eq(calendarImports.id, previous.id))
      .returning();
    if (!isDeepStrictEqual(pickVisibleState(previous), pickVisibleState(saved))) {
      this.realtime.changed(tx, [saved.ownerId], ['hosting', 'listing', 'bookings']);
    }
    return saved;
  }

  #listBookedTrips(tx, listingId) {
    const { id, status, startDate, endDate, acceptedAt } = bookings;
    const isExported = sql`coalesce(${calendarFeeds.lastReadAt} >= ${acceptedAt}, false)`;
    return tx
      .select({ id, status, startDate, endDate, isExported })
      .from(bookings)
      .leftJoin(calendarFeeds, eq(calendarFeeds.listingId, bookings.listingId))
      .where(and(eq(bookings.listingId, listingId), inArray(status, ['accepted', 'active'])))
      .orderBy(startDate);
  }

  async #queueSync(tx, { id, failureCode }, now) {
    await tx
      .update(calendarImports)
      .set({ nextSyncAt: getNextSyncTime(now) })
      .where(eq(calendarImports.id, id));
    // A failing site may use the whole timeout, so working calendars go first.
    await this.queue.add(tx, SYNC_JOB, { id, queuedAt: now }, { priority: failureCode ? 0 : 1 });
  }

  async #runJob({ id, queuedAt }) {
    const [due] = await this.database.db
      .select({ calendarImport: calendarImports, listing: listings })
      .from(calendarImports)
      .innerJoin(listings, eq(listings.id, calendarImports.listingId))
      .where(and(eq(calendarImports.id, id), lt(calendarImports.attemptedAt, new Date(queuedAt))));
    if (due) await this.syncImport(due.calendarImport, due.listing);
  }
}
