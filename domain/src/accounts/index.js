export * from './person.js';
export * from './publicName.js';
export * from './schemas.js';
