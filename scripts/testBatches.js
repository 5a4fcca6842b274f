import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

const MAX_BATCH_SIZE = 20;
// These calls apply to a whole file, so in a batch they would reach the other files' tests.
const FILE_WIDE_CALL = /^jest\.|jest\.useFakeTimers/m;

function listTestPaths(rootDir) {
  const output = execFileSync('npx', ['jest', '--listTests', '--json'], { cwd: rootDir });
  return JSON.parse(output).sort();
}

function splitIntoBatches(paths) {
  const batchCount = Math.ceil(paths.length / MAX_BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, batchIndex) =>
    paths.filter((_path, index) => index % batchCount === batchIndex),
  );
}

/** Writes each batch as a file with one `describe` per test file, which scopes that file's hooks. */
function writeBatches(batches, directory, rootDir) {
  const formatDescribe = (path) =>
    `describe(${JSON.stringify(relative(rootDir, path))}, () => { require(${JSON.stringify(path)}); });\n`;
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory);
  batches.forEach((paths, index) =>
    writeFileSync(join(directory, `${index + 1}.js`), paths.map(formatDescribe).join('')),
  );
}

/** Returns `project`, the Jest config of `workspace`, with the same tests in fewer files. */
export function createBatchedProject(workspace, project) {
  const rootDir = join(import.meta.dirname, '..', workspace);
  const batchDirectory = join(rootDir, 'test/.batches');

  const paths = listTestPaths(rootDir);
  const isolatedPaths = paths.filter((path) => FILE_WIDE_CALL.test(readFileSync(path, 'utf8')));
  const batchedPaths = paths.filter((path) => !isolatedPaths.includes(path));
  writeBatches(splitIntoBatches(batchedPaths), batchDirectory, rootDir);

  const testMatch = [...isolatedPaths, join(batchDirectory, '*.js')].map(
    (path) => `<rootDir>/${relative(rootDir, path)}`,
  );
  return { ...project, rootDir, testMatch };
}
