export * from './checklist.js';
export * from './handover.js';
export * from './merge.js';
export * from './schemas.js';
