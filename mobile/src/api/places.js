import { asGuest } from './client';

export const fetchPlaceSuggestions = (q) => asGuest.get('/places', { q });
export const fetchPlaceAt = (point) => asGuest.get('/places/nearest', point);
export const fetchLargestCities = (bounds) => asGuest.get('/places/largest', bounds);
