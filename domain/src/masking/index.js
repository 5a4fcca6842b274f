export * from './contacts.js';
export * from './outsidePayment.js';
