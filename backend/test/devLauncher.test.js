import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { openDevState } from '../../dev/api/devState.js';
import { getPhotoDirectory } from '../../dev/api/devData.js';
import { createThrowawayDatabase, dropDatabase } from '../../dev/databases.js';
import { REPOSITORY_ROOT } from './support/buildBackend.js';
import { useTestProcesses } from './support/testProcess.js';

jest.setTimeout(120_000);

const ONE_LINE_OF_ADVICE = /^Can't use PostgreSQL \(.+\)\. Start it, or set DATABASE_URL=\S+\n$/;

const startProcess = useTestProcesses();
let databaseUrl;

beforeAll(async () => {
  databaseUrl = await createThrowawayDatabase();
});
afterAll(async () => {
  await dropDatabase(databaseUrl);
  await rm(getPhotoDirectory(databaseUrl), { recursive: true, force: true });
});

function startLauncher(environment, [command, ...args] = ['npm', 'run', '--silent', 'dev:api']) {
  const settings = { DATABASE_URL: databaseUrl, PORT: '0', DEV_PORT: '0', ISSUER_PORT: '0' };
  return startProcess(command, args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...settings, SAMPLE_DATA: 'off', ...environment },
  });
}

describe('one line says what to set if PostgreSQL', () => {
  test('doesn’t answer', async () => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const DATABASE_URL = `postgres://127.0.0.1:${server.address().port}/towfolk_dev`;
    const launcher = startLauncher({ DATABASE_URL });
    await launcher.exited;
    server.close();
    expect(launcher.output).toMatch(ONE_LINE_OF_ADVICE);
  });

  test('refuses the login', async () => {
    const url = new URL(databaseUrl);
    url.username = 'towfolk_missing_role';
    const launcher = startLauncher({ DATABASE_URL: url.href });
    await launcher.exited;
    expect(launcher.output).toMatch(ONE_LINE_OF_ADVICE);
  });
});

test('the launcher exits with the API’s error if the API crashes at boot', async () => {
  const launcher = startLauncher({ SESSION_SECRET: 'short' });
  expect(await launcher.exited).toBe(1);
  expect(launcher.output).toContain('SESSION_SECRET: must be at least 32 characters');
});

test('a single SIGTERM stops the launcher and the API', async () => {
  const launcher = startLauncher({}, [process.execPath, 'dev/launch/index.js', '--api-only']);
  const [, apiUrl] = await launcher.waitForOutput(/API +(http\S+)\n/);
  await launcher.kill('SIGTERM');
  await expect(fetch(`${apiUrl}/health`)).rejects.toThrow('fetch failed');
});

describe('a launch after an interrupted first start', () => {
  let state;
  let apiUrl;

  beforeAll(async () => {
    state = await openDevState(databaseUrl);
    await state.set('sampleDataStatus', 'incomplete');
    await state.set('marker', true);
    const launcher = startLauncher();
    [, apiUrl] = await launcher.waitForOutput(/API +(http\S+)\n/);
    await launcher.killGroup('SIGINT');
  });

  test('discards the incomplete database', async () => {
    expect(await state.get('marker')).toBeUndefined();
  });

  test('stops the API on Ctrl-C', async () => {
    await expect(fetch(`${apiUrl}/health`)).rejects.toThrow('fetch failed');
  });
});
