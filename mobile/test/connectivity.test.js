import { onlineManager } from '@tanstack/react-query';
import { AppState, NativeModules } from 'react-native';
import { recheckConnectivity, watchConnectivity } from '../src/services/connectivity';

// NetInfo's own JavaScript runs here, on jest-expo's mock of its native module.
jest.unmock('@react-native-community/netinfo');

function setNetwork({ isValidatedBySystem, isServerUp }) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable: isValidatedBySystem,
  });
  globalThis.fetch = jest.fn(async () => ({ status: isServerUp ? 200 : 503 }));
}

const flushHealthCheck = () => jest.advanceTimersByTimeAsync(0);

async function startWatching(network) {
  setNetwork(network);
  watchConnectivity();
  await flushHealthCheck();
}

beforeEach(() => jest.useFakeTimers());

test('stays online on a network that Android has not validated, if the server answers', async () => {
  await startWatching({ isValidatedBySystem: false, isServerUp: true });
  await recheckConnectivity();
  await flushHealthCheck();

  expect(onlineManager.isOnline()).toBe(true);
});

test('stays offline on a network that Android has validated, if the server is down', async () => {
  await startWatching({ isValidatedBySystem: true, isServerUp: false });
  await recheckConnectivity();
  await flushHealthCheck();

  expect(onlineManager.isOnline()).toBe(false);
});

test('checks again when the app returns to the foreground', async () => {
  await startWatching({ isServerUp: false });
  setNetwork({ isServerUp: true });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await flushHealthCheck();

  expect(onlineManager.isOnline()).toBe(true);
});
