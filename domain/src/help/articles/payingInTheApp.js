export default {
  slug: 'paying-in-the-app',
  title: 'Paying in the app',
  summary: 'Cards only, and never cash.',
  passages: [
    {
      heading: 'Can I pay in cash or with a payment app?',
      text: 'No. Every rental is paid in Towfolk. A deal made outside it has no coverage, refund, inspection record or support, and can get both accounts suspended. If someone asks you to pay another way, report them from the conversation’s menu.',
      asks: [
        'can I pay the owner directly',
        'pay in person at pickup',
        'do you take Zelle, PayPal or Cash App',
        'the host asked me for cash',
        'the renter offered to pay outside the app',
        'can I write a check',
        'off platform deal to skip the fee',
        'under the table',
      ],
    },
    {
      heading: 'Which cards can I use?',
      text: 'Credit and debit cards with a US billing ZIP. You enter the card for each request.',
      asks: [
        'what payment methods do you accept',
        'can I use a debit or prepaid card',
        'do you take Amex, Visa, Mastercard or Discover',
        'Apple Pay or Google Pay',
        'how do I pay',
      ],
    },
    {
      heading: 'Does Towfolk store my card?',
      text: 'No. The number and security code go straight to the payment processor. We keep only the brand and the last four digits, for your receipt. Owners never see any of it.',
      asks: [
        'is my card information safe',
        'is payment secure',
        'remove my saved card',
        'can the owner see my card',
      ],
    },
  ],
};
