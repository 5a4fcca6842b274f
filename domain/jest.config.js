export default {
  displayName: 'domain',
  transform: { '\\.js$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!stemmer/)'],
  setupFiles: ['<rootDir>/test/seedProperties.js'],
};
