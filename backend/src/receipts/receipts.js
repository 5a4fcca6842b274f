import { Dependencies, Injectable } from '@nestjs/common';
import { formatReceiptNumber, getReceiptFileName } from '@towfolk/domain/receipts';
import { and, eq } from 'drizzle-orm';
import { BookingViews } from '../bookings/bookingViews.js';
import { CLOCK, SETTINGS } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { receipts } from '../database/schema/receipts.js';
import { notFound } from '../http/refusal.js';

const presentDetails = ({ seq, companyName, jobReference }) => ({
  number: formatReceiptNumber(seq),
  companyName,
  jobReference,
});

export const eraseReceiptDetails = (tx, renterId) =>
  tx
    .update(receipts)
    .set({ companyName: '', jobReference: '' })
    .where(eq(receipts.renterId, renterId));

/** A trip's receipt, which only its renter can read: it names their cards. */
@Injectable()
@Dependencies(Database, BookingViews, SETTINGS, CLOCK)
export class Receipts {
  constructor(database, views, settings, clock) {
    Object.assign(this, { db: database.db, views, settings, clock });
  }

  /** `{ number, companyName, jobReference }`. The first read assigns the number. */
  async readDetails(bookingId, renterId) {
    const [row] = await this.db
      .select({ id: bookings.id, receipt: receipts })
      .from(bookings)
      .leftJoin(receipts, eq(receipts.bookingId, bookings.id))
      .where(and(eq(bookings.id, bookingId), eq(bookings.renterId, renterId)));
    if (!row) throw notFound('receipt');
    return presentDetails(row.receipt ?? (await this.#upsertRow({ bookingId, renterId })));
  }

  async updateDetails(bookingId, renterId, details) {
    await this.readDetails(bookingId, renterId);
    const [receipt] = await this.db
      .update(receipts)
      .set(details)
      .where(eq(receipts.bookingId, bookingId))
      .returning();
    return presentDetails(receipt);
  }

  /** Returns `{ booking, details, fileName, pdf }` for `renter`, a user row. */
  async createPdf(bookingId, renter) {
    const details = await this.readDetails(bookingId, renter.id);
    const booking = await this.views.readForParty(bookingId, renter.id);
    // Loaded on first use: pdfkit would add about 200 ms to every boot.
    const { renderReceipt } = await import('./renderReceipt.js');
    const pdf = await renderReceipt({
      ...{ booking, details, renter },
      issuedAt: this.clock.now(),
      termsUrl: `${this.settings.PUBLIC_URL}/terms`,
    });
    return { booking, details, fileName: getReceiptFileName(details), pdf };
  }

  // The no-op update returns the row that a concurrent first read inserted.
  async #upsertRow(values) {
    const [receipt] = await this.db
      .insert(receipts)
      .values(values)
      .onConflictDoUpdate({ target: receipts.bookingId, set: { renterId: values.renterId } })
      .returning();
    return receipt;
  }
}
