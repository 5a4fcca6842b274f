// `npm run dev`: prepares the database, starts every part, and stops them all on Ctrl-C.
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { dropDatabase, ensureDatabase, findDatabaseUrl } from '../databases.js';
import { claimPort, findLanAddress, LOOPBACK, waitUntilAnswering } from './addresses.js';
import { apiCommand, appCommand, backOfficeCommand } from './commands.js';

const API_PORTS = { PORT: 4000, DEV_PORT: 4001 };
const CLIENT_PORTS = { ISSUER_PORT: 4002, APP_PORT: 8081, BACKOFFICE_PORT: 5173 };

const flag = { type: 'boolean' };
const { values: flags } = parseArgs({ options: { 'api-only': flag, lan: flag, reset: flag } });
const apiOnly = flags['api-only'];

async function claimPorts(host) {
  const ports = { APP_PORT: CLIENT_PORTS.APP_PORT };
  for (const [name, usual] of Object.entries({ ...API_PORTS, ...(!apiOnly && CLIENT_PORTS) })) {
    const port = Number(process.env[name] ?? usual);
    ports[name] = await claimPort(port, host).catch(() => {
      throw new Error(`Port ${port} is taken. Stop what uses it, or set ${name}.`);
    });
  }
  return ports;
}

async function prepare() {
  const host = flags.lan ? findLanAddress() : LOOPBACK;
  const databaseUrl = await findDatabaseUrl();
  const ports = await claimPorts(host);
  if (flags.reset) await dropDatabase(databaseUrl);
  await ensureDatabase(databaseUrl);
  const urls = {
    api: `http://${host}:${ports.PORT}`,
    app: `http://${host}:${ports.APP_PORT}`,
    issuer: `http://${host}:${ports.ISSUER_PORT}`,
    backOffice: `http://${LOOPBACK}:${ports.BACKOFFICE_PORT}/backoffice/`,
    console: `http://${LOOPBACK}:${ports.DEV_PORT}`,
  };
  return { host, lan: flags.lan, ports, urls, databaseUrl };
}

async function announce({ urls }) {
  await waitUntilAnswering(`${urls.api}/health`);
  if (!apiOnly) await waitUntilAnswering(urls.app);
  const addresses = {
    ...(!apiOnly && { App: urls.app, 'Back office': urls.backOffice }),
    API: urls.api,
    'Dev console': urls.console,
  };
  const lines = Object.entries(addresses).map(([name, url]) => `  ${name.padEnd(12)} ${url}`);
  console.log(`\nTowfolk is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}

const setup = await prepare().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
const commands = (apiOnly ? [apiCommand] : [apiCommand, appCommand, backOfficeCommand]).map(
  (command) => command(setup),
);
concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
announce(setup);
