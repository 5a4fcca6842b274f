import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoment } from '@towfolk/domain/format';
import { canReview, REVIEW_DAYS } from '@towfolk/domain/reviews';
import { otherParty, partyId } from '@towfolk/domain/trips';
import { and, eq } from 'drizzle-orm';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { reviews } from '../database/schema/reviews.js';
import { conflict } from '../http/refusal.js';
import { ReviewPublishing } from './reviewPublishing.js';

const yourTurnNotice = ({ booking, names, trip, role }) => ({
  kind: 'review',
  [otherParty(role)]: [
    `${names[role]} reviewed your trip`,
    `${trip}. Write yours by ${formatMoment(booking.reviewBy, booking.timeZone)}, and both are published.`,
  ],
});

function assertCanReview(booking, role, now) {
  if (booking.status !== 'completed') {
    throw conflict('trip_not_completed', 'You can review a trip once it’s completed.');
  }
  if (role === 'renter' && booking.keptByRenter) {
    throw conflict('reviews_closed', 'You can’t review a trip whose trailer you didn’t return.');
  }
  if (!canReview(booking, role, now)) {
    throw conflict(
      'reviews_closed',
      `Reviews close ${REVIEW_DAYS} days after a trip is completed.`,
    );
  }
}

@Injectable()
@Dependencies(Database, BookingTransitions, ReviewPublishing, BookingNotifier, CLOCK)
export class ReviewWriting {
  constructor(database, transitions, publishing, bookingNotifier, clock) {
    Object.assign(this, { database, transitions, publishing, bookingNotifier, clock });
  }

  /** Returns the review's row. Sending the very same review again gives the first one. */
  submit(authorId, { bookingId, stars, text }) {
    return this.database.transaction(async (tx) => {
      await this.transitions.lockListingOf(tx, bookingId);
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, authorId);
      const [earlier] = await tx
        .select()
        .from(reviews)
        .where(and(eq(reviews.bookingId, bookingId), eq(reviews.authorId, authorId)));
      if (!earlier) return this.#add(tx, booking, role, { bookingId, authorId, stars, text });
      if (earlier.stars === stars && earlier.text === text) return earlier;
      throw conflict('already_reviewed', 'You’ve already reviewed this trip.');
    });
  }

  async #add(tx, unreviewed, role, written) {
    const createdAt = this.clock.now();
    assertCanReview(unreviewed, role, createdAt);
    const booking = await this.transitions.updateBooking(tx, unreviewed, {
      [`${role}Reviewed`]: true,
    });
    const subjectId = partyId(booking, otherParty(role));
    const listingId = role === 'renter' ? booking.listingId : null;
    const [review] = await tx
      .insert(reviews)
      .values({ ...written, subjectId, listingId, createdAt })
      .returning();

    const published = booking.ownerReviewed && (booking.renterReviewed || booking.keptByRenter);
    if (published) await this.publishing.publish(tx, booking);
    else await this.bookingNotifier.notifyParties(tx, booking, yourTurnNotice, { role });
    return { ...review, published };
  }
}
