import { Dependencies, Injectable } from '@nestjs/common';
import { Availability } from '../availability/availability.js';
import { listOwnBlocks } from '../availability/importedBlocks.js';
import { OwnerBlocks } from '../availability/ownerBlocks.js';
import { CalendarImports } from '../calendars/calendarImports.js';
import { Database } from '../database/database.js';
import { Listings } from '../listings/listings.js';
import { Realtime } from '../realtime/realtime.js';
import { ListingTrips } from './listingTrips.js';

const SCHEDULED_STATUSES = ['requested', 'accepted', 'active'];

/** A trailer's calendar as its owner sees it: with the trips, notes and imports behind the days. */
@Injectable()
@Dependencies(
  Database,
  Listings,
  Availability,
  OwnerBlocks,
  ListingTrips,
  CalendarImports,
  Realtime,
)
export class ListingSchedule {
  constructor(database, listings, availability, blocks, trips, imports, realtime) {
    Object.assign(this, { database, listings, availability, blocks, trips, imports, realtime });
  }

  read(ownerId, id) {
    return this.database.transaction(
      async (tx) => this.#describe(tx, await this.listings.findOwn(tx, id, ownerId)),
      { isolationLevel: 'repeatable read' },
    );
  }

  changeDays(ownerId, id, changes) {
    return this.database.transaction(async (tx) => {
      const listing = await this.listings.lockOwn(tx, id, ownerId);
      await this.blocks.change(tx, listing, changes);
      this.realtime.changed(tx, [ownerId], ['hosting', 'listing']);
      return this.#describe(tx, listing);
    });
  }

  async #describe(db, listing) {
    const calendar = await this.availability.readStoredCalendar(db, listing);
    const ownBlocks = await listOwnBlocks(db, listing.id, calendar.today);
    const reasons = new Map(ownBlocks.map(({ day, reason }) => [day, reason]));
    return {
      ...calendar,
      blocked: Object.fromEntries(
        Object.keys(calendar.blocked).map((day) => [day, reasons.get(day) ?? 'import']),
      ),
      notes: Object.fromEntries(
        ownBlocks.filter(({ note }) => note).map(({ day, note }) => [day, note]),
      ),
      imports: await this.imports.listForListing(db, listing),
      trips: await this.trips.inStatus(db, listing.id, SCHEDULED_STATUSES),
    };
  }
}
