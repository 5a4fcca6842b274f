import ASKS from '../examples/reviews.js';
import { figures } from '../figures.js';

export default {
  slug: 'reviews',
  title: 'Reviews',
  summary: 'Who can write one, and when it shows.',
  passages: [
    {
      id: 'write-review',
      heading: 'How do I leave a review?',
      text: `Open a completed trip and give it one to five stars, with up to ${figures.reviewLength} if you like. A trip completes ${figures.claimTime} after its return, unless damage is reported. From then you have ${figures.reviewTime}.`,
      asks: ASKS.writeReview,
    },
    {
      id: 'review-hidden',
      heading: 'Why isn’t a review showing yet?',
      text: `Reviews stay hidden until you’ve both written one, or ${figures.reviewTime} have passed. Neither of you can read the other’s first, so both can be honest. Only published reviews count toward a rating.`,
      asks: ASKS.reviewHidden,
    },
    {
      id: 'review-change',
      heading: 'Can a review be changed?',
      text: 'No. Each person gets one review per trip, and it’s final. If one has threats or private details in it, tell support.',
      asks: ASKS.reviewChange,
    },
  ],
};
