import { Dependencies, Injectable } from '@nestjs/common';
import { priceBill, selectUpheldItems } from '@towfolk/domain/bills';
import { formatCount, formatMoney } from '@towfolk/domain/format';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { invalid } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { BillCollection } from './billCollection.js';
import { BillNotices } from './billNotices.js';
import { assertBillAction } from './billRefusals.js';
import { updateBill } from './billRows.js';

function assertWithinBill(bill, { lateDays, feeIds, loweredFees }) {
  if (lateDays > bill.lateDays) {
    throw invalid({ lateDays: `The host billed ${formatCount(bill.lateDays, 'late day')}.` });
  }
  if (!feeIds.every((feeId) => bill.fees.some(({ id }) => id === feeId))) {
    throw invalid({ feeIds: 'Choose among the fees that the host billed.' });
  }
  for (const { id, amountCents } of loweredFees) {
    if (!feeIds.includes(id))
      throw invalid({ loweredFees: 'Only a fee that stands can be lowered.' });
    const { name, priceCents } = bill.fees.find((fee) => fee.id === id);
    if (amountCents > priceCents) {
      throw invalid({ loweredFees: `The host billed ${formatMoney(priceCents)} for “${name}”.` });
    }
  }
}

@Injectable()
@Dependencies(Database, BillCollection, PhotoLibrary, BillNotices, CLOCK)
export class BillDisputes {
  constructor(database, collection, photos, notices, clock) {
    Object.assign(this, { database, collection, photos, notices, clock });
  }

  /** Sending the same dispute again succeeds, and changes nothing. */
  disputeBill(bookingId, userId, { reason, photoIds }) {
    return this.database.transaction(async (tx) => {
      const { booking, bill } = await this.collection.lockBillAsRenter(tx, bookingId, userId);
      if (bill.disputeReason === reason && bill.disputePhotoIds.join() === photoIds.join()) return;
      assertBillAction(bill, 'renter', 'dispute');
      await this.photos.attach(tx, photoIds, { ownerId: userId, purpose: 'claim' });
      const now = this.clock.now();
      await updateBill(tx, bill, {
        status: 'in_review',
        reviewCause: 'disputed',
        disputeReason: reason,
        disputePhotoIds: photoIds,
        disputedAt: now,
        escalatedAt: bill.escalatedAt ?? now,
      });
      await this.notices.publishEvent(tx, booking, bill, 'disputed');
    });
  }

  /** An agent upholds all, some or none of a bill, and what stands is collected. Returns the bill. */
  async decideBill(tx, bookingId, decision) {
    const { booking, bill } = await this.collection.lockBill(tx, bookingId);
    assertBillAction(bill, 'staff', 'decide');
    assertWithinBill(bill, decision);
    const upheldItems = selectUpheldItems(bill, decision);
    const { lineItems, totalCents } = priceBill(booking.priceTerms, upheldItems);
    const decided = await updateBill(tx, bill, {
      upheldItems,
      lineItems,
      totalCents,
      decisionReason: decision.reason,
      decidedAt: this.clock.now(),
    });
    await this.notices.publishEvent(tx, booking, decided, 'decided');
    return totalCents
      ? this.collection.chargeTripCard(tx, booking, decided)
      : updateBill(tx, decided, { status: 'dismissed' });
  }
}
