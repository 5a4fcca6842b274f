import { Dependencies, Injectable } from '@nestjs/common';
import { Availability } from '../availability/availability.js';
import { OwnerBlocks } from '../availability/ownerBlocks.js';
import { Database } from '../database/database.js';
import { Listings } from '../listings/listings.js';
import { Realtime } from '../realtime/realtime.js';
import { ListingTrips } from './listingTrips.js';

const SCHEDULED_STATUSES = ['requested', 'accepted', 'active'];

/** A trailer's calendar as its owner sees it: with the trips behind the days. */
@Injectable()
@Dependencies(Database, Listings, Availability, OwnerBlocks, ListingTrips, Realtime)
export class ListingSchedule {
  constructor(database, listings, availability, blocks, trips, realtime) {
    Object.assign(this, { database, listings, availability, blocks, trips, realtime });
  }

  async read(ownerId, id) {
    const { db } = this.database;
    return this.#describe(db, await this.listings.findOwn(db, id, ownerId));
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
    return {
      ...(await this.availability.readStoredCalendar(db, listing)),
      trips: await this.trips.inStatus(db, listing.id, SCHEDULED_STATUSES),
    };
  }
}
