export * from './coverage.js';
export * from './fees.js';
export * from './lineItems.js';
export * from './price.js';
export * from './priceList.js';
export * from './rent.js';
export * from './tax.js';
