export * from './fields.js';
export * from './fieldErrors.js';
export * from './paging.js';
