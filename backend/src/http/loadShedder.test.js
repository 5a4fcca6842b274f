import { EventEmitter } from 'node:events';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { LoadShedder } from './loadShedder.js';

// Browsing gets a quarter of it.
const MAX_WAITING_COUNT = 8;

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

test('a burst of reads starts one a turn, and its excess is refused', async () => {
  const outcomes = [sendRequest(), sendRequest(), sendRequest()];
  await waitForNextTurn();
  expect(outcomes.map(({ state }) => state)).toEqual(['started', 'waiting', 'refused']);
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
