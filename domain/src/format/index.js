export * from './amounts.js';
export * from './calendar.js';
