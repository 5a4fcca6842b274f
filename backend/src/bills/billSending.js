import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  BILL_RESPONSE_HOURS,
  EMPTY_BILL_MESSAGE,
  findBillObstacle,
  findCurrentBill,
  listBillableFees,
  priceBill,
} from '@towfolk/domain/bills';
import { addHours } from '@towfolk/domain/dates';
import { formatCount } from '@towfolk/domain/format';
import { eq } from 'drizzle-orm';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { bills as billTable } from '../database/schema/bills.js';
import { conflict, forbidden, invalid } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { BillNotices } from './billNotices.js';
import { loadRecordedReturn, selectBills } from './billRows.js';

/** The requested late days and fees, with each fee's name and price from the booking's list. */
const resolveItems = (booking, { lateDays = booking.lateDays, fees }) => ({
  lateDays,
  fees: fees.map((fee) => ({ ...booking.fees.find(({ id }) => id === fee.id), ...fee })),
});

function assertBillable(booking, bills, { lateDays, fees }) {
  if (lateDays > booking.lateDays) {
    throw invalid({ lateDays: `This trip has ${formatCount(booking.lateDays, 'late day')}.` });
  }
  const billableIds = listBillableFees(booking, bills).map(({ id }) => id);
  const refusedIndex = fees.findIndex(({ id }) => !billableIds.includes(id));
  if (refusedIndex >= 0) {
    const message = fees[refusedIndex].priceCents
      ? 'An earlier bill on this trip already charged this fee.'
      : 'This fee wasn’t on your list when the trip was booked.';
    throw invalid({ [`fees.${refusedIndex}.id`]: message });
  }
  if (!lateDays && fees.length === 0) throw invalid({ fees: EMPTY_BILL_MESSAGE });
}

@Injectable()
@Dependencies(Database, BookingTransitions, PhotoLibrary, BillNotices, CLOCK)
export class BillSending {
  constructor(database, transitions, photos, notices, clock) {
    Object.assign(this, { database, transitions, photos, notices, clock });
  }

  /** Sending the same bill again succeeds, and changes nothing. */
  sendBill(bookingId, userId, input) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      if (role !== 'owner') throw forbidden('wrong_party', 'Only the host can send a bill.');
      const items = resolveItems(booking, input);
      const bills = await selectBills(tx, bookingId);
      const sent = findCurrentBill(bills);
      if (sent?.lateDays === items.lateDays && isDeepStrictEqual(sent.fees, items.fees)) return;

      const renter = await this.#lockRenter(tx, booking);
      const facts = { bills, isRenterDeleted: Boolean(renter.deletedAt) };
      const obstacle = findBillObstacle(booking, facts, this.clock.now());
      if (obstacle) throw conflict(obstacle.code, obstacle.message);
      assertBillable(booking, bills, items);
      await this.notices.publishEvent(
        tx,
        booking,
        await this.#createBill(tx, booking, items),
        'sent',
      );
    });
  }

  // A trip whose claim was decided early is no longer open, so its renter could be closing the account.
  async #lockRenter(tx, { renterId }) {
    const [renter] = await tx.select().from(users).where(eq(users.id, renterId)).for('share');
    return renter;
  }

  async #createBill(tx, booking, items) {
    const { id: bookingId, renterId, ownerId } = booking;
    const photoIds = items.fees.flatMap((fee) => fee.photoIds);
    await this.photos.attach(tx, photoIds, { ownerId, purpose: 'claim', field: 'fees' });
    const { lineItems, totalCents } = priceBill(booking.priceTerms, items);
    const createdAt = this.clock.now();
    const [bill] = await tx
      .insert(billTable)
      .values({
        ...{ bookingId, renterId, ownerId, lineItems, totalCents, createdAt },
        ...items,
        ...(await loadRecordedReturn(tx, booking)),
        billedCents: totalCents,
        respondBy: addHours(createdAt, BILL_RESPONSE_HOURS),
      })
      .returning();
    return bill;
  }
}
