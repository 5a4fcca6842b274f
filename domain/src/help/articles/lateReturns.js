import { figures } from '../figures.js';

export default {
  slug: 'late-returns',
  title: 'Late returns',
  summary: 'When a trailer isn’t back on time.',
  passages: [
    {
      heading: 'What if I’m running late?',
      text: `Message or call the owner as early as you can, since someone else may have the trailer next. The trip shows as overdue to you both ${figures.overdueTime} after it was due. No late fee is added automatically. If you need another day, request it.`,
      asks: [
        'is there a late fee',
        'I can’t get it back on time',
        'I’m stuck in traffic and will miss the return',
        'what happens if I return it late',
        'my trip says overdue',
        'I’m delayed and behind schedule',
        'grace period',
      ],
    },
    {
      heading: 'What if my trailer hasn’t come back?',
      text: `Call and message the renter from the trip, and don’t confirm the return. We open a support ticket ${figures.stuckTime} after it was due, and you can talk to support sooner. An agent can turn the trip into a dispute. If you believe that it was stolen, report it to the police too.`,
      asks: [
        'the renter hasn’t returned my trailer',
        'the renter is late and not answering',
        'they never brought it back',
        'the renter stole my trailer',
        'the renter disappeared with it',
        'my trailer is overdue or missing',
        'what if someone keeps my trailer',
      ],
    },
  ],
};
