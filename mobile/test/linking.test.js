import { findFocusedRoute, getPathFromState } from '@react-navigation/native';
import { parts } from '../src/config/parts';
import { createLinking } from '../src/navigation/linking';

describe('under a base path', () => {
  beforeAll(() => Object.assign(parts, { apiUrl: 'https://api.test', basePath: '/app' }));

  test.each(['/app/trips/trip-1', '/trips/trip-1'])('%s keeps an address that reloads', (path) => {
    const { config, getStateFromPath } = createLinking();
    const state = getStateFromPath(path, config);

    expect(findFocusedRoute(state)).toMatchObject({ name: 'Trip', path: '/app/trips/trip-1' });
    expect(getPathFromState(state, config)).toBe('/app/trips/trip-1');
  });
});
