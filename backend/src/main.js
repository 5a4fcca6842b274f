import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { GOOGLE } from './accounts/googleTokens.js';
import { systemClock } from './clock/systemClock.js';
import { productionSettings, readSettings, SettingsError } from './config/settings.js';
import { createBackend } from './createBackend.js';

try {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env, productionSettings);
  const { default: createGateway } = await import(pathToFileURL(settings.PAYMENT_GATEWAY_MODULE));
  const app = await createBackend({
    settings,
    clock: systemClock,
    identityProvider: GOOGLE,
    paymentGateway: await createGateway(process.env),
  });
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
