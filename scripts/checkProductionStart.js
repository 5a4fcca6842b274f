// Starts what `npm run build` made in a copy that has no dev/, and fetches what a browser would.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOCAL_ENVIRONMENT } from '../dev/api/localEnvironment.js';
import { createThrowawayDatabase, dropDatabase } from '../dev/databases.js';
import { claimPort, LOOPBACK, waitUntilAnswering } from '../dev/launch/addresses.js';
import { ROOT } from '../dev/launch/commands.js';

const RELEASE_PATHS = [
  'package.json',
  ...['package.json', 'dist', 'assets', 'data', 'migrations'].map((name) => `backend/${name}`),
  'backoffice/dist',
  'mobile/dist',
];
const PAGE_PATHS = ['/', '/rent/austin-tx', '/delete-account', '/app/trips', '/backoffice/'];
const LOCAL_REFERENCE = /(?:src|srcset|href)="(\/[^"]*)"/g;
// Of the 1.3 MB that a launch may transfer, the rest is for the API's replies.
const MAX_LAUNCH_FILE_BYTES = 1_270_000;

async function fetchOk(url, options) {
  const response = await fetch(url, options);
  assert.equal(response.status, 200, `GET ${url} answered ${response.status}`);
  return { headers: response.headers, text: await response.text() };
}

const listReferences = (page) => [
  ...new Set([...page.matchAll(LOCAL_REFERENCE)].map((match) => match[1])),
];

async function checkPages(serverUrl) {
  for (const path of PAGE_PATHS) {
    const { text } = await fetchOk(serverUrl + path);
    const references = listReferences(text);
    for (const reference of references) await fetchOk(serverUrl + reference);
    console.log(
      `${path}: served without dev/, with the ${references.length} paths that it refers to`,
    );
  }
  const { headers, text } = await fetchOk(`${serverUrl}/oauthredirect`);
  assert(text.includes(LOCAL_ENVIRONMENT.GOOGLE_CLIENT_IDS), 'The app’s page lacks its settings');
  assert.equal(headers.get('Cross-Origin-Opener-Policy'), 'unsafe-none');
}

async function checkLaunchFiles(serverUrl) {
  const paths = listReferences((await fetchOk(`${serverUrl}/app/`)).text);
  assert.equal(
    paths.filter((path) => path.endsWith('.woff2')).length,
    2,
    'Expected two font preloads',
  );
  let byteCount = 0;
  for (const path of paths.filter((candidate) => candidate !== '/favicon.ico')) {
    const options = { method: 'HEAD', headers: { 'Accept-Encoding': 'gzip' } };
    const { headers } = await fetchOk(serverUrl + path, options);
    byteCount += Number.parseInt(headers.get('Content-Length'));
  }
  const summary = `/app/ launches with ${byteCount} gzipped bytes, of at most ${MAX_LAUNCH_FILE_BYTES}`;
  assert(byteCount <= MAX_LAUNCH_FILE_BYTES, summary);
  console.log(summary);
}

const directory = await mkdtemp(join(tmpdir(), 'towfolk-release-'));
for (const path of RELEASE_PATHS) {
  await cp(join(ROOT, path), join(directory, path), { recursive: true });
}
for (const path of ['node_modules', 'backend/node_modules']) {
  await symlink(join(ROOT, path), join(directory, path));
}

const port = await claimPort();
const env = {
  ...LOCAL_ENVIRONMENT,
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  PORT: port,
  PUBLIC_URL: `http://${LOOPBACK}:${port}`,
  DATABASE_URL: await createThrowawayDatabase(),
  PHOTO_DIR: join(directory, 'photos'),
  LOG_LEVEL: 'warn',
  // No page sends mail or calls the gateway.
  SMTP_URL: `smtp://${LOOPBACK}:${await claimPort()}`,
  PAYMENT_GATEWAY_MODULE: join(ROOT, 'backend/test/support/remoteGateway.js'),
};
const server = spawn('npm', ['start', '--silent'], { cwd: directory, env, stdio: 'inherit' });
const exitController = new AbortController();
const exited = once(server, 'exit').then(() =>
  exitController.abort(new Error('The server exited')),
);
try {
  await waitUntilAnswering(`${env.PUBLIC_URL}/health`, exitController.signal);
  await checkPages(env.PUBLIC_URL);
  await checkLaunchFiles(env.PUBLIC_URL);
} finally {
  server.kill();
  await exited;
  await dropDatabase(env.DATABASE_URL);
  await rm(directory, { recursive: true });
}
