export default {
  displayName: 'domain',
  transform: { '\\.js$': '@swc/jest' },
  setupFiles: ['<rootDir>/test/seedProperties.js'],
};
