export * from './facts.js';
export * from './hardware.js';
export * from './loads.js';
export * from './specs.js';
export * from './types.js';
