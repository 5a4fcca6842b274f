export * from './periods.js';
export * from './week.js';
