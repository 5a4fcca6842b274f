import { readFileSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withConnection } from '../../../dev/databases.js';
import { useTestApi } from './testApi.js';

const RELEASE_1_MIGRATION_COUNT = 2;

const readFixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

/** The ids of the fixture's `people`, `listings` and `trips`, and each trip's reply under 1.0.0. */
export const RELEASE_1 = JSON.parse(readFixture('release1.json'));

async function applyRelease1Migrations(client) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'towfolk-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries.length = RELEASE_1_MIGRATION_COUNT;
  await writeFile(journalPath, JSON.stringify(journal));
  await migrate(drizzle(client), { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

/**
 * Like `useTestApi`, on a database that version 1.0.0 wrote and the server then migrated.
 * `extraSql` runs on the 1.0.0 schema, before the migrations.
 */
export const useRelease1Api = ({ extraSql = '' } = {}) =>
  useTestApi(undefined, {
    startTime: RELEASE_1.now,
    prepareDatabase: (url) =>
      withConnection(url, async (client) => {
        await applyRelease1Migrations(client);
        await client.query(readFixture('release1.sql') + extraSql);
      }),
  });

/** Returns a client for `RELEASE_1.people[personKey]`. */
export async function signInRelease1User(api, personKey) {
  const id = RELEASE_1.people[personKey];
  const { rows } = await api.database.pool.query(
    'select google_sub as sub, name, email from users where id = $1',
    [id],
  );
  const idToken = await api.issuer.issueIdToken(rows[0]);
  const { token } = (await api.guest.post('/auth/google', { idToken }).expect(200)).body;
  return { id, ...rows[0], ...api.clientFor(token) };
}
