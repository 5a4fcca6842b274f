import ASKS from '../examples/answeringRequests.js';
import { figures } from '../figures.js';

export default {
  slug: 'answering-requests',
  title: 'Answering requests',
  summary: 'Accept, decline or cancel as a host.',
  passages: [
    {
      id: 'answer-request',
      heading: 'How do I accept or decline a request?',
      text: `Requests arrive on the Host tab, with the renter’s rating, the dates and what you’d earn. You have up to ${figures.responseTime}. Accepting charges their card and books the dates. You’re free to decline any request. It costs nothing and doesn’t move you down in search.`,
      asks: ASKS.answerRequest,
    },
    {
      id: 'overlap',
      heading: 'What if requests overlap?',
      text: 'A request holds no dates, so several people can ask for the same days. When you accept one, the others are declined and their holds released. You see which ones before you confirm.',
      asks: ASKS.overlap,
    },
    {
      id: 'host-handover',
      heading: 'How do I get ready for a renter?',
      text: 'If the person or the vehicle isn’t right, don’t hand the trailer over. You can cancel until the renter has submitted or confirmed the pickup inspection, and they get a full refund.',
      steps: [
        'Beforehand, check the tires, lights, coupler, chains and brakes, and set out the gear.',
        'Check that they’re the person who booked, with the right hitch and plug.',
        'Show them how everything works, and watch them hitch up.',
        'Do the inspection together, and again at the return.',
      ],
      asks: ASKS.hostHandover,
    },
    {
      id: 'cancel-as-host',
      heading: 'Can I cancel after accepting?',
      text: 'Yes, from the trip, until the renter has submitted or confirmed the pickup inspection. The renter gets a full refund and there’s no payout. Tell them as early as you can.',
      asks: ASKS.cancelAsHost,
    },
  ],
};
