export default {
  projects: ['<rootDir>/*/jest*.config.{js,cjs}'],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
};
