import { livePages } from './client';

export const auditQuery = (filter) => livePages('/audit', filter);
