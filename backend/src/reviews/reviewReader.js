import { Dependencies, Injectable } from '@nestjs/common';
import { hasReviewed, ratingOf, STARS } from '@towfolk/domain/reviews';
import { otherParty } from '@towfolk/domain/trips';
import { and, eq, or, sql } from 'drizzle-orm';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { BookingReader } from '../bookings/bookingReader.js';
import { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import { listings } from '../database/schema/listings.js';
import { reviews } from '../database/schema/reviews.js';
import { notFound } from '../http/refusal.js';
import { countStars, fetchPublishedPage, selectWithAuthors } from './reviewQueries.js';
import { ReviewsPresenter } from './reviews.presenter.js';

const queryPublishedListing = definePreparedQuery(
  (db, { listingId }) =>
    db
      .select({ id: listings.id })
      .from(listings)
      .where(and(eq(listings.id, listingId), sql`${listings.status} in ('active', 'paused')`)),
  'published_listing_by_id',
);

const tallyStars = (items) =>
  STARS.map((stars) => items.filter((item) => item.stars === stars).length);

@Injectable()
@Dependencies(Database, BookingReader, ReviewsPresenter, AccountsPresenter)
export class ReviewReader {
  constructor(database, bookings, presenter, people) {
    Object.assign(this, { db: database.db, bookings, presenter, people });
  }

  async listListingReviews(listingId, query) {
    const [listing] = await queryPublishedListing(this.db, { listingId });
    if (!listing) throw notFound('trailer');
    return this.#pagePublished({ listingId }, query);
  }

  async ofPerson(personId, query) {
    const [user] = await this.db.select().from(users).where(eq(users.id, personId));
    if (!user || user.deletedAt) throw notFound('person');
    const page = await this.#pagePublished({ subjectId: personId }, query);
    return { ...page, person: this.people.person(user) };
  }

  /** Until publication, a party learns only whether the other has written. */
  async ofTrip(bookingId, userId) {
    const { booking, role } = await this.bookings.findAsParty(bookingId, userId);
    const readable = or(eq(reviews.authorId, userId), reviews.published);
    const rows = await selectWithAuthors(this.db).where(
      and(eq(reviews.bookingId, bookingId), readable),
    );
    const shown = rows.map((row) => this.presenter.forParty(row));
    return {
      mine: shown.find(({ authorId }) => authorId === userId) ?? null,
      theirs: shown.find(({ subjectId }) => subjectId === userId) ?? null,
      theirsWritten: hasReviewed(booking, otherParty(role)),
    };
  }

  /** Newest first. The first page also carries the rating and its spread. */
  async #pagePublished(target, query) {
    const page = await fetchPublishedPage(this.db, target, query, (row) =>
      this.presenter.review(row),
    );
    if (query.cursor) return { ...page, summary: null };
    const starCounts = page.nextCursor ? await countStars(this.db, target) : tallyStars(page.items);
    return { summary: { starCounts, ...ratingOf(starCounts) }, ...page };
  }
}
