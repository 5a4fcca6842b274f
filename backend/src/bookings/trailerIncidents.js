import { Dependencies, Injectable } from '@nestjs/common';
import { isPickupUnderWay, isWriteOff } from '@towfolk/domain/trips';
import { and, eq, inArray } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';
import { Listings } from '../listings/listings.js';
import { BookingTransitions } from './bookingTransitions.js';
import { RequestClosures } from './requestClosures.js';
import { TRAILER_NOTICES } from './trailerNotices.js';
import { TripEffects } from './tripEffects.js';
import { BookingNotifier } from './bookingNotifier.js';

/** What a trailer's loss or takedown does to its other trips. Callers lock the listing first. */
@Injectable()
@Dependencies(TripEffects, BookingTransitions, RequestClosures, Listings, BookingNotifier)
export class TrailerIncidents {
  constructor(effects, transitions, closures, listings, bookingNotifier) {
    Object.assign(this, { transitions, closures, listings, bookingNotifier });
    effects.register({
      pauseListing: (tx, { listingId }) => this.#pauseListing(tx, listingId),
      cancelTripsOfLostTrailer: (tx, booking) => this.#writeOff(tx, booking),
    });
  }

  /** Ends the listing's requests. Renters who have paid are told why, and may cancel for free. */
  async announceTakedown(tx, listingId, takedownReason) {
    await this.closures.declineAllFor(tx, listingId, 'listing_unavailable');
    for (const trip of await this.#lockTrips(tx, listingId, ['accepted', 'active'])) {
      const changes = { takedownReason, lateFeeWaived: true };
      const booking = await this.transitions.updateBooking(tx, trip, changes);
      await this.bookingNotifier.notifyParties(tx, booking, TRAILER_NOTICES.takenDown);
    }
  }

  async announceRestoration(tx, listingId) {
    for (const trip of await this.#lockTrips(tx, listingId, ['accepted', 'active', 'disputed'])) {
      if (!trip.takedownReason) continue;
      const booking = await this.transitions.updateBooking(tx, trip, { takedownReason: null });
      if (trip.status !== 'disputed')
        await this.bookingNotifier.notifyParties(tx, booking, TRAILER_NOTICES.restored);
    }
  }

  async #pauseListing(tx, listingId) {
    await this.listings.update(tx, listingId, { status: 'paused' });
    await this.closures.declineAllFor(tx, listingId, 'listing_unavailable');
  }

  async #writeOff(tx, { listingId, lossCause }) {
    if (!isWriteOff({ lossCause })) return;
    // A dispute that version 1 opened didn't pause it.
    await this.#pauseListing(tx, listingId);
    for (const trip of await this.#lockTrips(tx, listingId, ['accepted'])) {
      if (isPickupUnderWay(trip)) continue;
      await this.transitions.applyEvent(tx, trip, 'cancel', {
        actor: 'system',
        cause: 'trailer_lost',
      });
    }
  }

  #lockTrips(tx, listingId, statuses) {
    const condition = and(eq(bookings.listingId, listingId), inArray(bookings.status, statuses));
    return this.transitions.lockAll(tx, condition);
  }
}
