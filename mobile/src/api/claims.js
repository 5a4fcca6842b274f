import { asViewer } from './client';

const pathOf = (bookingId) => `/bookings/${bookingId}/claim`;

export const fetchClaim = (bookingId) => asViewer.get(pathOf(bookingId));
export const reportDamage = (bookingId, report) => asViewer.post(pathOf(bookingId), report);
export const answerClaim = (bookingId, answer) =>
  asViewer.post(`${pathOf(bookingId)}/answer`, answer);
