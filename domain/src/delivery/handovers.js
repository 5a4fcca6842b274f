/** What a trip's two handovers are called, by inspection kind. */
export const getHandoverNames = (isDelivered) =>
  isDelivered
    ? { pickup: 'Delivery', return: 'Collection' }
    : { pickup: 'Pickup', return: 'Return' };

/** Whether a Booking's viewer is the party who drives to its handovers. */
export const drivesToHandover = ({ role, delivery }) => role === (delivery ? 'owner' : 'renter');
