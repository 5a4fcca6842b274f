import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_EXPORT_COMMAND, ROOT, UNATTENDED_EXPO } from './commands.js';

export const PHONE_BUILD = 'mobile/.expo/phone-export';

/** Exports the production app as minified JavaScript, and returns each bundle's `{ platform, sizeMb }`. */
export function exportPhoneBundles(rootDirectory = ROOT) {
  execSync(
    `${EXPO_EXPORT_COMMAND} --platform ios --platform android --no-bytecode --source-maps --output-dir ../${PHONE_BUILD}`,
    {
      cwd: join(rootDirectory, 'mobile'),
      env: {
        ...process.env,
        ...UNATTENDED_EXPO,
        EXPO_PUBLIC_API_URL: 'https://api.towfolk.example',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { fileMetadata } = JSON.parse(
    readFileSync(join(rootDirectory, PHONE_BUILD, 'metadata.json')),
  );
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    sizeMb: statSync(join(rootDirectory, PHONE_BUILD, bundle)).size / 1e6,
  }));
}
