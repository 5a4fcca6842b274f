import { figures } from '../figures.js';

export default {
  slug: 'reviews',
  title: 'Reviews',
  summary: 'Who can write one, and when it shows.',
  passages: [
    {
      heading: 'How do I leave a review?',
      text: `Open a completed trip and give it one to five stars, with up to ${figures.reviewLength} if you like. A trip completes ${figures.claimTime} after its return, unless damage is reported. From then you have ${figures.reviewTime}.`,
      asks: [
        'rate the owner or the renter',
        'where is the review button',
        'leave feedback',
        'how long do I have to write a review',
        'can I review a cancelled trip',
        'give a star rating',
      ],
    },
    {
      heading: 'Why isn’t a review showing yet?',
      text: `Reviews stay hidden until you’ve both written one, or ${figures.reviewTime} have passed. Neither of you can read the other’s first, so both can be honest. Only published reviews count toward a rating.`,
      asks: [
        'I can’t read what they wrote about me',
        'when are reviews published',
        'my rating hasn’t updated',
        'why does a trailer say New',
      ],
    },
    {
      heading: 'Can a review be changed?',
      text: 'No. Each person gets one review per trip, and it’s final. If one has threats or private details in it, tell support.',
      asks: ['edit or delete my review', 'I got an unfair bad review', 'remove a one star rating'],
    },
  ],
};
