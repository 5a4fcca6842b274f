import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { renderHook } from '@testing-library/react-native';
import { reviveRelease1Reply } from '../src/api/cacheMigration';
import { persistOptions } from '../src/api/offlineCache';
import { createSavedStore, useStoresRestored } from '../src/stores/createSavedStore';
import { useInspectionDrafts } from '../src/stores/inspectionDrafts';
import { useListingDrafts } from '../src/stores/listingDrafts';
import { useOutbox } from '../src/stores/outbox';
import { usePreferences } from '../src/stores/preferences';
import { useSearchStore } from '../src/stores/search';
import { useServerClock } from '../src/stores/serverClock';
import { startSession, useSession } from '../src/stores/session';
import { enqueue } from '../src/services/outbox';
import { bookingAs } from './support/bookings';

const serializeState = (state, version = 1) => JSON.stringify({ state, version });

/** Hydrates `store` from `storedText`, as a launch does. */
async function restoreStore(store, storedText) {
  await store.setState(store.getInitialState(), true);
  await AsyncStorage.setItem(store.persist.getOptions().name, storedText);
  await store.persist.rehydrate();
}

describe.each([
  ['session', useSession, { token: 'token', user: null }],
  ['outbox', useOutbox, { items: null }],
  ['listing drafts', useListingDrafts, { 'trailer-1': null }],
  ['preferences', usePreferences, { appearance: 'sepia' }],
  ['search', useSearchStore, { filters: null }],
  ['clock', useServerClock, { offsetMs: 'late' }],
])('the %s store', (_name, store, invalidState) => {
  test.each([
    ['truncated JSON', '{"state":{"it'],
    ['a state that is not an object', serializeState('text')],
    ['a state of the wrong shape', serializeState(invalidState)],
  ])('replaces %s with its initial state', async (_description, storedText) => {
    await restoreStore(store, storedText);
    expect(store.getState()).toEqual(store.getInitialState());
  });

  test('stores a version', async () => {
    await store.setState({});
    const storedText = await AsyncStorage.getItem(store.persist.getOptions().name);
    expect(JSON.parse(storedText).version).toBe(1);
  });
});

test('a corrupt store does not hold the app on its splash screen', async () => {
  await restoreStore(useSession, '{');
  expect(renderHook(useStoresRestored).result.current).toBe(true);
});

test('the outbox keeps its valid items when another item is corrupt', async () => {
  startSession({ token: 'token', user: { id: 'sam', name: 'Sam Rivera' } });
  const item = await enqueue({ kind: 'message', lane: 'thread-1', payload: { text: 'Hello' } });
  await restoreStore(useOutbox, serializeState({ items: [{ id: 'corrupt' }, item] }));

  expect(useOutbox.getState().items).toEqual([item]);
});

test('an inspection draft keeps its notes and photos when other fields are corrupt', async () => {
  const photo = { key: 'photo-1', side: 'front' };
  const draft = { authorId: 'sam', bookingId: 'trip-1', kind: 'pickup', notes: 'Bent fender' };
  const drafts = [{ ...draft, photos: [null, photo], checklist: null }];
  await restoreStore(useInspectionDrafts, serializeState({ drafts }, 2));

  expect(useInspectionDrafts.getState().drafts).toEqual([
    { ...draft, photos: [photo], checklist: {}, seenRevision: 0 },
  ]);
});

test('a store migrates the state of an earlier version', async () => {
  const migrate = ({ name }) => ({ names: [name] });
  const store = createSavedStore('example', { names: [] }, { version: 2, migrate });
  await restoreStore(store, serializeState({ name: 'Sam' }, 1));

  expect(store.getState()).toEqual({ names: ['Sam'] });
});

describe('the offline cache', () => {
  const QUERY = { queryKey: ['listing'], queryFn: () => 'cached', meta: { public: true } };
  const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  async function restoreCache(options) {
    const queryClient = createClient();
    await persistQueryClientRestore({ queryClient, ...persistOptions, ...options });
    return queryClient.getQueryData(QUERY.queryKey);
  }

  test('gives a booking cached by version 1.0.0 its line items and receipt', async () => {
    const { lineItems, receipt, ...booking } = bookingAs('renter', { status: 'accepted' });
    const queryClient = createClient();
    await queryClient.prefetchQuery({ ...QUERY, queryFn: () => booking });
    const cache = { buster: '1', timestamp: Date.now(), clientState: dehydrate(queryClient) };
    await AsyncStorage.setItem('towfolk.cache', JSON.stringify(cache));

    expect(await restoreCache()).toMatchObject({
      lineItems,
      receipt: { paidCents: receipt.paidCents },
    });
  });

  test('gives a host summary cached by version 1.0.0 its year’s total', () => {
    const months = [
      { month: '2026-12', paidCents: 90_00, unpaidCents: 0 },
      { month: '2027-01', paidCents: 120_00, unpaidCents: 40_00 },
    ];
    const cachedText = JSON.stringify({ today: '2027-01-05', months });

    expect(JSON.parse(cachedText, reviveRelease1Reply)).toMatchObject({
      yearPaidCents: 120_00,
      months: [{ onTheWayCents: 0 }, { onTheWayCents: 40_00 }],
    });
  });

  test('discards the data of another cache version', async () => {
    const queryClient = createClient();
    await queryClient.prefetchQuery(QUERY);
    await persistQueryClientSave({ queryClient, ...persistOptions, buster: '' });

    expect(await restoreCache({ buster: '' })).toBe('cached');
    expect(await restoreCache()).toBeUndefined();
  });
});
