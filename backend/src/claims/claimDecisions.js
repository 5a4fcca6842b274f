import { Dependencies, Injectable } from '@nestjs/common';
import { claimStatus, splitDamage } from '@towfolk/domain/claims';
import { formatDuration } from '@towfolk/domain/format';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { Cancellations } from '../bookings/cancellations.js';
import { CLOCK } from '../config/parts.js';
import { conflict } from '../http/refusal.js';
import { Payouts } from '../payouts/payouts.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { findUndecidedClaim, updateClaim } from './claimRows.js';

const REFUND_REASON = 'It’s part of the decision on the damage claim.';

@Injectable()
@Dependencies(BookingTransitions, Cancellations, Payouts, Realtime, CLOCK)
export class ClaimDecisions {
  constructor(transitions, cancellations, payouts, realtime, clock) {
    Object.assign(this, { transitions, cancellations, payouts, realtime, clock });
  }

  /** An agent's decision moves the money and completes the trip. Returns the claim's row. */
  async decide(tx, bookingId, { damageCents, refundCents = 0, reason }) {
    await this.transitions.lockListingOf(tx, bookingId);
    const disputed = await this.transitions.lock(tx, bookingId);
    const claim = await findUndecidedClaim(tx, bookingId);
    const decidedAt = this.clock.now();
    if (claimStatus(claim, decidedAt) === 'awaiting_answer') {
      const timeLeft = formatDuration(claim.answerBy - decidedAt);
      throw conflict('awaiting_answer', `The other side still has ${timeLeft} to answer.`);
    }

    const { coveredCents, balanceCents } = splitDamage(damageCents, disputed.coverageTier);
    const billed = await this.transitions.update(tx, disputed, { balanceDueCents: balanceCents });
    const booking = await this.transitions.apply(tx, billed, 'resolve', {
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
      await this.payouts.owe(tx, booking, {
        kind: 'coverage',
        amountCents: coveredCents,
        releaseAt: decidedAt,
      });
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
