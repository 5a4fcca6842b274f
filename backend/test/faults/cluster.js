import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@towfolk/domain/dates';
import pg from 'pg';
import { LOCAL_ENVIRONMENT } from '../../../dev/api/localEnvironment.js';
import { waitForJobs } from '../../../dev/api/waitForJobs.js';
import { createThrowawayDatabase, dropDatabase } from '../../../dev/databases.js';
import { startLocalIssuer } from '../../../dev/standIns/localIssuer.js';
import { startMailSink } from '../../../dev/standIns/mailSink.js';
import { createMovableClock } from '../../../dev/standIns/movableClock.js';
import { buildBackend } from '../support/buildBackend.js';
import { createClient } from '../support/client.js';
import { startGatewayServer } from '../support/gatewayServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { ServerProcess } from './serverProcess.js';

const SERVER_COUNT = 2;
const START_TIME = new Date('2027-01-05T18:00:00Z');
const CLIENT_METHODS = ['get', 'post', 'put', 'patch', 'uploadPhotos'];

// Retry delays and expiries follow real time, so the tests backdate rows instead of waiting.
const SKIP_RETRY_DELAYS = `update pgboss.job set start_after = now() where state = 'retry'`;
const BACKDATE_ACTIVE_JOBS = `update pgboss.job set started_on = now() - 2 * expire_in
  where state = 'active' and started_on < now() - interval '1 second'`;
const BACKDATE_PENDING_OPERATIONS = `update payment_operations
  set attempted_at = now() - interval '1 minute' where status = 'pending'`;
const SELECT_UNFINISHED_WORK = `select id from payment_operations where status = 'pending'
  union all select id from pgboss.job where state <= 'active'`;

/** Two server processes on one database. The support helpers accept it in place of a TestApi. */
export class Cluster {
  /** Every server process started so far, including the killed ones. */
  processes = [];
  clock = createMovableClock(START_TIME - Date.now());
  guest = this.clientFor();
  #requestCount = 0;

  async start() {
    [this.buildDirectory, this.databaseUrl, this.issuer, this.mailSink, this.gateway] =
      await Promise.all([
        buildBackend(),
        createThrowawayDatabase(),
        startLocalIssuer(),
        startMailSink(),
        startGatewayServer(),
      ]);
    // One connection that stays open, so that the tests can query during a database outage.
    this.pool = new pg.Pool({ connectionString: this.databaseUrl, max: 1, idleTimeoutMillis: 0 });
    await this.startMissingServers();
  }

  async stop() {
    await Promise.all(this.processes.map((server) => server.kill()));
    // `end` doesn't wait for the connection to close, so dropDatabase may terminate it.
    await this.pool.on('error', () => {}).end();
    await Promise.all([this.issuer.close(), this.mailSink.close(), this.gateway.close()]);
    await dropDatabase(this.databaseUrl);
    await rm(this.buildDirectory, { recursive: true });
  }

  /** The processes that accept requests, oldest first. */
  get servers() {
    return this.processes.filter(({ url, isRunning, wasKilled }) => url && isRunning && !wasKilled);
  }

  async startMissingServers() {
    const missingCount = SERVER_COUNT - this.servers.length;
    await Promise.all(Array.from({ length: missingCount }, () => this.#startServer()));
  }

  findServer(pid) {
    return this.processes.find(({ child }) => child.pid === pid);
  }

  runOnEveryServer(command, parameters) {
    return Promise.all(this.servers.map((server) => server.runCommand(command, parameters)));
  }

  async queryRows(text, values) {
    return (await this.pool.query(text, values)).rows;
  }

  /** An API client that sends each request to the next server, as a load balancer does. */
  clientFor(token) {
    const createNextClient = () =>
      createClient(this.servers[this.#requestCount++ % this.servers.length].url, token);
    const client = { token };
    for (const method of CLIENT_METHODS) {
      client[method] = (...args) => createNextClient()[method](...args);
    }
    return client;
  }

  /** A new signed-in, verified user. */
  async signUp({ name = 'Sam Rivera' } = {}) {
    const email = `${randomUUID()}@towfolk.test`;
    const idToken = await this.issuer.issueIdToken({ name, email });
    const { token, user } = (await this.guest.post('/auth/google', { idToken }).expect(200)).body;
    await this.queryRows(
      `update users set phone = '+15125550142', id_status = 'verified' where id = $1`,
      [user.id],
    );
    return { id: user.id, email, ...this.clientFor(token) };
  }

  async mailTo(address) {
    await waitForJobs(this.pool);
    return this.mailSink.messages.filter(({ to }) => to === address);
  }

  async advanceHours(hours) {
    this.clock.offsetMs += hours * HOUR_MS;
    await this.runOnEveryServer('setClockOffset', { offsetMs: this.clock.offsetMs });
    await this.runOnEveryServer('runSweep');
  }

  /** Runs the servers' periodic tasks until no job or payment operation is unfinished. */
  async runRecovery() {
    await this.gateway.waitUntilIdle();
    await this.queryRows(BACKDATE_PENDING_OPERATIONS);
    await waitUntil('every job and payment operation has finished', async () => {
      const { rowCount } = await this.pool.query(BACKDATE_ACTIVE_JOBS);
      if (rowCount) await this.servers[0].runCommand('expireJobs');
      await this.queryRows(SKIP_RETRY_DELAYS);
      await this.runOnEveryServer('runSweep');
      return (await this.queryRows(SELECT_UNFINISHED_WORK)).length === 0;
    });
  }

  async #startServer() {
    const server = new ServerProcess({
      ...process.env,
      ...LOCAL_ENVIRONMENT,
      PORT: '0',
      PUBLIC_URL: 'https://api.towfolk.test',
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: this.mailSink.url,
      PHOTO_DIR: join(this.buildDirectory, 'photos'),
      REQUESTS_PER_MINUTE: '100000',
      LOG_LEVEL: 'debug',
      GATEWAY_URL: this.gateway.url,
      BUILD_DIRECTORY: this.buildDirectory,
      CLOCK_OFFSET_MS: String(this.clock.offsetMs),
      IDENTITY_PROVIDER: JSON.stringify(this.issuer.identityProvider),
    });
    this.processes.push(server);
    await server.waitUntilListening();
  }
}
