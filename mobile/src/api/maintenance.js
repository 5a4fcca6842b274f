import { asViewer } from './client';

export const fetchReminders = (listingId) => asViewer.get(`/listings/${listingId}/reminders`);
export const saveReminder = (listingId, kind, dueOn) =>
  asViewer.put(`/listings/${listingId}/reminders/${kind}`, { dueOn });
export const fetchServiceItems = ({ listingId, ...query }) =>
  asViewer.get(`/listings/${listingId}/service-items`, query);
export const saveServiceItem = (listingId, id, fields) =>
  asViewer.put(`/listings/${listingId}/service-items/${id}`, fields);
export const deleteServiceItem = (listingId, id) =>
  asViewer.delete(`/listings/${listingId}/service-items/${id}`);
export const fetchTripServiceItems = (bookingId) =>
  asViewer.get(`/bookings/${bookingId}/service-items`);
export const createTripServiceItem = (bookingId, checkId) =>
  asViewer.post(`/bookings/${bookingId}/service-items`, { checkId });
