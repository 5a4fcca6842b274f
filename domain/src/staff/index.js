export * from './actions.js';
export * from './agents.js';
export * from './lookUp.js';
export * from './operations.js';
export * from './queues.js';
export * from './roles.js';
export * from './signIn.js';
export * from './tripActions.js';
