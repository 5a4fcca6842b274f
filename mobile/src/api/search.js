import { asGuest } from './client';

export const searchTrailers = (query) => asGuest.get('/listings', query);
export const fetchPins = (query) => asGuest.get('/map/pins', query);
export const fetchTrailersAtPin = (query) => asGuest.get('/map/listings', query);
export const fetchOtherListings = (listingId) =>
  asGuest.get(`/listings/${listingId}/other-listings`);
export const fetchTopCities = () => asGuest.get('/top-cities');
