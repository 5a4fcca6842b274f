import { Dependencies, Injectable } from '@nestjs/common';
import { findReviewCause, getBillStatus } from '@towfolk/domain/bills';
import { and, eq, isNull } from 'drizzle-orm';
import { Balances } from '../balances/balances.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { bills } from '../database/schema/bills.js';
import { forbidden, notFound } from '../http/refusal.js';
import { Charges } from '../payments/charges.js';
import { BillNotices } from './billNotices.js';
import { selectBills, updateBill } from './billRows.js';

export const buildBillPayment = ({ id, bookingId, renterId }) => ({
  purpose: 'bill',
  bookingId,
  subjectId: id,
  userId: renterId,
});

/** Collects a bill without the renter: from the trip's card or, failing that, as a balance. */
@Injectable()
@Dependencies(BookingTransitions, Charges, Balances, BillNotices, Deadlines, CLOCK)
export class BillCollection {
  constructor(transitions, charges, balances, notices, deadlines, clock) {
    Object.assign(this, { transitions, charges, balances, notices, clock });
    deadlines.register('unanswered bills', {
      table: bills,
      where: and(eq(bills.status, 'sent'), isNull(bills.chargeId)),
      dueAt: bills.respondBy,
      settle: (tx, { bookingId }) => this.lockBill(tx, bookingId),
    });
  }

  /**
   * Returns `{ booking, bill }`, with the latest bill unless `billId` names one. A deadline that has
   * passed is applied, whatever the timer does.
   */
  async lockBill(tx, bookingId, billId) {
    return this.#loadBill(tx, await this.transitions.lockBooking(tx, bookingId), billId);
  }

  async lockBillAsRenter(tx, bookingId, userId) {
    const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
    if (role !== 'renter') throw forbidden('wrong_party', 'Only the renter can answer a bill.');
    return this.#loadBill(tx, booking);
  }

  async lockBillAsOwner(tx, bookingId, userId) {
    const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
    if (role !== 'owner') throw forbidden('wrong_party', 'Only the host can withdraw a bill.');
    return this.#loadBill(tx, booking);
  }

  async chargeTripCard(tx, booking, bill) {
    const { paymentMethodId } = booking;
    if (!paymentMethodId) return this.convertToBalance(tx, booking, bill);
    await this.charges.enqueueHold(tx, buildBillPayment(bill), {
      paymentMethodId,
      amountCents: bill.totalCents,
      context: { isAutomatic: true },
    });
    this.notices.emitChanged(tx, booking);
    return updateBill(tx, bill, { status: 'charging' });
  }

  async convertToBalance(tx, booking, bill) {
    const entry = { source: 'bill', sourceId: bill.id, lineItems: bill.lineItems };
    await this.balances.openBalance(tx, booking, entry);
    await this.notices.publishEvent(tx, booking, bill, 'unpaid');
    return updateBill(tx, bill, { status: 'balance' });
  }

  async #loadBill(tx, booking, billId) {
    const bill = (await selectBills(tx, booking.id)).findLast(({ id }) => !billId || id === billId);
    if (!bill) throw notFound('bill');
    const isUnanswered = getBillStatus(bill) === 'sent' && this.clock.now() >= bill.respondBy;
    return { booking, bill: isUnanswered ? await this.#settleUnanswered(tx, booking, bill) : bill };
  }

  async #settleUnanswered(tx, booking, bill) {
    const reviewCause = findReviewCause(bill, booking);
    if (!reviewCause) return this.chargeTripCard(tx, booking, bill);
    await this.notices.publishEvent(tx, booking, bill, 'escalated');
    return updateBill(tx, bill, { status: 'in_review', reviewCause, escalatedAt: bill.respondBy });
  }
}
