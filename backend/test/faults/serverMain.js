// Entry point of a server process in the fault tests: the build at BUILD_DIRECTORY, with a movable
// clock, the remote gateway and a loopback control server.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import express from 'express';
import { listen } from '../../../dev/listen.js';
import { createMovableClock } from '../../../dev/standIns/movableClock.js';
import createRemoteGateway from '../support/remoteGateway.js';

const { BUILD_DIRECTORY, CLOCK_OFFSET_MS, IDENTITY_PROVIDER } = process.env;

const importFromBuild = (path) =>
  import(pathToFileURL(join(BUILD_DIRECTORY, 'backend/dist', path)));
const { createBackend } = await importFromBuild('createBackend.js');
const { startServer } = await importFromBuild('startServer.js');
const { readSettings } = await importFromBuild('config/settings.js');
const { MessageAlerts } = await importFromBuild('chat/messageAlerts.js');
const { Deadlines } = await importFromBuild('clock/deadlines.js');
const { GatewayClient } = await importFromBuild('payments/gatewayClient.js');
const { JobQueue } = await importFromBuild('queue/jobQueue.js');

const settings = readSettings(process.env);
const clock = createMovableClock(Number(CLOCK_OFFSET_MS));
const app = await createBackend({
  settings,
  clock,
  identityProvider: JSON.parse(IDENTITY_PROVIDER),
  paymentGateway: createRemoteGateway(process.env),
  calendarFetcher: { fetchText: () => Promise.reject(new Error('Fault tests import no calendar')) },
});

const COMMANDS = {
  setClockOffset({ offsetMs }) {
    clock.offsetMs = offsetMs;
  },
  setGatewayTimeout({ timeoutMs = settings.GATEWAY_TIMEOUT_MS }) {
    app.get(GatewayClient).timeoutMs = timeoutMs;
  },
  crashAfterMessageCommit() {
    app.get(MessageAlerts).announce = (tx) =>
      tx.afterCommit(() => process.kill(process.pid, 'SIGKILL'));
  },
  expireJobs: () => app.get(JobQueue).boss.expire(),
  runSweep: () => app.get(Deadlines).settleDue(),
};

const control = express().use(express.json());
control.post('/:command', async ({ params, body }, response) => {
  await COMMANDS[params.command](body);
  response.sendStatus(204);
});
console.log(`Control server: ${(await listen(control)).url}`);
await startServer(app);
