import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { isTrailerMissing } from '../availability/trailerOut.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { conflict } from '../http/refusal.js';
import { ListingAreas } from './listingAreas.js';
import { assertComplete, assertNotTakenDown } from './listingChecks.js';
import { Listings } from './listings.js';

@Injectable()
@Dependencies(Database, Listings, ListingAreas, CLOCK)
export class ListingStatus {
  #publishListeners = [];

  constructor(database, listings, areas, clock) {
    Object.assign(this, { database, listings, areas, clock });
  }

  /** `listener(tx, listing)` runs in the transaction that publishes or resumes a listing. */
  onPublished(listener) {
    this.#publishListeners.push(listener);
  }

  /** Publishes a draft, or resumes a paused listing. */
  publish(ownerId, id) {
    return this.database.transaction(async (tx) => {
      const listing = await this.listings.lockOwn(tx, id, ownerId);
      assertNotTakenDown(listing);
      assertComplete(listing);
      if (listing.status === 'draft') this.areas.assertStateKnown(listing);
      await this.#assertNotMissing(tx, id);
      const published = await this.listings.update(tx, id, { status: 'active' });
      for (const listener of this.#publishListeners) await listener(tx, published);
      return published;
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

  async #assertNotMissing(tx, id) {
    const isMissing = and(eq(listings.id, id), isTrailerMissing(id, this.clock.now()));
    if (!(await tx.$count(listings, isMissing))) return;
    const message =
      'This trailer is reported missing. If it’s back, tell support from its trip, and then you can resume the listing.';
    throw conflict('trailer_missing', message);
  }

  #hide(tx, listing, changes) {
    if (listing.status === 'draft') {
      throw conflict('listing_is_draft', 'This is a draft, so renters can’t see it yet.');
    }
    return this.listings.update(tx, listing.id, { ...changes, status: 'paused' });
  }
}
