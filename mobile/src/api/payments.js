import { asViewer } from './client';

export const fetchSavedCards = (query) => asViewer.get('/payment-methods', query);
export const removeSavedCard = (id) => asViewer.delete(`/payment-methods/${id}`);
export const replaceTripCard = (bookingId, source) =>
  asViewer.post(`/bookings/${bookingId}/card`, source);

export const fetchBalances = (query) => asViewer.get('/balances', query);
export const payBalance = (bookingId, payment) =>
  asViewer.post(`/bookings/${bookingId}/balance/pay`, payment);
export const waiveBalance = (id, waiver) => asViewer.post(`/balances/${id}/waive`, waiver);
