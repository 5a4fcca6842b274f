export * from './blockedDays.js';
export * from './bookability.js';
export * from './completeness.js';
export * from './form.js';
export * from './identification.js';
export * from './rules.js';
export * from './schemas.js';
export * from './suggestions.js';
