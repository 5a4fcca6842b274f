import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { CALENDAR_FAILURES, dismissClashes, MAX_CALENDAR_IMPORTS } from '@towfolk/domain/calendars';
import { and, eq } from 'drizzle-orm';
import { Availability } from '../availability/availability.js';
import { applyImportedBlocks } from '../availability/importedBlocks.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { calendarImports } from '../database/schema/calendars.js';
import { conflict, invalid, notFound } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';
import { Quotas } from '../quotas/quotas.js';
import { Realtime } from '../realtime/realtime.js';
import { CalendarReader } from './calendarReader.js';
import { getSiteName, presentCalendarImport } from './calendars.presenter.js';
import { CalendarSync } from './calendarSync.js';

/** Refuses unless `url` can join a listing's `existingImports`. */
function assertCanAdd(existingImports, url) {
  if (existingImports.some((row) => row.url === url)) {
    throw invalid({ url: 'This calendar is already imported.' }, 'calendar_already_imported');
  }
  if (existingImports.length >= MAX_CALENDAR_IMPORTS) {
    const message = `A trailer can import at most ${MAX_CALENDAR_IMPORTS} calendars. Remove one first.`;
    throw conflict('too_many_calendars', message);
  }
}

const selectImports = (db, listingId) =>
  db
    .select()
    .from(calendarImports)
    .where(eq(calendarImports.listingId, listingId))
    .orderBy(calendarImports.createdAt, calendarImports.id);

async function findImport(db, listingId, id) {
  const calendarImport = (await selectImports(db, listingId)).find((row) => row.id === id);
  if (!calendarImport) throw notFound('calendar');
  return calendarImport;
}

/** What a host does with a listing's imported calendars. */
@Injectable()
@Dependencies(
  Database,
  Listings,
  Availability,
  CalendarReader,
  CalendarSync,
  Quotas,
  Realtime,
  CLOCK,
)
export class CalendarImports {
  constructor(database, listings, availability, reader, sync, quotas, realtime, clock) {
    Object.assign(this, {
      database,
      listings,
      availability,
      reader,
      sync,
      quotas,
      realtime,
      clock,
    });
  }

  async listOwn(ownerId, listingId) {
    const { db } = this.database;
    return this.listForListing(db, await this.listings.findOwn(db, listingId, ownerId));
  }

  async listForListing(db, listing) {
    return (await selectImports(db, listing.id)).map((row) => this.#present(row, listing));
  }

  /** Stores a calendar only if its first sync succeeds. */
  async addImport(owner, listingId, { id = randomUUID(), url, name }) {
    const { db } = this.database;
    const listing = await this.listings.findOwn(db, listingId, owner.id);
    if (listing.status === 'draft') {
      throw conflict('listing_is_draft', 'Publish this listing before you import a calendar.');
    }
    const findRepeatOrCheck = async (executor) => {
      const existingImports = await selectImports(executor, listingId);
      const repeated = existingImports.find((row) => row.id === id);
      if (!repeated) assertCanAdd(existingImports, url);
      return repeated;
    };
    const repeated = await findRepeatOrCheck(db);
    if (repeated) return this.#present(repeated, listing);

    await this.quotas.consume(db, owner, 'calendarSyncs');
    const attemptedAt = this.clock.now();
    const result = await this.reader.readCalendar(url, listing);
    if (result.failureCode) {
      throw invalid(
        { url: CALENDAR_FAILURES[result.failureCode] },
        `calendar_${result.failureCode}`,
      );
    }
    const values = { id, url, name: name || getSiteName(url) };
    return this.database.transaction(async (tx) => {
      await this.listings.lockOwn(tx, listingId, owner.id);
      const row =
        (await findRepeatOrCheck(tx)) ??
        (await this.#insertImport(tx, listing, values, { ...result, attemptedAt }));
      return this.#present(row, listing);
    });
  }

  /** A failed sync isn't a refusal: it is the returned import's `failure`. */
  async syncNow(owner, listingId, id) {
    const { db } = this.database;
    const listing = await this.listings.findOwn(db, listingId, owner.id);
    const calendarImport = await findImport(db, listingId, id);
    await this.quotas.consume(db, owner, 'calendarSyncs');
    const synced = await this.sync.syncImport(calendarImport, listing);
    if (!synced) throw notFound('calendar');
    return this.#present(synced, listing);
  }

  dismissClash(ownerId, listingId, id, { days }) {
    return this.database.transaction(async (tx) => {
      const listing = await this.listings.lockOwn(tx, listingId, ownerId);
      const [saved] = await tx
        .update(calendarImports)
        .set(dismissClashes(await findImport(tx, listingId, id), days))
        .where(eq(calendarImports.id, id))
        .returning();
      this.realtime.changed(tx, [ownerId], ['hosting']);
      return this.#present(saved, listing);
    });
  }

  removeImport(ownerId, listingId, id) {
    return this.database.transaction(async (tx) => {
      await this.listings.lockOwn(tx, listingId, ownerId);
      await this.#deleteImports(tx, listingId, eq(calendarImports.id, id));
      this.realtime.changed(tx, [ownerId], ['hosting', 'listing', 'bookings']);
    });
  }

  eraseForListing(tx, listingId) {
    return this.#deleteImports(tx, listingId);
  }

  async #insertImport(tx, listing, values, result) {
    const now = result.attemptedAt;
    const times = { syncedAt: now, attemptedAt: now, nextSyncAt: now, createdAt: now };
    const [row] = await tx
      .insert(calendarImports)
      .values({ ...values, ...times, listingId: listing.id, ownerId: listing.ownerId })
      .onConflictDoNothing()
      .returning();
    if (!row) throw invalid({ id: 'This id is already in use.' });
    return this.sync.saveSuccess(tx, row, listing, result);
  }

  async #deleteImports(tx, listingId, condition) {
    await tx
      .delete(calendarImports)
      .where(and(eq(calendarImports.listingId, listingId), condition));
    await applyImportedBlocks(tx, listingId);
  }

  #present(row, listing) {
    return presentCalendarImport(row, this.availability.todayAt(listing));
  }
}
