export * from './address.js';
export * from './handovers.js';
export * from './terms.js';
