const APP_ID = 'com.towfolk.app';
const { GOOGLE_MAPS_ANDROID_KEY } = process.env;

const splash = { image: './assets/splash-icon.png', imageWidth: 160 };

module.exports = {
  name: 'Towfolk',
  slug: 'towfolk',
  version: require('./package.json').version,
  // Google returns from sign-in to the application id's scheme.
  scheme: ['towfolk', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#ffb62e' },
    // A backup would carry the session token and unsent photos to another phone.
    allowBackup: false,
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    'expo-web-browser',
    [
      'expo-splash-screen',
      { ...splash, backgroundColor: '#f6f6f4', dark: { ...splash, backgroundColor: '#0b0b0c' } },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Towfolk uses the camera for ID checks, trailer photos and inspections.',
        photosPermission:
          'Towfolk uses the photos you choose for listings, inspections and messages.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Towfolk uses your location to find trailers near you and to set a pickup area.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
};
