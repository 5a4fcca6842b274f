import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { BLANK_LISTING, listingSpecsField, pickListingFields } from '@towfolk/domain/listings';
import { z } from 'zod';
import { Database } from '../database/database.js';
import { parseOrRefuse } from '../http/validation.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { JobQueue } from '../queue/jobQueue.js';
import { ListingAreas } from './listingAreas.js';
import { assertComplete, assertNotTakenDown, assertRatesInRange } from './listingChecks.js';
import { Listings } from './listings.js';

/** Handled in hosting, which can tell whether a trip still shows the photo. */
export const RELEASE_PHOTOS = 'release-listing-photos';

// These belong to one physical trailer. A copied access code would unlock the original.
const UNCOPIED_FIELDS = { plate: '', vin: '', selfService: false, accessCode: '' };

@Injectable()
@Dependencies(Database, Listings, ListingAreas, PhotoLibrary, JobQueue)
export class ListingEdits {
  #changeListeners = [];

  constructor(database, listings, areas, photos, queue) {
    Object.assign(this, { database, listings, areas, photos, queue });
  }

  /** `listener(tx, listing)` runs in the transaction that stores an edit. */
  onChanged(listener) {
    this.#changeListeners.push(listener);
  }

  create(ownerId, { id = randomUUID(), ...fields }) {
    return this.database.transaction(async (tx) =>
      this.#apply(tx, await this.listings.lockOrStart(tx, id, ownerId), fields),
    );
  }

  change(ownerId, id, changes) {
    return this.database.transaction(async (tx) =>
      this.#apply(tx, await this.listings.lockOwn(tx, id, ownerId), changes),
    );
  }

  /** A draft with the same details and photos. Ratings and the calendar aren't copied. */
  duplicate(ownerId, originalId, { id = randomUUID() }) {
    return this.database.transaction(async (tx) => {
      const original = await this.listings.findOwn(tx, originalId, ownerId);
      assertNotTakenDown(original);
      const copy = await this.listings.lockOrStart(tx, id, ownerId);
      return this.#apply(tx, copy, { ...pickListingFields(original), ...UNCOPIED_FIELDS });
    });
  }

  /** Leaves only what old trips and conversations refer to. The caller settles its bookings first. */
  async erase(tx, listing) {
    await this.#replacePhotos(tx, listing, []);
    const { type, title } = listing;
    await this.listings.update(tx, listing.id, {
      ...BLANK_LISTING,
      type,
      title,
      status: 'deleted',
    });
  }

  async #apply(tx, listing, fields) {
    const changes = {
      ...fields,
      ...this.#checkSpecs(listing, fields),
      ...this.areas.deriveChanges(listing, fields),
    };
    assertRatesInRange({ ...listing, ...changes });
    if (listing.status !== 'draft') assertComplete({ ...listing, ...changes });
    if (changes.photoIds) await this.#replacePhotos(tx, listing, changes.photoIds);
    const changed = await this.listings.update(tx, listing.id, changes);
    for (const listener of this.#changeListeners) await listener(tx, changed);
    return changed;
  }

  #checkSpecs(listing, { type = listing.type, specs }) {
    if (specs) return parseOrRefuse(z.object({ specs: listingSpecsField(type) }), { specs });
    return { specs: type === listing.type ? listing.specs : {} };
  }

  async #replacePhotos(tx, { ownerId, photoIds: before }, photoIds) {
    await this.photos.attach(tx, photoIds, { ownerId, purpose: 'listing' });
    const dropped = before.filter((id) => !photoIds.includes(id));
    if (dropped.length) await this.queue.add(tx, RELEASE_PHOTOS, { ownerId, photoIds: dropped });
  }
}
