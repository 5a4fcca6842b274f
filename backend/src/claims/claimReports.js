import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { ANSWER_HOURS } from '@towfolk/domain/claims';
import { addHours } from '@towfolk/domain/dates';
import { otherParty } from '@towfolk/domain/trips';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { claims } from '../database/schema/claims.js';
import { conflict, forbidden } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { findClaim, findUndecidedClaim, updateClaim } from './claimRows.js';

const answerNotice = ({ names, trip, role }) => ({
  kind: 'claim',
  [otherParty(role)]: [
    `${names[role]} answered the claim`,
    `${trip}. Support will now look at both sides and decide.`,
  ],
});

/** True for a retry whose first reply was lost. */
const alreadyHolds = (claim, columns) => isDeepStrictEqual(claim, { ...claim, ...columns });

/** Opens a trip's one claim, and takes the other side's answer. */
@Injectable()
@Dependencies(Database, BookingTransitions, PhotoLibrary, BookingNotifier, Realtime, CLOCK)
export class ClaimReports {
  constructor(database, transitions, photos, bookingNotifier, realtime, clock) {
    Object.assign(this, { database, transitions, photos, bookingNotifier, realtime, clock });
  }

  report(bookingId, userId, report) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      const columns = { ...report, reporter: role, respondent: otherParty(role) };
      if (alreadyHolds(await findClaim(tx, bookingId), columns)) return;
      await this.#open(tx, booking, 'claim', columns);
      await this.photos.attach(tx, report.photoIds, { ownerId: userId, purpose: 'claim' });
    });
  }

  /** For a trailer that never came back, or was wrecked or stolen. `cause` is one of LOSS_CAUSES. */
  async openAsStaff(tx, bookingId, { reason, cause = 'never_returned' }) {
    await this.transitions.lockListingOf(tx, bookingId);
    const booking = await this.transitions.lockBooking(tx, bookingId);
    const event = cause === 'never_returned' ? 'escalate' : 'reportLoss';
    const columns = { text: reason, reporter: 'staff', respondent: 'renter' };
    return this.#open(tx, booking, event, columns, { cause, reason });
  }

  /** The trailer turned up, so the trip is active again. */
  async withdrawAsStaff(tx, bookingId, { reason }) {
    const booking = await this.transitions.lockBooking(tx, bookingId);
    await this.transitions.applyEvent(tx, booking, 'withdrawDispute', { actor: 'staff', reason });
    await updateClaim(tx, await findClaim(tx, bookingId), { withdrawnAt: this.clock.now() });
    this.realtime.changed(tx, [STAFF], ['staff']);
  }

  answer(bookingId, userId, { text, photoIds, amountCents = null }) {
    return this.database.transaction(async (tx) => {
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      const claim = await findUndecidedClaim(tx, bookingId);
      const columns = {
        answerText: text,
        answerPhotoIds: photoIds,
        answerAmountCents: amountCents,
      };
      if (role !== claim.respondent)
        throw forbidden('wrong_party', 'Only the other side can answer this claim.');
      if (alreadyHolds(claim, columns)) return;
      if (claim.answeredAt) {
        throw conflict(
          'claim_answered',
          'You’ve already answered. Contact support to add something.',
        );
      }
      await this.photos.attach(tx, photoIds, { ownerId: userId, purpose: 'claim' });
      await updateClaim(tx, claim, { ...columns, answeredAt: this.clock.now() });
      await this.bookingNotifier.notifyParties(tx, booking, answerNotice, { role });
      this.bookingNotifier.emitChanged(tx, booking);
      this.realtime.changed(tx, [STAFF], ['staff']);
    });
  }

  async #open(tx, booking, event, columns, step) {
    const { id: bookingId, ownerId, renterId } = booking;
    await this.transitions.applyEvent(tx, booking, event, { ...step, actor: columns.reporter });
    const createdAt = this.clock.now();
    const answerBy = addHours(createdAt, ANSWER_HOURS);
    const [claim] = await tx
      .insert(claims)
      .values({ ...columns, bookingId, ownerId, renterId, createdAt, answerBy })
      .returning();
    this.realtime.changed(tx, [STAFF], ['staff']);
    return claim;
  }
}
