import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addHours } from '@towfolk/domain/dates';
import { eq } from 'drizzle-orm';
import { LOCAL_ENVIRONMENT } from '../../../dev/api/localEnvironment.js';
import { settle } from '../../../dev/api/settle.js';
import { waitForJobs } from '../../../dev/api/waitForJobs.js';
import { createThrowawayDatabase, dropDatabase } from '../../../dev/databases.js';
import { createCalendarSites } from '../../../dev/standIns/calendarSites.js';
import { startLocalIssuer } from '../../../dev/standIns/localIssuer.js';
import { startMailSink } from '../../../dev/standIns/mailSink.js';
import createTestGateway from '../../../dev/standIns/testGateway.js';
import { createLog } from '../../src/config/log.js';
import { readSettings } from '../../src/config/settings.js';
import { createBackend } from '../../src/createBackend.js';
import { Database } from '../../src/database/database.js';
import { users } from '../../src/database/schema/accounts.js';
import { createClient } from './client.js';

/** Tuesday, Jan 5, 2027, noon in Chicago. */
export const TEST_START = '2027-01-05T18:00:00Z';
const PUBLIC_URL = 'https://api.towfolk.test';

/** The path of a link in a reply, to fetch it from the test's server. */
export const pathOf = (link) => link.replace(PUBLIC_URL, '');

class TestApi {
  logLines = [];
  calendarSites = createCalendarSites();
  #now = new Date(TEST_START);
  #sockets = [];
  #apps = [];
  clock = { now: () => this.#now };

  async start(environment, prepareDatabase) {
    [this.issuer, this.mailSink] = await Promise.all([startLocalIssuer(), startMailSink()]);
    const templateUrl = prepareDatabase ? undefined : process.env.TEMPLATE_DATABASE_URL;
    this.settings = readSettings({
      ...LOCAL_ENVIRONMENT,
      PUBLIC_URL,
      DATABASE_URL: await createThrowawayDatabase(templateUrl),
      SMTP_URL: this.mailSink.url,
      PHOTO_DIR: await mkdtemp(join(tmpdir(), 'towfolk-photos-')),
      REQUESTS_PER_MINUTE: '100000',
      ...environment,
    });
    // A prepared database may have photos, and an empty directory would pass for an unmounted volume.
    await mkdir(join(this.settings.PHOTO_DIR, 'public'));
    this.gateway = await createTestGateway(this.settings);
    await prepareDatabase?.(this.settings.DATABASE_URL);
    Object.assign(this, await this.addServer());
    this.database = this.app.get(Database);
    this.db = this.database.db;
    this.guest = this.clientFor();
  }

  /** Another server on the same database. `settingOverrides` are parsed values, not strings. */
  async addServer(settingOverrides) {
    const app = await createBackend({
      settings: { ...this.settings, ...settingOverrides },
      clock: this.clock,
      identityProvider: this.issuer.identityProvider,
      paymentGateway: this.gateway,
      calendarFetcher: this.calendarSites,
      log: createLog('info', { write: (line) => this.#keepLogLine(JSON.parse(line)) }),
    });
    this.#apps.push(app);
    await app.listen(0, '127.0.0.1');
    return { app, url: await app.getUrl() };
  }

  /** Stops a server from `addServer` before the test file ends. */
  async stopServer({ app }) {
    this.#apps = this.#apps.filter((other) => other !== app);
    await app.close();
  }

  async stop() {
    for (const socket of this.#sockets) socket.close();
    await Promise.all(this.#apps.map((app) => app.close()));
    await Promise.all([this.issuer.close(), this.mailSink.close(), this.gateway.close()]);
    await dropDatabase(this.settings.DATABASE_URL);
    await rm(this.settings.PHOTO_DIR, { recursive: true });
  }

  clientFor(token, url = this.url) {
    return createClient(url, token, this.#sockets);
  }

  /** A new signed-in person, verified unless `columns` say otherwise. */
  async signUp({ name = 'Sam Rivera', ...columns } = {}) {
    const account = { sub: randomUUID(), name, email: `${randomUUID()}@towfolk.test` };
    const idToken = await this.issuer.issueIdToken(account);
    const { token, user } = (await this.guest.post('/auth/google', { idToken }).expect(200)).body;
    await this.db
      .update(users)
      .set({ phone: '+15125550142', idStatus: 'verified', ...columns })
      .where(eq(users.id, user.id));
    return { id: user.id, ...account, ...this.clientFor(token) };
  }

  /** Moves the clock, which otherwise stands still, and runs no sweep. */
  setClock(instant) {
    this.#now = new Date(instant);
  }

  /** Moves the clock, settles what is due and waits for the queue. */
  async advanceHours(hours) {
    this.setClock(addHours(this.#now, hours));
    await settle(this.app);
  }

  waitForJobs() {
    return waitForJobs(this.database.pool);
  }

  async mailTo(address) {
    await this.waitForJobs();
    return this.mailSink.messages.filter(({ to }) => to === address);
  }

  #keepLogLine(line) {
    this.logLines.push(line);
    if (line.level >= 50) console.error(line);
  }
}

/**
 * The real API on a throwaway database, for one test file. Each test starts at `startTime`.
 * `prepareDatabase(url)` runs before the server boots and migrates.
 */
export function useTestApi(environment, { startTime = TEST_START, prepareDatabase } = {}) {
  const api = new TestApi();
  api.setClock(startTime);
  beforeAll(() => api.start(environment, prepareDatabase));
  beforeEach(() => api.setClock(startTime));
  afterAll(() => api.stop());
  // The next file of a batch shares this file's modules and globals.
  afterAll(() => jest.restoreAllMocks());
  return api;
}
