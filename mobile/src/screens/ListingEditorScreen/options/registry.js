// One export per option; its name is the route's `step` param. See ./index.js for an option's shape.
export { adAndSign } from './adAndSign';
export { delivery } from './delivery';
export { extras } from './extras';
export { fees } from './fees';
export { hours } from './hours';
export { instantBook } from './instantBook';
export { longRates } from './longRates';
export { selfService } from './selfService';
export { calendarSync } from './calendarSync';
export { identification } from './identification';
export { upkeep } from './upkeep';
