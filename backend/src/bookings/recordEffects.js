import { Dependencies, Injectable } from '@nestjs/common';
import { reviewDeadline } from '@towfolk/domain/reviews';
import { claimDeadline } from '@towfolk/domain/trips';
import { sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Availability } from '../availability/availability.js';
import { users } from '../database/schema/accounts.js';
import { TripEffects } from './tripEffects.js';

export const NO_CAPTURE = { captureId: null, captureStartedAt: null };

/** What transitions do to a booking's deadlines, its dates and the two people's records. */
@Injectable()
@Dependencies(TripEffects, Availability, Accounts)
export class RecordEffects {
  constructor(effects, availability, accounts) {
    this.accounts = accounts;
    effects.register({
      recordAcceptance: (tx, booking, { at }) => ({
        ...NO_CAPTURE,
        captureFailed: false,
        acceptedAt: at,
      }),
      async abandonCapture(tx, booking) {
        if (booking.captureId) await availability.free(tx, booking.id);
        return NO_CAPTURE;
      },
      freeDates: (tx, booking) => availability.free(tx, booking.id),
      openClaimWindow: (tx, { returnRecordedAt }, { at }) => ({
        returnRecordedAt: returnRecordedAt ?? at,
        claimBy: claimDeadline(at),
      }),
      recordLoss: (tx, booking, { cause }) => ({ lossCause: cause }),
      clearLoss: () => ({ lossCause: null }),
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
