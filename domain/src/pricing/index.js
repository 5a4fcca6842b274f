export * from './coverage.js';
export * from './price.js';
