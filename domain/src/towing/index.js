export * from './towCheck.js';
export * from './vehicle.js';
export { tonguePercentOf } from './weightChecks.js';
