import { Dependencies, Injectable } from '@nestjs/common';
import { eq, or } from 'drizzle-orm';
import { Reservations } from '../availability/reservations.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { conflict, Refusal } from '../http/refusal.js';
import { ChargePurposes } from '../payments/chargePurposes.js';
import { Charges } from '../payments/charges.js';
import { loadAcceptObstacle } from './acceptObstacles.js';
import { BookingTransitions } from './bookingTransitions.js';
import { isOverlapping } from './overlapConditions.js';
import { InstantBookings } from './instantBookings.js';
import { NO_CAPTURE } from './recordEffects.js';
import { requireTransition } from './refusals.js';
import { RequestClosures } from './requestClosures.js';
import { BookingNotifier } from './bookingNotifier.js';

const CAPTURE_FAILED_MESSAGE =
  'The renter’s card couldn’t be charged, so the request isn’t accepted. We’ve told them.';

const buildCaptureFailedNotice = ({ names, trip, failureReason }) => ({
  kind: 'payment',
  renter: [
    'We couldn’t charge your card',
    `${trip}. ${names.owner} tried to accept. ${failureReason} Your request is still open: change its card, or check with your bank.`,
  ],
  owner: [
    `${names.renter}’s card couldn’t be charged`,
    `${trip}. The request isn’t accepted and your dates are still open. We’ve told the renter.`,
  ],
});

/** Reserves the dates, captures with no lock held, then makes the transition or frees the dates. */
@Injectable()
@Dependencies(
  Database,
  BookingTransitions,
  Reservations,
  Charges,
  ChargePurposes,
  BookingNotifier,
  RequestClosures,
  InstantBookings,
  CLOCK,
)
export class Acceptances {
  constructor(
    database,
    transitions,
    reservations,
    charges,
    purposes,
    bookingNotifier,
    closures,
    instantBookings,
    clock,
  ) {
    Object.assign(this, {
      database,
      transitions,
      reservations,
      charges,
      bookingNotifier,
      closures,
      instantBookings,
      clock,
    });
    purposes.registerHandlers('trip', {
      lockSubject: this.#lockWithOverlapping.bind(this),
      onCaptured: this.#completeAcceptance.bind(this),
      onCaptureFailed: (tx, _charge, { pending, request }, payment) =>
        pending
          ? instantBookings.abandonBooking(tx, pending)
          : this.#reopenRequest(tx, request, payment),
    });
  }

  async acceptRequest(id, userId) {
    const capture = await this.database.transaction(async (tx) => {
      await this.transitions.lockListingOf(tx, id);
      const { booking, role } = await this.transitions.lockAsParty(tx, id, userId);
      requireTransition(booking, 'accept', role, this.clock.now());
      // Accepting again resumes the capture that is already under way.
      return booking.captureId ? { id: booking.captureId } : this.startCapture(tx, booking);
    });
    const { status, result } = await this.charges.finishCapture(capture);
    if (status === 'failed') throw new Refusal(402, 'capture_failed', CAPTURE_FAILED_MESSAGE);
    if (result?.isRefunded) {
      throw conflict('wrong_state', 'This request ended before the renter’s bank answered.');
    }
  }

  /** For a locked request whose listing is locked too. Returns the capture to finish. */
  async startCapture(tx, request) {
    const now = this.clock.now();
    const obstacle = await loadAcceptObstacle(tx, request, now);
    if (obstacle && !obstacle.canRetry) throw conflict(obstacle.code, obstacle.message);
    await this.reservations.reserveTrip(tx, request);
    const deadline = request.respondBy;
    const capture = await this.charges.startCapture(tx, request.chargeId, { deadline });
    await this.transitions.updateBooking(tx, request, {
      captureId: capture.id,
      captureStartedAt: now,
    });
    return capture;
  }

  /** Locking expires a request that is past `respondBy`, which releases its charge. */
  async #lockWithOverlapping(tx, { bookingId, chargeId }) {
    const stay = await this.transitions.findAndLockListing(tx, bookingId);
    if (!stay) return this.instantBookings.lockWithOverlapping(tx, bookingId, chargeId);
    const lockedAt = this.clock.now();
    const locked = await this.transitions.lockAll(
      tx,
      or(eq(bookings.id, bookingId), isOverlapping(stay)),
    );
    return {
      request: locked.find(({ id }) => id === bookingId),
      overlappingBookings: locked.filter(({ id }) => id !== bookingId),
      lockedAt,
    };
  }

  async #completeAcceptance(tx, charge, subject) {
    const { overlappingBookings, lockedAt } = subject;
    const request =
      subject.request ?? (await this.instantBookings.createRequest(tx, charge, subject));
    const step = request.isInstant
      ? { actor: 'system', cause: 'instant_book', at: request.createdAt }
      : { actor: 'owner', at: request.captureStartedAt };
    await this.transitions.applyEvent(tx, request, 'accept', step);
    await this.closures.declineRequestsAndChanges(tx, overlappingBookings, 'dates_taken', lockedAt);
  }

  async #reopenRequest(tx, request, { failureReason }) {
    await this.reservations.releaseTrip(tx, request.id);
    const reopened = await this.transitions.updateBooking(tx, request, {
      ...NO_CAPTURE,
      captureFailed: true,
    });
    const { status } = await this.closures.endIfBlocked(tx, reopened, request.captureStartedAt);
    // One notice for each card, however often the owner tries.
    if (status === 'requested' && !request.captureFailed) {
      await this.bookingNotifier.notifyParties(tx, reopened, buildCaptureFailedNotice, {
        failureReason,
      });
    }
  }
}
