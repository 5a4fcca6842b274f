/** `trip` is a quote, a Booking or a booking's row. */
export const isDelivered = (trip) => Boolean(trip.priceTerms?.selectedDelivery);

/** What a trip's two handovers are called, by inspection kind. */
export const getHandoverNames = (trip) =>
  isDelivered(trip)
    ? { pickup: 'Delivery', return: 'Collection' }
    : { pickup: 'Pickup', return: 'Return' };

/** Whether a Booking's viewer is the party who drives to its handovers. */
export const drivesToHandover = (booking) =>
  booking.role === (isDelivered(booking) ? 'owner' : 'renter');
