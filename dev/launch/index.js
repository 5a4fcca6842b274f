// `npm run dev`: prepares the database, starts every part, and stops them all on Ctrl-C.
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { resetDevData } from '../api/devData.js';
import { ensureDatabase, findDatabaseUrl } from '../databases.js';
import { claimPort, findLanAddress, LOOPBACK, waitUntilAnswering } from './addresses.js';
import { appCommand, backOfficeCommand, createApiCommand } from './commands.js';

const API_PORTS = { PORT: 4000, DEV_PORT: 4001 };
const CLIENT_PORTS = { ISSUER_PORT: 4002, APP_PORT: 8081, BACKOFFICE_PORT: 5173 };
const LOOPBACK_ONLY_PORTS = ['DEV_PORT', 'BACKOFFICE_PORT'];

function parseFlags() {
  const flag = { type: 'boolean' };
  const { values } = parseArgs({ options: { 'api-only': flag, lan: flag, reset: flag } });
  return { apiOnly: values['api-only'], lan: values.lan, reset: values.reset };
}

async function claimPorts(host, apiOnly) {
  const ports = { APP_PORT: CLIENT_PORTS.APP_PORT };
  const defaultPorts = { ...API_PORTS, ...(!apiOnly && CLIENT_PORTS) };
  for (const [name, defaultPort] of Object.entries(defaultPorts)) {
    const port = Number(process.env[name] ?? defaultPort);
    const bindAddress = LOOPBACK_ONLY_PORTS.includes(name) ? LOOPBACK : host;
    ports[name] = await claimPort(port, bindAddress).catch(() => {
      throw new Error(
        `Port ${port} is in use. Stop the process that listens on it, or set ${name}.`,
      );
    });
  }
  return ports;
}

async function prepareLaunch() {
  const { apiOnly, lan, reset } = parseFlags();
  const host = lan ? findLanAddress() : LOOPBACK;
  const databaseUrl = await findDatabaseUrl();
  // Before the reset, so that it can't drop the database of a launcher that is still running.
  const ports = await claimPorts(host, apiOnly);
  await (reset ? resetDevData(databaseUrl) : ensureDatabase(databaseUrl));
  const urls = {
    api: `http://${host}:${ports.PORT}`,
    app: `http://${host}:${ports.APP_PORT}`,
    issuer: `http://${host}:${ports.ISSUER_PORT}`,
    backOffice: `http://${LOOPBACK}:${ports.BACKOFFICE_PORT}/backoffice/`,
    console: `http://${LOOPBACK}:${ports.DEV_PORT}`,
  };
  return { apiOnly, host, lan, ports, urls, databaseUrl };
}

async function printAddressesWhenReady({ apiOnly, lan, urls }) {
  await waitUntilAnswering(`${urls.api}/health`);
  if (!apiOnly) await waitUntilAnswering(urls.app);
  const addresses = {
    ...(!apiOnly && { App: urls.app, 'Back office': urls.backOffice }),
    ...(!apiOnly && lan && { 'Expo Go': urls.app.replace('http:', 'exp:') }),
    API: urls.api,
    'Dev console': urls.console,
  };
  const lines = Object.entries(addresses).map(([name, url]) => `  ${name.padEnd(12)} ${url}`);
  console.log(`\nTowfolk is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}

const launch = await prepareLaunch().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
const commands = [createApiCommand(launch)];
if (!launch.apiOnly) commands.push(appCommand(launch), backOfficeCommand(launch));
concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddressesWhenReady(launch);
