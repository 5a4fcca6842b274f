import { Dependencies, Injectable } from '@nestjs/common';
import { buildCancellationLines, getCancellationTerms } from '@towfolk/domain/trips';
import { Charges } from '../payments/charges.js';
import { PayoutScheduler } from '../payouts/payoutScheduler.js';
import { BookingAccounting } from './bookingAccounting.js';
import { TripEffects } from './tripEffects.js';

/** What transitions do to the renter's payment and the owner's payout. */
@Injectable()
@Dependencies(TripEffects, Charges, PayoutScheduler, BookingAccounting)
export class MoneyEffects {
  constructor(effects, charges, payouts, accounting) {
    this.accounting = accounting;
    effects.registerBatch({
      voidHold(tx, bookings) {
        const chargeIds = bookings.map(({ chargeId }) => chargeId);
        return charges.releaseHolds(tx, chargeIds);
      },
    });
    effects.register({
      recordSale: (tx, booking) => accounting.recordTripSale(tx, booking),
      unblockPayout: (tx, booking) => payouts.confirmPickup(tx, booking),
      settleCancellation: (tx, booking, step) => this.#settleCancellation(tx, booking, step),
    });
  }

  async #settleCancellation(tx, booking, { actor, at }) {
    const tripLines = await this.accounting.listTripLines(tx, booking.id);
    const terms = getCancellationTerms(booking, actor, at);
    const { refundCents } = await this.accounting.recordRefund(tx, booking, {
      source: 'cancellation',
      lineItems: buildCancellationLines(tripLines, terms, booking.priceTerms.taxRate),
    });
    return { refundCents: booking.refundCents + refundCents };
  }
}
