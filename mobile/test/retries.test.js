import axios from 'axios';
import { asGuest } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';

const OVERLOADED = {
  status: 503,
  headers: { 'retry-after': '10' },
  data: { code: 'overloaded', message: 'Towfolk is very busy.', retryAfterSeconds: 10 },
};

/** Starts a query whose every attempt gets `response`, and returns the mock that answers them. */
function startFailingQuery(response) {
  axios.defaults.adapter = jest.fn(async () => response);
  queryClient.prefetchQuery({ queryKey: ['search'], queryFn: () => asGuest.get('/listings') });
  return axios.defaults.adapter;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

test.each([
  ['the server', OVERLOADED],
  ['a proxy', { ...OVERLOADED, data: '<h1>Service Unavailable</h1>' }],
])('a query waits out a Retry-After from %s', async (_source, response) => {
  const answerRequest = startFailingQuery(response);
  await jest.advanceTimersByTimeAsync(9999);
  expect(answerRequest).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(answerRequest).toHaveBeenCalledTimes(2);
});

test('a daily quota’s refusal isn’t retried', async () => {
  const data = { code: 'quota_exceeded', message: 'Try again in 2 hours.' };
  const answerRequest = startFailingQuery({ status: 429, headers: {}, data });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(answerRequest).toHaveBeenCalledTimes(1);
});
