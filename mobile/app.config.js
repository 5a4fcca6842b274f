const APP_ID = 'com.towfolk.app';
const { BUILD_NUMBER, EXPO_PUBLIC_API_URL, GOOGLE_MAPS_ANDROID_KEY } = process.env;

const buildNumber = BUILD_NUMBER || '1';

// The server's association files name the same id and paths. Both systems verify only HTTPS hosts.
const linkHosts = EXPO_PUBLIC_API_URL?.startsWith('https:')
  ? [new URL(EXPO_PUBLIC_API_URL).hostname]
  : [];
const LINK_PATHS = [{ pathPrefix: '/share/' }, { path: '/open' }, { pathPrefix: '/app/' }];

const createLinkFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: LINK_PATHS.map((path) => ({ scheme: 'https', host, ...path })),
});

const CALENDAR_USAGE = 'Towfolk adds a trip to your calendar when you ask, and never reads it.';

const splash = { image: './assets/splash-icon.png', imageWidth: 160 };

module.exports = {
  name: 'Towfolk',
  slug: 'towfolk',
  version: require('./package.json').version,
  scheme: 'towfolk',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    intentFilters: linkHosts.map(createLinkFilter),
    // Google returns from sign-in to the application id's scheme. On iOS, Expo registers it by default.
    scheme: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#ffb62e' },
    // A backup would carry the session token and unsent photos to another phone.
    allowBackup: false,
    // Expo's template and modules declare these. WRITE_EXTERNAL_STORAGE must stay: the camera needs
    // it on Android 9 and older.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    // Built with the current iOS SDK, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-web-browser',
    [
      'expo-splash-screen',
      { ...splash, backgroundColor: '#f6f6f4', dark: { ...splash, backgroundColor: '#0b0b0c' } },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Towfolk uses the camera for your ID check, your profile, listings, inspections, damage reports and messages.',
        photosPermission:
          'Towfolk uses the photos you choose for your ID check, your profile, listings, inspections, damage reports and messages.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Towfolk uses your location to find trailers near you, to set a pickup area, and when you send it to a host or to support.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links the motion API, so the App Store rejects an upload without this string.
        motionUsagePermission:
          'Towfolk doesn’t read your motion or fitness activity. Its location library includes this feature, and you can decline.',
      },
    ],
    [
      'expo-calendar',
      // The system's event form needs no permission, but the App Store requires these of EventKit.
      {
        writeOnlyAccess: true,
        calendarPermission: CALENDAR_USAGE,
        writeOnlyCalendarPermission: CALENDAR_USAGE,
        remindersPermission:
          'Towfolk doesn’t read your reminders. Its calendar library includes this feature, and you can decline.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    [require.resolve('./plugins/withRequiredMapKey'), { apiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
};
