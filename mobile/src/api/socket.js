import { io } from 'socket.io-client';
import { APP_VERSION } from '../config/appVersion';
import { parts } from '../config/parts';
import { recheckConnectivity } from '../services/connectivity';
import { requireAppUpdate } from '../stores/appUpdate';
import { endSession } from '../stores/session';
import { ApiError } from './ApiError';
import { getRetryDelayMs } from './backoff';

const ANSWER_TIMEOUT_MS = 10_000;

const subscriptions = new Set();
let socket;

function dispatch(event, payload) {
  for (const subscription of subscriptions) {
    if (subscription.event === event) subscription.listener(payload);
  }
}

/** Listens across reconnections and sessions; 'connect' is an event too. Returns the way to stop. */
export function onSocketEvent(event, listener) {
  const subscription = { event, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

/** Stays connected, with backoff, until the returned function is called. */
export function openSocket(token) {
  const opened = io(parts.apiUrl, {
    auth: { token, appVersion: APP_VERSION },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  let retryTimer;
  let retryCount = 0;
  // Socket.IO retries by itself, except after the server turned the connection away.
  const retryIfTurnedAway = (reason) => {
    if (reason.message === 'signed_out') endSession({ expired: true });
    else if (reason.message === 'app_outdated') requireAppUpdate();
    else if (!opened.active) {
      retryTimer = setTimeout(() => opened.connect(), getRetryDelayMs(retryCount));
      retryCount += 1;
    }
  };
  opened.onAny(dispatch);
  opened.on('connect', () => {
    retryCount = 0;
    dispatch('connect');
  });
  opened.on('connect_error', retryIfTurnedAway);
  opened.on('disconnect', retryIfTurnedAway);
  opened.on('disconnect', recheckConnectivity);
  socket = opened;
  return () => {
    opened.close();
    clearTimeout(retryTimer);
    socket = undefined;
  };
}

/** Skips what is left of the backoff. */
export function reconnectSocket() {
  if (socket?.disconnected) socket.disconnect().connect();
}

/** Sends an event and gives its acknowledgment, or throws an ApiError. */
export async function askSocket(event, payload) {
  const asked = socket;
  if (!asked?.connected) throw new ApiError();
  const reply = await asked
    .timeout(ANSWER_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => {
      // After a change of network a socket can look connected and carry nothing.
      if (asked.connected) asked.io.engine.close();
      throw new ApiError();
    });
  if (reply?.error) throw new ApiError(reply.error.status, reply.error);
  return reply;
}
