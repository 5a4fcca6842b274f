import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from '@towfolk/domain/dates';
import { and, eq } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { operationKind, paymentOperations } from '../database/schema/payments.js';
import { withoutIndex } from '../database/withoutIndex.js';
import { conflict, notFound } from '../http/refusal.js';
import { Ledger } from '../ledger/ledger.js';
import { isJobUnstarted, JobQueue } from '../queue/jobQueue.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { GatewayClient } from './gatewayClient.js';

const EXECUTE_JOB = 'perform-payment-operation';
const CONCURRENT_JOB_COUNT = 5;
// No caller waits for these, so their failures go to the agents.
const BACKGROUND_KINDS = ['void', 'refund', 'payout'];
const LEDGER_KINDS = ['capture', 'refund', 'payout'];
const DEFERRED_RETRY_HOURS = 1;
const DEFERRED_ESCALATION_HOURS = 72;

export const UNSETTLED_STATUSES = ['pending', 'abandoned'];

export const hasUnstartedJob = isJobUnstarted(EXECUTE_JOB, paymentOperations.id);

const hasId = (id) => eq(paymentOperations.id, id);

export const hasIdAndStatus = (id, status) =>
  and(hasId(id), withoutIndex(eq(paymentOperations.status, status)));

const queryById = definePreparedQuery(
  (db, { id }) => db.select().from(paymentOperations).where(hasId(id)),
  'payment_operation_by_id',
);

function toOperationColumns(attempt) {
  const { kind, purpose, bookingId, subjectId, chargeId, userId } = attempt;
  const { amountCents, targetRef, details } = attempt;
  return { kind, purpose, bookingId, subjectId, chargeId, userId, amountCents, targetRef, details };
}

/**
 * Money moves in three steps: record an operation, execute it at the gateway, settle its outcome.
 * Any server can repeat the last two. An operation's row is locked before any listing or booking.
 */
@Injectable()
@Dependencies(Database, GatewayClient, Ledger, JobQueue, Realtime, CLOCK)
export class PaymentOperations {
  #handlersByKind = new Map();

  constructor(database, gateway, ledger, queue, realtime, clock) {
    Object.assign(this, { database, gateway, ledger, queue, realtime, clock });
    queue.handle(EXECUTE_JOB, ({ id }) => this.executeById(id), {
      concurrency: CONCURRENT_JOB_COUNT,
    });
  }

