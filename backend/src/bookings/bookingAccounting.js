import { Dependencies, Injectable } from '@nestjs/common';
import {
  createLineItem,
  mergeLineItems,
  sumAmounts,
  sumForCode,
  sumForPayee,
  TRIP_PRICE_SOURCES,
} from '@towfolk/domain/pricing';
import { and, eq, inArray } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { lineItems as lineItemTable } from '../database/schema/lineItems.js';
import { Ledger } from '../ledger/ledger.js';
import { Refunds } from '../payments/refunds.js';
import { PayoutScheduler } from '../payouts/payoutScheduler.js';

const PAYOUT_KIND_BY_SOURCE = { trip: 'trip', change: 'change', bill: 'bill', claim: 'balance' };

/**
 * The only writer of line items, which it keeps in step with the ledger, refunds and payouts. An
 * `entry` is `{ source, sourceId?, lineItems }`. Callers hold the booking's lock.
 */
@Injectable()
@Dependencies(Ledger, Refunds, PayoutScheduler, CLOCK)
export class BookingAccounting {
  constructor(ledger, refunds, payouts, clock) {
    Object.assign(this, { ledger, refunds, payouts, clock });
  }

  /** Stores a new request's price. It reaches the ledger only with `recordTripSale`. */
  storeTripPrice(tx, booking, lineItems) {
    return this.#storeLines(tx, booking, { source: 'trip', lineItems });
  }

  /** The lines that sum to the booking's `totalCents`. */
  async listTripLines(db, bookingId) {
    const { source, seq } = lineItemTable;
    const rows = await db
      .select()
      .from(lineItemTable)
      .where(and(eq(lineItemTable.bookingId, bookingId), inArray(source, TRIP_PRICE_SOURCES)))
      .orderBy(seq);
    return mergeLineItems(rows);
  }

  async recordTripSale(tx, booking) {
    const lineItems = await this.listTripLines(tx, booking.id);
    await this.#postSale(tx, booking, { source: 'trip', lineItems });
  }

  /** Call once a later charge has captured the sum of `entry.lineItems`. */
  async recordSale(tx, booking, entry) {
    await this.#storeLines(tx, booking, entry);
    await this.#postSale(tx, booking, entry, this.clock.now());
  }

  /**
   * Refunds the negative sum of `entry.lineItems`, less what goodwill has already given back of it.
   * Returns `{ refundCents, offsetCents }`, which add up to that sum.
   */
  async recordRefund(tx, booking, { source, sourceId = booking.id, lineItems }) {
    const creditCents = -sumAmounts(lineItems);
    const refundCents = await this.refunds.refundTripCharges(tx, booking.id, creditCents, {
      isGoodwill: source === 'goodwill',
    });
    const offsetCents = creditCents - refundCents;
    await this.#storeAndPostLines(tx, booking, { source, sourceId, lineItems });
    if (offsetCents) {
      await this.#storeAndPostLines(tx, booking, {
        // The offset is not part of the trip's price, from which the next change is quoted.
        source: TRIP_PRICE_SOURCES.includes(source) ? 'goodwill' : source,
        sourceId,
        lineItems: [createLineItem('goodwill', 'Refunded earlier', offsetCents)],
      });
    }

    const keptCents = sumForCode(lineItems, 'late_cancellation');
    const reductionCents = keptCents - sumForPayee(lineItems, 'owner');
    if (reductionCents) await this.payouts.reducePayouts(tx, booking.id, reductionCents);
    if (keptCents) {
      const share = { kind: 'late_cancellation', sourceId, amountCents: keptCents };
      await this.payouts.schedulePayout(tx, booking, share);
    }
    return { refundCents, offsetCents };
  }

  /** Towfolk pays the owner at once, with no charge behind it. */
  async recordCoverageAward(tx, booking, { claimId, amountCents }) {
    await this.ledger.postTransfer(tx, 'coverage_award', { bookingId: booking.id, amountCents });
    const share = { kind: 'coverage', sourceId: claimId, amountCents };
    await this.payouts.schedulePayout(tx, booking, { ...share, releaseAt: this.clock.now() });
  }

  async #postSale(tx, booking, { source, sourceId = booking.id, lineItems }, chargedAt) {
    await this.ledger.postLineItems(tx, { bookingId: booking.id, source, lineItems });
    const amountCents = sumForPayee(lineItems, 'owner');
    if (!amountCents) return;
    await this.payouts.schedulePayout(tx, booking, {
      kind: PAYOUT_KIND_BY_SOURCE[source],
      sourceId,
      amountCents,
      chargedAt,
      awaitsPickup: booking.status === 'requested' || booking.status === 'accepted',
    });
  }

  async #storeAndPostLines(tx, booking, entry) {
    await this.#storeLines(tx, booking, entry);
    await this.ledger.postLineItems(tx, { ...entry, bookingId: booking.id });
  }

  async #storeLines(tx, booking, { source, sourceId = booking.id, lineItems }) {
    if (lineItems.length === 0) return;
    const shared = { bookingId: booking.id, source, sourceId, createdAt: this.clock.now() };
    await tx.insert(lineItemTable).values(lineItems.map((line) => ({ ...line, ...shared })));
  }
}
