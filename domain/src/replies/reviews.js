import { z } from 'zod';
import { personSchema } from './accounts.js';
import {
  defineComponent,
  definePage,
  flag,
  id,
  instant,
  integer,
  party,
  RATING,
  text,
} from './common.js';

export const REVIEW = { id, stars: integer, text, published: flag, createdAt: instant };

const reviewSchema = defineComponent('Review', {
  ...REVIEW,
  authorId: id,
  author: z.strictObject({ name: text, photoUrl: text.nullable(), role: party }),
  subjectId: id,
  listingId: id.nullable(),
});

const tripReviewSchema = defineComponent('TripReview', { ...reviewSchema.shape, bookingId: id });

const summary = defineComponent('ReviewSummary', { ...RATING, starCounts: z.array(integer) })
  .nullable()
  .describe('Only on the first page.');

export const REVIEW_REPLIES = {
  'POST /reviews': tripReviewSchema,
  'GET /bookings/{id}/reviews': z.strictObject({
    mine: tripReviewSchema.nullable(),
    theirs: tripReviewSchema.nullable(),
    theirsWritten: flag,
  }),
  'GET /listings/{id}/reviews': definePage(reviewSchema, { summary }),
  'GET /people/{id}/reviews': definePage(reviewSchema, { summary, person: personSchema }),
};
