import { LOG, SETTINGS } from './config/parts.js';
import { attributeToSetting } from './config/settings.js';
import { withoutNumbers } from './payments/gatewayInterface.js';

// Node's own crash report prints the error's message and fields. If the gateway module threw it,
// those may contain a card number.
function exitOnUncaughtException(log) {
  process.on('uncaughtException', (error) => {
    const frames = String(error?.stack).match(/^ +at .+$/gm);
    log.fatal({ cause: withoutNumbers(String(error)), frames }, 'Uncaught exception');
    process.exit(1);
  });
}

/** Listens on HOST and PORT. SIGTERM or SIGINT drains running jobs and requests, then exits with 0. */
export async function startServer(app) {
  const { HOST, PORT } = app.get(SETTINGS);
  const log = app.get(LOG);
  await app.init();
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await attributeToSetting('HOST or PORT', () => app.listen(PORT, HOST));
  exitOnUncaughtException(log);
  log.info({ url: await app.getUrl() }, 'Listening');
}
