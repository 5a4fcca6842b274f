import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first, as it builds no browser window for each context.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (app) => `/Applications/${app}.app/Contents/MacOS/${app}`,
);

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? [...onPath, ...MAC_APPS].find(existsSync);
  if (!found) throw new Error('Chromium isn’t on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
