import { setTimeout } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { summarizeCard } from '@towfolk/domain/cards';
import { HOUR_MS } from '@towfolk/domain/dates';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { paymentOperations } from '../database/schema/payments.js';
import { tooMany } from '../http/refusal.js';
import { wasAttemptedWithin } from './attemptAge.js';
import { GatewayClient, UnconfirmedPaymentError } from './gatewayClient.js';
import { PaymentMethods } from './paymentMethods.js';
import { hasIdAndStatus, PaymentOperations } from './paymentOperations.js';
import { PaymentReconciler } from './paymentReconciler.js';

export const MAX_DECLINES_PER_HOUR = 5;
const RETRY_DELAY_MS = 250;

/** An authorization's `details`, for a payment on a stored payment method. */
export const describeStoredCard = ({ id, brand, last4 }) => ({
  paymentMethodId: id,
  card: { brand, last4 },
});

/** A cardholder's attempts at a hold: one pending for each subject, and few declines an hour. */
@Injectable()
@Dependencies(Database, PaymentOperations, PaymentReconciler, PaymentMethods, GatewayClient)
export class AuthorizationAttempts {
  constructor(database, operations, reconciler, paymentMethods, gateway) {
    Object.assign(this, { database, operations, reconciler, paymentMethods, gateway });
  }

  /** See `Charges.placeHold`. Returns the settled operation, or null if nothing is due. */
  async authorizePayment(payment, source, prepare) {
    for (;;) {
      const { operation, conflicting, mustWait } = await this.database.transaction((tx) =>
        this.#recordAttempt(tx, payment, source, prepare),
      );
      if (operation) return this.#executeAttempt(operation, source.card);
      if (conflicting) await this.#requireSettled(conflicting);
      else if (mustWait) await setTimeout(RETRY_DELAY_MS);
      else return null;
    }
  }

  async #recordAttempt(tx, payment, source, prepare) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`cards of ${payment.userId}`}))`);
    // Read before `prepare`: an attempt that is no longer pending has committed its effects.
    const attempts = await this.#listUnapproved(tx, payment.userId);
    const due = await prepare(tx);
    if (!due) return {};

    const attempt = await this.#buildAttempt(tx, payment, source, due);
    const pending = attempts.find(
      ({ operation: { status, purpose, subjectId } }) =>
        status === 'pending' && purpose === payment.purpose && subjectId === payment.subjectId,
    )?.operation;
    if (pending)
      return { operation: await this.#resumeAttempt(tx, pending, attempt), conflicting: pending };
    if (!this.#hasCapacity(attempts)) return { mustWait: true };
    return { operation: await this.operations.recordOperation(tx, attempt) };
  }

  /** The user's pending authorizations, and those declined within the hour. */
  #listUnapproved(tx, userId) {
    const { kind, status } = paymentOperations;
    return tx
      .select({
        operation: paymentOperations,
        isRecent: wasAttemptedWithin(this.gateway.timeoutMs),
      })
      .from(paymentOperations)
      .where(
        and(
          eq(paymentOperations.userId, userId),
          eq(kind, 'authorize'),
          ne(status, 'succeeded'),
          or(eq(status, 'pending'), and(eq(status, 'failed'), wasAttemptedWithin(HOUR_MS))),
        ),
      );
  }

  async #buildAttempt(tx, payment, { card, saveCard, paymentMethodId }, due) {
    const { amountCents, context, tripPaymentMethodId } = due;
    const attempt = { ...payment, kind: 'authorize', amountCents };
    if (card) return { ...attempt, details: { context, saveCard, card: summarizeCard(card) } };
    const method = await this.paymentMethods.requireUsable(tx, payment.userId, {
      paymentMethodId,
      tripPaymentMethodId,
    });
    const details = { context, ...describeStoredCard(method) };
    return { ...attempt, targetRef: method.gatewayRef, details };
  }

  /** Returns the pending operation if `attempt` is identical, to be sent again under its key. */
  #resumeAttempt(tx, { id }, { amountCents, details }) {
    const isIdentical = and(
      hasIdAndStatus(id, 'pending'),
      eq(paymentOperations.amountCents, amountCents),
      eq(paymentOperations.details, details),
    );
    return this.operations.updateWhere(tx, isIdentical, { attemptedAt: sql`now()` });
  }

  // Calls in flight count too, so that sending many cards at once tests no more of them.
  #hasCapacity(attempts) {
    const isDeclined = ({ operation }) => operation.status === 'failed';
    if (attempts.filter(isDeclined).length >= MAX_DECLINES_PER_HOUR) {
      throw tooMany(
        `That is ${MAX_DECLINES_PER_HOUR} declined cards in an hour. Check with your bank and try again later.`,
      );
    }
    const counted = attempts.filter((attempt) => isDeclined(attempt) || attempt.isRecent);
    return counted.length < MAX_DECLINES_PER_HOUR;
  }

  async #requireSettled(operation) {
    const { status } = await this.reconciler.reconcileOperation(operation);
    if (status === 'pending') throw new UnconfirmedPaymentError();
  }

  // A typed card is saved inside its attempt, so that a refusal counts as a decline.
  async #executeAttempt(operation, card) {
    if (operation.targetRef) return this.operations.executeOperation(operation);
    const outcome = await this.gateway.saveCard(operation.userId, card);
    if (!outcome.ok) return this.operations.settleOperation(operation, outcome);

    const { db } = this.database;
    // A concurrent retry may have saved the card first, and one key must always carry one ref.
    const withRef = await this.operations.updateWhere(db, hasIdAndStatus(operation.id, 'pending'), {
      targetRef: sql`coalesce(target_ref, ${outcome.ref})`,
      attemptedAt: sql`now()`,
    });
    return withRef
      ? this.operations.executeOperation(withRef)
      : this.operations.findById(db, operation.id);
  }
}
