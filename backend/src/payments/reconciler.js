import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS } from '@towfolk/domain/dates';
import { and, eq, inArray, not } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { Database } from '../database/database.js';
import { paymentOperations } from '../database/schema/payments.js';
import { attemptedWithin } from './attemptAge.js';
import { GatewayClient, GatewaySilence } from './gatewayClient.js';
import { Payments, UNSETTLED_STATUSES } from './payments.js';

const NEVER_ARRIVED = { status: 'failed', failureReason: 'It never reached the gateway.' };

/** Finishes, or undoes, whatever a crash or a time-out left unknown. */
@Injectable()
@Dependencies(Database, Payments, GatewayClient, Deadlines)
export class Reconciler {
  constructor(database, payments, gateway, deadlines) {
    Object.assign(this, { database, payments, gateway });
    deadlines.register('unsettled payments', {
      table: paymentOperations,
      where: inArray(paymentOperations.status, UNSETTLED_STATUSES),
      dueAt: paymentOperations.attemptedAt,
      getCutoff: () => new Date(),
      settleWithoutTransaction: (operation) => this.#reconcileIfReachable(operation),
    });
  }

  /** Settles one person's earlier attempts at a payment, before they make another. */
  async catchUp({ bookingId, userId, purpose }) {
    const earlier = await this.#select(
      eq(paymentOperations.status, 'pending'),
      eq(paymentOperations.bookingId, bookingId),
      eq(paymentOperations.userId, userId),
      eq(paymentOperations.purpose, purpose),
    );
    for (const operation of earlier) await this.#reconcile(operation);
  }

  async #reconcileIfReachable(operation) {
    try {
      await this.#reconcile(operation);
    } catch (error) {
      if (!(error instanceof GatewaySilence)) throw error;
    }
  }

  #select(...conditions) {
    return this.database.db
      .select()
      .from(paymentOperations)
      .where(and(...conditions));
  }

  async #reconcile(operation) {
    const outcome = await this.gateway.find(operation);
    if (outcome) await this.payments.settle(operation.id, outcome);
    else if (operation.kind === 'authorize') await this.#ageUnseenHold(operation);
    else await this.payments.perform(operation);
  }

  // An authorization can't be repeated, since the card isn't kept. Its call may still be on the
  // way, so it is abandoned only well after the time-out, and then watched for another day.
  #ageUnseenHold({ id, status }) {
    const [patienceMs, changes] =
      status === 'pending'
        ? [2 * this.gateway.timeoutMs, { status: 'abandoned', details: null }]
        : [DAY_MS, NEVER_ARRIVED];
    return this.database.db
      .update(paymentOperations)
      .set(changes)
      .where(
        and(
          eq(paymentOperations.id, id),
          eq(paymentOperations.status, status),
          not(attemptedWithin(patienceMs)),
        ),
      );
  }
}
