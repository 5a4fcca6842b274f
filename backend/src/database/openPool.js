import pg from 'pg';

export function openPool(connectionString, max, log) {
  const pool = new pg.Pool({ connectionString, max, connectionTimeoutMillis: 20_000 });
  // Without these listeners, a dropped connection would end the process.
  const noteLoss = (err) => log.warn({ err }, 'A database connection was lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return pool;
}
