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

/**
 * Listens across reconnections and sessions, and returns the unsubscriber. 'connect' is an event
 * too, and 'gap' follows it if events may have been missed, since the socket replays none.
 */
export function onSocketEvent(event, listener) {
  const subscription = { event, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

async function hasBeenQuietSince(startMs) {
  const { quietMs } = await askSocket('events:quiet', {}).catch(() => ({ quietMs: 0 }));
  return quietMs > Date.now() - startMs;
}

/** Stays connected, with backoff, until the returned function is called. */
export function openSocket(token) {
  const opened = io(parts.apiUrl, {
    auth: { token, appVersion: APP_VERSION },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  // The session's first reads start now, before the socket is connected.
  const openedAtMs = Date.now();
  let isFirstAttempt = true;
  let retryTimer;
  let retryCount = 0;
  // Socket.IO retries by itself, except after the server turned the connection away.
  const handleFailure = (reason) => {
    isFirstAttempt = false;
    if (reason.message === 'signed_out') endSession({ expired: true });
    else if (reason.message === 'app_outdated') requireAppUpdate();
    else if (!opened.active) {
      retryTimer = setTimeout(() => opened.connect(), getRetryDelayMs(retryCount));
      retryCount += 1;
    }
  };
  opened.onAny(dispatch);
  opened.on('connect', async () => {
    retryCount = 0;
    dispatch('connect');
    if (!isFirstAttempt || !(await hasBeenQuietSince(openedAtMs))) dispatch('gap');
  });
  opened.on('connect_error', handleFailure);
  opened.on('disconnect', handleFailure);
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
