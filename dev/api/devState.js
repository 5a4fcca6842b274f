import { createDevTable, withConnection } from '../databases.js';

/** Small values that outlive a restart. They sit in the database, so they go when it does. */
export async function openDevState(databaseUrl) {
  const query = (...args) => withConnection(databaseUrl, (client) => client.query(...args));
  await createDevTable(
    databaseUrl,
    'create table if not exists dev.state (key text primary key, value jsonb not null)',
  );
  return {
    get: async (key) =>
      (await query('select value from dev.state where key = $1', [key])).rows[0]?.value,
    set: (key, value) =>
      query('insert into dev.state values ($1, $2) on conflict (key) do update set value = $2', [
        key,
        JSON.stringify(value),
      ]),
  };
}
