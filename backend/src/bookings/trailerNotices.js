import { adviseOnOutTrailer, adviseOnTakedown } from '@towfolk/domain/trips';

/** What a trip's people are told when its trailer is in doubt: see BookingNotifier.notifyParties. */
export const TRAILER_NOTICES = {
  stillOut: ({ names, trip }) => ({
    kind: 'cancellation',
    renter: [
      'Your trailer isn’t back from its last trip',
      `${trip}. ${adviseOnOutTrailer(names.owner)}`,
    ],
    owner: [
      `${names.renter} is waiting for a trailer that is still out`,
      `${trip}. We’ve told them, and they can cancel for a full refund.`,
    ],
  }),
  takenDown: ({ booking, names, trip }) => ({
    kind: 'account',
    renter: [
      'Support took this trailer off Towfolk',
      `${trip}. ${adviseOnTakedown(booking, names.owner)} Reason: ${booking.takedownReason}`,
    ],
  }),
  restored: ({ trip }) => ({
    kind: 'account',
    renter: ['Support has cleared this trailer', `${trip}. Your trip can go ahead as booked.`],
  }),
};
