export * from './blockedDays.js';
export * from './completeness.js';
export * from './schemas.js';
