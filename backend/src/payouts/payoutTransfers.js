import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn } from '@towfolk/domain/dates';
import { findOwnerWait, getNextReturnCheckTime } from '@towfolk/domain/payouts';
import { and, eq, isNull, lte, ne, sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { payoutAccounts, payouts } from '../database/schema/payouts.js';
import { Notifier } from '../notifications/notifier.js';
import { hasIdAndStatus, PaymentOperations } from '../payments/paymentOperations.js';
import { JobQueue } from '../queue/jobQueue.js';
import { Realtime } from '../realtime/realtime.js';
import { buildFailedNotice, buildPaidNotice, PAYOUT_SUBJECTS } from './payoutNotices.js';

const RELEASE_JOB = 'release-waiting-payouts';

const isUnsent = and(eq(payouts.status, 'pending'), isNull(payouts.operationId));
const isReleasable = and(isUnsent, isNull(payouts.waitingFor));
const isDue = (now) => and(isReleasable, lte(payouts.releaseAt, now));

export const isFailedFor = (ownerId) =>
  and(eq(payouts.ownerId, ownerId), eq(payouts.status, 'failed'));

/** On `payouts` joined to `bookings`: the payout has moved from a deleted account to its successor. */
export const isPayoutInherited = ne(payouts.ownerId, bookings.ownerId);

const isSentBy = ({ id, bookingId }) =>
  and(eq(payouts.bookingId, bookingId), eq(payouts.operationId, id));

/** Sends payouts to the gateway. Each change of a payout is made under its owner's lock. */
@Injectable()
@Dependencies(Database, Accounts, PaymentOperations, Notifier, Realtime, JobQueue, Deadlines, CLOCK)
export class PayoutTransfers {
  constructor(database, accounts, operations, notifier, realtime, queue, deadlines, clock) {
    Object.assign(this, { database, accounts, operations, notifier, realtime, queue, clock });
    deadlines.register('payout account holds', {
      table: payoutAccounts,
      key: [payoutAccounts.userId],
      dueAt: payoutAccounts.heldUntil,
      settle: (tx, { userId }, now) => this.#endAccountHold(tx, userId, now),
    });
    deadlines.register('payouts', {
      table: payouts,
      where: isReleasable,
      dueAt: payouts.releaseAt,
      settle: (tx, payout) => this.releaseIfDue(tx, payout),
    });
    queue.handle(RELEASE_JOB, ({ ownerId }) => this.#releaseAll(ownerId));
    operations.registerHandlers('payout', {
      onSettled: (tx, operation) => this.applyOutcome(tx, operation),
      onRetry: (tx, operation) => this.#resendPayout(tx, operation),
    });
  }

  /** Returns `{ owner, waitingFor }`, where `waitingFor` is what holds up all of their payouts. */
  async lockOwner(tx, ownerId) {
    const owner = await this.accounts.lock(tx, ownerId);
    const [account] = await tx
      .select()
      .from(payoutAccounts)
      .where(eq(payoutAccounts.userId, ownerId));
    return { owner, waitingFor: findOwnerWait(owner, account, this.clock.now()) };
  }

  /** Call after an owner's payout account or suspension has changed. */
  async refreshWaits(tx, ownerId) {
    const { waitingFor } = await this.lockOwner(tx, ownerId);
    const isPastPickup = sql`waiting_for is distinct from 'pickup'`;
    await tx
      .update(payouts)
      .set({ waitingFor })
      .where(and(eq(payouts.ownerId, ownerId), isUnsent, isPastPickup));
    if (!waitingFor) await this.queue.add(tx, RELEASE_JOB, { ownerId });
    this.realtime.changed(tx, [ownerId], PAYOUT_SUBJECTS);
  }

  async releaseIfDue(tx, { id, ownerId }) {
    const { owner, waitingFor } = await this.lockOwner(tx, ownerId);
    const isThisDue = and(eq(payouts.id, id), isDue(this.clock.now()));
    const payout = await this.#updatePayout(tx, isThisDue, { waitingFor });
    if (!payout || waitingFor) return;
    const operation = await this.operations.enqueueOperation(tx, {
      kind: 'payout',
      purpose: 'payout',
      bookingId: payout.bookingId,
      subjectId: id,
      userId: ownerId,
      amountCents: payout.amountCents,
      targetRef: owner.payoutAccountId,
    });
    await this.#updatePayout(tx, eq(payouts.id, id), { operationId: operation.id });
  }

  /** For a payout operation that succeeded or failed, or that the bank returned. */
  async applyOutcome(tx, operation) {
    const { status, targetRef, failureReason } = operation;
    const { payoutAccountId } = await this.accounts.lock(tx, operation.userId);
    if (status === 'succeeded') return this.#markPaid(tx, operation);
    const failed = { status: 'failed', failureReason, paidAt: null, returnCheckAt: null };
    const payout = await this.#updatePayout(tx, isSentBy(operation), failed);
    const wasAccountReplaced = payoutAccountId && payoutAccountId !== targetRef;
    if (wasAccountReplaced) return this.#resendPayout(tx, operation);
    return this.notifier.notify(tx, buildFailedNotice(payout));
  }

  async #endAccountHold(tx, userId, now) {
    await this.accounts.lock(tx, userId);
    await tx
      .update(payoutAccounts)
      .set({ heldUntil: null })
      .where(and(eq(payoutAccounts.userId, userId), lte(payoutAccounts.heldUntil, now)));
    await this.refreshWaits(tx, userId);
  }

  async #releaseAll(ownerId) {
    const { db } = this.database;
    const failedOperations = await db
      .select({ id: payouts.operationId, bookingId: payouts.bookingId, userId: payouts.ownerId })
      .from(payouts)
      .where(isFailedFor(ownerId));
    for (const operation of failedOperations) {
      await this.database.transaction((tx) => this.#resendPayout(tx, operation));
    }
    const duePayouts = await db
      .select({ id: payouts.id, ownerId: payouts.ownerId })
      .from(payouts)
      .where(and(eq(payouts.ownerId, ownerId), isDue(this.clock.now())))
      .orderBy(payouts.releaseAt);
    for (const payout of duePayouts) {
      await this.database.transaction((tx) => this.releaseIfDue(tx, payout));
    }
  }

  async #markPaid(tx, operation) {
    const [{ payout, isInherited }] = await tx
      .select({ payout: payouts, isInherited: isPayoutInherited })
      .from(payouts)
      .innerJoin(bookings, eq(bookings.id, payouts.bookingId))
      .where(isSentBy(operation));
    const paidAt = this.clock.now();
    await this.#updatePayout(tx, eq(payouts.id, payout.id), {
      status: 'paid',
      paidAt,
      countsOn: dayIn(paidAt, payout.timeZone),
      returnCheckAt: getNextReturnCheckTime(paidAt, paidAt),
    });
    await this.notifier.notify(tx, buildPaidNotice(payout, { isInherited }));
  }

  async #resendPayout(tx, operation) {
    await this.operations.setNeedsAttention(tx, hasIdAndStatus(operation.id, 'failed'), false);
    await this.accounts.lock(tx, operation.userId);
    const unsent = { status: 'pending', operationId: null, failureReason: null };
    const payout = await this.#updatePayout(tx, isSentBy(operation), unsent);
    // Undefined if an agent and a corrected account both asked for the same retry.
    if (payout) await this.releaseIfDue(tx, payout);
  }

  async #updatePayout(tx, condition, changes) {
    const [payout] = await tx.update(payouts).set(changes).where(condition).returning();
    if (payout) this.realtime.changed(tx, [payout.ownerId], PAYOUT_SUBJECTS);
    return payout;
  }
}
