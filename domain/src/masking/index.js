export * from './contacts.js';
export * from './outsidePayment.js';
export * from './publicText.js';
export * from './splitContacts.js';