  /**
   * Call from a constructor. `onSettled(tx, operation)` commits with the outcome, exactly once.
   * `onRetry(tx, failedOperation)` replaces the default retry, which enqueues a copy.
   */
  registerHandlers(kind, handlers) {
    if (this.#handlersByKind.has(kind)) throw new Error(`The operation "${kind}" has two handlers`);
    this.#handlersByKind.set(kind, handlers);
  }

  onModuleInit() {
    const unhandledKind = operationKind.enumValues.find((kind) => !this.#handlersByKind.has(kind));
    if (unhandledKind) throw new Error(`The operation "${unhandledKind}" has no handler`);
  }

  /** The database generates `id` unless it is given. */
  async recordOperation(tx, attempt, id) {
    const [operation] = await this.#insertRows(tx, [{ ...toOperationColumns(attempt), id }]);
    return operation;
  }

  async enqueueOperation(tx, attempt) {
    const [operation] = await this.enqueueOperations(tx, [attempt]);
    return operation;
  }

  /** Records operations for jobs to execute. */
  async enqueueOperations(tx, attempts) {
    const operations = await this.#insertRows(tx, attempts.map(toOperationColumns));
    await this.scheduleExecutions(tx, operations);
    return operations;
  }

  scheduleExecutions(tx, operations) {
    const payloads = operations.map(({ id }) => ({ id }));
    return this.queue.addAll(tx, EXECUTE_JOB, payloads, { getJobId: ({ id }) => id });
  }

  async findById(db, id) {
    const [operation] = await queryById(db, { id });
    return operation;
  }

  /** Returns the first updated row, if any matched. */
  async updateWhere(db, condition, changes) {
    const [operation] = await db
      .update(paymentOperations)
      .set(changes)
      .where(condition)
      .returning();
    return operation;
  }

  /** Never call it in a transaction. Throws UnconfirmedPaymentError, leaving the operation pending. */
  async executeOperation(operation) {
    const outcome = await this.gateway.sendOperation(operation);
    return outcome.retryLater
      ? this.#deferOperation(operation, outcome)
      : this.settleOperation(operation, outcome);
  }

  async executeById(id) {
    const operation = await this.findById(this.database.db, id);
    return operation.status === 'pending' ? this.executeOperation(operation) : operation;
  }

  /** Returns the settled operation, with its handler's `result` unless another server settled it. */
  settleOperation({ id, kind, details }, { ok, ref, reason = null }) {
    const changes = {
      status: ok ? 'succeeded' : 'failed',
      resultRef: ref,
      failureReason: reason,
      needsAttention: !ok && BACKGROUND_KINDS.includes(kind),
      details: null,
    };
    return this.database.transaction(async (tx) => {
      for (const previousStatus of UNSETTLED_STATUSES) {
        const operation = await this.updateWhere(tx, hasIdAndStatus(id, previousStatus), changes);
        if (!operation) continue;
        if (ok && LEDGER_KINDS.includes(kind)) await this.ledger.postOperation(tx, operation);
        if (operation.needsAttention || operation.delayedAt) this.#notifyStaff(tx);
        const { onSettled } = this.#handlersByKind.get(kind);
        const result = await onSettled(tx, { ...operation, details, previousStatus });
        return { ...operation, result };
      }
      return this.findById(tx, id);
    });
  }

  /** An agent's new attempt at a failed void, refund or payout. Returns the failed operation. */
  async retryOperation(tx, id) {
    const failed = await this.setNeedsAttention(tx, hasIdAndStatus(id, 'failed'), false);
    if (!failed) throw await this.#explainRefusedRetry(tx, id);
    const { onRetry } = this.#handlersByKind.get(failed.kind);
    if (onRetry) await onRetry(tx, failed);
    else await this.enqueueOperation(tx, { ...failed, details: { isRetry: true } });
    return failed;
  }

  /** Adds the matching operations to the agents' queue, or removes them. Returns the first changed. */
  async setNeedsAttention(tx, condition, needsAttention, changes) {
    const differs = and(condition, eq(paymentOperations.needsAttention, !needsAttention));
    const operation = await this.updateWhere(tx, differs, { ...changes, needsAttention });
    if (operation) this.#notifyStaff(tx);
    return operation;
  }

  #insertRows(tx, rows) {
    const createdAt = this.clock.now();
    return tx
      .insert(paymentOperations)
      .values(rows.map((row) => ({ ...row, createdAt })))
      .returning();
  }

  async #explainRefusedRetry(tx, id) {
    const operation = await this.findById(tx, id);
    if (!operation) return notFound('payment');
    const message =
      operation.status === 'pending'
        ? 'The gateway hasn’t confirmed this payment. Towfolk keeps asking; check with the provider.'
        : 'This payment didn’t fail, or was already retried.';
    return conflict('nothing_to_retry', message);
  }

  /** The operation stays pending, and the reconciler sends it again under the same key. */
  #deferOperation({ id, createdAt }, { reason }) {
    const now = this.clock.now();
    return this.updateWhere(this.database.db, hasIdAndStatus(id, 'pending'), {
      failureReason: reason,
      delayedAt: now,
      retryAt: addHours(now, DEFERRED_RETRY_HOURS),
      needsAttention: now >= addHours(createdAt, DEFERRED_ESCALATION_HOURS),
    });
  }

  #notifyStaff(tx) {
    this.realtime.changed(tx, [STAFF], ['staff']);
  }
}
