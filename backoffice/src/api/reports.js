import { livePages, liveQuery, post } from './client';

export const reportsQuery = (filter) => livePages('/reports', filter);
export const reportQuery = (id) => liveQuery(`/reports/${id}`);
export const reportMessagesQuery = (id) => livePages(`/reports/${id}/messages`);

export const closeReport = (id, outcome) => post(`/reports/${id}/close`, outcome);
