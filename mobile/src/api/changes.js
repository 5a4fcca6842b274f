import { asViewer } from './client';

export const fetchChangeOptions = (bookingId) =>
  asViewer.get(`/bookings/${bookingId}/change-options`);
export const fetchChangeQuote = (bookingId, stay) =>
  asViewer.get(`/bookings/${bookingId}/change-quote`, stay);
export const proposeChange = (bookingId, change) =>
  asViewer.post(`/bookings/${bookingId}/changes`, change);
export const answerChange = (bookingId, changeId, action, answer) =>
  asViewer.post(`/bookings/${bookingId}/changes/${changeId}/${action}`, answer);
