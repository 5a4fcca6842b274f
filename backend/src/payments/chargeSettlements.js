import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { charges, paymentOperations } from '../database/schema/payments.js';
import { Refusal } from '../http/refusal.js';
import { ChargePurposes } from './chargePurposes.js';
import { Charges, updateCharge } from './charges.js';
import { PaymentMethods } from './paymentMethods.js';
import { PaymentOperations } from './paymentOperations.js';
import { Refunds } from './refunds.js';

const ABANDONED_HOLD_REFUSAL = {
  status: 409,
  code: 'request_interrupted',
  message: 'Your payment didn’t go through, and its hold is released. Try again.',
};

const toPayment = ({ details, ...operation }) => ({ ...operation, context: details?.context });

const setStatusUnlessReleased = (status) =>
  sql`case when status = 'released' then status else ${status} end`;

/** Applies the outcomes of authorizations, captures and voids to charges, and calls their purposes. */
@Injectable()
@Dependencies(PaymentOperations, ChargePurposes, Charges, Refunds, PaymentMethods, CLOCK)
export class ChargeSettlements {
  constructor(operations, purposes, chargeService, refunds, paymentMethods, clock) {
    Object.assign(this, { operations, purposes, chargeService, refunds, paymentMethods, clock });
    operations.registerHandlers('authorize', { onSettled: this.#settleAuthorization.bind(this) });
    operations.registerHandlers('capture', { onSettled: this.#settleCapture.bind(this) });
    operations.registerHandlers('void', { onSettled: this.#settleVoid.bind(this) });
  }

  async #settleAuthorization(tx, authorization) {
    const { status, previousStatus, purpose, details } = authorization;
    const handlers = this.purposes.getHandlers(purpose);
    if (status === 'failed') {
      if (previousStatus === 'pending') await handlers.onDeclined?.(tx, toPayment(authorization));
      return {};
    }
    const { verified, refusal } = await this.#verifyHold(tx, handlers, authorization);
    if (refusal) {
      await this.#createCharge(tx, authorization, { refusal });
      await this.chargeService.releaseHold(tx, authorization.id);
      return { refusal };
    }
    const paymentMethodId =
      details.paymentMethodId ?? (await this.paymentMethods.storeTypedCard(tx, authorization));
    const charge = await this.#createCharge(tx, authorization, { paymentMethodId });
    const capture = await handlers.onHeld(tx, charge, verified);
    if (capture && details.offSession) await this.operations.scheduleExecutions(tx, [capture]);
    return { captureId: capture?.id };
  }

  async #verifyHold(tx, handlers, authorization) {
    if (authorization.previousStatus === 'abandoned') return { refusal: ABANDONED_HOLD_REFUSAL };
    try {
      return { verified: await handlers.verifyHold(tx, toPayment(authorization)) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: { ...error.body, status: error.status } };
    }
  }

  async #createCharge(tx, authorization, columns) {
    const { id, purpose, bookingId, subjectId, userId, details } = authorization;
    const [charge] = await tx
      .insert(charges)
      .values({
        ...{ id, purpose, bookingId, subjectId, userId, ...columns },
        gatewayRef: authorization.resultRef,
        heldCents: authorization.amountCents,
        cardBrand: details?.card.brand,
        cardLast4: details?.card.last4,
        createdAt: this.clock.now(),
      })
      .returning();
    return charge;
  }

  async #settleCapture(tx, capture) {
    const handlers = this.purposes.getHandlers(capture.purpose);
    const payment = toPayment(capture);
    const subject = await handlers.lockSubject(tx, payment);
    const isCaptured = capture.status === 'succeeded';
    const now = this.clock.now();
    const charge = await updateCharge(tx, capture.chargeId, {
      status: setStatusUnlessReleased(isCaptured ? 'captured' : 'held'),
      captureId: null,
      ...(isCaptured && {
        capturedCents: capture.amountCents,
        capturedAt: now,
        unreceiptedSince: now,
      }),
    });
    if (charge.status !== 'released') {
      const handle = isCaptured ? handlers.onCaptured : handlers.onCaptureFailed;
      await handle(tx, charge, subject, payment);
    } else if (isCaptured) {
      await this.refunds.refundLateCapture(tx, charge);
      await this.#dismissFailedVoid(tx, charge);
    }
    return { isRefunded: isCaptured && charge.status === 'released' };
  }

  async #settleVoid(tx, { status, chargeId }) {
    if (status === 'succeeded') return;
    const [charge] = await tx
      .select()
      .from(charges)
      .where(eq(charges.id, chargeId))
      .for('no key update');
    if (charge.capturedCents) await this.#dismissFailedVoid(tx, charge);
  }

  /** A void that lost to a late capture needs no agent, since that capture is refunded. */
  #dismissFailedVoid(tx, { id, bookingId }) {
    const isItsVoid = and(
      eq(paymentOperations.bookingId, bookingId),
      eq(paymentOperations.chargeId, id),
      eq(paymentOperations.kind, 'void'),
    );
    return this.operations.setNeedsAttention(tx, isItsVoid, false);
  }
}
