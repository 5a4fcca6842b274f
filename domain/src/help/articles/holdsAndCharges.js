import ASKS from '../examples/holdsAndCharges.js';
import { describeHold } from '../trailer/index.js';

export default {
  slug: 'holds-and-charges',
  title: 'Holds and charges',
  summary: 'When your card is held, charged and released.',
  passages: [
    {
      id: 'charge-timing',
      heading: 'When is my card charged?',
      text: 'At once for an instant booking, and otherwise only when the host accepts. When you send a request, we place a hold for the total, which your bank may list as pending. Acceptance turns that same hold into the charge, so you pay once. If the host declines or doesn’t answer, you pay nothing and we release the hold, which some banks take a few days to show.',
      covers: ['request-declined', 'hold-release'],
      forTrailer: describeHold,
      asks: ASKS.chargeTiming,
    },
    {
      id: 'hold-release',
      heading: 'When is a hold released?',
      text: 'As soon as a request is declined, expires or is withdrawn, and you pay nothing. Some banks take a few days to remove the hold from your statement, and debit cards tend to be slowest.',
      covers: ['request-declined'],
      asks: ASKS.holdRelease,
    },
    {
      id: 'deposit',
      heading: 'Is there a security deposit?',
      text: 'No, there’s no deposit, and a host can’t add one. We hold only the total that you saw at checkout. The same card pays for any late days or listed fees that the host bills afterwards. If a damage claim leaves you a balance, you pay it yourself in the app.',
      asks: ASKS.deposit,
    },
    {
      id: 'receipt',
      heading: 'Where is my receipt?',
      text: 'Open the trip and tap Receipt and agreement. Its numbered receipt is a PDF that lists each part of the price, every charge and refund, and the terms that you agreed to. We e-mail it too, and you can add a company name and a job reference.',
      asks: ASKS.receipt,
    },
  ],
};
