import { asViewer } from './client';

export const fetchSavedTrailers = (query) => asViewer.get('/saved-trailers', query);
export const fetchSavedIds = () => asViewer.get('/saved-trailers/ids');
export const saveTrailer = (listingId) => asViewer.put(`/saved-trailers/${listingId}`);
export const unsaveTrailer = (listingId) => asViewer.delete(`/saved-trailers/${listingId}`);
