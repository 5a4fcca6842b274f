import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { BookingReader } from '../bookings/bookingReader.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { TripNews } from '../bookings/tripNews.js';
import { CLOCK } from '../config/parts.js';
import { conflict, forbidden, Refusal } from '../http/refusal.js';
import { CardHolds } from '../payments/cardHolds.js';
import { Payments } from '../payments/payments.js';
import { Payouts } from '../payouts/payouts.js';
import { findClaim } from './claimRows.js';

const paidNotice = ({ names, trip, amountCents }) => ({
  kind: 'payment',
  renter: [
    'Your damage balance is paid',
    `${trip}. Your card was charged ${formatMoney(amountCents)}.`,
  ],
  owner: [
    `${names.renter} paid the damage balance`,
    `${trip}. ${formatMoney(amountCents)} joins your payouts.`,
  ],
});

/** A claim's balance is held, then captured at once. Each step commits with the one before it. */
@Injectable()
@Dependencies(CardHolds, Payments, Payouts, BookingTransitions, BookingReader, TripNews, CLOCK)
export class BalancePayments {
  constructor(holds, payments, payouts, transitions, reader, news, clock) {
    Object.assign(this, { holds, payments, payouts, transitions, reader, news, clock });
    payments.onSettled('authorize', 'balance', (tx, hold) => this.#startCapture(tx, hold));
    payments.onSettled('capture', 'balance', (tx, capture) => this.#finish(tx, capture));
  }

  /** Paying a balance that is already paid succeeds, and charges nothing. */
  async pay(bookingId, userId, card) {
    await this.holds.place({ bookingId, userId, purpose: 'balance' }, card, (tx) =>
      this.#findDue(tx, bookingId, userId),
    );
    const read = async () => (await this.reader.findAsParty(bookingId, userId)).booking;
    const { captureId } = await read();
    if (captureId) await this.payments.performById(captureId);
    if ((await read()).balanceDueCents) {
      throw new Refusal(
        402,
        'card_declined',
        'Your bank refused the charge, and the hold is released. Try another card.',
      );
    }
  }

  async #findDue(tx, bookingId, userId) {
    const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
    if (role !== 'renter') throw forbidden('wrong_party', 'Only the renter can pay a balance.');
    if (!(await findClaim(tx, bookingId))?.balanceCents) {
      throw conflict('no_balance', 'There’s no balance to pay on this trip.');
    }
    const { balanceDueCents: amountCents, captureId } = booking;
    return amountCents && !captureId ? { amountCents } : null;
  }

  async #startCapture(tx, hold) {
    if (hold.status === 'failed') return;
    const booking = await this.transitions.lock(tx, hold.bookingId);
    const capture = await this.payments.record(tx, {
      ...hold,
      kind: 'capture',
      targetRef: hold.resultRef,
    });
    await this.transitions.update(tx, booking, { captureId: capture.id });
  }

  async #finish(tx, capture) {
    const { amountCents } = capture;
    const booking = await this.transitions.lock(tx, capture.bookingId);
    if (capture.status === 'failed') {
      await this.transitions.update(tx, booking, { captureId: null });
      await this.payments.enqueue(tx, { ...capture, kind: 'void' });
      return;
    }
    await this.transitions.update(tx, booking, { captureId: null, balanceDueCents: 0 });
    await this.payouts.owe(tx, booking, {
      kind: 'balance',
      amountCents,
      releaseAt: this.clock.now(),
    });
    await this.news.tell(tx, booking, paidNotice, { amountCents });
  }
}
