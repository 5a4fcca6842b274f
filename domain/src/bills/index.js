export * from './price.js';
export * from './schemas.js';
export * from './statuses.js';
export * from './wording.js';
