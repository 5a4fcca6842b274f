import { Dependencies, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { paymentOperations } from '../database/schema/payments.js';
import { conflict, notFound } from '../http/refusal.js';
import { JobQueue } from '../queue/jobQueue.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { GatewayClient } from './gatewayClient.js';

const PERFORM_OPERATION = 'perform-payment-operation';
// Nobody is waiting for these, so their failures go to an agent.
const QUEUED_KINDS = ['void', 'refund', 'payout'];

export const UNSETTLED_STATUSES = ['pending', 'abandoned'];

const withId = (id) => eq(paymentOperations.id, id);

/**
 * Money moves in three steps: record an operation, perform it at the gateway, settle its outcome.
 * Any server can repeat the last two. An operation's row is locked before any listing or booking.
 */
@Injectable()
@Dependencies(Database, GatewayClient, JobQueue, Realtime, CLOCK)
export class Payments {
  #followUps = new Map();
  #retries = new Map();

  constructor(database, gateway, queue, realtime, clock) {
    Object.assign(this, { database, gateway, queue, realtime, clock });
    queue.handle(PERFORM_OPERATION, ({ id }) => this.performById(id), { workers: 3 });
  }

  /** Call from a constructor. `followUp(tx, operation)` commits with the outcome, exactly once. */
  onSettled(kind, purpose, followUp) {
    this.#followUps.set(`${kind} ${purpose}`, followUp);
  }

  /** Call from a constructor, for a kind whose next attempt isn't a plain copy of the failed one. */
  onRetry(kind, retry) {
    this.#retries.set(kind, retry);
  }

  async record(tx, { kind, purpose, bookingId, userId, amountCents, targetRef, details }) {
    const attempt = { kind, purpose, bookingId, userId, amountCents, targetRef, details };
    const [operation] = await tx
      .insert(paymentOperations)
      .values({ ...attempt, createdAt: this.clock.now() })
      .returning();
    return operation;
  }

  /** Records an operation for the queue to perform. */
  async enqueue(tx, attempt) {
    const operation = await this.record(tx, attempt);
    await this.queue.add(tx, PERFORM_OPERATION, { id: operation.id });
    return operation;
  }

  /** Undoes an authorization that nothing came of. */
  voidHold(tx, { purpose, bookingId, userId, amountCents, resultRef: targetRef }) {
    return this.enqueue(tx, { kind: 'void', purpose, bookingId, userId, amountCents, targetRef });
  }

  /** Never call it inside a transaction. Throws GatewaySilence, leaving the operation pending. */
  async perform(operation, card) {
    return this.settle(operation.id, await this.gateway.perform(operation, card));
  }

  async performById(id) {
    const [operation] = await this.database.db.select().from(paymentOperations).where(withId(id));
    return operation.status === 'pending' ? this.perform(operation) : operation;
  }

  /** Returns the settled operation, whichever server settled it. */
  settle(id, outcome) {
    return this.database.transaction(async (tx) => {
      const unsettled = await this.#lock(tx, id);
      if (!UNSETTLED_STATUSES.includes(unsettled.status)) return unsettled;
      const operation = await this.#writeOutcome(tx, unsettled, outcome);
      if (unsettled.status === 'pending') {
        const followUp = this.#followUps.get(`${operation.kind} ${operation.purpose}`);
        await followUp?.(tx, { ...operation, details: unsettled.details });
      } else if (outcome.ok) {
        await this.voidHold(tx, operation);
      }
      return operation;
    });
  }

  /** An agent's new attempt at a failed void, refund or payout. Returns the failed operation. */
  async retry(tx, id) {
    const failed = await this.#lock(tx, id);
    if (!failed) throw notFound('payment');
    if (!failed.needsAttention) {
      throw conflict('nothing_to_retry', 'This payment didn’t fail, or was already retried.');
    }
    await this.markHandled(tx, id);
    const retry = this.#retries.get(failed.kind);
    await (retry ? retry(tx, failed) : this.enqueue(tx, failed));
    return failed;
  }

  async markHandled(tx, id) {
    await tx.update(paymentOperations).set({ needsAttention: false }).where(withId(id));
    this.realtime.changed(tx, [STAFF], ['staff']);
  }

  async #lock(tx, id) {
    const [operation] = await tx
      .select()
      .from(paymentOperations)
      .where(withId(id))
      .for('no key update');
    return operation;
  }

  async #writeOutcome(tx, { id, kind }, { ok, ref, reason }) {
    const needsAttention = !ok && QUEUED_KINDS.includes(kind);
    if (needsAttention) this.realtime.changed(tx, [STAFF], ['staff']);
    const [operation] = await tx
      .update(paymentOperations)
      .set({
        status: ok ? 'succeeded' : 'failed',
        resultRef: ref,
        failureReason: reason,
        needsAttention,
        details: null,
      })
      .where(withId(id))
      .returning();
    return operation;
  }
}
