const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'standard-navigation',
  'stemmer',
  'uuid',
];

module.exports = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/app.config.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config'),
        caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
});
