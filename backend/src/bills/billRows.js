import { countBillableDays, getCollectionFailureTime } from '@towfolk/domain/trips';
import { findCurrentInspection } from '@towfolk/domain/inspections';
import { eq } from 'drizzle-orm';
import { bills } from '../database/schema/bills.js';
import { selectInspections } from '../inspections/handoverRecord.js';

export const isBillInReview = eq(bills.status, 'in_review');

/** Oldest first. Before a write, take the booking's lock, which guards its bills. */
export const selectBills = (db, bookingId) =>
  db.select().from(bills).where(eq(bills.bookingId, bookingId)).orderBy(bills.seq);

export async function updateBill(tx, { id }, changes) {
  const [bill] = await tx.update(bills).set(changes).where(eq(bills.id, id)).returning();
  return bill;
}

/** When the return was due, received by the server and recorded on a phone, with its late days. */
export async function loadRecordedReturn(db, booking) {
  const inspection = findCurrentInspection(await selectInspections(db, booking.id), 'return');
  const recordedAt = inspection?.recordedAt ?? null;
  return {
    dueAt: booking.dueAt,
    collectionFailedAt: getCollectionFailureTime(booking),
    earlierLateDays: booking.earlierLateDays,
    receivedAt: booking.returnRecordedAt,
    maxLateDays: booking.lateDays,
    recordedAt,
    recordedLateDays: recordedAt ? countBillableDays(booking, recordedAt) : booking.lateDays,
  };
}
