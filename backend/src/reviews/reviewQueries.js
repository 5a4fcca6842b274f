// A `target` is `{ listingId }` for a trailer's reviews, or `{ subjectId }` for a person's.
import { STARS } from '@towfolk/domain/reviews';
import { and, count, eq } from 'drizzle-orm';
import { selectJsonRow } from '../database/jsonRows.js';
import { definePreparedPage } from '../database/paging.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import { reviews } from '../database/schema/reviews.js';

const isPublishedFor = ({ listingId, subjectId }) =>
  and(
    listingId ? eq(reviews.listingId, listingId) : eq(reviews.subjectId, subjectId),
    reviews.published,
  );

export const selectWithAuthors = (db) =>
  db
    .select({ review: selectJsonRow(reviews), author: selectJsonRow(users) })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId));

/** Newest first. */
export const fetchPublishedPage = definePreparedPage(
  (db, target) => ({ selection: selectWithAuthors(db), where: isPublishedFor(target) }),
  { by: [reviews.createdAt, reviews.id], keyOf: ({ review }) => [review.createdAt, review.id] },
);

const queryStarTotals = definePreparedQuery((db, target) =>
  db
    .select({ stars: reviews.stars, total: count() })
    .from(reviews)
    .where(isPublishedFor(target))
    .groupBy(reviews.stars),
);

/** Of the published reviews of `target`, how many gave one star, two stars, and so on. */
export async function countStars(db, target) {
  const rows = await queryStarTotals(db, target);
  return STARS.map((stars) => rows.find((row) => row.stars === stars)?.total ?? 0);
}
