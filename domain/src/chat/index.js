export * from './contactPolicy.js';
export * from './messages.js';
export * from './reports.js';
export * from './threadTrips.js';
