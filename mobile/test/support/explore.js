import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useSearchStore } from '../../src/stores/search';
import { saveLoad, saveTowVehicle } from '../../src/stores/towVehicle';
import { renderApp } from './renderApp';

export const AUSTIN = {
  label: 'Austin, TX',
  lat: 30.267,
  lng: -97.743,
  timeZone: 'America/Chicago',
};
export const TRAILER = {
  id: '0b0f6f0e-52a4-4a53-9d0c-6f2b8f6b1a02',
  type: 'utility',
  title: '12 ft with ramp gate',
  photoUrl: 'https://api.test/photos/1/card',
  dayPriceCents: 40_00,
  totalCents: 132_00,
  capacityLb: 1900,
  lengthFt: 12,
  hitch: 'ball_2in',
  approxCity: 'Austin, TX',
  distanceMi: 3,
  ratingAvg: 4.9,
  ratingCount: 27,
};
export const pageOf = (...items) => ({ items, nextCursor: null });

/** Gives a function that waits until the latest call to a route has the expected query. */
export function renderExplore({ search, replies, ...options } = {}) {
  useSearchStore.setState({ ...useSearchStore.getInitialState(), ...search });
  saveTowVehicle(null);
  saveLoad(null);
  const calls = renderApp({
    ...options,
    replies: {
      'GET /listings': pageOf(TRAILER),
      'GET /top-cities': pageOf({ ...AUSTIN, count: 27 }),
      ...replies,
    },
  });
  return (params, route = 'GET /listings') =>
    waitFor(() =>
      expect(calls.findLast((call) => call.route === route)).toEqual({
        route,
        params,
        appVersion: expect.any(String),
      }),
    );
}

export const near = ({ lat, lng }, criteria) => ({ lat, lng, ...criteria });

/** Grants the location permission for one reading of the position. */
export function mockDevicePosition({ lat, lng }) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true });
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true });
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValueOnce({ coords: { latitude: lat, longitude: lng } });
}
