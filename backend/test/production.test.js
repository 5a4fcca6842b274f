import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LOCAL_ENVIRONMENT } from '../../dev/api/localEnvironment.js';
import { Deadlines } from '../src/clock/deadlines.js';
import { SweepTimer } from '../src/timers/sweepTimer.js';
import { buildBackend, REPOSITORY_ROOT } from './support/buildBackend.js';
import { startGatewayServer } from './support/gatewayServer.js';
import { startStalledUpload } from './support/stalledUpload.js';
import { useTestApi } from './support/testApi.js';
import { useTestProcesses } from './support/testProcess.js';
import { requestBody, setScene, TEST_CARDS } from './support/trips.js';
import { waitUntil } from './support/waitUntil.js';

jest.setTimeout(120_000);

const REMOTE_GATEWAY_PATH = join(REPOSITORY_ROOT, 'backend/test/support/remoteGateway.js');

const api = useTestApi();
const startProcess = useTestProcesses();
let buildDirectory;
let gateway;

beforeAll(async () => {
  [buildDirectory, gateway] = await Promise.all([buildBackend(), startGatewayServer()]);
});
afterAll(() => Promise.all([gateway.close(), rm(buildDirectory, { recursive: true })]));

/** Runs `npm start` in the build, with a .env file of valid settings and then `overrides`. */
async function runNpmStart(overrides) {
  const settings = {
    ...LOCAL_ENVIRONMENT,
    PORT: '0',
    DATABASE_URL: api.settings.DATABASE_URL,
    PUBLIC_URL: api.settings.PUBLIC_URL,
    SMTP_URL: api.settings.SMTP_URL,
    PHOTO_DIR: api.settings.PHOTO_DIR,
    PAYMENT_GATEWAY_MODULE: REMOTE_GATEWAY_PATH,
    GATEWAY_URL: gateway.url,
    ...overrides,
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"`);
  await writeFile(join(buildDirectory, '.env'), lines.join('\n'));
  const env = { PATH: process.env.PATH, HOME: process.env.HOME };
  return startProcess('npm', ['start', '--offline'], { cwd: buildDirectory, env });
}

/** Writes a module that is the remote gateway with `methodSource` replacing one method. */
async function writeGatewayModule(methodSource) {
  const path = join(buildDirectory, 'gateway.js');
  await writeFile(
    path,
    `import createRemoteGateway from ${JSON.stringify(REMOTE_GATEWAY_PATH)};
     export default (environment) => ({ ...createRemoteGateway(environment), ${methodSource} });`,
  );
  return path;
}

describe('a failed boot', () => {
  test('names every missing setting', async () => {
    const server = await runNpmStart({ SMTP_URL: '', PAYMENT_GATEWAY_MODULE: '' });
    expect(await server.exited).toBe(1);
    expect(server.output).toMatch(/SMTP_URL is not set\s+PAYMENT_GATEWAY_MODULE is not set/);
  });

  test('names the method that the gateway module lacks', async () => {
    const modulePath = await writeGatewayModule('refund: undefined');
    const server = await runNpmStart({ PAYMENT_GATEWAY_MODULE: modulePath });
    expect(await server.exited).toBe(1);
    expect(server.output).toMatch(/PAYMENT_GATEWAY_MODULE: .* lacks refund/);
  });

  test('names DATABASE_URL if the database doesn’t exist', async () => {
    const databaseUrl = new URL(api.settings.DATABASE_URL);
    databaseUrl.pathname += '_missing';
    await expect(api.addServer({ DATABASE_URL: databaseUrl.href })).rejects.toThrow(
      /DATABASE_URL: .*_missing/,
    );
  });

  test('names PHOTO_DIR if the directory can’t be created', async () => {
    const pathUnderFile = join(buildDirectory, 'package.json', 'photos');
    await expect(api.addServer({ PHOTO_DIR: pathUnderFile })).rejects.toThrow('PHOTO_DIR: ENOTDIR');
  });
});

test('SIGTERM to npm finishes the request in flight, then exits with 0', async () => {
  const { renter, listing } = await setScene(api);
  const server = await runNpmStart();
  const client = api.clientFor(renter.token, await server.waitForServerUrl());
  const socket = await client.connect();
  const gatewayCall = gateway.suspendNext('authorize');
  const responseStatus = client
    .post('/bookings', requestBody(listing))
    .then(({ status }) => status);
  const { resume } = await gatewayCall;

  const exitCode = server.kill('SIGTERM');
  await waitUntil('the shutdown has closed the socket', () => socket.disconnected);
  resume();

  expect(await responseStatus).toBe(201);
  expect(await exitCode).toBe(0);
});

test('SIGTERM ends the process after SHUTDOWN_TIMEOUT_MS, despite a stalled upload', async () => {
  const { token } = await api.signUp();
  const server = await runNpmStart({ SHUTDOWN_TIMEOUT_MS: '200' });
  startStalledUpload(await server.waitForServerUrl(), token);
  const incomingDirectory = join(api.settings.PHOTO_DIR, 'incoming');
  await waitUntil('the upload has begun', async () => (await readdir(incomingDirectory)).length);

  expect(await server.kill('SIGTERM')).toBe(0);
  expect(server.output).toContain('Exiting with unfinished work');
});

test('a server fails its health check while its shutdown waits for a sweep', async () => {
  const server = await api.addServer();
  let finishSweeps;
  const sweep = new Promise((resolve) => (finishSweeps = resolve));
  jest.spyOn(server.app.get(Deadlines), 'settleDue').mockReturnValue(sweep);
  server.app.get(SweepTimer).startIdleSweeps();

  const stopped = api.stopServer(server);
  const { status, body } = await api.clientFor(null, server.url).get('/health');
  finishSweeps();
  await stopped;

  expect([status, body.code]).toEqual([503, 'stopping']);
});

test('an uncaught exception from the gateway module is logged without the card', async () => {
  const { renter, listing } = await setScene(api);
  const modulePath = await writeGatewayModule(`
    saveCard: ({ card }) => new Promise(() => setImmediate(() => {
      throw Object.assign(new Error('Bad card ' + card.number), { card });
    }))`);
  const server = await runNpmStart({ PAYMENT_GATEWAY_MODULE: modulePath });
  const client = api.clientFor(renter.token, await server.waitForServerUrl());
  await Promise.allSettled([client.post('/bookings', requestBody(listing)), server.exited]);
  expect(server.output).toContain('Error: Bad card …');
  expect(server.output).not.toContain(TEST_CARDS.good.number);
});

describe('the gateway contract test', () => {
  const runContractTest = (modulePath) =>
    startProcess('npm', ['run', '--offline', 'test:gateway', '--', modulePath], {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, GATEWAY_URL: gateway.url },
    });

  test('passes an operator’s module that follows the interface', async () => {
    expect(await runContractTest(REMOTE_GATEWAY_PATH).exited).toBe(0);
  });

  test('fails an operator’s module that ignores the idempotency key', async () => {
    const modulePath = await writeGatewayModule(
      'payout: () => ({ ok: true, ref: crypto.randomUUID() })',
    );
    const contractTest = runContractTest(modulePath);
    expect(await contractTest.exited).toBe(1);
    expect(contractTest.output).toContain('✖ payout acts once for a key');
  });
});
