import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { parts } from '../config/parts';

/** "Online" means that our own server answers: a phone can have bars and no way through. */
export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${parts.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export const recheckConnectivity = () => NetInfo.refresh();
