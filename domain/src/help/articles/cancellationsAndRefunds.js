import ASKS from '../examples/cancellationsAndRefunds.js';
import { figures } from '../figures.js';
import { describeRefund } from '../trailer/index.js';

export default {
  slug: 'cancellations-and-refunds',
  title: 'Cancellations and refunds',
  summary: 'What you get back, and when it’s free to cancel.',
  passages: [
    {
      id: 'refund',
      heading: 'What do I get back if I cancel?',
      text: `Cancel more than ${figures.freeCancelTime} before the trip starts and you get a full refund. Within ${figures.freeCancelTime}, you get back ${figures.lateRefundShare} of the rent and its tax, plus all of the coverage, the service fee and any extras or delivery, and the host gets the rest of the rent. On a ${figures.exampleTotal} trip with ${figures.exampleSubtotal} of rent, ${figures.exampleLateRefund} comes back. It’s the same whatever the reason, weather included. Tap Cancel on the trip to see your exact refund before you confirm.`,
      forTrailer: describeRefund,
      covers: ['cancel'],
      asks: ASKS.refund,
    },
    {
      id: 'cancel',
      heading: 'How do I cancel?',
      text: `Open the trip and tap Cancel. You see the exact refund before you confirm. It’s free for a request that isn’t accepted yet, or more than ${figures.freeCancelTime} before the start; after that, ${figures.lateKeptShare} of the rent and its tax are kept.`,
      covers: ['refund'],
      asks: ASKS.cancel,
    },
    {
      id: 'host-cancels',
      heading: 'What if the host cancels?',
      text: 'You get a full refund, however close to pickup it is, and we notify you right away so that you can find another trailer. If a host can’t go ahead and asks you to cancel, have them do it instead, since cancelling late yourself costs you part of the rent.',
      asks: ASKS.hostCancels,
    },
    {
      id: 'refund-timing',
      heading: 'When does a refund arrive?',
      text: 'We send it to the card that you paid with when the trip is cancelled. The trip shows it as pending, or delayed, until the payment processor confirms it. Your bank then usually takes several business days to show it. If that card is closed, ask its bank where the money went.',
      asks: ASKS.refundTiming,
    },
    {
      id: 'cannot-cancel',
      heading: 'Why can’t I cancel any more?',
      text: 'Neither of you can cancel alone once the renter has submitted or confirmed the pickup inspection, or opened the access code. Nor can the renter once the pickup time has come and the host has recorded the pickup, or once the return is due. If you never got the trailer, tap “I didn’t take it” on the trip, and an agent looks into it.',
      asks: ASKS.cannotCancel,
    },
  ],
};
