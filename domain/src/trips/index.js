export * from './statuses.js';
export * from './stay.js';
