export * from './deadlines.js';
export * from './refunds.js';
export * from './schemas.js';
export * from './statuses.js';
export * from './stay.js';
export * from './transitions.js';
