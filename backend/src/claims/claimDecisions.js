import { Dependencies, Injectable } from '@nestjs/common';
import { claimStatus, splitDamage } from '@towfolk/domain/claims';
import { formatDuration } from '@towfolk/domain/format';
import { Balances } from '../balances/balances.js';
import { BookingAccounting } from '../bookings/bookingAccounting.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { Cancellations } from '../bookings/cancellations.js';
import { CLOCK } from '../config/parts.js';
import { conflict, invalid } from '../http/refusal.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { findUndecidedClaim, updateClaim } from './claimRows.js';

const REFUND_REASON = 'It’s part of the decision on the damage claim.';

@Injectable()
@Dependencies(BookingTransitions, Cancellations, BookingAccounting, Balances, Realtime, CLOCK)
export class ClaimDecisions {
  constructor(transitions, cancellations, accounting, balances, realtime, clock) {
    Object.assign(this, { transitions, cancellations, accounting, balances, realtime, clock });
  }

  /** An agent's decision moves the money and completes the trip. Returns the claim's row. */
  async decide(tx, bookingId, { damageCents, refundCents = 0, keptByRenter = false, reason }) {
    await this.transitions.lockListingOf(tx, bookingId);
    const disputed = await this.transitions.lockBooking(tx, bookingId);
    const claim = await findUndecidedClaim(tx, bookingId);
    const decidedAt = this.clock.now();
    if (claimStatus(claim, decidedAt) === 'awaiting_answer') {
      const timeLeft = formatDuration(claim.answerBy - decidedAt);
      throw conflict('awaiting_answer', `The other side still has ${timeLeft} to answer.`);
    }

    if (keptByRenter && disputed.lossCause !== 'never_returned') {
      throw invalid({ keptByRenter: 'This finding is only for a trailer that never came back.' });
    }

    const { coveredCents, balanceCents, balanceLines } = splitDamage(
      { damageCents, keptByRenter },
      disputed.priceTerms,
    );
    if (balanceCents) {
      const entry = { source: 'claim', sourceId: claim.id, lineItems: balanceLines };
      await this.balances.openBalance(tx, disputed, entry);
    }
    const billed = await this.transitions.updateBooking(tx, disputed, { keptByRenter });
    const booking = await this.transitions.applyEvent(tx, billed, 'resolve', {
      actor: 'staff',
      at: decidedAt,
    });
    if (refundCents) {
      await this.cancellations.refundAsStaff(tx, bookingId, {
        amountCents: refundCents,
        reason: REFUND_REASON,
        field: 'refundCents',
      });
    }
    if (coveredCents) {
      const award = { claimId: claim.id, amountCents: coveredCents };
      await this.accounting.recordCoverageAward(tx, booking, award);
    }
    this.realtime.changed(tx, [STAFF], ['staff']);
    return updateClaim(tx, claim, {
      damageCents,
      coveredCents,
      balanceCents,
      refundCents,
      decisionReason: reason,
      decidedAt,
    });
  }
}
