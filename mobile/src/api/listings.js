import { asGuest, asViewer } from './client';

/** Browsing carries no token. Only `asOwner` does, for a listing that the public can't see. */
const caller = (asOwner) => (asOwner ? asViewer : asGuest);

export const fetchTrailer = (id, asOwner) => caller(asOwner).get(`/listings/${id}`);
export const fetchCalendar = (id, asOwner) => caller(asOwner).get(`/listings/${id}/calendar`);

/** Checkout's quote carries the token, since its terms depend on the renter. */
export const fetchQuote = (id, terms, isCheckout) =>
  caller(isCheckout).get(`/listings/${id}/quote`, {
    ...terms,
    extraIds: terms.extraIds?.join(','),
  });
