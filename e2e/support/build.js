import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { EXPO_EXPORT_COMMAND, ROOT, UNATTENDED_EXPO } from '../../dev/launch/commands.js';

export const APP_BUILD = join(ROOT, 'dev/app/dist');

const run = (command, cwd) =>
  execSync(command, { cwd, env: { ...process.env, ...UNATTENDED_EXPO }, stdio: 'pipe' });

/** With E2E_APP_URL, tests use that running `npm run dev` app and its backend build instead. */
export default function build() {
  run('npm run build -w backoffice', ROOT);
  if (process.env.E2E_APP_URL) return;
  run('npm run build -w backend', ROOT);
  run(`${EXPO_EXPORT_COMMAND} --platform web`, join(ROOT, 'dev/app'));
}
