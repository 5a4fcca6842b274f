import { Dependencies, Injectable } from '@nestjs/common';
import { payoutReleaseAt } from '@towfolk/domain/payouts';
import { cancellationTerms } from '@towfolk/domain/trips';
import { sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Availability } from '../availability/availability.js';
import { users } from '../database/schema/accounts.js';
import { Payments } from '../payments/payments.js';
import { Payouts } from '../payouts/payouts.js';
import { tripPayment } from './tripPayment.js';

/** What a change of status does to the money, the dates and the two people's records. */
@Injectable()
@Dependencies(Payments, Payouts, Availability, Accounts)
export class TripEffects {
  constructor(payments, payouts, availability, accounts) {
    Object.assign(this, { payments, payouts, availability, accounts });
  }

  /** `booking` is as it was before. Returns any columns that change along with the status. */
  async carryOut(tx, booking, status, step) {
    if (status === 'accepted') await this.#oweOwner(tx, booking, 'trip', booking.payoutCents);
    else if (booking.status === 'requested')
      await this.payments.enqueue(tx, tripPayment(booking, 'void'));
    else if (status === 'active') await this.payouts.confirmPickup(tx, booking);
    else if (status === 'completed') await this.#countTrip(tx, booking);
    else if (status === 'cancelled') return this.#unwind(tx, booking, step);
    return {};
  }

  #oweOwner(tx, booking, kind, amountCents) {
    return this.payouts.owe(tx, booking, {
      kind,
      amountCents,
      releaseAt: payoutReleaseAt(booking.startsAt),
    });
  }

  async #unwind(tx, booking, { actor, at }) {
    const { refundCents, keptCents } = cancellationTerms(booking, actor, at);
    await this.availability.free(tx, booking.id);
    await this.payouts.withdraw(tx, booking.id);
    if (keptCents) await this.#oweOwner(tx, booking, 'late_cancellation', keptCents);
    if (refundCents) await this.payments.enqueue(tx, tripPayment(booking, 'refund', refundCents));
    return { refundCents: booking.refundCents + refundCents };
  }

  async #countTrip(tx, { renterId, ownerId }) {
    // In order of id, since two people can also rent from each other.
    for (const userId of [renterId, ownerId].sort()) {
      await this.accounts.update(tx, userId, { tripCount: sql`${users.tripCount} + 1` });
    }
  }
}
