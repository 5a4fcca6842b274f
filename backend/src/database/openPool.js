import { Socket } from 'node:net';
import pg from 'pg';
import { DatabaseTimeout } from './outage.js';

// A failover or a firewall can drop a connection without closing it, and PostgreSQL's own timeouts
// can't be heard through such a connection.
function createSocket(silenceTimeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(silenceTimeoutMs, () =>
    socket.destroy(new DatabaseTimeout(`A connection was silent for ${silenceTimeoutMs} ms`)),
  );
}

/** A pool of `max` connections on which every wait ends, in proportion to DATABASE_TIMEOUT_MS. */
export function openPool({ DATABASE_URL, DATABASE_TIMEOUT_MS: timeoutMs }, max, log) {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max,
    lock_timeout: timeoutMs / 2,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    connectionTimeoutMillis: timeoutMs,
    idleTimeoutMillis: timeoutMs,
    // Longer than all of the above, so that a healthy connection never reaches it.
    stream: () => createSocket(1.5 * timeoutMs),
  });
  // Without these listeners, a dropped connection would end the process.
  const logLostConnection = (err) => log.warn({ err }, 'A database connection was lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}
