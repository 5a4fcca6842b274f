export * from './schemas.js';
export * from './suggestions.js';
export * from './wording.js';
