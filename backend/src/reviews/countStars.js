import { STARS } from '@towfolk/domain/reviews';
import { and, count } from 'drizzle-orm';
import { reviews } from '../database/schema/reviews.js';

/** Of the published reviews that meet `condition`, how many gave one star, two stars, and so on. */
export async function countStars(db, condition) {
  const rows = await db
    .select({ stars: reviews.stars, total: count() })
    .from(reviews)
    .where(and(condition, reviews.published))
    .groupBy(reviews.stars);
  return STARS.map((stars) => rows.find((row) => row.stars === stars)?.total ?? 0);
}
