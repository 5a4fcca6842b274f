import { Dependencies, Injectable } from '@nestjs/common';
import { describeOperation } from '@towfolk/domain/staff';
import { eq } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { bookings } from '../../database/schema/bookings.js';
import { paymentOperations } from '../../database/schema/payments.js';
import { PaymentOperations } from '../../payments/paymentOperations.js';
import { presentOperation } from '../../payments/payments.presenter.js';
import { AuditLog } from '../audit/auditLog.js';
import { StaffPresenter } from '../staff.presenter.js';

@Injectable()
@Dependencies(Database, PaymentOperations, AuditLog, StaffPresenter)
export class FailedPayments {
  constructor(database, operations, audit, presenter) {
    Object.assign(this, { database, operations, audit, presenter });
  }

  list(page) {
    const selection = this.database.db
      .select({ operation: paymentOperations, user: users, booking: bookings })
      .from(paymentOperations)
      .innerJoin(users, eq(users.id, paymentOperations.userId))
      .leftJoin(bookings, eq(bookings.id, paymentOperations.bookingId));
    return fetchPage(selection, page, {
      where: eq(paymentOperations.needsAttention, true),
      by: [paymentOperations.seq],
      ascending: true,
      keyOf: ({ operation }) => [operation.seq],
      present: (row) => ({ ...presentOperation(row.operation), ...this.presenter.subjects(row) }),
    });
  }

  retry(staffEmail, id) {
    return this.audit.act(staffEmail, 'payment_retried', async (tx) => {
      const failed = await this.operations.retryOperation(tx, id);
      return {
        userId: failed.userId,
        bookingId: failed.bookingId,
        note: describeOperation(failed),
      };
    });
  }
}
