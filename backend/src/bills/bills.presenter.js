import { Dependencies, Injectable } from '@nestjs/common';
import { listBillableFees, priceBill } from '@towfolk/domain/bills';
import { sumForPayee } from '@towfolk/domain/pricing';
import { presentBillStanding } from '../bookings/bookingOptions.presenter.js';
import { PhotoLinks } from '../photos/photoLinks.js';

const presentReturn = (source) => ({
  dueAt: source.dueAt,
  collectionFailedAt: source.collectionFailedAt,
  earlierLateDays: source.earlierLateDays,
  receivedAt: source.receivedAt,
  maxLateDays: source.maxLateDays,
  recordedAt: source.recordedAt,
  recordedLateDays: source.recordedLateDays,
});

const getUpheldCents = ({ upheldItems }, fee) =>
  upheldItems && (upheldItems.fees.find(({ id }) => id === fee.id)?.priceCents ?? 0);

/** A `record` is `{ booking, bills, balances }`, and a `viewer` is renter, owner or staff. */
@Injectable()
@Dependencies(PhotoLinks)
export class BillsPresenter {
  constructor(photoLinks) {
    this.photoLinks = photoLinks;
  }

  /** What the owner would send with no changes: all late days, and no fees. */
  presentDraft(record, recordedReturn) {
    const { booking, bills } = record;
    const items = { lateDays: booking.lateDays, fees: [] };
    return {
      bookingId: booking.id,
      status: 'draft',
      actions: [],
      sendBy: booking.claimBy,
      ...items,
      ...priceBill(booking.priceTerms, items),
      ...presentReturn(recordedReturn),
      billableFees: listBillableFees(booking, bills),
      earlierBills: bills.map((bill) => this.presentBill(bill, record, 'owner')),
    };
  }

  presentLatestBill(record, viewer) {
    const bills = record.bills.map((bill) => this.presentBill(bill, record, viewer));
    return { ...bills.at(-1), earlierBills: bills.slice(0, -1) };
  }

  presentBill(bill, record, viewer) {
    return {
      id: bill.id,
      bookingId: bill.bookingId,
      ...presentBillStanding(bill, record, viewer),
      lateDays: bill.lateDays,
      fees: bill.fees.map((fee) => ({
        ...fee,
        photos: this.#signPhotos(fee.photoIds),
        upheldCents: getUpheldCents(bill, fee),
      })),
      billedCents: bill.billedCents,
      lineItems: bill.lineItems,
      payoutCents: sumForPayee(bill.lineItems, 'owner'),
      ...presentReturn(bill),
      createdAt: bill.createdAt,
      returnDeniedAt: bill.returnDeniedAt,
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
