import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { charges } from '../database/schema/payments.js';
import { Refusal } from '../http/refusal.js';
import { AuthorizationAttempts, describeStoredCard } from './authorizationAttempts.js';
import { UnconfirmedPaymentError } from './gatewayClient.js';
import { PaymentMethods } from './paymentMethods.js';
import { PaymentOperations } from './paymentOperations.js';

/** The fields of an operation of `kind` on a charge's hold. */
export const buildChargeOperation = (charge, kind, amountCents = charge.heldCents) => ({
  kind,
  purpose: charge.purpose,
  bookingId: charge.bookingId,
  subjectId: charge.subjectId,
  chargeId: charge.id,
  userId: charge.userId,
  amountCents,
  targetRef: charge.gatewayRef,
});

/** Returns the updated charge, or undefined if `condition` doesn't hold for it. */
export async function updateCharge(tx, id, changes, condition) {
  const [charge] = await tx
    .update(charges)
    .set(changes)
    .where(and(eq(charges.id, id), condition))
    .returning();
  return charge;
}

/**
 * Clears `unreceiptedSince` on a booking's charges, and returns how many had it. It skips a locked
 * one, which a later sweep finds: waiting could deadlock with a refund that spans two charges.
 */
export async function markChargesReceipted(tx, bookingId) {
  const unreceiptedIds = tx
    .select({ id: charges.id })
    .from(charges)
    .where(and(eq(charges.bookingId, bookingId), isNotNull(charges.unreceiptedSince)))
    .for('no key update', { skipLocked: true });
  const { rowCount } = await tx
    .update(charges)
    .set({ unreceiptedSince: null })
    .where(inArray(charges.id, unreceiptedIds));
  return rowCount;
}

function assertSucceeded({ status, failureReason }) {
  if (status === 'failed') throw new Refusal(402, 'card_declined', failureReason);
  if (status !== 'succeeded') throw new UnconfirmedPaymentError();
}

/**
 * Holds, captures and releases money on cards, for every purpose (see ChargePurposes). A `payment`
 * is `{ purpose, bookingId, subjectId, userId }`. Lock a charge's subject before changing the charge.
 */
@Injectable()
@Dependencies(Database, AuthorizationAttempts, PaymentOperations, PaymentMethods)
export class Charges {
  constructor(database, attempts, operations, paymentMethods) {
    Object.assign(this, { db: database.db, attempts, operations, paymentMethods });
  }

  /**
   * Places a hold while the cardholder waits, and finishes and returns any capture that `onHeld` starts.
   * `source` comes from `splitPaymentSource`. `prepare(tx)` throws a Refusal, or returns
   * `{ amountCents, context?, tripPaymentMethodId? }`, or null if an earlier attempt succeeded.
   * `context` is JSON for the handlers. Throws a decline's or `verifyHold`'s Refusal.
   */
  async placeHold(payment, source, prepare) {
    const authorization = await this.attempts.authorizePayment(payment, source, prepare);
    const charge = authorization
      ? await this.#requireHeld(authorization)
      : await this.#findCapturing(payment);
    if (!charge?.captureId) return null;
    const capture = await this.operations.executeById(charge.captureId);
    assertSucceeded(capture);
    return capture;
  }

  /** Queues a hold on a stored card, without its holder. A decline goes to `onDeclined`. */
  async enqueueHold(tx, payment, { paymentMethodId, amountCents, context }) {
    const method = await this.paymentMethods.findById(tx, paymentMethodId);
    await this.operations.enqueueOperation(tx, {
      ...payment,
      kind: 'authorize',
      amountCents,
      targetRef: method.gatewayRef,
      details: { context, offSession: true, ...describeStoredCard(method) },
    });
  }

  /** Records the capture of a whole hold and returns it. It isn't sent again after `deadline`. */
  async startCapture(tx, chargeId, { context, deadline } = {}) {
    const captureId = randomUUID();
    const changes = { status: 'capturing', captureId };
    const charge = await updateCharge(tx, chargeId, changes, eq(charges.status, 'held'));
    if (!charge) throw new Error(`The charge ${chargeId} is not held`);
    return this.operations.recordOperation(
      tx,
      { ...buildChargeOperation(charge, 'capture'), details: { context, deadline } },
      captureId,
    );
  }

  /** Sends a capture from `startCapture`, or its `{ id }`, after the commit. Returns it settled. */
  finishCapture(capture) {
    return capture.kind
      ? this.operations.executeOperation(capture)
      : this.operations.executeById(capture.id);
  }

  releaseHold(tx, chargeId) {
    return this.releaseHolds(tx, [chargeId]);
  }

  /** Voids holds. A capture that is unanswered and later turns out to have succeeded is refunded. */
  async releaseHolds(tx, chargeIds) {
    const released = await tx
      .update(charges)
      .set({ status: 'released', captureId: null })
      .where(and(inArray(charges.id, chargeIds), inArray(charges.status, ['held', 'capturing'])))
      .returning();
    const missingId = chargeIds.find((chargeId) => !released.some(({ id }) => id === chargeId));
    if (missingId) throw new Error(`The charge ${missingId} has no live hold`);
    const voids = released.map((charge) => buildChargeOperation(charge, 'void'));
    await this.operations.enqueueOperations(tx, voids);
  }

  async findById(db, id) {
    const [charge] = await db.select().from(charges).where(eq(charges.id, id));
    return charge;
  }

  async #requireHeld(authorization) {
    assertSucceeded(authorization);
    const charge = authorization.result ?? (await this.findById(this.db, authorization.id));
    if (!charge.refusal) return charge;
    const { status, code, message, ...details } = charge.refusal;
    throw new Refusal(status, code, message, details);
  }

  async #findCapturing({ purpose, bookingId, subjectId }) {
    const [charge] = await this.db
      .select()
      .from(charges)
      .where(
        and(
          eq(charges.bookingId, bookingId),
          eq(charges.purpose, purpose),
          eq(charges.subjectId, subjectId),
          eq(charges.status, 'capturing'),
        ),
      );
    return charge;
  }
}
