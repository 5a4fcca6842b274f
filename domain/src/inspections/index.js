export * from './checklist.js';
export * from './handover.js';
export * from './merge.js';
export * from './photos.js';
export * from './revisions.js';
export * from './schemas.js';
