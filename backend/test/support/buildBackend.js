import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

const BUILD_INPUTS = [
  'package.json',
  'backend/package.json',
  'backend/.swcrc',
  'backend/bin',
  'backend/src',
  'backend/assets',
  'backend/data',
  'backend/migrations',
];

/** Builds the backend in a temporary checkout that has no dev/. The caller removes the returned directory. */
export async function buildBackend() {
  const directory = await mkdtemp(join(tmpdir(), 'towfolk-build-'));
  for (const path of BUILD_INPUTS) {
    await cp(join(REPOSITORY_ROOT, path), join(directory, path), { recursive: true });
  }
  for (const path of ['node_modules', 'backend/node_modules']) {
    await symlink(join(REPOSITORY_ROOT, path), join(directory, path));
  }
  await promisify(execFile)('npm', ['run', 'build', '-w', 'backend'], { cwd: directory });
  return directory;
}
