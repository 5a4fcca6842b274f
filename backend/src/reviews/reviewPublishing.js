import { Dependencies, Injectable } from '@nestjs/common';
import { hasReviewed, ratingOf } from '@towfolk/domain/reviews';
import { eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { Deadlines } from '../clock/deadlines.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { reviews } from '../database/schema/reviews.js';
import { Listings } from '../listings/listings.js';
import { countStars } from './reviewQueries.js';

function publishedNotice({ booking, names, trip }) {
  const from = (author) =>
    hasReviewed(booking, author) && [
      `${names[author]}’s review is published`,
      `${trip}. You can read it on your trip.`,
    ];
  return { kind: 'review', renter: from('owner'), owner: from('renter') };
}

/** Publishes a trip's reviews together, and only then counts them in ratings. */
@Injectable()
@Dependencies(Database, BookingTransitions, Accounts, Listings, BookingNotifier, Deadlines)
export class ReviewPublishing {
  constructor(database, transitions, accounts, listings, bookingNotifier, deadlines) {
    Object.assign(this, { database, transitions, accounts, listings, bookingNotifier });
    deadlines.register('reviews', {
      table: bookings,
      dueAt: bookings.reviewBy,
      settle: (tx, { id }) => this.#publishIfWaiting(tx, id),
    });
  }

  /** Call with the listing and the booking locked. */
  async publish(tx, booking) {
    await this.transitions.updateBooking(tx, booking, { reviewBy: null });
    const published = await tx
      .update(reviews)
      .set({ published: true })
      .where(eq(reviews.bookingId, booking.id))
      .returning();

    if (booking.renterReviewed) {
      const rating = ratingOf(await countStars(tx, { listingId: booking.listingId }));
      await this.listings.updateRating(tx, booking.listingId, rating);
    }
    // In order of id, since two people can also rent from each other.
    for (const subjectId of published.map((review) => review.subjectId).sort()) {
      if ((await this.accounts.lock(tx, subjectId)).deletedAt) continue;
      await this.accounts.update(tx, subjectId, ratingOf(await countStars(tx, { subjectId })));
    }
    await this.bookingNotifier.notifyParties(tx, booking, publishedNotice);
  }

  async #publishIfWaiting(tx, bookingId) {
    await this.transitions.lockListingOf(tx, bookingId);
    const booking = await this.transitions.lockBooking(tx, bookingId);
    if (booking.reviewBy) await this.publish(tx, booking);
  }
}
