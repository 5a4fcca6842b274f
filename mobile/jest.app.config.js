module.exports = {
  displayName: 'config',
  testMatch: ['<rootDir>/app.config.test.js'],
  transform: {},
};
