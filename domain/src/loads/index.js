export * from './balance.js';
export { findFillLimit } from './fill.js';
export { checkFit } from './fit.js';
export * from './load.js';
export * from './loadCheck.js';
export * from './plan.js';
