import { Dependencies, Injectable } from '@nestjs/common';
import {
  extractAddendum,
  findCurrentInspection,
  isAgreed,
  isInspectionOpen,
  MAX_ENTRIES_PER_PARTY,
  MAX_INSPECTION_PHOTOS,
  mergeSubmission,
  PHOTOS_REQUIRED_MESSAGE,
  snapshotRevision,
  TOO_MANY_PHOTOS_MESSAGE,
} from '@towfolk/domain/inspections';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { conflict, invalid } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import {
  assertOpen,
  buildBlankInspection,
  saveInspection,
  selectInspections,
} from './handoverRecord.js';
import { InspectionConfirmations } from './inspectionConfirmations.js';
import { InspectionNotices } from './inspectionNotices.js';

const findEarliest = (...instants) =>
  new Date(Math.min(...instants.filter(Boolean).map((instant) => new Date(instant))));

/** A submission that names a set-aside record's photos belongs to that record, not to a new return. */
const findTarget = (rows, { kind, photoIds }) =>
  rows.find((row) => row.setAsideAt && row.photos.some(({ id }) => photoIds.includes(id))) ??
  findCurrentInspection(rows, kind);

/** A recording that was queued on a phone while the trip was cancelled or disputed. It is stored unconfirmed. */
const isLateArrival = ({ kind, recordedAt }, { booking: { status, acceptedAt }, hasPickup }) =>
  Boolean(recordedAt && acceptedAt) &&
  (kind === 'pickup' || hasPickup) &&
  !isInspectionOpen(kind, { status, hasPickup });

function assertBelowEntryLimit(entries, role) {
  if (entries.filter(({ by }) => by === role).length < MAX_ENTRIES_PER_PARTY) return;
  const message = `You can add to an inspection at most ${MAX_ENTRIES_PER_PARTY} times. Contact support to add more.`;
  throw conflict('inspection_full', message);
}

/** Stores what a party submits: as a revision while the record is open, then as an addendum. */
@Injectable()
@Dependencies(
  Database,
  BookingTransitions,
  PhotoLibrary,
  InspectionConfirmations,
  InspectionNotices,
  CLOCK,
)
export class InspectionSubmissions {
  constructor(database, transitions, photos, confirmations, notices, clock) {
    Object.assign(this, { database, transitions, photos, confirmations, notices, clock });
  }

  submit(userId, submission) {
    const { bookingId, submissionId } = submission;
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      const rows = await selectInspections(tx, bookingId);
      const repeated = rows.find(({ submissionIds }) => submissionIds.includes(submissionId));
      if (repeated) return repeated;

      const now = this.clock.now();
      const inspection =
        findTarget(rows, submission) ?? buildBlankInspection(rows, submission, now);
      const hasPickup = Boolean(findCurrentInspection(rows, 'pickup'));
      const context = { booking, role, userId, now, hasPickup };
      return isAgreed(inspection) || inspection.setAsideAt
        ? this.#appendAddendum(tx, inspection, submission, context)
        : this.#mergeAndConfirm(tx, inspection, submission, context);
    });
  }

  async #mergeAndConfirm(tx, previous, submission, context) {
    if (submission.photoIds.length === 0) throw invalid({ photoIds: PHOTOS_REQUIRED_MESSAGE });
    const { booking, role, hasPickup } = context;
    const merge = mergeSubmission(previous, submission, role);
    const isLate = isLateArrival(submission, context);
    let inspection = previous;
    if (merge.changed) {
      if (!isLate) assertOpen(booking, previous, { hasPickup });
      inspection = await this.#appendRevision(tx, previous, { ...submission, ...merge }, context);
      if (isLate) await this.notices.announceAddendum(tx, booking, inspection, role);
      else
        await this.notices.announceRevision(tx, booking, inspection, {
          by: role,
          combined: !merge.asSeen,
        });
    }
    return submission.confirm && merge.asSeen && !isLate
      ? this.confirmations.confirmAs(tx, booking, inspection, role)
      : inspection;
  }

  async #appendRevision(tx, previous, change, { booking, role, userId, now }) {
    const { content, addedPhotos, submissionId, recordedAt } = change;
    assertBelowEntryLimit(previous.revisions, role);
    await this.#attachPhotos(tx, addedPhotos, content.photos.length, userId);
    const revision = previous.revision + 1;
    const snapshot = snapshotRevision({ ...previous, ...content, revision });
    const inspection = await saveInspection(tx, previous, {
      ...content,
      revision,
      revisions: [...previous.revisions, { ...snapshot, by: role, at: now }],
      renterConfirmedAt: null,
      ownerConfirmedAt: null,
      submissionIds: previous.submissionIds.concat(submissionId ?? []),
      recordedAt: recordedAt && findEarliest(recordedAt, previous.recordedAt, previous.createdAt),
      updatedAt: now,
    });
    const recorded = await this.transitions.recordHandover(tx, booking, inspection.kind, role);
    await this.confirmations.scheduleAutoConfirmation(tx, recorded);
    return inspection;
  }

  async #appendAddendum(tx, previous, submission, { booking, role, userId, now }) {
    const addendum = extractAddendum(previous, submission, role);
    if (!addendum) return previous;
    assertBelowEntryLimit(previous.addenda, role);
    const recordedAt = findEarliest(submission.recordedAt, now);
    const addenda = [...previous.addenda, { ...addendum, at: now, recordedAt }];
    const ownPhotos = addenda.filter(({ by }) => by === role).flatMap(({ photos }) => photos);
    await this.#attachPhotos(tx, addendum.photos, ownPhotos.length, userId);
    const inspection = await saveInspection(tx, previous, {
      addenda,
      submissionIds: previous.submissionIds.concat(submission.submissionId ?? []),
    });
    await this.notices.announceAddendum(tx, booking, inspection, role);
    return inspection;
  }

  async #attachPhotos(tx, addedPhotos, totalCount, ownerId) {
    if (totalCount > MAX_INSPECTION_PHOTOS) throw invalid({ photoIds: TOO_MANY_PHOTOS_MESSAGE });
    const photoIds = addedPhotos.map(({ id }) => id);
    await this.photos.attach(tx, photoIds, { ownerId, purpose: 'inspection' });
  }
}
