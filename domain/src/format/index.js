export * from './amounts.js';
export * from './calendar.js';
export * from './recent.js';
export * from './statusLabels.js';
