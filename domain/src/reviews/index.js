import { z } from 'zod';
import { addHours } from '../dates/index.js';
import { idField, textField } from '../input/index.js';
import { hasContacts } from '../masking/index.js';

export const REVIEW_DAYS = 14;
export const MAX_REVIEW_LENGTH = 1000;
export const STAR_NAMES = { 1: 'Terrible', 2: 'Poor', 3: 'Okay', 4: 'Good', 5: 'Excellent' };
export const STARS = Object.keys(STAR_NAMES).map(Number);

export const reviewDeadline = (completedAt) => addHours(completedAt, REVIEW_DAYS * 24);

export const hasReviewed = (booking, role) => booking[`${role}Reviewed`];

/** `reviewBy` is set from completion until the reviews are published. */
export const canReview = (booking, role, now) =>
  Boolean(booking.reviewBy) &&
  now < booking.reviewBy &&
  !hasReviewed(booking, role) &&
  !(role === 'renter' && booking.keptByRenter);

export const reviewFormSchema = z.object(
  {
    stars: z.literal(STARS, { error: 'Choose 1 to 5 stars.' }),
    text: textField({ max: MAX_REVIEW_LENGTH })
      .refine(
        (text) => !hasContacts(text),
        'Reviews are public, so leave out phone numbers and e-mail addresses.',
      )
      .default(''),
  },
  { error: 'Send the trip’s id, the stars and the text.' },
);

export const reviewSchema = reviewFormSchema.extend({ bookingId: idField });

/** `starCounts` holds how many reviews gave one star, two stars, and so on. */
export function ratingOf(starCounts) {
  const ratingCount = starCounts.reduce((sum, count) => sum + count, 0);
  const total = starCounts.reduce((sum, count, place) => sum + count * STARS[place], 0);
  return { ratingAvg: ratingCount ? total / ratingCount : null, ratingCount };
}
