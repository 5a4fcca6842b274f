import { Dependencies, Injectable } from '@nestjs/common';
import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { and, desc, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { Realtime } from '../realtime/realtime.js';

const PICKUP_COLUMNS = [
  ...['lat', 'lng', 'pickedCity', 'address', 'pickupNotes'],
  ...['approxCity', 'timeZone', 'publicLat', 'publicLng'],
];
const HOURS_COLUMNS = ['handoverHours', 'handoverTime'];

const isInFleet = (ownerId) => and(eq(listings.ownerId, ownerId), ne(listings.status, 'deleted'));

/** What an owner sets once for all of their listings. */
@Injectable()
@Dependencies(Database, Realtime, CLOCK)
export class FleetSettings {
  constructor(database, realtime, clock) {
    Object.assign(this, { database, realtime, clock });
  }

  /** The `fields` that the editor starts a new listing with: the last pickup spot and hours. */
  async readListingDefaults(ownerId) {
    const [pickup, hours, listingCount] = await Promise.all([
      this.#findLatest(ownerId, PICKUP_COLUMNS, isNotNull(listings.lat)),
      this.#findLatest(ownerId, HOURS_COLUMNS, sql`${listings.handoverHours} <> '[]'`),
      this.database.db.$count(listings, isInFleet(ownerId)),
    ]);
    return { listingCount, fields: { handoverHours: DEFAULT_HANDOVER_HOURS, ...pickup, ...hours } };
  }

  applyHours(ownerId, hours) {
    return this.database.transaction(async (tx) => {
      // In order of id, so that two such calls can't deadlock.
      const lockedIds = tx
        .select({ id: listings.id })
        .from(listings)
        .where(isInFleet(ownerId))
        .orderBy(listings.id)
        .for('no key update');
      await tx
        .update(listings)
        .set({ ...hours, updatedAt: this.clock.now() })
        .where(inArray(listings.id, lockedIds));
      this.realtime.changed(tx, [ownerId], ['hosting', 'listing', 'search']);
    });
  }

  async #findLatest(ownerId, columnNames, condition) {
    const [row] = await this.database.db
      .select(Object.fromEntries(columnNames.map((name) => [name, listings[name]])))
      .from(listings)
      .where(and(isInFleet(ownerId), condition))
      .orderBy(desc(listings.updatedAt), desc(listings.createdAt))
      .limit(1);
    return row;
  }
}
