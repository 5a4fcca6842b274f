import ASKS from '../examples/payingInTheApp.js';

export default {
  slug: 'paying-in-the-app',
  title: 'Paying in the app',
  summary: 'Cards only, and never cash.',
  passages: [
    {
      id: 'cash',
      heading: 'Can I pay in cash or with a payment app?',
      text: 'No. Every rental is paid in Towfolk, by credit or debit card, with no tip and nothing more due at pickup. A deal made outside it has no coverage, refund, inspection record or support, and can get both accounts suspended. If someone asks you to pay another way, report them from the conversation’s menu.',
      covers: ['cards'],
      asks: ASKS.cash,
    },
    {
      id: 'cards',
      heading: 'Which cards can I use?',
      text: 'Credit and debit cards with a US billing ZIP, entered in the app. One card pays the whole total, and you can save it for next time. Towfolk doesn’t take Apple Pay, Google Pay, other payment apps, cash or installments. Use someone else’s card only with their permission.',
      covers: ['cash'],
      asks: ASKS.cards,
    },
    {
      id: 'saved-cards',
      heading: 'Can I save or remove a card?',
      text: 'Yes. Save a card at checkout and it’s offered next time; Profile lists your saved cards, and you can remove them there. A removed card stays on the trips that it already pays for. The number goes straight to the payment processor: we keep only its reference, brand, expiry and last four digits, and hosts see none of it.',
      asks: ASKS.savedCards,
    },
  ],
};
