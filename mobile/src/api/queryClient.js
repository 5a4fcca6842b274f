import { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@towfolk/domain/dates';
import { Image } from 'expo-image';
import { onSessionEnded } from '../stores/session';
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

/** Refetches by subject, the first part of a query key. */
export const refresh = (...subjects) =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => subjects.includes(queryKey[0]) });

// Their replies are public, but their keys hold the person's places and tow vehicle.
const PERSONAL_SUBJECTS = [searchKeys.subject, placeKeys.subject];

onSessionEnded(() => {
  queryClient.removeQueries({
    predicate: ({ meta, queryKey }) => !meta?.public || PERSONAL_SUBJECTS.includes(queryKey[0]),
  });
  // It holds their chat and inspection photos.
  Image.clearDiskCache();
});
