import { payBill } from '../api/bills';
import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  fetchBooking,
  requestBooking,
} from '../api/bookings';
import { answerChange, proposeChange } from '../api/changes';
import { payBalance, replaceTripCard } from '../api/payments';

/** The one way in which screens move a trip's money. Each call gives the Booking as it then stands. */
export const payments = {
  /** Holds the total on `request.card` and sends the request. One id never makes a second hold. */
  authorize: (bookingId, tier, request) =>
    requestBooking({ ...request, id: bookingId, coverageTier: tier }),

  /** Charges the hold: the owner accepts. */
  capture: (bookingId) => acceptBooking(bookingId),

  /** Releases the hold: the owner declines, or the renter withdraws. */
  void: (bookingId, { role, reason }) =>
    role === 'owner'
      ? declineBooking(bookingId, { reason })
      : // Expecting no refund keeps this from cancelling a trip that was accepted a moment ago.
        cancelBooking(bookingId, { reason, refundCents: 0 }),

  /** Cancels a paid trip, provided that `refundCents` is still what comes back. */
  refund: (bookingId, { refundCents, reason }) => cancelBooking(bookingId, { refundCents, reason }),

  /** Moves a request whose capture failed to the card in `source`. */
  replaceCard: (bookingId, source) => replaceTripCard(bookingId, source),

  /** Asks for a quoted change, and holds what it adds on `source`. One id never makes a second hold. */
  proposeChange(bookingId, id, quote, source) {
    const { startDate, endDate, pickupTime, returnTime, differenceCents } = quote;
    const stay = { startDate, endDate, pickupTime, returnTime };
    return proposeChange(bookingId, { id, ...stay, differenceCents, ...source });
  },

  /** Settles the open change's difference ('accept'), or releases it ('decline', 'withdraw'). */
  answerChange: ({ id, openChange }, action, answer) =>
    answerChange(id, openChange.id, action, answer),

  /** Charges the host's bill for late days and fees. */
  payBill: (bookingId, source) => payBill(bookingId, source).then(() => fetchBooking(bookingId)),

  /** Charges all that the renter owes on a trip, provided that it is still `amountCents`. */
  payBalance: (bookingId, source, amountCents) => payBalance(bookingId, { ...source, amountCents }),
};
