import { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@towfolk/domain/dates';
import { Image } from 'expo-image';
import { onSessionEnded, useSession } from '../stores/session';
import { getRetryDelayMs } from './backoff';
import { placeKeys, searchKeys } from './keys';

export const CACHE_LIFE_MS = 21 * DAY_MS;

/** The `meta` of a query that anyone may see. All others are dropped when the person changes. */
export const PUBLIC_DATA = { public: true };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: CACHE_LIFE_MS,
      retry: (failures, error) => Boolean(error.isTemporary) && failures < 2,
      retryDelay: getRetryDelayMs,
    },
  },
});

async function refreshQueries(predicate) {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  // Invalidation only awaits a first fetch that is in flight, whose reply may predate the change.
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Refetches by subject, the first part of a query key. */
export const refresh = (...subjects) =>
  refreshQueries(({ queryKey }) => subjects.includes(queryKey[0]));

export const refreshPrivateQueries = () => refreshQueries(({ meta }) => !meta?.public);

// A reply to a guest, such as a quote, may differ for the person who signs in.
useSession.subscribe(({ user }, previous) => {
  if (user && !previous.user) refreshPrivateQueries();
});

// Their replies are public, but their keys hold the person's places and tow vehicle.
const PERSONAL_SUBJECTS = [searchKeys.subject, placeKeys.subject];

onSessionEnded(() => {
  queryClient.removeQueries({
    predicate: ({ meta, queryKey }) => !meta?.public || PERSONAL_SUBJECTS.includes(queryKey[0]),
  });
  // It holds their chat and inspection photos.
  Image.clearDiskCache();
});
