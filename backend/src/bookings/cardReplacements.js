import { Dependencies, Injectable } from '@nestjs/common';
import { canReplaceCard } from '@towfolk/domain/trips';
import { conflict, forbidden } from '../http/refusal.js';
import { Charges } from '../payments/charges.js';
import { BookingTransitions } from './bookingTransitions.js';
import { BookingNotifier } from './bookingNotifier.js';

export const buildTripPayment = (bookingId, userId) => ({
  purpose: 'trip',
  bookingId,
  subjectId: bookingId,
  userId,
});

const buildNewCardNotice = ({ names, trip }) => ({
  kind: 'request',
  owner: [`${names.renter} added another card`, `${trip}. You can accept the request now.`],
});

const isOnSource = (charge, { card, paymentMethodId }) =>
  card ? card.number.endsWith(charge.cardLast4) : charge.paymentMethodId === paymentMethodId;

function assertReplaceable(booking) {
  if (canReplaceCard(booking)) return;
  const message =
    booking.status === 'requested'
      ? 'This request’s card can be changed only after it couldn’t be charged.'
      : 'This request is no longer open, so its card can’t be changed.';
  throw conflict('wrong_state', message);
}

/** Moves a request whose capture failed to another card. The old hold lasts until the new one exists. */
@Injectable()
@Dependencies(Charges, BookingTransitions, BookingNotifier)
export class CardReplacements {
  constructor(charges, transitions, bookingNotifier) {
    Object.assign(this, { charges, transitions, bookingNotifier });
  }

  replaceCard(id, userId, source) {
    return this.charges.placeHold(buildTripPayment(id, userId), source, async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, id, userId);
      if (role !== 'renter') throw forbidden('wrong_party', 'Only the renter can do that.');
      const charge = await this.charges.findById(tx, booking.chargeId);
      const isRepeat =
        !booking.captureFailed && charge.status !== 'released' && isOnSource(charge, source);
      if (isRepeat) return null;
      assertReplaceable(booking);
      return { amountCents: booking.totalCents, context: {} };
    });
  }

  async verifyHold(tx, { bookingId }) {
    const booking = await this.transitions.lockBooking(tx, bookingId);
    assertReplaceable(booking);
    return { booking };
  }

  async replaceCharge(tx, { id: chargeId, paymentMethodId }, { booking }) {
    await this.charges.releaseHold(tx, booking.chargeId);
    await this.transitions.updateBooking(tx, booking, {
      chargeId,
      paymentMethodId,
      captureFailed: false,
    });
    await this.bookingNotifier.notifyParties(tx, booking, buildNewCardNotice);
  }
}
