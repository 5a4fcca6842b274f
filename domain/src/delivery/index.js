export * from './address.js';
export * from './terms.js';
