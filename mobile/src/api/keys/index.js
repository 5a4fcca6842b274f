// A key starts with its subject, which `refresh` and the socket's `changed` event name.
// The offline cache stores keys, so a changed key loses its cached reply.
export * from './account';
export * from './attempts';
export * from './bookings';
export * from './changeQuotes';
export * from './cityAlerts';
export * from './claims';
export * from './conversations';
export * from './hosting';
export * from './inspections';
export * from './listings';
export * from './messages';
export * from './notifications';
export * from './paymentMethods';
export * from './payouts';
export * from './places';
export * from './receipts';
export * from './reviews';
export * from './saved';
export * from './search';
