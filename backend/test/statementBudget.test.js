import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { socketEvents } from '../src/database/schema/socketEvents.js';
import { startConversation } from './support/chat.js';
import { useTestApi } from './support/testApi.js';
import { acceptTrip, requestedTrip, requestTrip, setScene } from './support/trips.js';
import { waitUntil } from './support/waitUntil.js';

const api = useTestApi();
afterEach(() => jest.restoreAllMocks());

const MAX_STATEMENT_COUNT = 40;
const MAX_MESSAGE_STATEMENT_COUNT = 8;

const isGatewayStatement = ({ client }) =>
  client.connectionParameters.application_name === 'test gateway';
// Workers and the event relay poll on a timer, whatever the requests do.
const isIdlePoll = ({ text, result }) =>
  (text.includes('SKIP LOCKED') && result?.rowCount === 0) || result?.rows[0]?.flushedCount === 0;

const isMailJobDeletion = ({ text }) => /DELETE FROM pgboss\.job/i.test(text);
const isRelayFlush = ({ result }) => result?.rows[0]?.flushedCount > 0;

/** The statements of `action` and of its effects, with BEGIN, COMMIT and NOTIFY. */
async function recordStatements(action, isLastEffect = isMailJobDeletion) {
  await api.waitForJobs();
  await waitUntil('the outbox is empty', async () => (await api.db.$count(socketEvents)) === 0);
  const statements = [];
  const { query } = pg.Client.prototype;
  jest
    .spyOn(pg.Client.prototype, 'query')
    .mockImplementation(function record(config, values, callback) {
      const statement = { client: this, text: config.text ?? config };
      statements.push(statement);
      const reply = query.call(this, config, values).then((result) => (statement.result = result));
      if (!callback) return reply;
      return reply.then((result) => callback(null, result), callback);
    });
  await action();
  await waitUntil('the last effect has run', () => statements.some(isLastEffect));
  await setTimeout(100);
  jest.restoreAllMocks();
  await waitUntil('every statement has its result', () => statements.every(({ result }) => result));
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

test(`a message takes at most ${MAX_MESSAGE_STATEMENT_COUNT} statements`, async () => {
  const { renter } = await startConversation(api);
  const statements = await recordStatements(() => renter.say('On my way.'), isRelayFlush);
  expect(statements.length).toBeLessThanOrEqual(MAX_MESSAGE_STATEMENT_COUNT);
});
