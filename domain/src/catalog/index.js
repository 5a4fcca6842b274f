export * from './hardware.js';
export * from './specs.js';
export * from './types.js';
