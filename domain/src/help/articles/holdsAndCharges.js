export default {
  slug: 'holds-and-charges',
  title: 'Holds and charges',
  summary: 'When your card is held, charged and released.',
  passages: [
    {
      heading: 'When is my card charged?',
      text: 'Only when the owner accepts. When you send a request, we place a hold for the total, which your bank may list as pending. Acceptance turns that same hold into the charge, so you pay once.',
      asks: [
        'when do I pay',
        'why was I charged before the owner accepted',
        'pending transaction on my bank statement',
        'what is an authorization hold',
        'money was taken out of my account already',
        'I was charged twice',
        'do I pay up front or at pickup',
        'I see a double charge',
      ],
    },
    {
      heading: 'When is a hold released?',
      text: 'As soon as a request is declined, expires or is withdrawn. Some banks take a few days to remove it from your statement, and debit cards tend to be slowest.',
      asks: [
        'the hold is still on my card',
        'my request was declined but I still see the charge',
        'when will the pending amount drop off',
      ],
    },
    {
      heading: 'Is there a security deposit?',
      text: 'No. We hold only the total that you saw at checkout. If a damage claim leaves you a balance, you pay it yourself in the app.',
      asks: ['do I have to put money down', 'how much is the deposit', 'damage deposit'],
    },
    {
      heading: 'Where is my receipt?',
      text: 'Open the trip from the Trips tab. The receipt lists each part of the price, the card and any refund.',
      asks: ['I need an invoice', 'proof of payment for expenses', 'see what I paid'],
    },
  ],
};
