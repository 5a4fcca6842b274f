import { liveQuery } from './client';

export const queuesQuery = liveQuery('/queues');
export const agentsQuery = { ...liveQuery('/agents'), staleTime: 'static' };
