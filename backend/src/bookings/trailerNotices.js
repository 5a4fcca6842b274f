import { isPickupUnderWay } from '@towfolk/domain/trips';

const FREE_CANCELLATION = 'You can cancel for a full refund.';

/** What a trip's people are told when its trailer is in doubt: see TripNews.tell. */
export const TRAILER_NOTICES = {
  stillOut: ({ names, trip }) => ({
    kind: 'cancellation',
    renter: [
      'Your trailer isn’t back from its last trip',
      `${trip}. It may not be ready for your pickup. Ask ${names.owner} about it. ${FREE_CANCELLATION}`,
    ],
    owner: [
      `${names.renter} is waiting for a trailer that is still out`,
      `${trip}. We’ve told them, and they can cancel for a full refund.`,
    ],
  }),
  takenDown({ booking, names, trip }) {
    const advice =
      booking.status === 'active' || isPickupUnderWay(booking)
        ? `If it may be unsafe, stop towing it, and arrange its return with ${names.owner} or support.`
        : FREE_CANCELLATION;
    return {
      kind: 'account',
      renter: [
        'Support took this trailer off Towfolk',
        `${trip}. ${advice} Reason: ${booking.takedownReason}`,
      ],
    };
  },
  restored: ({ trip }) => ({
    kind: 'account',
    renter: ['Support has cleared this trailer', `${trip}. Your trip can go ahead as booked.`],
  }),
};
