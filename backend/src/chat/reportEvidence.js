import { Dependencies, Injectable } from '@nestjs/common';
import { REPORT_RETENTION_DAYS } from '@towfolk/domain/chat';
import { addHours } from '@towfolk/domain/dates';
import { and, eq, gt, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { users } from '../database/schema/accounts.js';
import { messages } from '../database/schema/chat.js';
import { listings } from '../database/schema/listings.js';
import { photos } from '../database/schema/photos.js';
import { reports, retainedMessages } from '../database/schema/safety.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';

const getRetentionCutoff = (now) => addHours(now, -REPORT_RETENTION_DAYS * 24);

const isRetained = (now) =>
  or(isNull(reports.resolvedAt), gt(reports.resolvedAt, getRetentionCutoff(now)));

const listPhotoIds = (rows) => rows.flatMap(({ photoId }) => photoId ?? []);

/** Keeps what a report points to readable to staff, whatever its people edit or delete. */
@Injectable()
@Dependencies(PhotoLibrary, CLOCK, Deadlines)
export class ReportEvidence {
  constructor(library, clock, deadlines) {
    Object.assign(this, { library, clock });
    deadlines.register('report evidence', {
      table: reports,
      dueAt: reports.resolvedAt,
      where: isNotNull(reports.snapshot),
      getCutoff: getRetentionCutoff,
      settle: (tx, report, now) => this.#eraseEvidence(tx, report, now),
    });
  }

  /** Stores the reported profile and listing as they are now, with private copies of the photos. */
  async takeSnapshot(tx, { id, subjectId, listingId }) {
    const [subject] = await tx.select().from(users).where(eq(users.id, subjectId));
    const [photoId = null] = await this.#copyPhotos(tx, subject.photoId ? [subject.photoId] : []);
    const listing = listingId ? await this.#copyListing(tx, listingId) : null;
    await tx
      .update(reports)
      .set({ snapshot: { name: subject.name, photoId, listing } })
      .where(eq(reports.id, id));
  }

  /** Call before an account is erased. */
  async retainForDeletion(tx, userId) {
    const isParty = or(eq(reports.subjectId, userId), eq(reports.reporterId, userId));
    const retainedReports = await tx
      .select()
      .from(reports)
      .where(and(isParty, isRetained(this.clock.now())))
      .for('no key update');
    // Version 1.0.0 filed reports without a snapshot.
    for (const report of retainedReports) if (!report.snapshot) await this.takeSnapshot(tx, report);
    const conversationIds = retainedReports.flatMap((report) => report.conversationId ?? []);
    await this.#retainMessages(tx, userId, conversationIds);
  }

  /** Those of `messageIds` that were retained, as `{ id, text, photo }`. */
  findRetainedMessages(db, messageIds) {
    return db
      .select({ id: retainedMessages.id, text: retainedMessages.text, photo: photos })
      .from(retainedMessages)
      .leftJoin(photos, eq(photos.id, retainedMessages.photoId))
      .where(inArray(retainedMessages.id, messageIds));
  }

  #copyPhotos(tx, photoIds) {
    return this.library.copy(tx, photoIds, 'report');
  }

  async #copyListing(tx, listingId) {
    const [listing] = await tx.select().from(listings).where(eq(listings.id, listingId));
    const { title, description, rules } = listing;
    return { title, description, rules, photoIds: await this.#copyPhotos(tx, listing.photoIds) };
  }

  async #retainMessages(tx, senderId, conversationIds) {
    const { id, conversationId, text, photoId } = messages;
    const sentMessages = tx
      .select({ id, conversationId, text, photoId })
      .from(messages)
      .where(and(inArray(conversationId, conversationIds), eq(messages.senderId, senderId)));
    const retained = await tx
      .insert(retainedMessages)
      .select(sentMessages)
      .returning({ photoId: retainedMessages.photoId });
    await this.library.changePurpose(tx, listPhotoIds(retained), 'report');
  }

  async #eraseEvidence(tx, { id, conversationId, snapshot }, now) {
    await tx.update(reports).set({ snapshot: null }).where(eq(reports.id, id));
    await this.library.erase(tx, listPhotoIds([snapshot]).concat(snapshot.listing?.photoIds ?? []));
    if (conversationId) await this.#eraseMessages(tx, conversationId, now);
  }

  async #eraseMessages(tx, conversationId, now) {
    const isStillReported = and(eq(reports.conversationId, conversationId), isRetained(now));
    if (await tx.$count(reports, isStillReported)) return;
    const erased = await tx
      .delete(retainedMessages)
      .where(eq(retainedMessages.conversationId, conversationId))
      .returning({ photoId: retainedMessages.photoId });
    await this.library.erase(tx, listPhotoIds(erased));
  }
}
