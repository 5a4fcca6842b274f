import ASKS from '../examples/payouts.js';
import { figures } from '../figures.js';

export default {
  slug: 'payouts',
  title: 'Getting paid',
  summary: 'Payout timing, your bank account and statements.',
  passages: [
    {
      id: 'payout-timing',
      heading: 'When do I get paid?',
      text: `Your payout is released to your bank account ${figures.payoutDelay} after the trip starts, and it’s the whole rent, with any extras and delivery. Your bank may take a few business days to show it. If a renter cancels within ${figures.freeCancelTime} of the start, you get ${figures.lateKeptShare} of the rent.`,
      asks: ASKS.payoutTiming,
    },
    {
      id: 'payout-account',
      heading: 'How do I set up my payout account?',
      text: `In Profile, open Payout account and enter the holder’s name and the routing and account numbers of a checking or savings account. We keep only the last four digits, and don’t ask for a Social Security number. If you replace a working account, we e-mail you and payouts wait ${figures.accountChangeHold}, in case it wasn’t you.`,
      asks: ASKS.payoutAccount,
    },
    {
      id: 'payout-held',
      heading: 'Why is a payout pending or failed?',
      text: `A payout is released ${figures.payoutDelay} after the trip starts, and the Host tab says why if it isn’t. It waits while the pickup is unconfirmed, you have no payout account or your account is suspended, and for ${figures.accountChangeHold} after you replace your bank account. If your bank refuses or returns it, correct the account and we send it again.`,
      covers: ['payout-timing'],
      asks: ASKS.payoutHeld,
    },
    {
      id: 'statement',
      heading: 'Where is my statement?',
      text: 'Payouts, on the Host tab, has totals by month and by trailer, and a yearly statement of payouts and service costs for any spreadsheet. Towfolk doesn’t withhold tax from payouts. For a tax form, such as a 1099, ask support.',
      asks: ASKS.statement,
    },
  ],
};
