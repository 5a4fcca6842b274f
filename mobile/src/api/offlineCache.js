import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { useSession } from '../stores/session';
import { reviveRelease1Reply } from './cacheMigration';
import { bookingKeys, conversationKeys, inspectionKeys, messageKeys } from './keys';
import { firstPagesOf } from './pagedQuery';
import { CACHE_LIFE_MS } from './queryClient';

// A cache with another version is discarded: increase it only for a change that can't be migrated.
const CACHE_VERSION = '1';
// Replies that were cached without it are version 1.0.0's, and are migrated.
const REPLY_VERSION = 2;
// Android can't read back a stored value past 2 MB.
const BUDGET_CHARACTERS = 900_000;
// What a handover without signal needs most is the last to be left out: above all, an access code.
const RISING_PRIORITY = [
  messageKeys.subject,
  conversationKeys.subject,
  inspectionKeys.subject,
  bookingKeys.subject,
];

const priority = ({ queryKey, state }) =>
  state.data?.access?.code ? RISING_PRIORITY.length : RISING_PRIORITY.indexOf(queryKey[0]);
const currentViewerId = () => useSession.getState().user?.id;

// What changed while the app was closed went unheard, so restored data counts as stale.
function asRestored({ state, ...query }) {
  const data = firstPagesOf(state.data) ?? state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, isInvalidated: true },
  };
}

function serialize({ clientState, ...envelope }) {
  const viewerId = currentViewerId();
  const candidates = clientState.queries
    .filter(({ meta }) => viewerId || meta?.public)
    .sort((a, b) => priority(b) - priority(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const usedBySubject = {};
  const queries = [];
  let room = BUDGET_CHARACTERS;
  for (const query of candidates.map(asRestored)) {
    const [subject] = query.queryKey;
    // Weeks of one subject mustn't crowd out today's data on the others.
    if (usedBySubject[subject] > BUDGET_CHARACTERS / 5) continue;
    const { length } = JSON.stringify(query);
    usedBySubject[subject] = (usedBySubject[subject] ?? 0) + length;
    if (length > room) continue;
    room -= length;
    queries.push(query);
  }
  return JSON.stringify({
    ...envelope,
    viewerId,
    replyVersion: REPLY_VERSION,
    clientState: { queries, mutations: [] },
  });
}

function parseCache(text) {
  const cache = JSON.parse(text);
  return cache.replyVersion ? cache : JSON.parse(text, reviveRelease1Reply);
}

/** The app may have been killed between a sign-out and the next save. */
function deserialize(text) {
  const { viewerId, clientState, ...envelope } = parseCache(text);
  const isTheirs = viewerId === currentViewerId();
  const queries = clientState.queries.filter(({ meta }) => isTheirs || meta?.public);
  return { ...envelope, clientState: { ...clientState, queries } };
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'towfolk.cache',
    serialize,
    deserialize,
  }),
  buster: CACHE_VERSION,
  maxAge: CACHE_LIFE_MS,
  // Data stays readable offline even after a refetch of it has failed.
  dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
};
