// The backend's development entry point: the real API, with stand-ins handed in.
import { join } from 'node:path';
import { readSettings } from '@towfolk/backend/config/settings.js';
import { createBackend } from '@towfolk/backend/createBackend.js';
import { startConsole } from '../console/startConsole.js';
import { databaseNameOf } from '../databases.js';
import { addSampleData } from '../samples/index.js';
import { startLocalIssuer } from '../standIns/localIssuer.js';
import { startMailSink } from '../standIns/mailSink.js';
import { createMovableClock } from '../standIns/movableClock.js';
import createTestGateway from '../standIns/testGateway.js';
import { openDevState } from './devState.js';
import { LOCAL_ENVIRONMENT } from './localEnvironment.js';

const { DATABASE_URL, HOST, PORT, DEV_PORT, ISSUER_PORT = 0, SAMPLE_DATA } = process.env;

const state = await openDevState(DATABASE_URL);
const clock = createMovableClock(await state.get('clockOffsetMs'));
const issuer = await startLocalIssuer({ host: HOST, port: ISSUER_PORT });
const mailSink = await startMailSink();
const paymentGateway = await createTestGateway(process.env);

const settings = readSettings({
  ...LOCAL_ENVIRONMENT,
  PUBLIC_URL: `http://${HOST}:${PORT}`,
  SMTP_URL: mailSink.url,
  PHOTO_DIR: join(import.meta.dirname, '../.data', databaseNameOf(DATABASE_URL)),
  LOG_LEVEL: 'warn',
  ...process.env,
});
const app = await createBackend({
  settings,
  clock,
  identityProvider: issuer.identityProvider,
  paymentGateway,
});
app.enableShutdownHooks();
await app.init();

const dev = { app, settings, state, clock, issuer, mailSink, paymentGateway };
if (SAMPLE_DATA !== 'off') await addSampleData(dev);
await startConsole(dev, DEV_PORT);
await app.listen(settings.PORT, settings.HOST);
