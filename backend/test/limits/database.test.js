import { sql } from 'drizzle-orm';
import { Database } from '../../src/database/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { AUSTIN, publishListing } from '../support/listings.js';
import { withLockHeld } from '../support/locks.js';
import { useTestApi } from '../support/testApi.js';
import { waitUntil } from '../support/waitUntil.js';

const SHORT_TIMEOUT_MS = 1000;

const api = useTestApi();
let owner;
let listing;

beforeAll(async () => {
  owner = await api.signUp();
  listing = await publishListing(owner);
});

const withListingLocked = (action) =>
  withLockHeld(api.settings.DATABASE_URL, 'select from listings for update', action);

const editListing = (client) => client.patch(`/listings/${listing.id}`, { minDays: 2 });

test('search answers while more writes wait for a lock than the pool has connections', async () => {
  const writeCount = api.settings.DATABASE_POOL_SIZE + 2;
  let writes;
  await withListingLocked(async () => {
    writes = Promise.all(Array.from({ length: writeCount }, () => editListing(owner)));
    await waitUntil(
      'the writes are waiting',
      () => api.database.limitTransactions.pendingCount > 3,
    );
    await api.guest.get('/listings', AUSTIN).expect(200);
  });
  expect((await writes).map(({ status }) => status)).toEqual(Array(writeCount).fill(200));
});

describe('with a short DATABASE_TIMEOUT_MS', () => {
  let proxy;
  let server;
  let database;
  let client;

  const waitForRecovery = () =>
    waitUntil('a write succeeds', async () => (await editListing(client)).ok);

  beforeAll(async () => {
    proxy = await startDatabaseProxy(api.settings.DATABASE_URL);
    server = await api.addServer({
      DATABASE_URL: proxy.url,
      DATABASE_TIMEOUT_MS: SHORT_TIMEOUT_MS,
    });
    database = server.app.get(Database);
    client = api.clientFor(owner.token, server.url);
  });
  afterEach(async () => {
    await proxy.restore();
    await waitForRecovery();
  });
  afterAll(async () => {
    await api.stopServer(server);
    proxy.close();
  });

  test('a write that can’t get its lock is refused with 503 and Retry-After', async () => {
    const response = await withListingLocked(() => editListing(client).expect(503));
    expect(response.headers['retry-after']).toBe('2');
  });

  test('a long query is cancelled', async () => {
    await expect(database.pool.query('select pg_sleep(5)')).rejects.toThrow('statement timeout');
  });

  test('start-up work, such as a migration, has no timeout', async () => {
    const { rows } = await database.exclusively('test', (connection) =>
      connection.query('show statement_timeout'),
    );
    expect(rows).toEqual([{ statement_timeout: '0' }]);
  });

  test('sockets are made to reconnect after the event relay went silent', async () => {
    const socket = await client.connect();
    proxy.silence();
    await proxy.restore();
    await expect(waitUntil('the socket is closed', () => socket.disconnected)).resolves.toBe(true);
  });

  test('silent connections give 503', async () => {
    proxy.silence();
    const responses = await Promise.all([
      client.get('/me'),
      api.clientFor(null, server.url).get('/health'),
    ]);
    expect(responses.map(({ body }) => body.code)).toEqual(['unavailable', 'database_down']);
  });

  test('a transaction whose connection went silent loses its locks', async () => {
    const transaction = database.transaction(async (tx) => {
      await tx.execute(sql`select from listings for update`);
      proxy.silence();
    });
    await expect(transaction).rejects.toThrow();
    await editListing(owner).expect(200);
  });

  test('refused connections give 503', async () => {
    proxy.close();
    await client.get('/me').expect(503);
  });
});
