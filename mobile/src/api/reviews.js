import { asGuest, asViewer } from './client';

export const fetchPublishedReviews = ({ listingId, personId }, cursor) =>
  asGuest.get(listingId ? `/listings/${listingId}/reviews` : `/people/${personId}/reviews`, {
    cursor,
  });
export const fetchTripReviews = (bookingId) => asViewer.get(`/bookings/${bookingId}/reviews`);
export const submitReview = (review) => asViewer.post('/reviews', review);
