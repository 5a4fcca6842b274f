import { figures } from '../figures.js';

export default {
  slug: 'cancellations-and-refunds',
  title: 'Cancellations and refunds',
  summary: 'What you get back, and when it’s free to cancel.',
  passages: [
    {
      heading: 'What do I get back if I cancel?',
      text: `Cancel more than ${figures.freeCancelTime} before the trip starts and you get a full refund. Within ${figures.freeCancelTime}, you get back ${figures.lateRefundShare} of the rental price, plus all of the coverage and the service fee. On a ${figures.exampleTotal} trip with a ${figures.exampleSubtotal} rental price, that’s ${figures.exampleLateRefund}.`,
      asks: [
        'what is the cancellation policy',
        'is there a fee or penalty for cancelling',
        'can I get a refund',
        'will I lose my money if I back out',
        'why did I only get half refunded',
        'is it refundable',
        'last minute cancellation',
        'partial refund',
      ],
    },
    {
      heading: 'How do I cancel?',
      text: 'Open the trip and tap Cancel. You see the exact refund before you confirm. Withdrawing a request that isn’t accepted yet is always free. Once you’ve both confirmed the pickup, a trip can’t be cancelled.',
      asks: [
        'cancel my booking',
        'I changed my mind',
        'my plans fell through',
        'I no longer need the trailer',
        'I booked by mistake',
        'withdraw my request',
        'call off the rental because of bad weather, snow or a storm',
        'I’m sick and can’t make it',
        'I don’t want it anymore',
      ],
    },
    {
      heading: 'What if the owner cancels?',
      text: 'You get a full refund, however close to pickup it is, and we notify you right away so that you can find another trailer.',
      asks: [
        'the host cancelled my trip',
        'the owner backed out',
        'my booking got cancelled on me',
      ],
    },
    {
      heading: 'When does a refund arrive?',
      text: 'We send it to the card that you paid with as soon as the trip is cancelled. Your bank decides when it shows, usually within several business days.',
      asks: ['where is my refund', 'I haven’t received my refund', 'how long do refunds take'],
    },
  ],
};
