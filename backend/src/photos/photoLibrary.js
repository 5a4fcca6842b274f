import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from '@towfolk/domain/dates';
import { UNUSED_PHOTO_HOURS } from '@towfolk/domain/photos';
import { and, eq, inArray, not } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { photos } from '../database/schema/photos.js';
import { invalid } from '../http/refusal.js';
import { JobQueue } from '../queue/jobQueue.js';
import { PhotoFiles } from './photoFiles.js';
import { PhotoVolume } from './photoVolume.js';
import { renderSizes } from './renderSizes.js';

const REMOVE_FILES = 'remove-photo-files';

@Injectable()
@Dependencies(Database, PhotoFiles, PhotoVolume, JobQueue, CLOCK, Deadlines)
export class PhotoLibrary {
  constructor(database, files, volume, queue, clock, deadlines) {
    Object.assign(this, { database, files, volume, queue, clock });
    queue.handle(REMOVE_FILES, (photo) => volume.runOnVolume(() => files.remove(photo)));
    deadlines.register('unused photos', {
      table: photos,
      where: not(photos.inUse),
      dueAt: photos.createdAt,
      getCutoff: (now) => addHours(now, -UNUSED_PHOTO_HOURS),
      settle: (tx, { id }) => this.eraseWhere(tx, and(eq(photos.id, id), not(photos.inUse))),
    });
  }

  /** `source` is a path or a buffer. */
  async store(source, { ownerId, purpose }) {
    const { files, width, height } = await this.volume.runOnVolume(() => renderSizes(source));
    // The row comes first, so that the sweep finds whatever a failed write leaves behind.
    const [photo] = await this.database.db
      .insert(photos)
      .values({ ownerId, purpose, width, height, createdAt: this.clock.now() })
      .returning();
    await this.volume.runOnVolume(() => this.files.write(photo, files));
    return photo;
  }

  /** Marks photos as used. Refuses at `field` unless this person uploaded each for this purpose. */
  async attach(tx, ids, { ownerId, purpose, field = 'photoIds' }) {
    if (new Set(ids).size < ids.length) throw invalid({ [field]: 'Use each photo only once.' });
    const attached = await tx
      .update(photos)
      .set({ inUse: true })
      .where(and(inArray(photos.id, ids), eq(photos.ownerId, ownerId), eq(photos.purpose, purpose)))
      .returning();
    if (attached.length < ids.length) {
      const message = 'A photo is missing or wasn’t uploaded by you for this. Add it again.';
      throw invalid({ [field]: message }, 'photo_unknown');
    }
    return attached;
  }

  /** Leaves the matching photos to the unused-photo sweep. */
  async detachWhere(tx, condition) {
    await tx.update(photos).set({ inUse: false }).where(condition);
  }

  /** Copies photos for another `purpose`. Returns the copies' ids, in the order of `ids`. */
  async copy(tx, ids, purpose) {
    const rows = await tx.select().from(photos).where(inArray(photos.id, ids)).for('key share');
    if (!rows.length) return [];
    const sources = rows.toSorted((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
    const copies = sources.map((source) => ({ ...source, id: randomUUID(), purpose, inUse: true }));
    await tx.insert(photos).values(copies);
    await this.volume.runOnVolume(() =>
      Promise.all(sources.map((source, index) => this.files.copy(source, copies[index]))),
    );
    return copies.map(({ id }) => id);
  }

  /** The files don't move, so the old and the new `purpose` must both be private. */
  async changePurpose(tx, ids, purpose) {
    await tx.update(photos).set({ purpose }).where(inArray(photos.id, ids));
  }

  erase(tx, ids) {
    return this.eraseWhere(tx, inArray(photos.id, ids));
  }

  async eraseWhere(tx, condition) {
    const erased = await tx
      .delete(photos)
      .where(condition)
      .returning({ id: photos.id, purpose: photos.purpose });
    for (const photo of erased) await this.queue.add(tx, REMOVE_FILES, photo);
  }
}
