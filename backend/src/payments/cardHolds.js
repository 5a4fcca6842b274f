import { setTimeout } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { summarizeCard } from '@towfolk/domain/cards';
import { HOUR_MS } from '@towfolk/domain/dates';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { paymentOperations } from '../database/schema/payments.js';
import { Refusal, tooMany } from '../http/refusal.js';
import { attemptedWithin } from './attemptAge.js';
import { GatewayClient, GatewaySilence } from './gatewayClient.js';
import { Payments } from './payments.js';
import { Reconciler } from './reconciler.js';

export const MAX_DECLINES_AN_HOUR = 5;
const CROWDED = Symbol('crowded');
const CROWDED_PAUSE_MS = 250;

/** Places holds on cards: at most one live hold for a payment, and few declines for an account. */
@Injectable()
@Dependencies(Database, Payments, Reconciler, GatewayClient)
export class CardHolds {
  constructor(database, payments, reconciler, gateway) {
    Object.assign(this, { database, payments, reconciler, gateway });
  }

  /**
   * `payment` is `{ bookingId, userId, purpose }`. `findDue(tx)` refuses, or says what to hold as
   * `{ amountCents, details }`, or gives null if an earlier attempt has already done the job.
   * What follows from the hold is up to the purpose's follow-up. Refuses with a decline's reason.
   */
  async place(payment, card, findDue) {
    await this.reconciler.catchUp(payment);
    const attempt = await this.database.transaction((tx) =>
      this.#begin(tx, payment, card, findDue),
    );
    if (attempt === CROWDED) {
      await setTimeout(CROWDED_PAUSE_MS);
      await this.place(payment, card, findDue);
    } else if (attempt) {
      const { status, failureReason } = await this.payments.perform(attempt, card);
      if (status === 'failed') throw new Refusal(402, 'card_declined', failureReason);
    }
  }

  async #begin(tx, payment, card, findDue) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`cards of ${payment.userId}`}))`);
    // Read before findDue: an attempt that has left this list has committed what it led to.
    const [unanswered] = await this.#lockPending(tx, payment);
    const due = await findDue(tx);
    if (!due) return null;

    const details = { ...due.details, ...summarizeCard(card) };
    const attempt = { ...payment, kind: 'authorize', amountCents: due.amountCents, details };
    if (unanswered) return this.#resume(tx, unanswered, attempt);
    return (await this.#hasRoom(tx, payment.userId)) ? this.payments.record(tx, attempt) : CROWDED;
  }

  #lockPending(tx, { bookingId, purpose }) {
    return tx
      .select()
      .from(paymentOperations)
      .where(
        and(
          eq(paymentOperations.bookingId, bookingId),
          eq(paymentOperations.purpose, purpose),
          eq(paymentOperations.status, 'pending'),
        ),
      )
      .for('no key update');
  }

  /** The very same attempt is sent again under its key. A different one has to wait for it. */
  async #resume(tx, { id }, { userId, amountCents, details }) {
    const [resumed] = await tx
      .update(paymentOperations)
      .set({ attemptedAt: sql`now()` })
      .where(
        and(
          eq(paymentOperations.id, id),
          eq(paymentOperations.userId, userId),
          eq(paymentOperations.amountCents, amountCents),
          eq(paymentOperations.details, details),
        ),
      )
      .returning();
    if (!resumed) throw new GatewaySilence();
    return resumed;
  }

  // Calls in flight take up room too, so that sending many cards at once tests no more of them.
  async #hasRoom(tx, userId) {
    const { kind, status } = paymentOperations;
    const attempts = await tx
      .select({ status })
      .from(paymentOperations)
      .where(
        and(
          eq(paymentOperations.userId, userId),
          eq(kind, 'authorize'),
          ne(status, 'succeeded'),
          attemptedWithin(HOUR_MS),
          or(eq(status, 'failed'), attemptedWithin(this.gateway.timeoutMs)),
        ),
      );
    if (attempts.filter((attempt) => attempt.status === 'failed').length >= MAX_DECLINES_AN_HOUR) {
      throw tooMany(
        `That is ${MAX_DECLINES_AN_HOUR} declined cards in an hour. Check with your bank and try again later.`,
      );
    }
    return attempts.length < MAX_DECLINES_AN_HOUR;
  }
}
