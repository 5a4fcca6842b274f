import { LOG, SETTINGS } from './config/parts.js';
import { attributeToSetting } from './config/settings.js';
import { redactNumbers } from './payments/gatewayInterface.js';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

// Node's own crash report prints the error's message and fields. If the gateway module threw it,
// those may contain a card number.
function exitOnUncaughtException(log) {
  process.on('uncaughtException', (error) => {
    const frames = String(error?.stack).match(/^ +at .+$/gm);
    log.fatal({ cause: redactNumbers(String(error)), frames }, 'Uncaught exception');
    process.exit(1);
  });
}

// Work that is cut off recovers as it does after a crash.
function limitShutdownTime(timeoutMs, log) {
  const exit = () => {
    log.warn({ timeoutMs }, 'Exiting with unfinished work after SHUTDOWN_TIMEOUT_MS');
    process.exit(0);
  };
  for (const signal of STOP_SIGNALS) process.once(signal, () => setTimeout(exit, timeoutMs));
}

/** Listens on HOST and PORT. SIGTERM or SIGINT drains running jobs and requests, then exits with 0. */
export async function startServer(app) {
  const { HOST, PORT, SHUTDOWN_TIMEOUT_MS } = app.get(SETTINGS);
  const log = app.get(LOG);
  await app.init();
  app.enableShutdownHooks(STOP_SIGNALS, { useProcessExit: true });
  limitShutdownTime(SHUTDOWN_TIMEOUT_MS, log);
  await attributeToSetting('HOST or PORT', () => app.listen(PORT, HOST));
  exitOnUncaughtException(log);
  log.info({ url: await app.getUrl() }, 'Listening');
}
