import { Dependencies, Injectable } from '@nestjs/common';
import { findBillObstacle } from '@towfolk/domain/bills';
import { roleIn } from '@towfolk/domain/trips';
import { eq, isNotNull } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { selectJsonRows } from '../database/jsonRows.js';
import { users } from '../database/schema/accounts.js';
import { balances } from '../database/schema/balances.js';
import { bills } from '../database/schema/bills.js';
import { bookings } from '../database/schema/bookings.js';
import { notFound } from '../http/refusal.js';
import { loadRecordedReturn } from './billRows.js';
import { BillsPresenter } from './bills.presenter.js';

const selectChildren = (table, orderBy) =>
  selectJsonRows(table, { where: eq(table.bookingId, bookings.id), orderBy });

@Injectable()
@Dependencies(Database, BillsPresenter, CLOCK)
export class BillReader {
  constructor(database, presenter, clock) {
    Object.assign(this, { db: database.db, presenter, clock });
  }

  /** Until a return's bill is sent, the owner gets its draft. */
  async readForParty(bookingId, userId) {
    const record = await this.#loadRecord(bookingId);
    const role = record && roleIn(record.booking, userId);
    if (!role) throw notFound('trip');
    if (role === 'owner' && this.#hasDraft(record)) {
      return this.presenter.presentDraft(record, await loadRecordedReturn(this.db, record.booking));
    }
    if (record.bills.length === 0) throw notFound('bill');
    return this.presenter.presentLatestBill(record, role);
  }

  /** For a booking that has a bill. `viewer` is renter, owner or staff. */
  async readLatestBill(bookingId, viewer) {
    return this.presenter.presentLatestBill(await this.#loadRecord(bookingId), viewer);
  }

  // A draft that can't be sent must not hide the earlier bills.
  #hasDraft(record) {
    return record.bills.length > 0
      ? !findBillObstacle(record.booking, record, this.clock.now())
      : Boolean(record.booking.claimBy);
  }

  async #loadRecord(bookingId) {
    const [record] = await this.db
      .select({
        booking: bookings,
        isRenterDeleted: isNotNull(users.deletedAt),
        bills: selectChildren(bills, bills.seq),
        balances: selectChildren(balances, balances.createdAt),
      })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.renterId))
      .where(eq(bookings.id, bookingId));
    return record;
  }
}
