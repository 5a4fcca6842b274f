import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { photos } from '../database/schema/photos.js';
import { RELEASE_PHOTOS } from '../listings/listingEdits.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { JobQueue } from '../queue/jobQueue.js';

/** Leaves photos taken off a listing to the unused-photo sweep, unless a copy or a trip shows them. */
@Injectable()
@Dependencies(Database, PhotoLibrary, JobQueue)
export class DroppedPhotos {
  constructor(database, library, queue) {
    this.library = library;
    queue.handle(RELEASE_PHOTOS, (job) => database.transaction((tx) => this.#release(tx, job)));
  }

  async #release(tx, { ownerId, photoIds }) {
    const isDropped = inArray(photos.id, photoIds);
    // Waits for a save that is attaching one of them, so that the check below sees its listing.
    await tx.select({ id: photos.id }).from(photos).where(isDropped).for('no key update');
    const shownIn = (table, shows) =>
      tx
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.ownerId, ownerId), shows));
    await this.library.detachWhere(
      tx,
      and(
        isDropped,
        notExists(shownIn(listings, sql`${photos.id} = any(${listings.photoIds})`)),
        notExists(shownIn(bookings, eq(bookings.coverPhotoId, photos.id))),
      ),
    );
  }
}
