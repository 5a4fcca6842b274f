import { asViewer } from './client';

export const fetchInspections = async (bookingId) =>
  (await asViewer.get('/inspections', { bookingId })).items;
export const submitInspection = (submission) => asViewer.post('/inspections', submission);
export const confirmInspection = (id, revision) =>
  asViewer.post(`/inspections/${id}/confirm`, { revision });
