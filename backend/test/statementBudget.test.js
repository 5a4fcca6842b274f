import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { useTestApi } from './support/testApi.js';
import { acceptTrip, requestedTrip, requestTrip, setScene } from './support/trips.js';
import { waitUntil } from './support/waitUntil.js';

const api = useTestApi();
afterEach(() => jest.restoreAllMocks());

const MAX_STATEMENT_COUNT = 40;

const isGatewayStatement = ({ client }) =>
  client.connectionParameters.application_name === 'test gateway';
// Workers poll on a timer, whatever the requests do.
const isIdlePoll = ({ text, result }) => text.includes('SKIP LOCKED') && result?.rowCount === 0;

/** The statements of `action` and of the mail job that it queues, with BEGIN, COMMIT and NOTIFY. */
async function recordStatements(action) {
  await api.waitForJobs();
  const statements = [];
  const { query } = pg.Client.prototype;
  jest
    .spyOn(pg.Client.prototype, 'query')
    .mockImplementation(function record(config, values, callback) {
      const statement = { client: this, text: config.text ?? config };
      statements.push(statement);
      const recordResult = (error, result) => {
        statement.result = result;
        callback(error, result);
      };
      return query.call(this, config, values, callback && recordResult);
    });
  await action();
  await waitUntil('the mail job is deleted', () =>
    statements.some(({ text }) => /DELETE FROM pgboss\.job/i.test(text)),
  );
  await setTimeout(100);
  return statements
    .filter((statement) => !isGatewayStatement(statement) && !isIdlePoll(statement))
    .map(({ text }) => text.replace(/\s+/g, ' ').slice(0, 80));
}

test(`a first request to a host takes at most ${MAX_STATEMENT_COUNT} statements`, async () => {
  const { renter, listing } = await setScene(api);
  const statements = await recordStatements(() => requestTrip(renter, listing));
  expect(statements.length).toBeLessThanOrEqual(MAX_STATEMENT_COUNT);
});

test(`an acceptance takes at most ${MAX_STATEMENT_COUNT} statements`, async () => {
  const { owner, booking } = await requestedTrip(api);
  const statements = await recordStatements(() => acceptTrip(owner, booking));
  expect(statements.length).toBeLessThanOrEqual(MAX_STATEMENT_COUNT);
});
