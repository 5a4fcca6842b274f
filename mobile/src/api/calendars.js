import { asViewer } from './client';

const getImportsPath = (listingId) => `/listings/${listingId}/calendar-imports`;

export const fetchCalendarFeed = (listingId) =>
  asViewer.get(`/listings/${listingId}/calendar-feed`);
export const resetCalendarFeed = (listingId) =>
  asViewer.post(`/listings/${listingId}/calendar-feed/reset`);
export const fetchCalendarImports = (listingId) => asViewer.get(getImportsPath(listingId));
export const addCalendarImport = (listingId, fields) =>
  asViewer.post(getImportsPath(listingId), fields);
export const syncCalendarImport = (listingId, id) =>
  asViewer.post(`${getImportsPath(listingId)}/${id}/sync`);
export const dismissCalendarClash = (listingId, id, days) =>
  asViewer.post(`${getImportsPath(listingId)}/${id}/dismiss-clash`, { days });
export const removeCalendarImport = (listingId, id) =>
  asViewer.delete(`${getImportsPath(listingId)}/${id}`);
