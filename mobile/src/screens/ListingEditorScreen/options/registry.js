// One export per option; its name is the route's `step` param. See ./index.js for an option's shape.
export { longRates } from './longRates';
