export * from './contacts.js';
export * from './outsidePayment.js';
export * from './publicText.js';
