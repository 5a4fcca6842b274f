import { get, livePages, liveQuery, post } from './client';

export const waitingIdsQuery = livePages('/ids');
export const idCheckQuery = (id) => liveQuery(`/ids/${id}`);

// Each fetch is a line in the audit log, so it happens once per look and nothing is kept after it.
export const idPhotosQuery = (id) => ({
  queryKey: ['id photos', id],
  queryFn: () => get(`/ids/${id}/photos`),
  staleTime: Infinity,
  gcTime: 0,
});

export const approveId = (id, approval) => post(`/ids/${id}/approve`, approval);
export const rejectId = (id, rejection) => post(`/ids/${id}/reject`, rejection);
