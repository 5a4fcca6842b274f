import { Dependencies, Injectable } from '@nestjs/common';
import { joinNotes } from '@towfolk/domain/inspections';
import { PhotoLinks } from '../photos/photoLinks.js';

@Injectable()
@Dependencies(PhotoLinks)
export class InspectionsPresenter {
  constructor(photoLinks) {
    this.photoLinks = photoLinks;
  }

  /** Only for the trip's two people and staff: the photo links are signed. */
  inspection(row) {
    return {
      id: row.id,
      bookingId: row.bookingId,
      kind: row.kind,
      revision: row.revision,
      photoIds: row.photos.map(({ id }) => id),
      photos: this.#presentPhotos(row.photos),
      checklist: row.checklist,
      markedBy: row.markedBy,
      notes: joinNotes(row),
      renterNotes: row.renterNotes,
      ownerNotes: row.ownerNotes,
      revisions: row.revisions,
      addenda: row.addenda.map((addendum) => ({
        ...addendum,
        photos: this.#presentPhotos(addendum.photos),
      })),
      renterConfirmedAt: row.renterConfirmedAt,
      ownerConfirmedAt: row.ownerConfirmedAt,
      staffConfirmedFor: row.staffConfirmedFor,
      staffReason: row.staffReason,
      autoConfirmed: row.autoConfirmed,
      setAsideAt: row.setAsideAt,
      recordedAt: row.recordedAt,
      createdAt: row.createdAt,
      updatedAt: row.updatedAt,
    };
  }

  #presentPhotos(photos) {
    return photos.map(({ id, side, by, source = null }) => ({
      ...this.photoLinks.signed(id),
      side,
      by,
      source,
    }));
  }
}
