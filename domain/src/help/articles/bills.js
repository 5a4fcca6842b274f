import ASKS from '../examples/bills.js';
import { figures } from '../figures.js';
import { describeFees } from '../trailer/index.js';

export default {
  slug: 'bills',
  title: 'Bills after a trip',
  summary: 'Late days and listed fees, and how to pay or dispute them.',
  passages: [
    {
      id: 'listed-fees',
      heading: 'What can a host bill me for afterwards?',
      text: `Only late days, and the fees under Possible fees when you booked, such as for cleaning or a lost key or strap, each once and with a photo. A return has at most one bill, sent within ${figures.claimTime}. Coverage doesn’t pay a bill.`,
      forTrailer: describeFees,
      asks: ASKS.listedFees,
    },
    {
      id: 'answer-bill',
      heading: 'How do I pay or dispute a bill?',
      text: `Open it from your trip within ${figures.billResponseTime}, and tap Pay the bill or Dispute. An agent decides a dispute, and can lower or drop any part. Nothing is charged until then. If you don’t answer, the trip’s card is charged; an agent checks first if the fees pass ${figures.unreviewedFees}, or the late days are more than your phone recorded or, with delivery, than the host reported. If the card is declined, you pay that balance before you book again.`,
      asks: ASKS.answerBill,
    },
    {
      id: 'balance-due',
      heading: 'Why do I have a balance to pay?',
      text: 'Either your card was declined for a bill, or an agent awarded more for damage than your coverage pays. Profile shows the amount, and you can pay it there with any card. You can book again as soon as it’s paid. If it’s wrong or you can’t pay it, talk to support.',
      asks: ASKS.balanceDue,
    },
    {
      id: 'send-bill',
      heading: 'How do I bill a renter?',
      text: `Within ${figures.claimTime} of the return, tap Send a bill on the trip. The late days are worked out for you, and you can bill fewer. Add any of your fees, each with a photo. To list fees, edit your listing and open Fees after a trip; they apply to trips booked from then on. If the renter disputes it, an agent decides, and can lower any part; if they don’t answer within ${figures.billResponseTime}, it’s charged or goes to an agent. Your share goes out ${figures.payoutDelay} after the bill is paid. Until it’s charged, you can withdraw it from the bill’s page. After “It isn’t back”, the real return can have a second bill, for what the first didn’t charge. For damage, use Report damage instead.`,
      isForHosts: true,
      asks: ASKS.sendBill,
    },
  ],
};
