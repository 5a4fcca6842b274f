import { existsSync } from 'node:fs';
import { GOOGLE } from './sessions/googleTokens.js';
import { createCalendarFetcher } from './calendars/calendarFetcher.js';
import { systemClock } from './clock/systemClock.js';
import {
  attributeToSetting,
  productionSettings,
  readSettings,
  SettingsError,
} from './config/settings.js';
import { createBackend } from './createBackend.js';
import { loadGateway } from './payments/gatewayInterface.js';
import { startServer } from './startServer.js';

try {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env, productionSettings);
  const paymentGateway = await attributeToSetting('PAYMENT_GATEWAY_MODULE', () =>
    loadGateway(settings.PAYMENT_GATEWAY_MODULE, process.env),
  );
  const app = await createBackend({
    settings,
    clock: systemClock,
    identityProvider: GOOGLE,
    paymentGateway,
    calendarFetcher: createCalendarFetcher(),
  });
  await startServer(app);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
