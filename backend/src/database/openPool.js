import pg from 'pg';

export function openPool(connectionString, max, log) {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 20_000,
    // Detects a connection that a failover or a firewall dropped without closing it.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Without these listeners, a dropped connection would end the process.
  const logLostConnection = (err) => log.warn({ err }, 'A database connection was lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}
