import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LOCAL_ENVIRONMENT } from '../dev/api/localEnvironment.js';
import { createThrowawayDatabase, dropDatabase } from '../dev/databases.js';
import { claimPort, LOOPBACK, waitUntilAnswering } from '../dev/launch/addresses.js';
import { ROOT } from '../dev/launch/commands.js';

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

async function writeEnvFile(releaseDirectory, settings) {
  const path = join(releaseDirectory, '.env');
  await copyFile(join(releaseDirectory, '.env.example'), path);
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
  await appendFile(path, lines.join(''));
}

/** Runs `npm start` in a built release, on an empty database, and fetches what a browser would. */
export async function checkProductionStart(releaseDirectory) {
  const port = await claimPort();
  const settings = {
    ...LOCAL_ENVIRONMENT,
    PORT: port,
    PUBLIC_URL: `http://${LOOPBACK}:${port}`,
    DATABASE_URL: await createThrowawayDatabase(),
    PHOTO_DIR: join(releaseDirectory, 'photos'),
    LOG_LEVEL: 'warn',
    // No page sends mail or calls the gateway.
    SMTP_URL: `smtp://${LOOPBACK}:${await claimPort()}`,
    PAYMENT_GATEWAY_MODULE: join(ROOT, 'backend/test/support/remoteGateway.js'),
  };
  await writeEnvFile(releaseDirectory, settings);

  const server = spawn('npm', ['start', '--silent'], {
    cwd: releaseDirectory,
    env: { PATH: process.env.PATH, HOME: process.env.HOME },
    stdio: 'inherit',
  });
  const exitController = new AbortController();
  const exited = once(server, 'exit').then(() =>
    exitController.abort(new Error('The server exited')),
  );
  try {
    await waitUntilAnswering(`${settings.PUBLIC_URL}/health`, exitController.signal);
    await checkPages(settings.PUBLIC_URL);
    await checkLaunchFiles(settings.PUBLIC_URL);
  } finally {
    server.kill();
    await exited;
    await dropDatabase(settings.DATABASE_URL);
  }
}
