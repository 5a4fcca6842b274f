import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn } from '@towfolk/domain/dates';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { payouts } from '../database/schema/payouts.js';
import { Notifier } from '../notifications/notifier.js';
import { Payments } from '../payments/payments.js';
import { JobQueue } from '../queue/jobQueue.js';
import { Realtime } from '../realtime/realtime.js';
import { failedNotice, paidNotice, PAYOUT_SUBJECTS } from './payoutNotices.js';

const RELEASE_WAITING = 'release-waiting-payouts';

const isUnsent = and(
  eq(payouts.status, 'pending'),
  isNull(payouts.waitingFor),
  isNull(payouts.operationId),
);
const isDue = (now) => and(isUnsent, lte(payouts.releaseAt, now));

const attemptedBy = ({ id, bookingId }) =>
  and(eq(payouts.bookingId, bookingId), eq(payouts.operationId, id));

/** Sends payouts to the gateway. Each change of a payout is made under its owner's lock. */
@Injectable()
@Dependencies(Database, Accounts, Payments, Notifier, Realtime, JobQueue, Deadlines, CLOCK)
export class PayoutReleases {
  constructor(database, accounts, payments, notifier, realtime, queue, deadlines, clock) {
    Object.assign(this, {
      database,
      accounts,
      payments,
      notifier,
      realtime,
      queue,
      clock,
    });
    deadlines.register('payouts', {
      table: payouts,
      where: isUnsent,
      dueAt: payouts.releaseAt,
      settle: (tx, payout) => this.releaseIfDue(tx, payout),
    });
    queue.handle(RELEASE_WAITING, ({ ownerId }) => this.#releaseWaiting(ownerId));
    payments.onSettled('payout', 'payout', (tx, operation) => this.#finish(tx, operation));
    payments.onRetry('payout', (tx, operation) => this.#sendAgain(tx, operation));
  }

  async releaseIfDue(tx, { id, ownerId }) {
    const owner = await this.accounts.lock(tx, ownerId);
    const [payout] = await tx
      .select()
      .from(payouts)
      .where(and(eq(payouts.id, id), isDue(this.clock.now())));
    if (!payout) return;
    const operation = await this.payments.enqueue(tx, {
      kind: 'payout',
      purpose: 'payout',
      bookingId: payout.bookingId,
      userId: ownerId,
      amountCents: payout.amountCents,
      targetRef: owner.payoutAccountId,
    });
    await this.#change(tx, eq(payouts.id, id), { operationId: operation.id });
  }

  /** Call with the owner locked, once their payout account is added or corrected. */
  async resumeFor(tx, ownerId) {
    const waiting = and(
      eq(payouts.ownerId, ownerId),
      eq(payouts.status, 'pending'),
      eq(payouts.waitingFor, 'account'),
    );
    await tx.update(payouts).set({ waitingFor: null }).where(waiting);
    await this.queue.add(tx, RELEASE_WAITING, { ownerId });
    this.realtime.changed(tx, [ownerId], PAYOUT_SUBJECTS);
  }

  async #releaseWaiting(ownerId) {
    const failedOperations = await this.database.db
      .select({ id: payouts.operationId, bookingId: payouts.bookingId, userId: payouts.ownerId })
      .from(payouts)
      .where(and(eq(payouts.ownerId, ownerId), eq(payouts.status, 'failed')));
    for (const operation of failedOperations) {
      await this.database.transaction((tx) => this.#replace(tx, operation));
    }
    const due = await this.database.db
      .select({ id: payouts.id, ownerId: payouts.ownerId })
      .from(payouts)
      .where(and(eq(payouts.ownerId, ownerId), isDue(this.clock.now())))
      .orderBy(payouts.releaseAt);
    for (const payout of due) {
      await this.database.transaction((tx) => this.releaseIfDue(tx, payout));
    }
  }

  async #finish(tx, operation) {
    const owner = await this.accounts.lock(tx, operation.userId);
    if (operation.status === 'succeeded') return this.#markPaid(tx, operation);
    // The account was corrected while this attempt was on its way to the old one.
    if (operation.targetRef !== owner.payoutAccountId) return this.#replace(tx, operation);
    const { failureReason } = operation;
    const payout = await this.#change(tx, attemptedBy(operation), {
      status: 'failed',
      failureReason,
    });
    return this.notifier.notify(tx, failedNotice(payout));
  }

  async #markPaid(tx, operation) {
    const [payout] = await tx.select().from(payouts).where(attemptedBy(operation));
    const paidAt = this.clock.now();
    const countsOn = dayIn(paidAt, payout.timeZone);
    await this.#change(tx, eq(payouts.id, payout.id), { status: 'paid', paidAt, countsOn });
    await this.notifier.notify(tx, paidNotice(payout));
  }

  async #replace(tx, operation) {
    await this.payments.markHandled(tx, operation.id);
    await this.#sendAgain(tx, operation);
  }

  async #sendAgain(tx, operation) {
    await this.accounts.lock(tx, operation.userId);
    const unsent = { status: 'pending', operationId: null, failureReason: null };
    const payout = await this.#change(tx, attemptedBy(operation), unsent);
    // None if an agent and a corrected account both asked for the same retry.
    if (payout) await this.releaseIfDue(tx, payout);
  }

  async #change(tx, condition, changes) {
    const [payout] = await tx.update(payouts).set(changes).where(condition).returning();
    if (payout) this.realtime.changed(tx, [payout.ownerId], PAYOUT_SUBJECTS);
    return payout;
  }
}
