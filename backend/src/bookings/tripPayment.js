/** An operation on the card that a trip was booked with. */
export const tripPayment = (booking, kind, amountCents = booking.totalCents) => ({
  kind,
  purpose: 'trip',
  bookingId: booking.id,
  userId: booking.renterId,
  amountCents,
  targetRef: booking.paymentRef,
});
