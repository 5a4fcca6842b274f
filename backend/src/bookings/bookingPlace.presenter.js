import { sharesContacts, sharesPickupNotes } from '@towfolk/domain/trips';

/** Where both handovers happen: at the host's address or, with delivery, at the renter's. */
export function presentPickup(booking) {
  const { deliveryArea, deliveryAddress, address, pickupNotes } = booking;
  const { lat, lng } = deliveryArea ?? booking;
  return { address: deliveryArea ? deliveryAddress : address, notes: pickupNotes, lat, lng };
}

const presentDelivery = ({ deliveryArea, deliveryAddress, priceTerms }, showsAddress) =>
  deliveryArea && {
    address: (showsAddress && deliveryAddress) || null,
    area: deliveryArea.label,
    zip: deliveryArea.zip,
    distanceMi: priceTerms.selectedDelivery.distanceMi,
  };

export const presentPlaceToStaff = (booking) => ({
  pickup: presentPickup(booking),
  delivery: presentDelivery(booking, true),
});

/** A Booking's `pickup` and `delivery`. Neither party sees the other's street before acceptance. */
export function presentPlaceToParty({ booking, renter, owner }, role) {
  const resident = booking.deliveryArea ? renter : owner;
  const isShared = sharesContacts(booking) && !resident.deletedAt;
  const pickup = { ...presentPickup(booking), ...(!sharesPickupNotes(booking) && { notes: '' }) };
  return {
    pickup: isShared ? pickup : null,
    delivery: presentDelivery(booking, isShared || role === 'renter'),
  };
}
