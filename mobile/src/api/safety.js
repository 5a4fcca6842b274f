import { asViewer } from './client';

export const fetchBlockedPeople = (cursor) => asViewer.get('/blocks', { cursor });
export const blockPerson = (id) => asViewer.put(`/blocks/${id}`);
export const unblockPerson = (id) => asViewer.delete(`/blocks/${id}`);
export const fileReport = (report) => asViewer.post('/reports', report);
