import { Dependencies, Injectable } from '@nestjs/common';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';

/** Only a renter's review has a `listingId`. */
export const getAuthorRole = ({ listingId }) => (listingId ? 'renter' : 'owner');

@Injectable()
@Dependencies(AccountsPresenter)
export class ReviewsPresenter {
  constructor(people) {
    this.people = people;
  }

  review({ review, author }) {
    const { name, photoUrl } = this.people.person(author);
    return {
      id: review.id,
      authorId: review.authorId,
      author: { name, photoUrl, role: getAuthorRole(review) },
      subjectId: review.subjectId,
      listingId: review.listingId,
      stars: review.stars,
      text: review.text,
      published: review.published,
      createdAt: review.createdAt,
    };
  }

  /** Only a trip's two people learn which trip a review is of. */
  forParty(row) {
    return { ...this.review(row), bookingId: row.review.bookingId };
  }
}
