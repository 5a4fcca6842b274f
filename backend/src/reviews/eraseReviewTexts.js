import { reviews } from '../database/schema/reviews.js';

/** Keeps `stars`, so no rating changes. */
export const eraseReviewTexts = (tx, condition) =>
  tx.update(reviews).set({ text: '' }).where(condition);
