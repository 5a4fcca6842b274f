import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { createLineItem } from '@towfolk/domain/pricing';
import { getCancellationTerms, getRefundableCents } from '@towfolk/domain/trips';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { conflict, invalid } from '../http/refusal.js';
import { BookingAccounting } from './bookingAccounting.js';
import { BookingTransitions } from './bookingTransitions.js';
import { requireTransition } from './refusals.js';
import { BookingNotifier } from './bookingNotifier.js';

const buildRefundNotice = ({ trip, amountCents, reason }) => ({
  kind: 'payment',
  renter: [`${formatMoney(amountCents)} is going back to your card`, `${trip}. ${reason}`],
});

function describeChangedRefund({ totalCents }, displayedCents, { refundCents }) {
  const refund = formatMoney(refundCents);
  // Only a request's withdrawal shows no refund.
  return displayedCents === 0
    ? `The host has just accepted your request, and your card was charged ${formatMoney(totalCents)}. Cancelling now refunds ${refund}.`
    : `This trip has changed, and the refund is now ${refund}. Check it before you cancel.`;
}

/** The ways in which a booking ends early, or money goes back. */
@Injectable()
@Dependencies(Database, BookingTransitions, BookingAccounting, BookingNotifier, CLOCK)
export class Cancellations {
  constructor(database, transitions, accounting, bookingNotifier, clock) {
    Object.assign(this, { database, transitions, accounting, bookingNotifier, clock });
  }

  declineRequest(id, userId, { reason }) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, id, userId);
      return this.transitions.applyEvent(tx, booking, 'decline', { actor: role, reason });
    });
  }

  /** `refundCents` is what the person was shown, and agreed to. */
  cancelBooking(id, userId, { reason, refundCents }) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, id, userId);
      const at = this.clock.now();
      requireTransition(booking, 'cancel', role, at);
      const cancellation = getCancellationTerms(booking, role, at);
      if (refundCents !== undefined && refundCents !== cancellation.refundCents) {
        const message = describeChangedRefund(booking, refundCents, cancellation);
        throw conflict('refund_changed', message, { cancellation });
      }
      return this.transitions.applyEvent(tx, booking, 'cancel', { actor: role, reason, at });
    });
  }

  /** The money follows the rule for `party`, as if they had cancelled. */
  async cancelAsStaff(tx, id, { party, reason }) {
    const booking = await this.transitions.lockBooking(tx, id);
    // A request is the renter's alone to withdraw.
    if (booking.status === 'requested')
      requireTransition(booking, 'cancel', party, this.clock.now());
    return this.transitions.applyEvent(tx, booking, 'cancel', {
      actor: party,
      reason,
      byStaff: true,
    });
  }

  /** At Towfolk's cost: the owner's payout stays as it is. Too much is refused at `field`. */
  async refundAsStaff(tx, id, { amountCents, reason, field = 'amountCents' }) {
    const booking = await this.transitions.lockBooking(tx, id);
    if (amountCents > getRefundableCents(booking)) {
      const message = `At most ${formatMoney(getRefundableCents(booking))} of this trip’s charge is left to refund.`;
      throw invalid({ [field]: message }, 'refund_too_large');
    }
    await this.accounting.recordRefund(tx, booking, {
      source: 'goodwill',
      lineItems: [createLineItem('goodwill', 'Refund from Towfolk', -amountCents)],
    });
    await this.bookingNotifier.notifyParties(tx, booking, buildRefundNotice, {
      amountCents,
      reason,
    });
    return this.transitions.updateBooking(tx, booking, {
      refundCents: booking.refundCents + amountCents,
    });
  }
}
