import { countLateDays } from '@towfolk/domain/trips';
import { findCurrentInspection } from '@towfolk/domain/inspections';
import { eq } from 'drizzle-orm';
import { bills } from '../database/schema/bills.js';
import { selectInspections } from '../inspections/handoverRecord.js';

export const isBillInReview = eq(bills.status, 'in_review');

/** Before a write, take the booking's lock, which guards its bill. */
export async function findBill(db, bookingId) {
  const [bill] = await db.select().from(bills).where(eq(bills.bookingId, bookingId));
  return bill;
}

export async function updateBill(tx, { id }, changes) {
  const [bill] = await tx.update(bills).set(changes).where(eq(bills.id, id)).returning();
  return bill;
}

export const deleteBill = (tx, { id }) => tx.delete(bills).where(eq(bills.id, id));

/** When the server received the return and when a phone recorded it, with the late days by each. */
export async function loadRecordedReturn(db, booking) {
  const inspection = findCurrentInspection(await selectInspections(db, booking.id), 'return');
  const recordedAt = inspection?.recordedAt ?? null;
  return {
    receivedAt: booking.returnRecordedAt,
    maxLateDays: booking.lateDays,
    recordedAt,
    recordedLateDays: recordedAt ? countLateDays(booking, recordedAt) : booking.lateDays,
  };
}
