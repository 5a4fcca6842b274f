import { livePages, liveQuery, post } from './client';

export const listingsQuery = (filter) => livePages('/listings', filter);
export const listingQuery = (id) => liveQuery(`/listings/${id}`);

export const takeListingDown = (id, why) => post(`/listings/${id}/take-down`, why);
export const restoreListing = (id, why) => post(`/listings/${id}/restore`, why);
