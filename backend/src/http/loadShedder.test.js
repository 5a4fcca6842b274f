import { EventEmitter } from 'node:events';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { LoadShedder, READS_PER_TURN } from './loadShedder.js';

const MAX_BROWSING_COUNT = READS_PER_TURN + 1;
const MAX_WAITING_COUNT = 4 * MAX_BROWSING_COUNT;

let httpServer;
let shedder;

beforeEach(() => {
  httpServer = new EventEmitter();
  shedder = new LoadShedder(
    httpServer,
    { waitingCount: 0 },
    { maxWaitingCount: MAX_WAITING_COUNT, sendError: (response) => response.refuse() },
  );
});

/** Returns `{ state }`, which follows the request: 'waiting', 'started' or 'refused'. */
function sendRequest(method = 'GET') {
  const outcome = { state: 'waiting' };
  const response = { refuse: () => (outcome.state = 'refused') };
  const next = () => (outcome.state = 'started');
  shedder.admitRequest({ method, path: '/places', headers: {} }, response, next);
  return outcome;
}

test('a burst of reads starts a few in each turn, and its excess is refused', async () => {
  const outcomes = Array.from({ length: MAX_BROWSING_COUNT + 1 }, () => sendRequest());
  await waitForNextTurn();
  expect(outcomes.map(({ state }) => state)).toEqual([
    ...Array(READS_PER_TURN).fill('started'),
    'waiting',
    'refused',
  ]);
});

test('a write doesn’t wait behind reads', () => {
  sendRequest();
  expect(sendRequest('POST').state).toBe('started');
});

test('reads yield a turn to a new connection', async () => {
  const outcome = sendRequest();
  httpServer.emit('connection');
  await waitForNextTurn();
  expect(outcome.state).toBe('waiting');
});

test('a stream of new connections doesn’t starve reads', async () => {
  const outcome = sendRequest();
  for (let turn = 0; turn < 10; turn += 1) {
    httpServer.emit('connection');
    await waitForNextTurn();
  }
  expect(outcome.state).toBe('started');
});
