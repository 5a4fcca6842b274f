import { inspectionDueIn, isAgreed } from '@towfolk/domain/inspections';
import { and, eq } from 'drizzle-orm';
import { inspections } from '../database/schema/inspections.js';
import { conflict } from '../http/refusal.js';

const OPEN_ONLY = {
  pickup: 'The pickup inspection is open only while a trip is accepted and not yet picked up.',
  return: 'The return inspection is open only while the trailer is out on the trip.',
};

/** The booking's lock guards its inspections, so take it first. */
export async function findInspection(tx, bookingId, kind) {
  const [inspection] = await tx
    .select()
    .from(inspections)
    .where(and(eq(inspections.bookingId, bookingId), eq(inspections.kind, kind)));
  return inspection;
}

export function assertOpen(booking, kind, inspection) {
  if (isAgreed(inspection)) {
    const message = 'This inspection is confirmed by both sides, so it can’t be changed.';
    throw conflict('inspection_frozen', message);
  }
  if (inspectionDueIn(booking.status) !== kind) {
    throw conflict('inspection_closed', OPEN_ONLY[kind]);
  }
}
