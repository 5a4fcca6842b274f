import { Dependencies, Injectable } from '@nestjs/common';
import {
  findCurrentBill,
  getBillStatus,
  getChargedItems,
  listBillActions,
} from '@towfolk/domain/bills';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { BillCollection } from './billCollection.js';
import { BillNotices } from './billNotices.js';
import { assertBillAction } from './billRefusals.js';
import { selectBills, updateBill } from './billRows.js';

const isWithdrawn = ({ status, decidedAt }) => status === 'dismissed' && !decidedAt;

@Injectable()
@Dependencies(Database, BookingTransitions, BillCollection, BillNotices, CLOCK)
export class BillWithdrawals {
  constructor(database, transitions, collection, notices, clock) {
    Object.assign(this, { database, transitions, collection, notices, clock });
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
   * For a locked booking whose return was set aside. Its bill is withdrawn if it still can be.
   * Otherwise it stands, and the real return's bill leaves out what it charged.
   */
  async handleDeniedReturn(tx, booking) {
    const bill = findCurrentBill(await selectBills(tx, booking.id));
    if (!bill) return;
    const isWithdrawable = listBillActions(bill, 'owner').includes('withdraw');
    if (isWithdrawable) await this.notices.publishEvent(tx, booking, bill, 'withdrawn');
    const closed = await updateBill(tx, bill, {
      returnDeniedAt: this.clock.now(),
      // Once stored as `charging`, a bill whose capture fails becomes a balance and doesn't reopen.
      status: isWithdrawable ? 'dismissed' : getBillStatus(bill),
    });
    await this.transitions.updateBooking(tx, booking, {
      earlierLateDays: booking.earlierLateDays + getChargedItems(closed).lateDays,
    });
  }
}
