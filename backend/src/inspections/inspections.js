import { Dependencies, Injectable } from '@nestjs/common';
import {
  BLANK_INSPECTION,
  MAX_INSPECTION_PHOTOS,
  mergeSubmission,
  TOO_MANY_PHOTOS_MESSAGE,
} from '@towfolk/domain/inspections';
import { eq } from 'drizzle-orm';
import { BookingReader } from '../bookings/bookingReader.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { inspections } from '../database/schema/inspections.js';
import { invalid } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { assertOpen, findInspection } from './handoverRecord.js';
import { InspectionConfirmations } from './inspectionConfirmations.js';
import { InspectionNotices } from './inspectionNotices.js';
import { InspectionsPresenter } from './inspections.presenter.js';

const REMEMBERED_SUBMISSIONS = 100;

@Injectable()
@Dependencies(
  Database,
  BookingReader,
  BookingTransitions,
  PhotoLibrary,
  InspectionConfirmations,
  InspectionNotices,
  InspectionsPresenter,
  CLOCK,
)
export class Inspections {
  constructor(database, reader, transitions, photos, confirmations, notices, presenter, clock) {
    Object.assign(this, { database, reader, transitions, photos });
    Object.assign(this, { confirmations, notices, presenter, clock });
  }

  /** A booking's inspections as replies, pickup first. The caller checks who is asking. */
  async listFor(db, bookingId) {
    const rows = await db
      .select()
      .from(inspections)
      .where(eq(inspections.bookingId, bookingId))
      .orderBy(inspections.kind);
    return rows.map((row) => this.presenter.inspection(row));
  }

  async listAsParty(bookingId, userId) {
    await this.reader.findAsParty(bookingId, userId);
    return this.listFor(this.database.db, bookingId);
  }

  submit(userId, submission) {
    const { bookingId, kind, submissionId } = submission;
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      let inspection = await findInspection(tx, bookingId, kind);
      if (inspection?.submissionIds.includes(submissionId)) return inspection;

      inspection ??= { ...BLANK_INSPECTION, submissionIds: [] };
      const merge = mergeSubmission(inspection, submission, role);
      if (merge.changed) {
        assertOpen(booking, kind, inspection);
        await this.#attachPhotos(tx, merge, userId);
        inspection = await this.#saveRevision(tx, inspection, merge.content, submission);
        await this.notices.revised(tx, booking, inspection, { by: role, combined: !merge.asSeen });
      }
      return submission.confirm && merge.asSeen
        ? this.confirmations.confirmAs(tx, booking, inspection, role)
        : inspection;
    });
  }

  async #attachPhotos(tx, { content, addedPhotoIds }, ownerId) {
    if (content.photos.length > MAX_INSPECTION_PHOTOS) {
      throw invalid({ photoIds: TOO_MANY_PHOTOS_MESSAGE });
    }
    await this.photos.attach(tx, addedPhotoIds, { ownerId, purpose: 'inspection' });
  }

  async #saveRevision(tx, previous, content, { bookingId, kind, submissionId }) {
    const now = this.clock.now();
    const revision = {
      ...content,
      revision: previous.revision + 1,
      renterConfirmedAt: null,
      ownerConfirmedAt: null,
      submissionIds: previous.submissionIds
        .concat(submissionId ?? [])
        .slice(-REMEMBERED_SUBMISSIONS),
      updatedAt: now,
    };
    const [saved] = await tx
      .insert(inspections)
      .values({ bookingId, kind, createdAt: now, ...revision })
      .onConflictDoUpdate({ target: [inspections.bookingId, inspections.kind], set: revision })
      .returning();
    return saved;
  }
}
