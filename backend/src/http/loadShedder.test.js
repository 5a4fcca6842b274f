import { setImmediate } from 'node:timers/promises';
import { createLoadShedder } from './loadShedder.js';

const MAX_WAITING_COUNT = 8;
const BROWSING_REQUEST = { method: 'GET', path: '/places', headers: {} };

function countAdmitted(shedLoad, requestCount) {
  const response = { set: jest.fn(), status: () => ({ json: jest.fn() }) };
  const next = jest.fn();
  for (let index = 0; index < requestCount; index += 1) shedLoad(BROWSING_REQUEST, response, next);
  return next.mock.calls.length;
}

test('requests that need no database are limited in each turn of the event loop', async () => {
  const shedLoad = createLoadShedder({ waitingCount: 0 }, MAX_WAITING_COUNT);
  expect(countAdmitted(shedLoad, 5)).toBe(2);
  await setImmediate();
  expect(countAdmitted(shedLoad, 5)).toBe(2);
});
