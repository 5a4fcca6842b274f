// Jest loads every module again for each test file, which costs more than most files' tests.
// `npm test` uses this config, in which server test files share their modules in batches.
import apiProject from './backend/jest.config.js';
import domainProject from './domain/jest.config.js';
import config from './jest.config.js';
import { createBatchedProject } from './scripts/testBatches.js';

export default {
  ...config,
  testSequencer: '<rootDir>/scripts/testSequencer.cjs',
  projects: [
    createBatchedProject('domain', domainProject),
    createBatchedProject('backend', apiProject),
    '<rootDir>/mobile/jest*.config.js',
  ],
};
