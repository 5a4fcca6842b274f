import { asViewer, fetchBytes } from './client';

export const fetchBookings = (query) => asViewer.get('/bookings', query);
export const fetchBooking = (id) => asViewer.get(`/bookings/${id}`);
export const fetchCalendarEvent = (id) => fetchBytes(`/bookings/${id}/calendar-event`);
export const requestBooking = (request) => asViewer.post('/bookings', request);
export const acceptBooking = (id) => asViewer.post(`/bookings/${id}/accept`);
export const declineBooking = (id, answer) => asViewer.post(`/bookings/${id}/decline`, answer);
export const cancelBooking = (id, terms) => asViewer.post(`/bookings/${id}/cancel`, terms);
export const denyPickup = (id, denial) => asViewer.post(`/bookings/${id}/deny-pickup`, denial);
export const reportFailedCollection = (id) => asViewer.post(`/bookings/${id}/failed-collection`);
