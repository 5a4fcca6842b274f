import { figures } from '../figures.js';

export default {
  slug: 'changing-dates',
  title: 'Changing or extending your dates',
  summary: 'What to do when your plans move.',
  passages: [
    {
      heading: 'Can I change the dates of a trip?',
      text: `A booking’s dates and price are fixed once you send it. To move a trip, message the owner, cancel it and request the new dates. That costs nothing while it’s still a request, or more than ${figures.freeCancelTime} before pickup.`,
      asks: [
        'reschedule my booking',
        'I picked the wrong dates',
        'move my rental to a different day',
        'push the trip back a week',
        'can I start a day earlier',
        'edit or modify my reservation',
        'switch my booking to another weekend',
        'postpone my trip',
      ],
    },
    {
      heading: 'Can I keep the trailer longer?',
      text: 'Send a new request for the same trailer that starts on your return day, and tell the owner in your thread. The extra days are yours only once they accept. Each booking has its own coverage and inspections.',
      asks: [
        'extend my rental',
        'add another day',
        'I need more time with the trailer',
        'can I have it a few extra days',
        'the job is taking longer than planned',
        'extension',
      ],
    },
    {
      heading: 'Can I bring it back early?',
      text: 'Yes, if the owner can meet you. Do the return inspection as usual. Days that you don’t use aren’t refunded.',
      asks: [
        'I finished early',
        'return the trailer sooner',
        'refund for unused days',
        'drop it off a day early',
      ],
    },
  ],
};
