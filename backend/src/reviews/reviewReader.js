import { Dependencies, Injectable } from '@nestjs/common';
import { hasReviewed, ratingOf } from '@towfolk/domain/reviews';
import { otherParty } from '@towfolk/domain/trips';
import { and, eq, inArray, or } from 'drizzle-orm';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { BookingReader } from '../bookings/bookingReader.js';
import { Database } from '../database/database.js';
import { fetchPage } from '../database/paging.js';
import { users } from '../database/schema/accounts.js';
import { listings } from '../database/schema/listings.js';
import { reviews } from '../database/schema/reviews.js';
import { notFound } from '../http/refusal.js';
import { countStars } from './countStars.js';
import { ReviewsPresenter } from './reviews.presenter.js';

@Injectable()
@Dependencies(Database, BookingReader, ReviewsPresenter, AccountsPresenter)
export class ReviewReader {
  constructor(database, bookings, presenter, people) {
    Object.assign(this, { db: database.db, bookings, presenter, people });
  }

  async listListingReviews(listingId, query) {
    const isPublished = inArray(listings.status, ['active', 'paused']);
    const listingCount = await this.db.$count(
      listings,
      and(eq(listings.id, listingId), isPublished),
    );
    if (listingCount === 0) throw notFound('trailer');
    return this.#pagePublished(eq(reviews.listingId, listingId), query);
  }

  async ofPerson(personId, query) {
    const [user] = await this.db.select().from(users).where(eq(users.id, personId));
    if (!user || user.deletedAt) throw notFound('person');
    const page = await this.#pagePublished(eq(reviews.subjectId, personId), query);
    return { ...page, person: this.people.person(user) };
  }

  /** Until publication, a party learns only whether the other has written. */
  async ofTrip(bookingId, userId) {
    const { booking, role } = await this.bookings.findAsParty(bookingId, userId);
    const readable = or(eq(reviews.authorId, userId), reviews.published);
    const rows = await this.#withAuthors().where(and(eq(reviews.bookingId, bookingId), readable));
    const shown = rows.map((row) => this.presenter.forParty(row));
    return {
      mine: shown.find(({ authorId }) => authorId === userId) ?? null,
      theirs: shown.find(({ subjectId }) => subjectId === userId) ?? null,
      theirsWritten: hasReviewed(booking, otherParty(role)),
    };
  }

  /** Newest first. The first page also carries the rating and its spread. */
  async #pagePublished(condition, query) {
    const [page, starCounts] = await Promise.all([
      fetchPage(this.#withAuthors(), query, {
        where: and(condition, reviews.published),
        by: [reviews.createdAt, reviews.id],
        keyOf: ({ review }) => [review.createdAt, review.id],
        present: (row) => this.presenter.review(row),
      }),
      query.cursor ? null : countStars(this.db, condition),
    ]);
    return { ...page, summary: starCounts && { ...ratingOf(starCounts), starCounts } };
  }

  #withAuthors() {
    return this.db
      .select({ review: reviews, author: users })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.authorId));
  }
}
