export * from './fields.js';
export * from './fieldErrors.js';
export * from './numbers.js';
export * from './paging.js';
export * from './text.js';
