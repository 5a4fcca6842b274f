import { Dependencies, Injectable } from '@nestjs/common';
import { listBillActions } from '@towfolk/domain/bills';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { Database } from '../database/database.js';
import { BillCollection } from './billCollection.js';
import { BillNotices } from './billNotices.js';
import { assertBillAction } from './billRefusals.js';
import { deleteBill, findBill, updateBill } from './billRows.js';

const isWithdrawn = ({ status, decidedAt }) => status === 'dismissed' && !decidedAt;

@Injectable()
@Dependencies(Database, BookingTransitions, BillCollection, BillNotices)
export class BillWithdrawals {
  constructor(database, transitions, collection, notices) {
    Object.assign(this, { database, transitions, collection, notices });
  }

  /** Withdrawing again succeeds, and changes nothing. */
  withdrawBill(bookingId, userId) {
    return this.database.transaction(async (tx) => {
      const { booking, bill } = await this.collection.lockBillAsOwner(tx, bookingId, userId);
      if (isWithdrawn(bill)) return;
      assertBillAction(bill, 'owner', 'withdraw');
      await updateBill(tx, bill, { status: 'dismissed' });
      await this.notices.publishEvent(tx, booking, bill, 'withdrawn');
    });
  }

  /**
   * For a locked booking whose return was set aside. A bill that is neither charged nor decided is
   * deleted, so that the owner can bill the real return.
   */
  async handleDeniedReturn(tx, booking) {
    const bill = await findBill(tx, booking.id);
    if (!bill) return;
    const isWithdrawable = listBillActions(bill, 'owner').includes('withdraw');
    if (isWithdrawable) await this.notices.publishEvent(tx, booking, bill, 'withdrawn');
    if (isWithdrawable || isWithdrawn(bill)) {
      await deleteBill(tx, bill);
    } else if (bill.status !== 'dismissed') {
      // `isChangeable` reads this, since an extension would charge for the billed days again.
      await this.transitions.updateBooking(tx, booking, { lateDays: bill.lateDays });
    }
  }
}
