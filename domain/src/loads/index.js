export * from './balance.js';
export * from './fit.js';
export * from './load.js';
export * from './loadCheck.js';
