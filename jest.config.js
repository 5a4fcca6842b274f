import { availableParallelism } from 'node:os';

// An API test file runs up to two servers, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 3;

export default {
  projects: ['<rootDir>/*/jest*.config.{js,cjs}'],
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
};
