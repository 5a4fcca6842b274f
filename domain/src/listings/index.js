export * from './blockedDays.js';
export * from './completeness.js';
export * from './form.js';
export * from './rules.js';
export * from './schemas.js';
export * from './statuses.js';
export * from './suggestions.js';
