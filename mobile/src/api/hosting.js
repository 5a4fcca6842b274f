import { asViewer } from './client';

export const fetchHostSummary = () => asViewer.get('/host/summary');
export const fetchAttention = (query) => asViewer.get('/host/attention', query);
export const fetchFleet = (query) => asViewer.get('/host/listings', query);
export const fetchFleetWeek = (query) => asViewer.get('/host/calendar', query);
export const fetchRequests = (query) => asViewer.get('/host/requests', query);
export const fetchRequestCount = () => asViewer.get('/host/requests/count');
export const fetchAgenda = (query) => asViewer.get('/host/agenda', query);
