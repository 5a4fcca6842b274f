export * from './distance.js';
export * from './filters.js';
export * from './schemas.js';
export * from './tally.js';
