import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { createThrowawayDatabase, dropDatabase } from '../../dev/databases.js';
import { claimPort, LOOPBACK, waitUntilAnswering } from '../../dev/launch/addresses.js';
import { ROOT } from '../../dev/launch/commands.js';
import { listen } from '../../dev/listen.js';
import { APP_BUILD } from './build.js';

export const serveApp = () =>
  listen(
    express()
      .use(express.static(APP_BUILD))
      .use((_request, response) => response.sendFile('index.html', { root: APP_BUILD })),
  );

async function startApi(settings) {
  const [PORT, DEV_PORT, ISSUER_PORT] = await Promise.all([claimPort(), claimPort(), claimPort()]);
  const [apiUrl, consoleUrl, issuerUrl] = [PORT, DEV_PORT, ISSUER_PORT].map(
    (port) => `http://${LOOPBACK}:${port}`,
  );
  const env = { ...process.env, HOST: LOOPBACK, PORT, DEV_PORT, ISSUER_PORT, ...settings };
  const api = fork(join(ROOT, 'dev/api/main.js'), { env, execArgv: [] });
  const crash = new AbortController();
  const exited = once(api, 'exit').then(() => crash.abort(new Error('The API stopped.')));

  function stop() {
    api.kill();
    return exited;
  }

  await waitUntilAnswering(`${apiUrl}/health`, crash.signal);
  return { apiUrl, consoleUrl, issuerUrl, stop };
}

/** The app, and the dev API with its stand-ins, on a throwaway database. */
export async function startServers({ samples }) {
  const app = await serveApp();
  const appUrl = process.env.E2E_APP_URL ?? app.url;
  const settings = {
    APP_URL: appUrl,
    CORS_ORIGINS: appUrl,
    DATABASE_URL: await createThrowawayDatabase(),
    PHOTO_DIR: await mkdtemp(join(tmpdir(), 'towfolk-photos-')),
    SAMPLE_DATA: samples ? 'on' : 'off',
  };
  const apis = [];

  /** Another API process on the same database. */
  async function addApi() {
    apis.push(await startApi(settings));
    return apis.at(-1);
  }

  async function stop() {
    app.close();
    await Promise.all(apis.map((api) => api.stop()));
    await dropDatabase(settings.DATABASE_URL);
    await rm(settings.PHOTO_DIR, { recursive: true });
  }

  const api = await addApi().catch(async (error) => {
    await stop();
    throw error;
  });
  return { ...api, appUrl, databaseUrl: settings.DATABASE_URL, addApi, stop };
}
