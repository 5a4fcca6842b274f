import { Dependencies, Injectable } from '@nestjs/common';
import { formatCount } from '@towfolk/domain/format';
import { UNDER_WAY_STATUSES } from '@towfolk/domain/trips';
import { and, eq, ne } from 'drizzle-orm';
import { OwnerBlocks } from '../availability/ownerBlocks.js';
import { RequestClosures } from '../bookings/requestClosures.js';
import { CalendarFeeds } from '../calendars/calendarFeeds.js';
import { CalendarImports } from '../calendars/calendarImports.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { conflict } from '../http/refusal.js';
import { ListingEdits } from '../listings/listingEdits.js';
import { Listings } from '../listings/listings.js';
import { Maintenance } from '../maintenance/maintenance.js';
import { ListingTrips } from './listingTrips.js';

@Injectable()
@Dependencies(
  Database,
  Listings,
  ListingEdits,
  ListingTrips,
  RequestClosures,
  OwnerBlocks,
  CalendarFeeds,
  CalendarImports,
  Maintenance,
)
export class ListingRemoval {
  constructor(database, listings, edits, trips, closures, blocks, feeds, imports, maintenance) {
    Object.assign(this, {
      database,
      listings,
      edits,
      trips,
      closures,
      blocks,
      feeds,
      imports,
      maintenance,
    });
  }

  remove(ownerId, id) {
    return this.database.transaction(async (tx) =>
      this.#remove(tx, await this.listings.lockOwn(tx, id, ownerId)),
    );
  }

  async removeAllOf(tx, ownerId) {
    const owned = await tx
      .select()
      .from(listings)
      .where(and(eq(listings.ownerId, ownerId), ne(listings.status, 'deleted')))
      .orderBy(listings.id)
      .for('no key update');
    for (const listing of owned) await this.#remove(tx, listing);
    await this.maintenance.eraseForOwner(tx, ownerId);
  }

  async #remove(tx, listing) {
    const trips = await this.trips.inStatus(tx, listing.id, UNDER_WAY_STATUSES);
    if (trips.length) {
      const message = `This trailer has ${formatCount(trips.length, 'trip')} to finish or cancel first.`;
      throw conflict('listing_has_trips', message, { trips });
    }
    await this.closures.declineAllFor(tx, listing.id, 'listing_removed');
    await this.edits.erase(tx, listing);
    for (const service of [this.feeds, this.imports, this.blocks, this.maintenance]) {
      await service.eraseForListing(tx, listing.id);
    }
  }
}
