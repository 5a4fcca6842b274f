const { withAndroidManifest } = require('expo/config-plugins');

/** Fails an Android build without `apiKey`. Google Maps would terminate the app at its first map. */
module.exports = function withRequiredMapKey(config, { apiKey }) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!apiKey) throw new Error('Set GOOGLE_MAPS_ANDROID_KEY before building for Android.');
    return manifestConfig;
  });
};
