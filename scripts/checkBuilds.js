import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCAL_ENVIRONMENT } from '../dev/api/localEnvironment.js';
import { exportPhoneBundles, PHONE_BUILD } from '../dev/launch/phoneBundles.js';

const DEV_MARKS = [
  LOCAL_ENVIRONMENT.SESSION_SECRET,
  LOCAL_ENVIRONMENT.GOOGLE_CLIENT_IDS,
  'towfolk.test',
  'towfolkServers',
  '@towfolk/dev',
  '../dev/',
  '4242 4242',
  '42424242',
];
const MAX_PHONE_BUNDLE_MB = 6.05;
const DEV_SOURCE = /^\/?(dev|e2e|\w+\/test)\//;

const readFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => join(directory, name))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));

function checkPhoneSizes(bundles) {
  for (const { platform, sizeMb } of bundles) {
    assert(
      sizeMb <= MAX_PHONE_BUNDLE_MB,
      `The ${platform} bundle is ${sizeMb} MB, over ${MAX_PHONE_BUNDLE_MB}`,
    );
  }
}

function checkPhoneSources(releaseDirectory) {
  const sourceMaps = readFiles(join(releaseDirectory, PHONE_BUILD), /\.js\.map$/);
  assert.equal(sourceMaps.length, 2, 'Expected one bundle for iOS and one for Android');
  for (const { path, text } of sourceMaps) {
    const { sources } = JSON.parse(text);
    assert(
      sources.some((source) => /^\/?mobile\/src\/createApp/.test(source)),
      `${path} lacks the app`,
    );
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE.test(source)),
      [],
      `${path} has dev sources`,
    );
  }
}

function checkDevMarks(releaseDirectory, build) {
  const files = readFiles(join(releaseDirectory, build), /\.(js|html)$/);
  assert(files.length, `${build} is empty`);
  for (const { path, text } of files) {
    assert.deepEqual(
      DEV_MARKS.filter((mark) => text.includes(mark)),
      [],
      `${path} has dev values`,
    );
  }
  console.log(`${build}: ${files.length} files, nothing from dev/`);
}

/** Exports both phone bundles, bounds their size, and proves that no build holds development code. */
export function checkBuilds(releaseDirectory) {
  checkPhoneSizes(exportPhoneBundles(releaseDirectory));
  checkPhoneSources(releaseDirectory);
  for (const build of [PHONE_BUILD, 'mobile/dist', 'backend/dist', 'backoffice/dist']) {
    checkDevMarks(releaseDirectory, build);
  }
}
