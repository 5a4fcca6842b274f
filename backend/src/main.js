import { existsSync } from 'node:fs';
import { GOOGLE } from './accounts/googleTokens.js';
import { systemClock } from './clock/systemClock.js';
import { productionSettings, readSettings, SettingsError } from './config/settings.js';
import { createBackend } from './createBackend.js';
import { loadGateway } from './payments/gatewayInterface.js';

try {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env, productionSettings);
  const app = await createBackend({
    settings,
    clock: systemClock,
    identityProvider: GOOGLE,
    paymentGateway: await loadGateway(settings.PAYMENT_GATEWAY_MODULE, process.env),
  });
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
