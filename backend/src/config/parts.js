// Injection tokens for the outside parts that an entry point hands to createBackend.
export const SETTINGS = 'settings';
export const CLOCK = 'clock';
export const IDENTITY_PROVIDER = 'identityProvider';
export const PAYMENT_GATEWAY = 'paymentGateway';
export const CALENDAR_FETCHER = 'calendarFetcher';
export const LOG = 'log';
