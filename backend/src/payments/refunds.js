import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { allocateInOrder, TRIP_PRICE_SOURCES } from '@towfolk/domain/pricing';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { bookings } from '../database/schema/bookings.js';
import { charges } from '../database/schema/payments.js';
import { Notifier } from '../notifications/notifier.js';
import { Realtime } from '../realtime/realtime.js';
import { buildChargeOperation, updateCharge } from './charges.js';
import { PaymentOperations } from './paymentOperations.js';

const NOTICES = {
  delayed: (amount) => ({
    title: `Your ${amount} refund is delayed`,
    body: 'It didn’t go through on the first try. Support is on it, and you don’t need to do anything.',
  }),
  refunded: (amount) => ({
    title: `${amount} was refunded to your card`,
    body: 'Thanks for waiting. Your bank may take a few days to show it.',
  }),
  lateCapture: (amount) => ({
    title: `${amount} is going back to your card`,
    body: 'Your bank confirmed a charge after your request had ended, so we’re refunding all of it.',
  }),
};

const getRefundableCents = ({ capturedCents, refundedCents, refundPendingCents }) =>
  capturedCents - refundedCents - refundPendingCents;

/** Refunds charges. An amount counts as refunded only once the gateway has confirmed it. */
@Injectable()
@Dependencies(PaymentOperations, Notifier, Realtime, CLOCK)
export class Refunds {
  constructor(operations, notifier, realtime, clock) {
    Object.assign(this, { operations, notifier, realtime, clock });
    operations.registerHandlers('refund', { onSettled: this.#settleRefund.bind(this) });
  }

  /** Refunds up to `maxCents` of a trip's price, newest charge first. Returns the amount queued. */
  async refundTripCharges(tx, bookingId, maxCents, { isGoodwill }) {
    const captured = await tx
      .select()
      .from(charges)
      .where(
        and(
          eq(charges.bookingId, bookingId),
          eq(charges.status, 'captured'),
          inArray(charges.purpose, TRIP_PRICE_SOURCES),
        ),
      )
      .orderBy(desc(charges.seq));
    const shares = allocateInOrder(maxCents, captured.map(getRefundableCents));
    for (const [index, charge] of captured.entries()) {
      const purpose = isGoodwill ? 'goodwill' : charge.purpose;
      if (shares[index]) await this.#enqueueRefund(tx, charge, shares[index], purpose);
    }
    return shares.reduce((sum, cents) => sum + cents, 0);
  }

  /** For a capture that succeeded although its hold was being released. */
  async refundLateCapture(tx, charge) {
    const refund = await this.#enqueueRefund(tx, charge, charge.capturedCents, charge.purpose);
    await this.#notifyRenter(tx, refund, NOTICES.lateCapture);
  }

  async #enqueueRefund(tx, charge, amountCents, purpose) {
    await updateCharge(tx, charge.id, {
      refundPendingCents: sql`refund_pending_cents + ${amountCents}`,
    });
    const refund = { ...buildChargeOperation(charge, 'refund', amountCents), purpose };
    return this.operations.enqueueOperation(tx, refund);
  }

  async #settleRefund(tx, refund) {
    const { status, chargeId, amountCents, delayedAt, details } = refund;
    this.realtime.changed(tx, [refund.userId], ['bookings']);
    if (status === 'failed') {
      if (!details?.isRetry) await this.#notifyRenter(tx, refund, NOTICES.delayed);
      return;
    }
    await updateCharge(tx, chargeId, {
      refundPendingCents: sql`refund_pending_cents - ${amountCents}`,
      refundedCents: sql`refunded_cents + ${amountCents}`,
      unreceiptedSince: this.clock.now(),
    });
    if (delayedAt || details?.isRetry) await this.#notifyRenter(tx, refund, NOTICES.refunded);
  }

  async #notifyRenter(tx, { userId, bookingId, amountCents }, buildNotice) {
    const notice = buildNotice(formatMoney(amountCents));
    // An instant booking that ended during its capture has no trip to open.
    const hasTrip = await tx.$count(bookings, eq(bookings.id, bookingId));
    const link = hasTrip ? `/trips/${bookingId}` : '/trips';
    return this.notifier.notify(tx, { userId, kind: 'payment', link, ...notice });
  }
}
