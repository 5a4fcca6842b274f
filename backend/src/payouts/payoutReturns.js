import { Dependencies, Injectable } from '@nestjs/common';
import { getNextReturnCheckTime } from '@towfolk/domain/payouts';
import { and, eq } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { Database } from '../database/database.js';
import { payouts } from '../database/schema/payouts.js';
import { Ledger } from '../ledger/ledger.js';
import { GatewayClient } from '../payments/gatewayClient.js';
import { hasIdAndStatus, PaymentOperations } from '../payments/paymentOperations.js';
import { ignoreUnconfirmedPayment } from '../payments/paymentReconciler.js';
import { DeletedOwnerPayouts } from './deletedOwnerPayouts.js';
import { PayoutTransfers } from './payoutTransfers.js';

/** Polls the gateway about recently paid payouts, since a bank can return one days later. */
@Injectable()
@Dependencies(
  Database,
  GatewayClient,
  PaymentOperations,
  Ledger,
  PayoutTransfers,
  DeletedOwnerPayouts,
  Deadlines,
)
export class PayoutReturns {
  constructor(database, gateway, operations, ledger, transfers, deletedOwners, deadlines) {
    Object.assign(this, { database, gateway, operations, ledger, transfers, deletedOwners });
    deadlines.register('returned payouts', {
      table: payouts,
      dueAt: payouts.returnCheckAt,
      settleWithoutTransaction: (payout, now) =>
        this.#checkPayout(payout, now).catch(ignoreUnconfirmedPayment),
    });
  }

  async #checkPayout({ id, operationId, paidAt, returnCheckAt }, now) {
    const { db } = this.database;
    const outcome = await this.gateway.findOutcome(await this.operations.findById(db, operationId));
    if (outcome?.ok === false) {
      await this.database.transaction((tx) =>
        this.#recordReturn(tx, id, operationId, outcome.reason),
      );
      return;
    }
    const nextCheckAt = getNextReturnCheckTime(paidAt, now);
    await db
      .update(payouts)
      .set({ returnCheckAt: nextCheckAt, ...(!nextCheckAt && { returnNoticeEmail: null }) })
      .where(and(eq(payouts.id, id), eq(payouts.returnCheckAt, returnCheckAt)));
  }

  async #recordReturn(tx, payoutId, operationId, failureReason) {
    const isPaid = hasIdAndStatus(operationId, 'succeeded');
    const changes = { status: 'failed', failureReason };
    const operation = await this.operations.setNeedsAttention(tx, isPaid, true, changes);
    // Undefined if another server recorded the return first.
    if (!operation) return;
    await this.ledger.postOperation(tx, operation, 'payout_return');
    await this.transfers.applyOutcome(tx, operation);
    await this.deletedOwners.handleReturn(tx, payoutId);
  }
}
