// Exports the production app for both phones, bounds its size, and proves that no build holds development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCAL_ENVIRONMENT } from '../dev/api/localEnvironment.js';
import { ROOT } from '../dev/launch/commands.js';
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
const MAX_PHONE_BUNDLE_MB = 6.5;
const DEV_SOURCE = /^\/?(dev|e2e|\w+\/test)\//;

const filesIn = (directory, pattern) =>
  readdirSync(join(ROOT, directory), { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => ({
      name: join(directory, name),
      text: readFileSync(join(ROOT, directory, name), 'utf8'),
    }));

for (const { platform, sizeMb } of exportPhoneBundles()) {
  assert(
    sizeMb <= MAX_PHONE_BUNDLE_MB,
    `The ${platform} bundle is ${sizeMb} MB, over ${MAX_PHONE_BUNDLE_MB}`,
  );
}

const sourceMaps = filesIn(PHONE_BUILD, /\.js\.map$/);
assert.equal(sourceMaps.length, 2, 'Expected one bundle for iOS and one for Android');
for (const { name, text } of sourceMaps) {
  const { sources } = JSON.parse(text);
  assert(
    sources.some((source) => /^\/?mobile\/src\/createApp/.test(source)),
    `${name} lacks the app`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE.test(source)),
    [],
    `${name} has dev sources`,
  );
}

// `npm run build` has already exported the browser app to mobile/dist.
for (const directory of [PHONE_BUILD, 'mobile/dist', 'backend/dist', 'backoffice/dist']) {
  const files = filesIn(directory, /\.(js|html)$/);
  assert(files.length, `${directory} is empty`);
  for (const { name, text } of files) {
    assert.deepEqual(
      DEV_MARKS.filter((mark) => text.includes(mark)),
      [],
      `${name} has dev values`,
    );
  }
  console.log(`${directory}: ${files.length} files, nothing from dev/`);
}
