import { Dependencies, Injectable } from '@nestjs/common';
import { getBillStatus } from '@towfolk/domain/bills';
import { splitPaymentSource } from '@towfolk/domain/payments';
import { BookingAccounting } from '../bookings/bookingAccounting.js';
import { Database } from '../database/database.js';
import { ChargePurposes } from '../payments/chargePurposes.js';
import { Charges } from '../payments/charges.js';
import { BillCollection, buildBillPayment } from './billCollection.js';
import { BillNotices } from './billNotices.js';
import { assertBillAction } from './billRefusals.js';
import { updateBill } from './billRows.js';

/** A bill's charge is held, then captured at once. An automatic one has the bill in `charging`. */
@Injectable()
@Dependencies(Database, Charges, ChargePurposes, BillCollection, BookingAccounting, BillNotices)
export class BillPayments {
  constructor(database, charges, purposes, collection, accounting, notices) {
    Object.assign(this, { database, charges, collection, accounting, notices });
    purposes.registerHandlers('bill', {
      verifyHold: this.#verifyHold.bind(this),
      onHeld: this.#startCapture.bind(this),
      onDeclined: this.#handleDecline.bind(this),
      lockSubject: this.#lockSubject.bind(this),
      onCaptured: this.#recordPayment.bind(this),
      onCaptureFailed: this.#handleFailedCapture.bind(this),
    });
  }

  /** Paying a bill that is paid, or being charged, succeeds and charges nothing more. */
  async payBill(bookingId, userId, input) {
    const [source] = splitPaymentSource(input);
    const latest = await this.database.transaction((tx) =>
      this.collection.lockBillAsRenter(tx, bookingId, userId),
    );
    const payment = buildBillPayment(latest.bill);
    await this.charges.placeHold(payment, source, async (tx) => {
      const { booking, bill } = await this.#lockSubject(tx, payment);
      if (['paid', 'charging'].includes(getBillStatus(bill))) return null;
      assertBillAction(bill, 'renter', 'pay');
      return {
        amountCents: bill.totalCents,
        context: { isAutomatic: false },
        tripPaymentMethodId: booking.paymentMethodId,
      };
    });
  }

  #lockSubject(tx, { bookingId, subjectId }) {
    return this.collection.lockBill(tx, bookingId, subjectId);
  }

  // The deadline, an agent or the owner may have settled the bill since `payBill`.
  async #verifyHold(tx, payment) {
    const { bill } = await this.#lockSubject(tx, payment);
    if (!payment.context.isAutomatic) assertBillAction(bill, 'renter', 'pay');
    return bill;
  }

  async #startCapture(tx, charge, bill) {
    await updateBill(tx, bill, { chargeId: charge.id });
    return this.charges.startCapture(tx, charge.id);
  }

  async #handleDecline(tx, payment) {
    if (!payment.context.isAutomatic) return;
    const { booking, bill } = await this.#lockSubject(tx, payment);
    await this.collection.convertToBalance(tx, booking, bill);
  }

  async #recordPayment(tx, charge, { booking, bill }) {
    await updateBill(tx, bill, { status: 'paid' });
    const entry = { source: 'bill', sourceId: bill.id, lineItems: bill.lineItems };
    await this.accounting.recordSale(tx, booking, entry);
    await this.notices.publishEvent(tx, booking, bill, 'paid');
  }

  async #handleFailedCapture(tx, charge, { booking, bill }) {
    await this.charges.releaseHold(tx, charge.id);
    await updateBill(tx, bill, { chargeId: null });
    if (bill.status === 'charging') await this.collection.convertToBalance(tx, booking, bill);
    this.notices.emitChanged(tx, booking);
  }
}
