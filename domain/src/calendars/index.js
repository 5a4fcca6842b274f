export * from './clashes.js';
export * from './failures.js';
export * from './schemas.js';
