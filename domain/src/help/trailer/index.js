// A passage's `forTrailer` takes `{ listing, dates?, blocked?, closedDays?, question, tokens, passage }` and
// returns `{ text, points? }`, or null to show the passage itself.
export * from './afterTrip.js';
export * from './hardware.js';
export * from './host.js';
export * from './load.js';
export * from './money.js';
export * from './options.js';
export * from './overview.js';
export * from './schedule.js';
