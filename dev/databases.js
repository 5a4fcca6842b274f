import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const LOCAL_LOGINS = [encodeURIComponent(userInfo().username), 'postgres:postgres'];
const LOCAL_URLS = [
  ...LOCAL_LOGINS.map((login) => `postgres://${login}@localhost/towfolk_dev`),
  `postgres://${LOCAL_LOGINS[0]}@localhost/towfolk_dev?host=/var/run/postgresql`,
];
const NO_SUCH_DATABASE = '3D000';
const EXAMPLE_SETTING = 'DATABASE_URL=postgres://user:password@host:5432/towfolk_dev';

export const databaseNameOf = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

const withDatabaseName = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

export async function withConnection(connectionString, work) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

export const withServerOf = (url, work) => withConnection(withDatabaseName(url, 'postgres'), work);

const tryConnecting = (url) => withConnection(url, () => null).catch((error) => error);

/** DATABASE_URL, or else the first usual login that PostgreSQL on localhost accepts. */
export async function findDatabaseUrl() {
  const { DATABASE_URL } = process.env;
  if (DATABASE_URL && !/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(DATABASE_URL)) {
    throw new Error(
      `DATABASE_URL must be a PostgreSQL URL with a database name: ${EXAMPLE_SETTING}`,
    );
  }
  const failures = [];
  for (const url of DATABASE_URL ? [DATABASE_URL] : LOCAL_URLS) {
    const failure = await tryConnecting(url);
    if (!failure || failure.code === NO_SUCH_DATABASE) return url;
    failures.push(failure.message || failure.code);
  }
  throw new Error(`Can't use PostgreSQL (${failures[0]}). Start it, or set ${EXAMPLE_SETTING}`);
}

function createDatabase(url, templateName = 'template0') {
  const name = pg.escapeIdentifier(databaseNameOf(url));
  const create = `create database ${name} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)}`;
  return withServerOf(url, (server) => server.query(create)).catch((cause) => {
    const advice = `Grant the role CREATEDB, or set ${EXAMPLE_SETTING}`;
    throw new Error(`Can't create the database ${name} (${cause.message}). ${advice}`, { cause });
  });
}

/** The address of a new database, empty or copied from `templateUrl`. The caller drops it. */
export async function createThrowawayDatabase(templateUrl) {
  const name = `towfolk_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(await findDatabaseUrl(), name);
  await createDatabase(url, templateUrl && databaseNameOf(templateUrl));
  return url;
}

export async function ensureDatabase(url) {
  if ((await tryConnecting(url))?.code === NO_SUCH_DATABASE) await createDatabase(url);
}

export function dropDatabase(url) {
  const name = pg.escapeIdentifier(databaseNameOf(url));
  return withServerOf(url, (server) => server.query(`drop database if exists ${name} (force)`));
}

/** Runs `statements` with the `dev` schema in place. Servers that start together take turns. */
export const createDevTable = (url, statements) =>
  withConnection(url, (client) =>
    client.query(`select pg_advisory_xact_lock(hashtext('dev schema'));
      create schema if not exists dev; ${statements}`),
  );
