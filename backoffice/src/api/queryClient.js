import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Without a connection, a call fails and says so. It never waits to run unseen later.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** The first part of the key of every query that stays live. */
export const LIVE = 'staff';

export const refreshLiveQueries = () => queryClient.invalidateQueries({ queryKey: [LIVE] });
