import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { parts } from '../config/parts';

export const recheckConnectivity = () => NetInfo.refresh();

// On Android, NetInfo's events mix the system's own reachability with the health check's result.
// An event can therefore mark the app offline, but only a health check marks it online.
async function recordHealthCheck(response) {
  const isHealthy = response.status === 200;
  onlineManager.setOnline(isHealthy);
  return isHealthy;
}

function handleAppStateChange(state) {
  focusManager.setFocused(state === 'active');
  // iOS delivers no network events to a suspended app.
  if (state === 'active') recheckConnectivity();
}

/** "Online" means that our own server answers: a phone can have a signal and no route to it. */
export async function watchConnectivity() {
  let isStarted = false;
  NetInfo.configure({
    reachabilityUrl: `${parts.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: recordHealthCheck,
    reachabilityShortTimeout: 3000,
    reachabilityShouldRun: () => isStarted,
    useNativeReachability: false,
  });
  // NetInfo reads the network's state twice on first use, and would send a health check for each.
  await NetInfo.fetch();
  isStarted = true;
  await recheckConnectivity();
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === false) setOnline(false);
    }),
  );
  AppState.addEventListener('change', handleAppStateChange);
}
