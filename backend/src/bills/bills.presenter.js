import { Dependencies, Injectable } from '@nestjs/common';
import { priceBill } from '@towfolk/domain/bills';
import { sumForPayee } from '@towfolk/domain/pricing';
import { presentBillStanding } from '../bookings/bookingOptions.presenter.js';
import { PhotoLinks } from '../photos/photoLinks.js';

const presentReturn = (booking, { receivedAt, maxLateDays, recordedAt, recordedLateDays }) => ({
  dueAt: booking.dueAt,
  receivedAt,
  maxLateDays,
  recordedAt,
  recordedLateDays,
});

@Injectable()
@Dependencies(PhotoLinks)
export class BillsPresenter {
  constructor(photoLinks) {
    this.photoLinks = photoLinks;
  }

  /** What the owner would send with no changes: all late days, and no fees. */
  presentDraft(booking, recordedReturn) {
    const items = { lateDays: booking.lateDays, fees: [] };
    return {
      bookingId: booking.id,
      status: 'draft',
      actions: [],
      sendBy: booking.claimBy,
      ...items,
      ...priceBill(booking.priceTerms, items),
      ...presentReturn(booking, recordedReturn),
    };
  }

  /** `viewer` is renter, owner or staff. `balance` is the one that the bill became, if any. */
  presentBill(bill, booking, viewer, balance) {
    return {
      id: bill.id,
      bookingId: bill.bookingId,
      ...presentBillStanding({ bill, booking, balance }, viewer),
      lateDays: bill.lateDays,
      fees: bill.fees.map((fee) => ({ ...fee, photos: this.#signPhotos(fee.photoIds) })),
      billedCents: bill.billedCents,
      lineItems: bill.lineItems,
      payoutCents: sumForPayee(bill.lineItems, 'owner'),
      ...presentReturn(booking, bill),
      createdAt: bill.createdAt,
      reviewCause: bill.reviewCause,
      escalatedAt: bill.escalatedAt,
      dispute: bill.disputedAt && {
        reason: bill.disputeReason,
        photos: this.#signPhotos(bill.disputePhotoIds),
        at: bill.disputedAt,
      },
      decision: bill.decidedAt && { reason: bill.decisionReason, at: bill.decidedAt },
    };
  }

  #signPhotos(ids) {
    return ids.map((id) => this.photoLinks.signed(id));
  }
}
