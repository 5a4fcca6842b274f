import { asViewer } from './client';

export async function fetchInspections(bookingId) {
  const { items, setAside = [] } = await asViewer.get('/inspections', { bookingId });
  return [...items, ...setAside];
}

export const submitInspection = (submission) => asViewer.post('/inspections', submission);
export const confirmInspection = (id, revision) =>
  asViewer.post(`/inspections/${id}/confirm`, { revision });
export const reportNotReturned = (id, report) =>
  asViewer.post(`/inspections/${id}/not-returned`, report);
