import axios from 'axios';
import { APP_VERSION } from '../config/appVersion';
import { parts } from '../config/parts';
import { recheckConnectivity } from '../services/connectivity';
import { requireAppUpdate } from '../stores/appUpdate';
import { noteServerTime } from '../stores/serverClock';
import { endSession, useSession } from '../stores/session';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 30_000;

async function send(request, token) {
  const response = await axios({
    baseURL: parts.apiUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...request,
    headers: {
      ...request.headers,
      'X-App-Version': APP_VERSION,
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  }).catch(() => {
    recheckConnectivity();
    throw new ApiError();
  });
  noteServerTime(response.headers['x-server-time']);
  if (response.status < 400) return response.data;
  if (response.data?.code === 'app_outdated') requireAppUpdate();
  // A late refusal of an old token must not end a newer session.
  if (response.status === 401 && token && token === useSession.getState().token) {
    endSession({ expired: true });
  }
  throw new ApiError(response.status, response.data, response.headers);
}

function callsWith(currentToken) {
  const withBody = (method) => (url, data, options) =>
    send({ method, url, data, ...options }, currentToken());
  return {
    get: (url, params, options) => send({ url, params, ...options }, currentToken()),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
  };
}

/** Calls as the signed-in person. Each gives the reply's body, or throws an ApiError. */
export const asViewer = callsWith(() => useSession.getState().token);

/** Calls in one session, by default the present one, whoever signs in later. */
export const inSession = (token = useSession.getState().token) => callsWith(() => token);

/** Browsing calls, which carry no token. */
export const asGuest = callsWith(() => null);

/** A file for the signed-in person, as bytes: reading a CSV as text would drop its byte order mark. */
export const fetchBytes = async (url, params) =>
  new Uint8Array(await asViewer.get(url, params, { responseType: 'arraybuffer' }));
