import { asViewer, fetchBytes } from './client';

export const fetchOwnListing = (id) => asViewer.get(`/listings/${id}`);
export const fetchSignPdf = (id) => fetchBytes(`/listings/${id}/sign`);
export const createListing = (id, fields) => asViewer.post('/listings', { id, ...fields });
export const changeListing = (id, fields) => asViewer.patch(`/listings/${id}`, fields);
export const publishListing = (id) => asViewer.post(`/listings/${id}/publish`);
export const pauseListing = (id) => asViewer.post(`/listings/${id}/pause`);
export const duplicateListing = (id, copyId) =>
  asViewer.post(`/listings/${id}/duplicate`, { id: copyId });
export const deleteListing = (id) => asViewer.delete(`/listings/${id}`);
export const fetchSchedule = (id) => asViewer.get(`/listings/${id}/schedule`);
export const changeBlockedDays = (id, changes) =>
  asViewer.post(`/listings/${id}/blocked-dates`, changes);
export const fetchPriceHelp = (typeAndPoint) => asViewer.get('/price-help', typeAndPoint);
export const fetchListingDefaults = () => asViewer.get('/host/listing-defaults');
export const applyHoursToAllListings = (hours) => asViewer.put('/host/handover-hours', hours);
