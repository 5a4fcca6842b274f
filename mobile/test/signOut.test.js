import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { signOut } from '../src/services/account';
import { showSuccess } from '../src/services/toasts';
import { confirm } from '../src/stores/question';
import { choosePlace, useSearchStore } from '../src/stores/search';
import { startSession } from '../src/stores/session';
import { saveTowVehicle, useTowVehicleStore } from '../src/stores/towVehicle';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText } from './support/steps';

const VEHICLE = { name: 'Blue Tacoma', towRatingLb: 6400, hitches: [] };

async function openProfile({ user = VERIFIED_USER, replies } = {}) {
  const calls = renderApp({
    path: 'profile',
    user,
    replies: { 'PATCH /me': ({ body }) => ({ ...VERIFIED_USER, ...body }), ...replies },
  });
  await expectText('Appearance');
  return calls;
}

describe('signing out', () => {
  test('removes the tow vehicle from the screen and from storage', async () => {
    await openProfile();
    await act(async () => saveTowVehicle(VEHICLE));
    await expectText(/Blue Tacoma/);
    await act(signOut);
    expect(screen.queryByText(/Blue Tacoma/)).toBeNull();
    expect(await AsyncStorage.getItem('towfolk.towVehicle')).not.toContain('Tacoma');
  });

  test('hides the toast', async () => {
    await openProfile();
    await act(async () => showSuccess('Hank M. sent a message'));
    await expectText('Hank M. sent a message');
    await act(signOut);
    expect(screen.queryByText('Hank M. sent a message')).toBeNull();
  });

  test('closes the open sheet', async () => {
    await openProfile();
    await act(async () => void confirm({ title: 'Block Hank M.?', confirmLabel: 'Block' }));
    await expectText('Block Hank M.?');
    await act(signOut);
    expect(screen.queryByText('Block Hank M.?')).toBeNull();
  });

  test('clears the search and its cached results', async () => {
    await openProfile();
    await act(async () => choosePlace({ label: 'Austin, TX', lat: 30.27, lng: -97.74 }));
    const queryKey = ['search', 'list', { towRatingLb: 6400 }];
    await queryClient.fetchQuery({ queryKey, queryFn: () => [], meta: { public: true } });
    await act(signOut);
    expect(useSearchStore.getState()).toEqual(useSearchStore.getInitialState());
    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });
});

describe('the tow vehicle', () => {
  test('comes from the account at sign-in', async () => {
    await openProfile({ user: { ...VERIFIED_USER, towVehicle: VEHICLE } });
    await expectText(/Blue Tacoma/);
  });

  test('of a guest is saved to the account that they sign in to', async () => {
    const calls = await openProfile({ user: null, replies: { 'GET /me': VERIFIED_USER } });
    await act(async () => saveTowVehicle(VEHICLE));
    await act(async () => startSession({ token: 'token', user: VERIFIED_USER }));
    expect(bodiesOf(calls, 'PATCH /me')).toEqual([{ towVehicle: VEHICLE }]);
  });

  test('that a guest removed does not erase the account’s', async () => {
    const user = { ...VERIFIED_USER, towVehicle: VEHICLE };
    const calls = await openProfile({ user: null, replies: { 'GET /me': user } });
    await act(async () => saveTowVehicle(null));
    await act(async () => startSession({ token: 'token', user }));
    await expectText(/Blue Tacoma/);
    expect(bodiesOf(calls, 'PATCH /me')).toEqual([]);
  });

  test('is kept after a failed save, and sent again on reconnecting', async () => {
    const failSave = () => {
      throw refusal(502, 'Bad gateway');
    };
    const calls = await openProfile({ replies: { 'PATCH /me': failSave } });
    await act(async () => saveTowVehicle(VEHICLE));
    await act(async () => onlineManager.setOnline(false));
    await act(async () => onlineManager.setOnline(true));
    await expectText(/Blue Tacoma/);
    expect(bodiesOf(calls, 'PATCH /me')).toHaveLength(2);
  });

  test('stored by version 1 is kept with its load, and marked for the account', async () => {
    const storedText = JSON.stringify({
      state: { vehicle: { ...VEHICLE, loadLb: 4900 } },
      version: 1,
    });
    await AsyncStorage.setItem('towfolk.towVehicle', storedText);
    await useTowVehicleStore.persist.rehydrate();
    expect(useTowVehicleStore.getState()).toEqual({
      vehicle: VEHICLE,
      load: expect.objectContaining({ weightLb: 4900 }),
      isUnsent: true,
      isFromGuest: true,
    });
  });
});
