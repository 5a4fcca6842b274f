import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { formatDayRange } from '@towfolk/domain/format';
import { RECEIPT_MAIL_DELAY_MINUTES, summarizePayments } from '@towfolk/domain/receipts';
import { eq } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';
import { charges } from '../database/schema/payments.js';
import { conflict } from '../http/refusal.js';
import { Mailer } from '../mail/mailer.js';
import { wants } from '../notifications/notificationSettings.js';
import { markChargesReceipted } from '../payments/charges.js';
import { JobQueue } from '../queue/jobQueue.js';
import { Quotas } from '../quotas/quotas.js';
import { Receipts } from './receipts.js';

const MAIL_RECEIPT = 'mail-receipt';

/** Mails a receipt after each charge or refund that the gateway confirms, and on request. */
@Injectable()
@Dependencies(Database, Receipts, Mailer, JobQueue, Quotas, Deadlines)
export class ReceiptMailer {
  constructor(database, receipts, mailer, queue, quotas, deadlines) {
    Object.assign(this, { database, receipts, mailer, queue, quotas });
    queue.handle(MAIL_RECEIPT, (job, jobId) => this.#deliverReceipt(job, jobId));
    deadlines.register('receipts to mail', {
      table: charges,
      dueAt: charges.unreceiptedSince,
      getCutoff: (now) => new Date(now - RECEIPT_MAIL_DELAY_MINUTES * MINUTE_MS),
      async settle(tx, { bookingId }) {
        const markedCount = await markChargesReceipted(tx, bookingId);
        if (markedCount > 0) await queue.add(tx, MAIL_RECEIPT, { bookingId });
      },
    });
  }

  async requestMail(bookingId, renter) {
    await this.receipts.readDetails(bookingId, renter.id);
    if (!renter.email) throw conflict('no_email', 'Your account has no e-mail address.');
    await this.database.transaction(async (tx) => {
      await this.quotas.consume(tx, renter, 'receiptMails');
      await this.queue.add(tx, MAIL_RECEIPT, { bookingId, isRequested: true });
    });
  }

  async #deliverReceipt({ bookingId, isRequested }, jobId) {
    const renter = await this.#findRenter(bookingId);
    if (!renter?.email || !(isRequested || wants(renter, 'payment', 'email'))) return;
    const { booking, details, fileName, pdf } = await this.receipts.createPdf(bookingId, renter);
    await this.mailer.deliver({
      id: jobId,
      to: renter.email,
      subject: `Your receipt ${details.number}`,
      paragraphs: [
        `${booking.title}, ${formatDayRange(booking.startDate, booking.endDate)}: ${summarizePayments(booking)}.`,
        'The attached PDF lists every charge and refund so far, and replaces any earlier copy.',
      ],
      footnote: 'To add a company name or job reference, open the trip’s receipt in the app.',
      attachments: [{ filename: fileName, content: pdf }],
    });
  }

  /** Undefined for an instant booking that ended during its capture, which left no trip. */
  async #findRenter(bookingId) {
    const [row] = await this.database.db
      .select({ renter: users })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.renterId))
      .where(eq(bookings.id, bookingId));
    return row?.renter;
  }
}
