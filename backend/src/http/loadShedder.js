import { sendRefusal } from './errorReplies.js';
import { unavailable } from './refusal.js';

const OVERLOADED = unavailable('overloaded', 'Towfolk is very busy. Try again in a moment.');

// The share of MAX_WAITING_REQUESTS at which each kind of request is refused.
const BROWSING_SHARE = 1 / 4;
const SIGNED_IN_READ_SHARE = 1 / 2;
const WRITE_SHARE = 1;

function getShare({ method, path, headers }) {
  if (method !== 'GET' && method !== 'HEAD') return WRITE_SHARE;
  // A load balancer would take a busy server for a dead one, and an image view doesn't retry.
  if (path === '/health' || path.startsWith('/photos/')) return Infinity;
  return headers.authorization ? SIGNED_IN_READ_SHARE : BROWSING_SHARE;
}

/**
 * Middleware that refuses requests while too many are waiting: for a database connection, or for the
 * CPU, which shows as many arriving in one turn of the event loop. Slow clients count as neither.
 */
export function createLoadShedder(database, maxWaitingCount) {
  let admittedThisTurn = 0;

  return function shedLoad(request, response, next) {
    const waitingCount = Math.max(database.waitingCount, admittedThisTurn);
    if (waitingCount >= maxWaitingCount * getShare(request)) {
      sendRefusal(response, OVERLOADED);
      return;
    }
    if (admittedThisTurn === 0) setImmediate(() => (admittedThisTurn = 0));
    admittedThisTurn += 1;
    next();
  };
}
