export * from './amounts.js';
export * from './details.js';
export * from './terms.js';
