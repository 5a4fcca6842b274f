import { Dependencies, Injectable } from '@nestjs/common';
import { claimStatus } from '@towfolk/domain/claims';
import { CLOCK } from '../config/parts.js';
import { PhotoLinks } from '../photos/photoLinks.js';

const presentDecision = (claim, booking, balance) => ({
  damageCents: claim.damageCents,
  coveredCents: claim.coveredCents,
  balanceCents: balance?.amountCents ?? 0,
  loweredCents: balance?.loweredCents ?? 0,
  waivedCents: balance?.waivedCents ?? 0,
  keptByRenter: booking.keptByRenter,
  balanceDueCents: balance?.status === 'due' ? balance.amountCents : 0,
  refundCents: claim.refundCents,
  reason: claim.decisionReason,
  at: claim.decidedAt,
});

@Injectable()
@Dependencies(PhotoLinks, CLOCK)
export class ClaimsPresenter {
  constructor(photoLinks, clock) {
    Object.assign(this, { photoLinks, clock });
  }

  /** `viewer` is renter, owner or staff. `balance` is the one that its decision opened, if any. */
  claim(claim, booking, viewer, balance) {
    const status = claimStatus(claim, this.clock.now());
    return {
      id: claim.id,
      bookingId: claim.bookingId,
      status,
      actions: [
        viewer === claim.respondent && !claim.answeredAt && !claim.decidedAt && 'answer',
        viewer === 'staff' && status === 'in_review' && 'decide',
      ].filter(Boolean),
      reporter: claim.reporter,
      amountCents: claim.amountCents,
      text: claim.text,
      photos: this.#photos(claim.photoIds),
      createdAt: claim.createdAt,
      respondent: claim.respondent,
      answerBy: claim.answerBy,
      answer: claim.answeredAt && {
        text: claim.answerText,
        amountCents: claim.answerAmountCents,
        photos: this.#photos(claim.answerPhotoIds),
        at: claim.answeredAt,
      },
      decision: claim.decidedAt && presentDecision(claim, booking, balance),
    };
  }

  #photos(ids) {
    return ids.map((id) => this.photoLinks.signed(id));
  }
}
