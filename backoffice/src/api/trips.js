import { livePages, liveQuery, post } from './client';

export const disputesQuery = livePages('/disputes');
export const tripsQuery = (filter) => livePages('/bookings', filter);
export const tripQuery = (id) => liveQuery(`/bookings/${id}`);
export const tripMessagesQuery = (id) => livePages(`/bookings/${id}/messages`);

export const confirmHandover = (id, confirmation) => post(`/bookings/${id}/confirm`, confirmation);
export const recordHandover = (id, record) => post(`/bookings/${id}/record`, record);
export const cancelTrip = (id, cancellation) => post(`/bookings/${id}/cancel`, cancellation);
export const refundTrip = (id, refund) => post(`/bookings/${id}/refund`, refund);
export const openDispute = (id, report) => post(`/bookings/${id}/dispute`, report);
export const withdrawDispute = (id, withdrawal) =>
  post(`/bookings/${id}/withdraw-dispute`, withdrawal);
export const decideDispute = (id, decision) => post(`/bookings/${id}/decide`, decision);
export const removeReviewText = (reviewId, removal) =>
  post(`/reviews/${reviewId}/remove-text`, removal);
