import { TowfolkApp } from './TowfolkApp';
import { parts } from './config/parts';
import { watchConnectivity } from './services/connectivity';

/** Returns the root component, built around the outside parts that it is given. */
export function createApp(givenParts) {
  if (!givenParts.apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL before building the app.');
  Object.assign(parts, givenParts);
  watchConnectivity();
  return TowfolkApp;
}
