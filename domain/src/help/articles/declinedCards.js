import ASKS from '../examples/declinedCards.js';

export default {
  slug: 'declined-cards',
  title: 'If your card is declined',
  summary: 'Why it happens and what to try.',
  passages: [
    {
      id: 'card-declined',
      heading: 'Why was my card declined?',
      text: 'Your bank refused the hold, and we show the reason that it gave. No booking was made and nothing was charged. Your dates and coverage stay on the screen.',
      steps: [
        'Check the number, expiry date, security code and billing ZIP.',
        'Make sure that the card has room for the whole total.',
        'Try another card, or ask your bank to allow the payment.',
      ],
      asks: ASKS.cardDeclined,
    },
    {
      id: 'capture-failed',
      heading: 'The host accepted, but the charge failed',
      text: 'Now and then a bank allows the hold and refuses the charge. The request stays open, the dates aren’t held, and we tell you both. The renter can change the card on the trip, and the host can then accept again.',
      asks: ASKS.captureFailed,
    },
  ],
};
