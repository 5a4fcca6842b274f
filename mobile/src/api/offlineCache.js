import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { CACHE_LIFE_MS } from './queryClient';

// Android can't read back a stored value past 2 MB.
const BUDGET_CHARACTERS = 900_000;
const PAGES_KEPT = 2;
const KEPT_FIRST = ['bookings', 'inspections', 'conversations', 'messages'];

const priority = ({ queryKey }) => Number(KEPT_FIRST.includes(queryKey[0]));

function withFirstPages(query) {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pages) return query;
  const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
  return { ...query, state: { ...query.state, data } };
}

function serialize({ clientState, ...envelope }) {
  let room = BUDGET_CHARACTERS;
  const queries = clientState.queries
    .map(withFirstPages)
    .sort((a, b) => priority(b) - priority(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0)
    // What changed while the app was closed went unheard, so restored data counts as stale.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    }));
  return JSON.stringify({ ...envelope, clientState: { queries, mutations: [] } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'towfolk.cache',
    serialize,
  }),
  maxAge: CACHE_LIFE_MS,
  // Data stays readable offline even after a refetch of it has failed.
  dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
};
