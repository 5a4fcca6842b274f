import { Dependencies, Injectable } from '@nestjs/common';
import { reviewDeadline } from '@towfolk/domain/reviews';
import { buildCollectionFailure, claimDeadline, countBillableDays } from '@towfolk/domain/trips';
import { sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Reservations } from '../availability/reservations.js';
import { users } from '../database/schema/accounts.js';
import { TripEffects } from './tripEffects.js';

export const NO_CAPTURE = { captureId: null, captureStartedAt: null };

/** What transitions do to a booking's deadlines, its dates and the two people's records. */
@Injectable()
@Dependencies(TripEffects, Reservations, Accounts)
export class RecordEffects {
  constructor(effects, reservations, accounts) {
    this.accounts = accounts;
    effects.register({
      recordAcceptance: (tx, booking, { at }) => ({
        ...NO_CAPTURE,
        captureFailed: false,
        acceptedAt: at,
      }),
      reviseCalendarEvent: (tx, booking) => ({ calendarSequence: booking.calendarSequence + 1 }),
      queueReplyCount: (tx, booking, { at }) => ({ replyUncountedSince: at }),
      async abandonCapture(tx, booking) {
        if (booking.captureId) await reservations.releaseTrip(tx, booking.id);
        return NO_CAPTURE;
      },
      freeDates: (tx, booking) => reservations.releaseTrip(tx, booking.id),
      openClaimWindow: (tx, { returnRecordedAt }, { at }) => ({
        returnRecordedAt: returnRecordedAt ?? at,
        claimBy: claimDeadline(at),
      }),
      // A return that only an agent recorded has no time to count from.
      countLateDays: (tx, booking) => ({
        lateDays: booking.returnRecordedAt
          ? countBillableDays(booking, booking.returnRecordedAt)
          : 0,
      }),
      revertReturn: () => ({
        ...{ returnRecordedAt: null, returnConfirmedForOwner: false, claimBy: null, lateDays: 0 },
        // The owner's ticket takes the place of the one that an unconfirmed return opens.
        stuckIn: 'active',
      }),
      recordLoss: (tx, booking, { cause, at }) => ({
        lossCause: cause,
        ...buildCollectionFailure(booking, at),
      }),
      // Silence confirms nothing during a dispute, so its deadline is worked out again.
      clearLoss: (tx, { selfService }, { at }) => ({
        lossCause: null,
        autoConfirmAt: selfService ? at : null,
      }),
      openReviews: (tx, booking, { at }) => ({ completedAt: at, reviewBy: reviewDeadline(at) }),
      countTrip: (tx, booking) => this.#countTrip(tx, booking),
    });
  }

  async #countTrip(tx, { renterId, ownerId, keptByRenter }) {
    // In order of id, since two people can also rent from each other.
    for (const userId of keptByRenter ? [ownerId] : [renterId, ownerId].sort()) {
      await this.accounts.update(tx, userId, { tripCount: sql`${users.tripCount} + 1` });
    }
  }
}
