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

const hasNoData = ({ state }) => state.data === undefined;

const ROUND_MS = 1000;
let currentRound = Promise.resolve();
let isRoundBooked = false;

/** However fast changes come, one refresh runs at a time, at most once a second, and none is missed. */
export function refreshInTurn() {
  if (isRoundBooked) return;
  isRoundBooked = true;
  currentRound = currentRound.then(() => {
    isRoundBooked = false;
    // A refresh doesn't restart a first fetch, whose reply may predate the change.
    if (queryClient.isFetching({ queryKey: [LIVE], predicate: hasNoData })) refreshInTurn();
    const pause = new Promise((resolve) => setTimeout(resolve, ROUND_MS));
    return Promise.all([refreshLiveQueries(), pause]);
  });
}
