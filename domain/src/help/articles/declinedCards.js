export default {
  slug: 'declined-cards',
  title: 'If your card is declined',
  summary: 'Why it happens and what to try.',
  passages: [
    {
      heading: 'Why was my card declined?',
      text: 'Your bank refused the hold, and we show the reason that it gave. No booking was made and nothing was charged. Your dates and coverage stay on the screen.',
      steps: [
        'Check the number, expiry date, security code and billing ZIP.',
        'Make sure that the card has room for the whole total.',
        'Try another card, or ask your bank to allow the payment.',
      ],
      asks: [
        'my card isn’t working',
        'the payment was rejected',
        'I get an error when I try to pay',
        'it won’t take my card',
        'insufficient funds',
        'the transaction didn’t go through',
        'invalid card number, CVC or billing zip',
        'checkout keeps failing',
        'unable to pay',
      ],
    },
    {
      heading: 'The owner accepted, but the charge failed',
      text: 'Now and then a bank allows the hold and refuses the charge. The request stays unaccepted, the dates stay open, and we tell you both. Call your bank, or withdraw the request and send a new one with another card.',
      asks: [
        'the payment couldn’t be collected',
        'I can’t accept because the renter’s card failed',
        'use a different card for my booking',
        'update my credit card',
      ],
    },
  ],
};
