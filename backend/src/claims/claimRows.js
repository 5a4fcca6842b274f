import { and, eq, isNull } from 'drizzle-orm';
import { claims } from '../database/schema/claims.js';
import { conflict, notFound } from '../http/refusal.js';

/** `bookingId` is a value or a column. A withdrawn claim is no longer its trip's claim. */
export const isClaimOf = (bookingId) =>
  and(eq(claims.bookingId, bookingId), isNull(claims.withdrawnAt));

export const awaitsDecision = and(isNull(claims.decidedAt), isNull(claims.withdrawnAt));

// A claim has no lock of its own: whoever changes it holds its booking's.
export async function findClaim(db, bookingId) {
  const [claim] = await db.select().from(claims).where(isClaimOf(bookingId));
  return claim;
}

export async function findUndecidedClaim(tx, bookingId) {
  const claim = await findClaim(tx, bookingId);
  if (!claim) throw notFound('damage claim');
  if (claim.decidedAt) throw conflict('claim_decided', 'This claim is already decided.');
  return claim;
}

export async function updateClaim(tx, { id }, changes) {
  const [claim] = await tx.update(claims).set(changes).where(eq(claims.id, id)).returning();
  return claim;
}
