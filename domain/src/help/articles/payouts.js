import { figures } from '../figures.js';

export default {
  slug: 'payouts',
  title: 'Getting paid',
  summary: 'Payout timing, your bank account and statements.',
  passages: [
    {
      heading: 'When do I get paid?',
      text: `Your payout is released ${figures.payoutDelay} after the trip starts, and it’s your full day price for each day. Your bank may take a few business days to show it. If a renter cancels within ${figures.freeCancelTime} of the start, you get ${figures.lateKeptShare} of the rental price.`,
      asks: [
        'how do hosts get their money',
        'when does the money hit my bank',
        'payout schedule',
        'how do I cash out or withdraw my earnings',
        'do I get anything if the renter cancels',
      ],
    },
    {
      heading: 'How do I set up my payout account?',
      text: 'In Profile, open Payout account and enter the holder’s name, routing number and account number. You can replace it at any time. We keep only the last four digits.',
      asks: [
        'add my bank account',
        'update my bank details',
        'I switched banks',
        'wrong routing number',
        'set up direct deposit or ACH to checking',
      ],
    },
    {
      heading: 'Why is a payout pending or failed?',
      text: 'Each payout says why on the Host tab. It waits while the pickup inspection is unconfirmed, or while you have no payout account. If your bank refused it, correct the account and we send it again.',
      asks: [
        'I haven’t been paid',
        'where is my payout',
        'my earnings are missing or late',
        'the transfer to my bank failed',
      ],
    },
    {
      heading: 'Where is my statement?',
      text: 'Payouts, on the Host tab, has totals by month and by trailer, and a yearly statement for any spreadsheet. Towfolk doesn’t withhold tax from payouts.',
      asks: [
        'tax forms or 1099',
        'download my earnings as CSV',
        'how much have I made this year',
        'income report',
      ],
    },
  ],
};
