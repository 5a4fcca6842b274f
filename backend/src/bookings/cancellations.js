import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { maskContacts } from '@towfolk/domain/masking';
import { cancellationTerms, refundableCents } from '@towfolk/domain/trips';
import { and, eq, or } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { conflict, invalid } from '../http/refusal.js';
import { Payments } from '../payments/payments.js';
import { BookingTransitions } from './bookingTransitions.js';
import { assertNoCapture, requireTransition } from './refusals.js';
import { TripNews } from './tripNews.js';
import { tripPayment } from './tripPayment.js';

const refundNotice = ({ trip, amountCents, reason }) => ({
  kind: 'payment',
  renter: [`${formatMoney(amountCents)} is going back to your card`, `${trip}. ${reason}`],
});

/** The ways in which a booking ends early, or money goes back. */
@Injectable()
@Dependencies(Database, BookingTransitions, Payments, TripNews, CLOCK)
export class Cancellations {
  constructor(database, transitions, payments, news, clock) {
    Object.assign(this, { database, transitions, payments, news, clock });
  }

  decline(id, userId, { reason }) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, id, userId);
      return this.transitions.apply(tx, booking, 'decline', {
        actor: role,
        reason: maskContacts(reason),
      });
    });
  }

  /** `refundCents` is what the person was shown, and agreed to. */
  cancel(id, userId, { reason, refundCents }) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, id, userId);
      const at = this.clock.now();
      assertNoCapture(booking);
      requireTransition(booking, 'cancel', role, at);
      const cancellation = cancellationTerms(booking, role, at);
      if (refundCents !== undefined && refundCents !== cancellation.refundCents) {
        const message = `This trip has changed, and the refund is now ${formatMoney(cancellation.refundCents)}. Check it before you cancel.`;
        throw conflict('refund_changed', message, { cancellation });
      }
      return this.transitions.apply(tx, booking, 'cancel', {
        actor: role,
        reason: maskContacts(reason),
        at,
      });
    });
  }

  /** For a listing that is deleted or taken down. Lock the listing first. */
  declineAllFor(tx, listingId, reason) {
    return this.#declineRequests(tx, eq(bookings.listingId, listingId), reason);
  }

  /** For a person who is suspended: the requests that they made, and those made to them. */
  declineAllOf(tx, userId, reason) {
    return this.#declineRequests(
      tx,
      or(eq(bookings.renterId, userId), eq(bookings.ownerId, userId)),
      reason,
    );
  }

  /** The money follows the rule for `party`, as if they had cancelled. */
  async cancelAsStaff(tx, id, { party, reason }) {
    const booking = await this.transitions.lock(tx, id);
    return this.transitions.apply(tx, booking, 'cancel', { actor: party, reason, byStaff: true });
  }

  /** At Towfolk's cost: the owner's payout stays as it is. Too much is refused at `field`. */
  async refundAsStaff(tx, id, { amountCents, reason, field = 'amountCents' }) {
    const booking = await this.transitions.lock(tx, id);
    if (amountCents > refundableCents(booking)) {
      const message = `At most ${formatMoney(refundableCents(booking))} of this trip’s charge is left to refund.`;
      throw invalid({ [field]: message }, 'refund_too_large');
    }
    await this.payments.enqueue(tx, {
      ...tripPayment(booking, 'refund', amountCents),
      purpose: 'goodwill',
    });
    await this.news.tell(tx, booking, refundNotice, { amountCents, reason });
    return this.transitions.update(tx, booking, { refundCents: booking.refundCents + amountCents });
  }

  async #declineRequests(tx, condition, reason) {
    const at = this.clock.now();
    const locked = await this.transitions.lockAll(
      tx,
      and(condition, eq(bookings.status, 'requested')),
    );
    for (const booking of locked.filter(({ status }) => status === 'requested')) {
      await this.transitions.apply(tx, booking, 'decline', { actor: 'system', reason, at });
    }
  }
}
