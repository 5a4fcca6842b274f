import { Dependencies, Injectable } from '@nestjs/common';
import { payoutReleaseAt } from '@towfolk/domain/payouts';
import { cancellationTerms } from '@towfolk/domain/trips';
import { Payments } from '../payments/payments.js';
import { Payouts } from '../payouts/payouts.js';
import { TripEffects } from './tripEffects.js';
import { tripPayment } from './tripPayment.js';

/** What transitions do to the renter's payment and the owner's payout. */
@Injectable()
@Dependencies(TripEffects, Payments, Payouts)
export class MoneyEffects {
  constructor(effects, payments, payouts) {
    Object.assign(this, { payments, payouts });
    effects.register({
      voidHold: async (tx, booking) => {
        await payments.enqueue(tx, tripPayment(booking, 'void'));
      },
      schedulePayout: (tx, booking) => this.#oweOwner(tx, booking, 'trip', booking.payoutCents),
      unblockPayout: async (tx, booking) => {
        await payouts.confirmPickup(tx, booking);
      },
      settleCancellation: (tx, booking, step) => this.#settleCancellation(tx, booking, step),
    });
  }

  async #oweOwner(tx, booking, kind, amountCents) {
    const releaseAt = payoutReleaseAt(booking.startsAt);
    await this.payouts.owe(tx, booking, { kind, amountCents, releaseAt });
  }

  async #settleCancellation(tx, booking, { actor, at }) {
    const { refundCents, keptCents } = cancellationTerms(booking, actor, at);
    await this.payouts.withdraw(tx, booking.id);
    if (keptCents) await this.#oweOwner(tx, booking, 'late_cancellation', keptCents);
    if (refundCents) await this.payments.enqueue(tx, tripPayment(booking, 'refund', refundCents));
    return { refundCents: booking.refundCents + refundCents };
  }
}
