const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { engines } = require('../package.json');
const { dependencies, expo } = require('./package.json');

const MAP_KEY = 'test-map-key';

/** Runs the config plugins as a native build does. */
const runIntrospection = (mapKey) =>
  spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: 'https://towfolk.test',
        BUILD_NUMBER: '42',
        GOOGLE_MAPS_ANDROID_KEY: mapKey,
      },
    },
  );

/** Gradle merges each library's manifest into the app's. */
function readLibraryPermissions(packageName) {
  const path = join(
    __dirname,
    '../node_modules',
    packageName,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(path)) return [];
  const matches = readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g);
  return Array.from(matches, ([, permission]) => permission);
}

function listMergedPermissions(manifest) {
  const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  config = JSON.parse(runIntrospection(MAP_KEY).stdout);
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

describe('versions', () => {
  test.each([
    ['react-native-maps', '1.29.11'],
    ['react-native-reanimated', '4.5.5'],
  ])('%s stays at %s, which `expo install` would downgrade', (packageName, version) => {
    expect(require(`${packageName}/package.json`).version).toBe(version);
    expect(expo.install.exclude).toContain(packageName);
  });

  test('BUILD_NUMBER numbers both builds', () => {
    expect([infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['42', 42]);
  });

  test('the minimum Node version is React Native’s', () => {
    const [minimum] = require('react-native/package.json').engines.node.match(/[\d.]+/);
    expect(engines.node).toBe(`>=${minimum}`);
  });
});

describe('links on the API’s host', () => {
  test('open the iOS app', () => {
    const { entitlements } = config._internal.modResults.ios;
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:towfolk.test',
    ]);
  });

  test('open the Android app', () => {
    const [activity] = manifest.application[0].activity;
    const filter = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
    expect(filter.data).toContainEqual({
      $: {
        'android:scheme': 'https',
        'android:host': 'towfolk.test',
        'android:pathPrefix': '/share/',
      },
    });
  });
});

describe('iOS', () => {
  test('has its bundle identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('com.towfolk.app');
  });

  test('explains each permission whose API it links, and declares no other', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Towfolk uses the camera'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Towfolk uses the photos'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('Towfolk uses your location'),
      NSCalendarsUsageDescription: expect.stringContaining('Towfolk adds a trip'),
      NSCalendarsWriteOnlyAccessUsageDescription: expect.stringContaining('Towfolk adds a trip'),
      NSRemindersUsageDescription: expect.stringContaining('Towfolk doesn’t read'),
      NSRemindersFullAccessUsageDescription: expect.stringContaining('Towfolk doesn’t read'),
      NSMotionUsageDescription: expect.stringContaining('Towfolk doesn’t read'),
    });
  });

  test('adopts the scene life cycle, without which the current SDK’s build crashes at launch', () => {
    const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('registers the schemes of app links and of the sign-in redirect', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toEqual(['towfolk', 'com.towfolk.app']);
  });
});

describe('Android', () => {
  test('has its package name', () => {
    expect(config.android.package).toBe('com.towfolk.app');
  });

  test('declares only the permissions that it uses, those of its libraries included', () => {
    expect(listMergedPermissions(manifest)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('registers the schemes of app links and of the sign-in redirect', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data).map(({ $ }) => $['android:scheme']);
    expect([...new Set(schemes)]).toEqual(['towfolk', 'com.towfolk.app', 'https']);
  });

  test('takes the map key from GOOGLE_MAPS_ANDROID_KEY', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': MAP_KEY },
    });
  });

  test('a build without the map key fails and names the setting', () => {
    const { status, stderr } = runIntrospection('');
    expect(status).toBe(1);
    expect(stderr).toContain('Set GOOGLE_MAPS_ANDROID_KEY');
  });

  test('excludes the session token from backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});
