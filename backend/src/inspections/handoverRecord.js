import {
  BLANK_INSPECTION,
  diffRevisions,
  isAgreed,
  isInspectionOpen,
  snapshotRevision,
} from '@towfolk/domain/inspections';
import { and, eq, or } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';
import { inspections } from '../database/schema/inspections.js';
import { conflict, notFound } from '../http/refusal.js';

const OPEN_ONLY = {
  pickup: 'The pickup inspection is open only while a trip is accepted and not yet picked up.',
  return:
    'The return inspection is open only after the pickup is recorded, while the trailer is out.',
};

/** Pickup first, set-aside ones included. Before a write, take the booking's lock, which guards them. */
export const selectInspections = (db, bookingId) =>
  db
    .select()
    .from(inspections)
    .where(eq(inspections.bookingId, bookingId))
    .orderBy(inspections.kind, inspections.revision);

/** Inserts the row if it has no `id` yet. */
export async function saveInspection(tx, inspection, changes) {
  const [saved] = await (
    inspection.id
      ? tx.update(inspections).set(changes).where(eq(inspections.id, inspection.id))
      : tx.insert(inspections).values({ ...inspection, ...changes })
  ).returning();
  return saved;
}

/** Locks the booking of an inspection for one of its parties: `{ booking, role, inspection }`. */
export async function lockInspectionAsParty(tx, transitions, inspectionId, userId) {
  const isParty = or(eq(bookings.renterId, userId), eq(bookings.ownerId, userId));
  const [match] = await tx
    .select({ bookingId: inspections.bookingId })
    .from(inspections)
    .innerJoin(bookings, eq(bookings.id, inspections.bookingId))
    .where(and(eq(inspections.id, inspectionId), isParty));
  if (!match) throw notFound('inspection');
  const { booking, role } = await transitions.lockAsParty(tx, match.bookingId, userId);
  const [inspection] = await tx.select().from(inspections).where(eq(inspections.id, inspectionId));
  return { booking, role, inspection };
}

/**
 * An unsaved, empty row. Its revision numbers continue those of the set-aside `rows`, so a
 * confirmation meant for one of those can't match it.
 */
export const buildBlankInspection = (rows, { bookingId, kind }, now) => ({
  ...BLANK_INSPECTION,
  bookingId,
  kind,
  revision: rows.findLast((row) => row.kind === kind)?.revision ?? 0,
  submissionIds: [],
  createdAt: now,
  updatedAt: now,
});

/** A stored return implies a pickup record, so only a new one needs `hasPickup`. */
export function assertOpen(booking, inspection, { hasPickup = true } = {}) {
  if (inspection.setAsideAt) {
    const message = 'The host said that the trailer isn’t back, so this record is set aside.';
    throw conflict('inspection_set_aside', message);
  }
  if (isAgreed(inspection)) {
    const message = 'This inspection is confirmed by both sides, so it can’t be changed.';
    throw conflict('inspection_frozen', message);
  }
  if (!isInspectionOpen(inspection.kind, { status: booking.status, hasPickup })) {
    throw conflict('inspection_closed', OPEN_ONLY[inspection.kind]);
  }
}

export function assertCurrentRevision(inspection, shownRevision) {
  if (inspection.revision === shownRevision) return;
  const shown = inspection.revisions.find(({ revision }) => revision === shownRevision);
  const message = 'This inspection changed after you saw it. Look it over and confirm again.';
  throw conflict('inspection_changed', message, {
    revision: inspection.revision,
    changes: diffRevisions(shown, snapshotRevision(inspection)),
  });
}
