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
      photos: row.photos.map(({ id, side, by }) => ({ ...this.photoLinks.signed(id), side, by })),
      checklist: row.checklist,
      notes: joinNotes(row),
      renterNotes: row.renterNotes,
      ownerNotes: row.ownerNotes,
      renterConfirmedAt: row.renterConfirmedAt,
      ownerConfirmedAt: row.ownerConfirmedAt,
      staffConfirmedFor: row.staffConfirmedFor,
      createdAt: row.createdAt,
      updatedAt: row.updatedAt,
    };
  }
}
