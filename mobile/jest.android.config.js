const preset = require('./test/support/presetFor')('android');

// These test flows that are the same on both phones, so they run under the iOS preset alone.
// screens.test.js renders every screen under both.
const PLATFORM_NEUTRAL_TESTS = [
  'afterTrip',
  'bills',
  'changes',
  'checkout',
  'delivery',
  'explore',
  'fixtures',
  'listing',
  'messageRecovery',
  'messages',
  'money',
  'newerServer',
  'retries',
  'savedState',
  'searchRecovery',
  'session',
  'signOut',
  'slots',
  'towing',
  'trailerFromSearch',
  'verification',
];

module.exports = {
  ...preset,
  testPathIgnorePatterns: [
    ...preset.testPathIgnorePatterns,
    ...PLATFORM_NEUTRAL_TESTS.map((name) => `<rootDir>/test/${name}.test.js`),
  ],
};
