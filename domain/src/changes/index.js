export * from './acceptance.js';
export * from './lifecycle.js';
export * from './price.js';
export * from './quote.js';
export * from './schemas.js';
export * from './wording.js';
