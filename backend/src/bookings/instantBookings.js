import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Availability } from '../availability/availability.js';
import { Reservations } from '../availability/reservations.js';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { pendingBookings } from '../database/schema/pendingBookings.js';
import { Refusal } from '../http/refusal.js';
import { Charges } from '../payments/charges.js';
import { BookingCreator } from './bookingCreator.js';
import { BookingTransitions } from './bookingTransitions.js';
import { isOverlapping } from './overlapConditions.js';
import { RequestChecks } from './requestChecks.js';

const reviveTerms = (terms) => ({
  ...terms,
  startsAt: new Date(terms.startsAt),
  dueAt: new Date(terms.dueAt),
});

/**
 * An instant booking reserves its time and is captured before its row exists, so that a failed
 * capture leaves no trip. Acceptances passes on the capture's outcome.
 */
@Injectable()
@Dependencies(
  Availability,
  Reservations,
  Charges,
  RequestChecks,
  BookingCreator,
  BookingTransitions,
  Deadlines,
  CLOCK,
)
export class InstantBookings {
  constructor(availability, reservations, charges, checks, creator, transitions, deadlines, clock) {
    Object.assign(this, {
      availability,
      reservations,
      charges,
      checks,
      creator,
      transitions,
      clock,
    });
    deadlines.register('instant bookings with an unanswered capture', {
      table: pendingBookings,
      dueAt: pendingBookings.respondBy,
      settle: async (tx, { id, chargeId }) => {
        const pending = await this.#takePending(tx, id, chargeId);
        if (pending) await this.abandonBooking(tx, pending);
      },
    });
  }

  /** `terms` are a request and its quote, checked under the listing's lock. Returns the capture. */
  async startCapture(tx, charge, terms) {
    const { id, respondBy } = terms;
    await this.reservations.reserveTrip(tx, terms);
    await tx
      .insert(pendingBookings)
      .values({ id, renterId: charge.userId, chargeId: charge.id, terms, respondBy });
    return this.charges.startCapture(tx, charge.id, { deadline: respondBy });
  }

  /** Returns `{ pending, listing, overlappingBookings, lockedAt }`, or releases the charge if the trip can't go ahead. */
  async lockWithOverlapping(tx, bookingId, chargeId) {
    const pending = await this.#takePending(tx, bookingId, chargeId);
    if (!pending) return null;
    const lockedAt = this.clock.now();
    const overlappingBookings = await this.transitions.lockAll(tx, isOverlapping(pending.terms));
    const listing = lockedAt < pending.respondBy && (await this.#findBookableListing(tx, pending));
    if (!listing) {
      await this.abandonBooking(tx, pending);
      return null;
    }
    return { pending, listing, overlappingBookings, lockedAt };
  }

  createRequest(tx, charge, { pending, listing }) {
    return this.creator.createBooking(tx, charge, listing, reviveTerms(pending.terms));
  }

  async abandonBooking(tx, { id, chargeId }) {
    await this.reservations.releaseTrip(tx, id);
    await this.charges.releaseHold(tx, chargeId);
  }

  /** Deleting the row makes the caller the only one to settle it. */
  async #takePending(tx, id, chargeId) {
    const isAttempt = and(eq(pendingBookings.id, id), eq(pendingBookings.chargeId, chargeId));
    const [found] = await tx.select().from(pendingBookings).where(isAttempt);
    if (!found) return null;
    await this.availability.lockListing(tx, found.terms.listingId);
    const [pending] = await tx.delete(pendingBookings).where(isAttempt).returning();
    return pending;
  }

  // A deletion, suspension or block during the capture found no booking to end.
  async #findBookableListing(tx, { renterId, terms }) {
    try {
      // The sale locks the owner exclusively, and two upgrades of a shared lock would deadlock.
      const listing = await this.checks.lockListingAndParties(tx, renterId, terms, 'no key update');
      await this.checks.checkPeople(tx, renterId, listing.ownerId, terms);
      return listing;
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }
}
