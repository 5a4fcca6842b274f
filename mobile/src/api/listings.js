import { asGuest, asViewer } from './client';

/** Browsing carries no token. Only `asOwner` does, for a listing that the public can't see. */
const caller = (asOwner) => (asOwner ? asViewer : asGuest);

export const fetchTrailer = (id, asOwner) => caller(asOwner).get(`/listings/${id}`);
export const fetchCalendar = (id, asOwner) => caller(asOwner).get(`/listings/${id}/calendar`);
