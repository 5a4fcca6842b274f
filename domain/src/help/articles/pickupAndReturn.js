import { figures } from '../figures.js';

export default {
  slug: 'pickup-and-return',
  title: 'Pickup and return',
  summary: 'Where to go, when, and what to bring.',
  passages: [
    {
      heading: 'Where do I pick up the trailer?',
      text: 'The address, directions and the owner’s phone number appear on your trip as soon as it’s accepted. Until then you see only the city. You return the trailer to the same place.',
      asks: [
        'what is the pickup address',
        'where is the trailer located',
        'where do I meet the owner',
        'get directions',
        'where do I drop it off',
        'can the owner deliver it',
        'can I do a one way rental',
        'how do I return the trailer',
        'I can’t see the exact location',
      ],
    },
    {
      heading: 'What time are pickup and return?',
      text: 'Each trailer has a handover time, in its own time zone. Your trip starts at that time on the first day, and the trailer is due back at the same time on the return day. A same-day trip is due by the end of that day. To meet at another hour, ask the owner in your thread.',
      asks: [
        'when is the trailer due back',
        'what time can I get it',
        'can I pick up in the evening or early morning',
        'what is the drop off time',
        'when do I need to return it',
        'change the pickup time',
      ],
    },
    {
      heading: 'What should I bring?',
      text: 'Allow about a quarter of an hour to inspect and hitch up together. Bring the trailer back empty and as clean as you found it.',
      points: [
        'Your driver’s license and a charged phone',
        'The right ball or hitch, with its pin',
        'A plug adapter, if the tow check asks for one',
        'Straps or chains, unless the listing includes them',
      ],
      asks: [
        'what do I need at pickup',
        'what happens at the handover',
        'do I have to clean or wash it before returning',
        'are straps included',
        'can a friend pick it up for me',
      ],
    },
    {
      heading: 'What if the other person doesn’t show up?',
      text: `Call and message them from the trip, and don’t confirm the pickup. Then talk to support: an agent can cancel a trip that never began on behalf of whoever missed it. A pickup that’s still unconfirmed after ${figures.stuckTime} opens a support ticket by itself.`,
      asks: [
        'the owner is a no show',
        'I’m here and nobody is home',
        'the renter never came to pick up',
        'the host isn’t answering at pickup',
      ],
    },
  ],
};
