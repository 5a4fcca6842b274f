import { Dependencies, Injectable } from '@nestjs/common';
import { addHours, DAY_MS } from '@towfolk/domain/dates';
import { PAYMENT_ESCALATION_MINUTES } from '@towfolk/domain/payments';
import { and, eq, inArray, isNull, lte, ne, not, or } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { charges, paymentOperations } from '../database/schema/payments.js';
import { wasAttemptedWithin } from './attemptAge.js';
import { GatewayClient, UnconfirmedPaymentError } from './gatewayClient.js';
import {
  hasIdAndStatus,
  hasUnstartedJob,
  PaymentOperations,
  UNSETTLED_STATUSES,
} from './paymentOperations.js';

const ABANDONED = { status: 'abandoned', details: null, needsAttention: false };
const NEVER_RECEIVED = { status: 'failed', failureReason: 'It never reached the gateway.' };
const UNANSWERED_REASON = `The gateway hasn’t answered for over ${PAYMENT_ESCALATION_MINUTES} minutes.`;

/** For a sweep, whose next run asks the gateway again. */
export function ignoreUnconfirmedPayment(error) {
  if (!(error instanceof UnconfirmedPaymentError)) throw error;
}

/** Settles the operations whose outcome a crash or a timeout left unknown. */
@Injectable()
@Dependencies(Database, PaymentOperations, GatewayClient, Deadlines, CLOCK)
export class PaymentReconciler {
  constructor(database, operations, gateway, deadlines, clock) {
    Object.assign(this, { db: database.db, operations, gateway, clock });
    const { status, kind, retryAt, delayedAt } = paymentOperations;
    // A backlog of expiries leaves thousands of pending voids, which no capture may wait behind.
    const conditionsBySweepName = {
      'unsettled payments': ne(kind, 'void'),
      'unsettled voids': and(eq(kind, 'void'), not(hasUnstartedJob)),
    };
    for (const [sweepName, condition] of Object.entries(conditionsBySweepName)) {
      deadlines.register(sweepName, {
        table: paymentOperations,
        where: and(inArray(status, UNSETTLED_STATUSES), condition),
        getCondition: (now) => or(isNull(retryAt), lte(retryAt, now)),
        dueAt: paymentOperations.attemptedAt,
        getCutoff: () => new Date(),
        settleWithoutTransaction: (operation) =>
          this.reconcileOperation(operation).catch(ignoreUnconfirmedPayment),
      });
    }
    deadlines.register('unanswered payments', {
      table: paymentOperations,
      where: and(eq(status, 'pending'), ne(kind, 'authorize'), isNull(delayedAt)),
      dueAt: paymentOperations.createdAt,
      getCutoff: (now) => addHours(now, -PAYMENT_ESCALATION_MINUTES / 60),
      settle: (tx, { id }, now) =>
        operations.setNeedsAttention(tx, hasIdAndStatus(id, 'pending'), true, {
          failureReason: UNANSWERED_REASON,
          delayedAt: now,
        }),
    });
  }

  /** Returns the operation in its current state. */
  async reconcileOperation(operation) {
    const outcome = await this.gateway.findOutcome(operation);
    if (outcome) return this.operations.settleOperation(operation, outcome);
    if (await this.#shouldResend(operation)) return this.operations.executeOperation(operation);
    return (await this.#expireUnreceived(operation)) ?? operation;
  }

  async #shouldResend({ id, kind, status, chargeId, details }) {
    if (status !== 'pending') return false;
    // A cardholder who saw the error decides whether to try again, and with which card.
    if (kind === 'authorize') return Boolean(details.offSession);
    if (kind !== 'capture') return true;
    if (details?.deadline && this.clock.now() >= new Date(details.deadline)) return false;
    const isAwaited = and(eq(charges.id, chargeId), eq(charges.captureId, id));
    return (await this.db.$count(charges, isAwaited)) > 0;
  }

  // The call may still be in transit, so it is abandoned only well after the timeout, and then
  // polled for another day.
  #expireUnreceived({ id, status }) {
    const [minAgeMs, changes] =
      status === 'pending' ? [2 * this.gateway.timeoutMs, ABANDONED] : [DAY_MS, NEVER_RECEIVED];
    const isExpired = and(hasIdAndStatus(id, status), not(wasAttemptedWithin(minAgeMs)));
    return this.operations.updateWhere(this.db, isExpired, changes);
  }
}
