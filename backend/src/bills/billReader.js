import { Dependencies, Injectable } from '@nestjs/common';
import { roleIn } from '@towfolk/domain/trips';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { balances } from '../database/schema/balances.js';
import { bills } from '../database/schema/bills.js';
import { bookings } from '../database/schema/bookings.js';
import { notFound } from '../http/refusal.js';
import { loadRecordedReturn } from './billRows.js';
import { BillsPresenter } from './bills.presenter.js';

@Injectable()
@Dependencies(Database, BillsPresenter)
export class BillReader {
  constructor(database, presenter) {
    Object.assign(this, { db: database.db, presenter });
  }

  /** Until a bill is sent, the owner of a returned trip gets its draft. */
  async readForParty(bookingId, userId) {
    const { booking, bill, balance } = await this.#loadRecord(bookingId);
    const role = booking && roleIn(booking, userId);
    if (!role) throw notFound('trip');
    if (bill) return this.presenter.presentBill(bill, booking, role, balance);
    if (role !== 'owner' || !booking.claimBy) throw notFound('bill');
    return this.presenter.presentDraft(booking, await loadRecordedReturn(this.db, booking));
  }

  async readForStaff(bookingId) {
    const { booking, bill, balance } = await this.#loadRecord(bookingId);
    return this.presenter.presentBill(bill, booking, 'staff', balance);
  }

  async #loadRecord(bookingId) {
    const [record = {}] = await this.db
      .select({ booking: bookings, bill: bills, balance: balances })
      .from(bookings)
      .leftJoin(bills, eq(bills.bookingId, bookings.id))
      .leftJoin(balances, and(eq(balances.bookingId, bookings.id), eq(balances.source, 'bill')))
      .where(eq(bookings.id, bookingId));
    return record;
  }
}
