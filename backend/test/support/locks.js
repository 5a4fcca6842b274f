import pg from 'pg';

/** Runs `action` while another session holds the locks that `lockStatement` takes. */
export async function withLockHeld(databaseUrl, lockStatement, action) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`begin; ${lockStatement}`);
    return await action();
  } finally {
    await client.end();
  }
}
