import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { conflict } from '../http/refusal.js';
import { assertComplete, assertNotTakenDown } from './listingChecks.js';
import { Listings } from './listings.js';

@Injectable()
@Dependencies(Database, Listings)
export class ListingStatus {
  constructor(database, listings) {
    Object.assign(this, { database, listings });
  }

  /** Publishes a draft, or resumes a paused listing. */
  publish(ownerId, id) {
    return this.database.transaction(async (tx) => {
      const listing = await this.listings.lockOwn(tx, id, ownerId);
      assertNotTakenDown(listing);
      assertComplete(listing);
      return this.listings.update(tx, id, { status: 'active' });
    });
  }

  pause(ownerId, id) {
    return this.database.transaction(async (tx) =>
      this.#hide(tx, await this.listings.lockOwn(tx, id, ownerId)),
    );
  }

  /** For staff: a pause that the owner can't end. */
  async takeDown(tx, id, takedownReason) {
    return this.#hide(tx, await this.listings.lock(tx, id), { takedownReason });
  }

  /** For staff. The listing stays paused until its owner resumes it. */
  async restore(tx, id) {
    await this.listings.lock(tx, id);
    return this.listings.update(tx, id, { takedownReason: null });
  }

  #hide(tx, listing, changes) {
    if (listing.status === 'draft') {
      throw conflict('listing_is_draft', 'This is a draft, so renters can’t see it yet.');
    }
    return this.listings.update(tx, listing.id, { ...changes, status: 'paused' });
  }
}
