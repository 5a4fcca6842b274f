import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { splitPaymentSource } from '@towfolk/domain/payments';
import { sumForPayee } from '@towfolk/domain/pricing';
import { and, eq, ne } from 'drizzle-orm';
import { BookingAccounting } from '../bookings/bookingAccounting.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { balances as balanceTable } from '../database/schema/balances.js';
import { conflict, forbidden } from '../http/refusal.js';
import { ChargePurposes } from '../payments/chargePurposes.js';
import { Charges } from '../payments/charges.js';
import { buildPaidNotice } from './balanceNotices.js';
import { Balances } from './balances.js';

const isDueOrPaidOn = (bookingId) =>
  and(eq(balanceTable.bookingId, bookingId), ne(balanceTable.status, 'cancelled'));

function assertAmountIsDue({ balanceDueCents }, amountCents = balanceDueCents) {
  if (amountCents === balanceDueCents) return;
  const message = `Your balance is now ${formatMoney(balanceDueCents)}. Check it before you pay.`;
  throw conflict('balance_changed', message, { balanceDueCents });
}

/** One charge pays all that is due on a booking. It is held, then captured at once. */
@Injectable()
@Dependencies(
  Charges,
  ChargePurposes,
  Balances,
  BookingAccounting,
  BookingTransitions,
  BookingNotifier,
)
export class BalancePayments {
  constructor(charges, purposes, balances, accounting, transitions, bookingNotifier) {
    Object.assign(this, { charges, balances, accounting, transitions, bookingNotifier });
    purposes.registerHandlers('balance', {
      verifyHold: this.#verifyHold.bind(this),
      onHeld: this.#startCapture.bind(this),
      lockSubject: (tx, { bookingId }) => transitions.lockBooking(tx, bookingId),
      onCaptured: this.#recordPayment.bind(this),
      onCaptureFailed: this.#releaseHold.bind(this),
    });
  }

  /** Paying a balance that is already paid succeeds, and charges nothing. */
  payBalance(bookingId, userId, input) {
    const [source, { amountCents }] = splitPaymentSource(input);
    const payment = { purpose: 'balance', bookingId, subjectId: bookingId, userId };
    return this.charges.placeHold(payment, source, async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      if (role !== 'renter') throw forbidden('wrong_party', 'Only the renter can pay a balance.');
      if (!(await tx.$count(balanceTable, isDueOrPaidOn(bookingId)))) {
        throw conflict('no_balance', 'There’s no balance to pay on this trip.');
      }
      if (!booking.balanceDueCents || (await this.#isBeingPaid(tx, bookingId))) return null;
      assertAmountIsDue(booking, amountCents);
      return { amountCents: booking.balanceDueCents, tripPaymentMethodId: booking.paymentMethodId };
    });
  }

  async #isBeingPaid(tx, bookingId) {
    return (await this.balances.listDueOn(tx, bookingId)).some(({ chargeId }) => chargeId);
  }

  async #verifyHold(tx, { bookingId, amountCents }) {
    assertAmountIsDue(await this.transitions.lockBooking(tx, bookingId), amountCents);
    if (await this.#isBeingPaid(tx, bookingId)) {
      throw conflict('payment_in_progress', 'This balance is being paid right now.');
    }
  }

  async #startCapture(tx, charge) {
    await this.balances.attachCharge(tx, charge);
    return this.charges.startCapture(tx, charge.id);
  }

  async #recordPayment(tx, charge, booking) {
    const paid = await this.balances.settleCharge(tx, booking, charge);
    for (const balance of paid) await this.accounting.recordSale(tx, booking, balance);
    const paidLines = paid.flatMap(({ lineItems }) => lineItems);
    await this.bookingNotifier.notifyParties(tx, booking, buildPaidNotice, {
      amountCents: charge.capturedCents,
      ownerCents: sumForPayee(paidLines, 'owner'),
      isDamage: paid.every(({ source }) => source === 'claim'),
    });
  }

  async #releaseHold(tx, charge, booking) {
    await this.balances.settleCharge(tx, booking, charge);
    await this.charges.releaseHold(tx, charge.id);
  }
}
