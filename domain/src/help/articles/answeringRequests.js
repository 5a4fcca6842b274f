import { figures } from '../figures.js';

export default {
  slug: 'answering-requests',
  title: 'Answering requests',
  summary: 'Accept, decline or cancel as a host.',
  passages: [
    {
      heading: 'How do I accept or decline a request?',
      text: `Requests arrive on the Host tab, with the renter’s rating, the dates and what you’d earn. You have up to ${figures.responseTime}. Accepting charges their card and books the dates. You’re free to decline any request, at no cost.`,
      asks: [
        'someone wants to rent my trailer',
        'approve a renter',
        'can I refuse or say no to a renter',
        'can I choose who rents my trailer',
        'must I accept all requests',
        'is there a penalty for declining',
        'I missed a request',
        'how do I screen renters',
      ],
    },
    {
      heading: 'What if requests overlap?',
      text: 'A request holds no dates, so several people can ask for the same days. When you accept one, the others are declined and their holds released. You see which ones before you confirm.',
      asks: [
        'multiple requests for the same dates',
        'two renters asked for the same day',
        'can my trailer get double booked',
        'conflicting bookings',
      ],
    },
    {
      heading: 'Can I cancel after accepting?',
      text: 'Yes, from the trip, until the pickup is confirmed. The renter gets a full refund and there’s no payout. Tell them as early as you can.',
      asks: [
        'cancel as a host',
        'I need to cancel on my renter',
        'I accepted by mistake',
        'my trailer isn’t ready for a booked trip',
      ],
    },
  ],
};
