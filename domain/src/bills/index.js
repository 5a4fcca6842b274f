export * from './price.js';
export * from './schemas.js';
export * from './statuses.js';
