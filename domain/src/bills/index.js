export * from './items.js';
export * from './price.js';
export * from './schemas.js';
export * from './statuses.js';
