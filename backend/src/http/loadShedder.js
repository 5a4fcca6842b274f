import { unavailable } from './refusal.js';

const OVERLOADED = unavailable('overloaded', 'Towfolk is very busy. Try again in a moment.');

// The share of MAX_WAITING_REQUESTS at which each kind of request is refused.
const BROWSING_SHARE = 1 / 4;
const SIGNED_IN_READ_SHARE = 1 / 2;
const WRITE_SHARE = 1;

// With one, the turns themselves cost a busy server about an eighth of its throughput.
export const READS_PER_TURN = 8;

// A steady stream of new connections slows reads, but can't stop them.
const MAX_CONSECUTIVE_YIELDS = 8;

const isRead = ({ method }) => method === 'GET' || method === 'HEAD';

// A load balancer would take a busy server for a dead one, and no client retries an image, a
// stylesheet or a script.
const EXEMPT_PATH = /^\/(?:health$|(?:photos|site|_expo|assets|backoffice\/assets)\/)/;

const isExempt = (request) => isRead(request) && EXEMPT_PATH.test(request.path);

function getShare(request) {
  if (!isRead(request)) return WRITE_SHARE;
  return request.headers.authorization ? SIGNED_IN_READ_SHARE : BROWSING_SHARE;
}

/**
 * Refuses requests while too many wait for the CPU or the database. A slow client waits for neither.
 *
 * Only a few reads start in each turn of the event loop, which keeps turns short. A write needs
 * a turn for each of its queries, and Node accepts only one connection a turn: with long turns, the
 * backlog would build up in the kernel, where it can't be shed.
 */
export class LoadShedder {
  #waitingReads = [];
  #hasNewConnection = false;
  #yieldCount = 0;

  /** `sendError` has the signature of `sendRefusal`. */
  constructor(httpServer, database, { maxWaitingCount, sendError }) {
    Object.assign(this, { database, maxWaitingCount, sendError });
    httpServer.on('connection', () => (this.#hasNewConnection = true));
  }

  /** Express middleware. */
  admitRequest = (request, response, next) => {
    const waitingCount = this.#waitingReads.length + this.database.waitingCount;
    if (isExempt(request)) next();
    else if (waitingCount >= this.maxWaitingCount * getShare(request))
      this.sendError(response, OVERLOADED);
    else if (isRead(request)) this.#enqueueRead(next);
    else next();
  };

  #enqueueRead(start) {
    this.#waitingReads.push(start);
    if (this.#waitingReads.length === 1) setImmediate(this.#runTurn);
  }

  #runTurn = () => {
    // More connections may be waiting behind the one just accepted.
    const shouldYield = this.#hasNewConnection && this.#yieldCount < MAX_CONSECUTIVE_YIELDS;
    this.#hasNewConnection = false;
    this.#yieldCount = shouldYield ? this.#yieldCount + 1 : 0;
    const reads = shouldYield ? [] : this.#waitingReads.splice(0, READS_PER_TURN);
    if (this.#waitingReads.length) setImmediate(this.#runTurn);
    for (const startRead of reads) startRead();
  };
}
