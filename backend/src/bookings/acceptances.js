import { Dependencies, Injectable } from '@nestjs/common';
import { Availability } from '../availability/availability.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { conflict, Refusal } from '../http/refusal.js';
import { Payments } from '../payments/payments.js';
import { loadAcceptObstacles } from './acceptObstacles.js';
import { BookingReader } from './bookingReader.js';
import { BookingTransitions } from './bookingTransitions.js';
import { competesWith } from './competesWith.js';
import { requireTransition } from './refusals.js';
import { RequestClosures } from './requestClosures.js';
import { TripNews } from './tripNews.js';
import { tripPayment } from './tripPayment.js';

const captureFailedNotice = ({ names, trip, failureReason }) => ({
  kind: 'payment',
  renter: [
    'We couldn’t charge your card',
    `${trip}. ${names.owner} tried to accept. ${failureReason} Check with your bank, or withdraw the request and ask again with another card.`,
  ],
  owner: [
    `${names.renter}’s card couldn’t be charged`,
    `${trip}. The request isn’t accepted and your dates are still open. We’ve told the renter.`,
  ],
});

/** Reserve the dates, capture with no lock held, then make the transition or free the dates. */
@Injectable()
@Dependencies(
  Database,
  BookingTransitions,
  BookingReader,
  Availability,
  Payments,
  TripNews,
  RequestClosures,
  CLOCK,
)
export class Acceptances {
  constructor(database, transitions, reader, availability, payments, news, closures, clock) {
    Object.assign(this, { database, transitions, reader, availability, payments });
    Object.assign(this, { news, closures, clock });
    payments.onSettled('capture', 'trip', (tx, capture) => this.#finish(tx, capture));
  }

  async accept(id, userId) {
    const captureId = await this.database.transaction((tx) => this.#reserve(tx, id, userId));
    const { status } = await this.payments.performById(captureId);
    if (status === 'failed') {
      const message =
        'The renter’s card couldn’t be charged, so the request isn’t accepted. We’ve told them.';
      throw new Refusal(402, 'capture_failed', message);
    }
    return (await this.reader.findAsParty(id, userId)).booking;
  }

  async #reserve(tx, id, userId) {
    await this.transitions.lockListingOf(tx, id);
    const { booking, role } = await this.transitions.lockAsParty(tx, id, userId);
    // Accepting again takes up the capture that is already under way.
    if (role === 'owner' && booking.status === 'requested' && booking.captureId)
      return booking.captureId;

    const acceptedAt = this.clock.now();
    requireTransition(booking, 'accept', role, acceptedAt);
    const obstacle = (await loadAcceptObstacles(tx, [booking], acceptedAt)).get(id);
    if (obstacle && !obstacle.canRetry) throw conflict(obstacle.code, obstacle.message);
    await this.availability.reserve(tx, booking);
    const capture = await this.payments.record(tx, {
      ...tripPayment(booking, 'capture'),
      details: { acceptedAt },
    });
    await this.transitions.update(tx, booking, { captureId: capture.id });
    return capture.id;
  }

  async #finish(tx, { bookingId, status, failureReason, details }) {
    const stay = await this.transitions.lockListingOf(tx, bookingId);
    const lockedAt = this.clock.now();
    const contenders = await this.transitions.lockAll(tx, competesWith(stay));
    const captureFailed = status === 'failed';
    const booking = await this.transitions.update(tx, stay, { captureId: null, captureFailed });

    if (captureFailed) {
      await this.availability.free(tx, bookingId);
      const request = await this.closures.endIfBlocked(tx, booking, new Date(details.acceptedAt));
      // Once is enough, however often the owner tries.
      if (request.status === 'requested' && !stay.captureFailed)
        await this.news.tell(tx, booking, captureFailedNotice, { failureReason });
      return;
    }
    await this.transitions.apply(tx, booking, 'accept', {
      actor: 'owner',
      at: new Date(details.acceptedAt),
    });
    for (const rival of contenders) {
      if (rival.id === bookingId || rival.status !== 'requested') continue;
      await this.closures.decline(tx, rival, 'dates_taken', lockedAt);
    }
  }
}
