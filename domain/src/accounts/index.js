export * from './person.js';
export * from './schemas.js';
