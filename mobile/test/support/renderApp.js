import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, render } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { queryClient } from '../../src/api/queryClient';
import { createApp } from '../../src/createApp';
import { usePreferences } from '../../src/stores/preferences';
import { answerQuestion } from '../../src/stores/question';
import { endSession, startSession } from '../../src/stores/session';

export const VERIFIED_USER = {
  id: '7d1f6f0e-52a4-4a53-9d0c-6f2b8f6b1a01',
  name: 'Sam Rivera',
  email: 'sam@towfolk.test',
  phone: '+15125550142',
  photoUrl: null,
  idStatus: 'verified',
  verified: true,
  ratingAvg: null,
  ratingCount: 0,
  tripCount: 0,
  towVehicle: null,
  ...{ idRejectReason: null, idExpiresOn: null, idRenewalStatus: 'none', payoutAccountId: null },
  ...{ suspended: false, suspensionReason: null, googleSub: 'google-sam', pushTokens: [] },
  createdAt: '2027-01-01T12:00:00.000Z',
};

export const STORE_URL = 'https://store.test/towfolk';

const identityProvider = {
  clientId: 'test-client',
  nativeRedirectUri: 'com.towfolk.app:/oauthredirect',
  discovery: {
    authorizationEndpoint: 'https://id.test/authorize',
    tokenEndpoint: 'https://id.test/token',
  },
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-05T18:00:00Z') }));
afterEach(async () => {
  cleanup();
  endSession();
  answerQuestion(undefined);
  queryClient.clear();
  await jest.runOnlyPendingTimersAsync();
  await AsyncStorage.clear();
});

/** Thrown by a reply function to refuse the call. */
export const refusal = (status, data) => ({ status, data });

/**
 * Renders the whole app at a link's `path`. `replies` maps calls like 'GET /me' to a body, or to a
 * function of `{ body, params }`. Returns the calls made, as
 * `{ route, body, params, token, appVersion }`.
 */
export function renderApp({ path = '', user, replies = {}, firstLaunch = false, push } = {}) {
  const calls = [];
  const known = { 'GET /me': user, ...replies };
  axios.defaults.adapter = async ({ method, url, data, params, headers }) => {
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const call = {
      route: `${method.toUpperCase()} ${url}`,
      body,
      params,
      token: headers.Authorization,
      appVersion: headers['X-App-Version'],
    };
    calls.push(call);
    const reply = known[call.route];
    try {
      if (reply === undefined)
        throw refusal(404, { code: 'not_found', message: `No ${call.route}` });
      return {
        status: 200,
        headers: {},
        data: typeof reply === 'function' ? await reply(call) : reply,
      };
    } catch (refused) {
      return { headers: {}, ...refused };
    }
  };
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`towfolk://${path}`);
  usePreferences.setState({ tourSeen: !firstLaunch });
  if (user) startSession({ token: `token-of-${user.id}`, user });

  const App = createApp({
    apiUrl: 'https://api.test',
    storeUrl: STORE_URL,
    identityProvider,
    push,
  });
  render(<App />);
  return calls;
}
