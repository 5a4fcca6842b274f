const HAS_HOUSE_NUMBER = /^[^\s\d]*\d\S*\s+\S/;
const ENDS_WITH_ZIP = /\s\d{5}(-\d{4})?$/;

/** A Booking's pickup address in full, or null if it names no street. `approxCity` reads "Austin, TX". */
export function findStreetAddress({ pickup: { address }, approxCity }) {
  const state = approxCity.slice(-2);
  if (ENDS_WITH_ZIP.test(address) || new RegExp(`[\\s,]${state}$`).test(address)) return address;
  const hasStreet = address.split(/,\s*/).some((part) => HAS_HOUSE_NUMBER.test(part));
  return hasStreet ? `${address}, ${approxCity}` : null;
}

/** What a maps app should navigate to. The pin may be only the city's center, so it comes second. */
export const formatDestination = (booking) =>
  findStreetAddress(booking) ?? `${booking.pickup.lat},${booking.pickup.lng}`;
