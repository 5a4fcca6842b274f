import {
  formatMoment,
  formatMoney,
  preventLineBreaks,
  UNKNOWN_STATUS_MESSAGE,
} from '../format/index.js';

const DESCRIBERS = {
  sent({ bill, isRenter, other, total, deadline }) {
    const card = isRenter ? 'this trip’s card' : 'their card';
    const fallback = bill.chargesAutomatically ? `${card} is charged` : 'support decides it';
    return isRenter
      ? [
          `${other} billed you ${total}`,
          `Pay or dispute it by ${deadline}. After that, ${fallback}.`,
        ]
      : [
          `You billed ${other} ${total}`,
          `They can pay or dispute it until ${deadline}. After that, ${fallback}.`,
        ];
  },
  in_review: ({ total }) => [
    `Support is deciding the ${total} bill`,
    'Nothing is charged until then. We’ll tell you both what stands, and why.',
  ],
  charging: ({ isRenter, total }) => [
    `Charging ${total} to ${isRenter ? 'your' : 'the renter’s'} card`,
    'It counts as paid once the bank answers.',
  ],
  balance: ({ isRenter, other }) => [
    'The bill is unpaid',
    isRenter
      ? 'We couldn’t charge your card. Pay the balance before you book again.'
      : `We couldn’t charge the card. ${other} can’t book again until it’s paid, and you get your share then.`,
  ],
  paid: ({ isRenter }) => [
    'The bill is paid',
    isRenter ? 'It’s on this trip’s receipt.' : 'Your share is among this trip’s payouts.',
  ],
  dismissed: () => ['There’s nothing to pay', 'This bill is closed, and no card was charged.'],
};

const describeUnknownStatus = () => ['This bill was updated', UNKNOWN_STATUS_MESSAGE];

/** Where a bill stands, for the viewer of its Booking: `{ title, message }`. */
export function describeBill(booking, bill = booking.bill) {
  const describeStatus = DESCRIBERS[bill.status] ?? describeUnknownStatus;
  const [title, message] = describeStatus({
    bill,
    isRenter: booking.role === 'renter',
    other: booking.otherPerson.name,
    total: formatMoney(bill.totalCents),
    deadline: preventLineBreaks(formatMoment(bill.respondBy, booking.timeZone)),
  });
  return { title, message };
}
