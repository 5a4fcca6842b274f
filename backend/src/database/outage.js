export class DatabaseTimeout extends Error {
  name = 'DatabaseTimeout';
}

const OUTAGE_CODES = [
  '25P03', // idle_in_transaction_session_timeout
  '25006', // read_only_sql_transaction: a failover demoted the server
  '55P03', // lock_timeout
  '57014', // statement_timeout
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg gives these errors no code.
const OUTAGE_MESSAGES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'timeout exceeded when trying to connect',
];

/** Drizzle wraps the driver's error; pg-boss doesn't. */
export const getDriverError = (error) => (error.query && error.cause) || error;

/** Whether the database was unreachable or too busy, so that the same work may succeed later. */
export function isDatabaseOutage(error) {
  const driverError = getDriverError(error);
  return (
    driverError instanceof DatabaseTimeout ||
    // PostgreSQL refused or ended the session.
    driverError.severity === 'FATAL' ||
    driverError.syscall === 'connect' ||
    OUTAGE_CODES.includes(driverError.code) ||
    OUTAGE_MESSAGES.some((message) => driverError.message?.startsWith(message))
  );
}
