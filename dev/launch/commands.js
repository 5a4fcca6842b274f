import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK } from './addresses.js';

export const ROOT = join(import.meta.dirname, '../..');

/** Keeps Expo's CLI from asking questions, opening a browser or calling home. */
export const UNATTENDED_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

// Metro's default is a single worker on a two-core machine.
export const EXPO_EXPORT_COMMAND = `npx expo export --max-workers ${availableParallelism()}`;

export const createApiCommand = ({ host, ports, urls, databaseUrl }) => ({
  name: 'api',
  command: 'node dev/launch/watchApi.js',
  cwd: ROOT,
  env: {
    ...ports,
    HOST: host,
    DATABASE_URL: databaseUrl,
    APP_URL: urls.app,
    CORS_ORIGINS: `${urls.app},http://localhost:${ports.APP_PORT}`,
  },
});

export const appCommand = ({ host, lan, ports, urls }) => ({
  name: 'app',
  command: `expo start --port ${ports.APP_PORT} ${lan ? '--lan' : '--localhost'}`,
  cwd: join(ROOT, 'dev/app'),
  env: {
    ...UNATTENDED_EXPO,
    NODE_OPTIONS: '--dns-result-order=ipv4first',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_API_URL: urls.api,
    EXPO_PUBLIC_ISSUER_URL: urls.issuer,
  },
});

export const backOfficeCommand = ({ ports, urls }) => ({
  name: 'office',
  command: `vite --host ${LOOPBACK} --port ${ports.BACKOFFICE_PORT} --strictPort --logLevel warn`,
  cwd: join(ROOT, 'backoffice'),
  env: { API_URL: urls.api },
});
