// The backend's development entry point: the real API, with stand-ins handed in.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createCalendarFetcher } from '@towfolk/backend/calendars/calendarFetcher.js';
import { readSettings } from '@towfolk/backend/config/settings.js';
import { createBackend } from '@towfolk/backend/createBackend.js';
import { startServer } from '@towfolk/backend/startServer.js';
import { startConsole } from '../console/startConsole.js';
import { addSampleData, isSampleDataIncomplete } from '../samples/index.js';
import { startLocalIssuer } from '../standIns/localIssuer.js';
import { startMailSink } from '../standIns/mailSink.js';
import { createMovableClock } from '../standIns/movableClock.js';
import { createSampleCalendarFetcher } from '../standIns/sampleCalendars.js';
import createTestGateway from '../standIns/testGateway.js';
import { getPhotoDirectory, resetDevData } from './devData.js';
import { openDevState } from './devState.js';
import { LOCAL_ENVIRONMENT } from './localEnvironment.js';

const { DATABASE_URL, HOST, PORT, DEV_PORT, ISSUER_PORT = 0, SAMPLE_DATA } = process.env;

// The API listens only once the sample data is complete, so this discards nothing that a user made.
if (await isSampleDataIncomplete(await openDevState(DATABASE_URL))) {
  console.log('The previous start was interrupted. Discarding its incomplete sample data.');
  await resetDevData(DATABASE_URL);
}

const state = await openDevState(DATABASE_URL);
const clock = createMovableClock(await state.get('clockOffsetMs'));
const issuer = await startLocalIssuer({ host: HOST, port: ISSUER_PORT });
const mailSink = await startMailSink();
const paymentGateway = await createTestGateway(process.env);

const settings = readSettings({
  ...LOCAL_ENVIRONMENT,
  PUBLIC_URL: `http://${HOST}:${PORT}`,
  SMTP_URL: mailSink.url,
  PHOTO_DIR: getPhotoDirectory(DATABASE_URL),
  LOG_LEVEL: 'warn',
  ...process.env,
});
// A fresh clone may meet an older database, and would otherwise pass for an unmounted volume.
await mkdir(join(settings.PHOTO_DIR, 'public'), { recursive: true });
const app = await createBackend({
  settings,
  clock,
  identityProvider: issuer.identityProvider,
  paymentGateway,
  calendarFetcher: createSampleCalendarFetcher({
    clock,
    state,
    realFetcher: createCalendarFetcher(),
  }),
});
await app.init();

const dev = { app, settings, state, clock, issuer, mailSink, paymentGateway };
if (SAMPLE_DATA !== 'off') await addSampleData(dev);
await startConsole(dev, DEV_PORT);
await startServer(app);
