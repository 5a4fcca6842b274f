import { Dependencies, Injectable } from '@nestjs/common';
import { formatCount } from '@towfolk/domain/format';
import { UNDER_WAY_STATUSES } from '@towfolk/domain/trips';
import { and, eq, ne } from 'drizzle-orm';
import { RequestClosures } from '../bookings/requestClosures.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { conflict } from '../http/refusal.js';
import { ListingEdits } from '../listings/listingEdits.js';
import { Listings } from '../listings/listings.js';
import { ListingTrips } from './listingTrips.js';

@Injectable()
@Dependencies(Database, Listings, ListingEdits, ListingTrips, RequestClosures)
export class ListingRemoval {
  constructor(database, listings, edits, trips, closures) {
    Object.assign(this, { database, listings, edits, trips, closures });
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
  }

  async #remove(tx, listing) {
    const trips = await this.trips.inStatus(tx, listing.id, UNDER_WAY_STATUSES);
    if (trips.length) {
      const message = `This trailer has ${formatCount(trips.length, 'trip')} to finish or cancel first.`;
      throw conflict('listing_has_trips', message, { trips });
    }
    await this.closures.declineAllFor(tx, listing.id, 'listing_removed');
    await this.edits.erase(tx, listing);
  }
}
