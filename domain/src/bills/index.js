export * from './price.js';
export * from './schemas.js';
export * from './statuses.js';
export { describeBill } from '../trips/billStep.js';
