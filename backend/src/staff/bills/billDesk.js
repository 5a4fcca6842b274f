import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { eq } from 'drizzle-orm';
import { BillDisputes } from '../../bills/billDisputes.js';
import { isBillInReview } from '../../bills/billRows.js';
import { BillsPresenter } from '../../bills/bills.presenter.js';
import { SETTINGS } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { bills } from '../../database/schema/bills.js';
import { bookings } from '../../database/schema/bookings.js';
import { assertWithinAgentLimit } from '../agentLimit.js';
import { AuditLog } from '../audit/auditLog.js';
import { selectTrips } from '../records/directory.js';
import { StaffPresenter } from '../staff.presenter.js';

@Injectable()
@Dependencies(Database, AuditLog, BillDisputes, BillsPresenter, StaffPresenter, SETTINGS)
export class BillDesk {
  constructor(database, audit, disputes, billsPresenter, presenter, settings) {
    Object.assign(this, { db: database.db, audit, disputes, billsPresenter, presenter, settings });
  }

  /** The trips whose bills wait for a decision, longest waiting first. */
  listBillsInReview(page) {
    const selection = selectTrips(this.db, { bill: bills });
    return fetchPage(selection.innerJoin(bills, eq(bills.bookingId, bookings.id)), page, {
      where: isBillInReview,
      by: [bills.escalatedAt, bills.id],
      ascending: true,
      keyOf: ({ bill }) => [bill.escalatedAt, bill.id],
      present: (row) => ({
        ...this.presenter.tripWithParties(row),
        bill: this.billsPresenter.presentBill(row.bill, { ...row, balances: [] }, 'staff'),
      }),
    });
  }

  decideBill(staffEmail, bookingId, decision) {
    return this.audit.act(staffEmail, 'bill_decided', async (tx) => {
      const { totalCents, billedCents } = await this.disputes.decideBill(tx, bookingId, decision);
      assertWithinAgentLimit(this.settings, staffEmail, totalCents);
      const amounts = `${formatMoney(totalCents)} of ${formatMoney(billedCents)} stands`;
      return { bookingId, note: `${amounts}. ${decision.reason}` };
    });
  }
}
