import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { createThrowawayDatabase, withConnection } from '../../../dev/databases.js';

/** Jest's global setup. Copying a migrated database is much cheaper than migrating. */
export default async function createTemplateDatabase(_globalConfig, { rootDir }) {
  process.env.TEMPLATE_DATABASE_URL = await createThrowawayDatabase();
  await withConnection(process.env.TEMPLATE_DATABASE_URL, (client) =>
    migrate(drizzle(client), { migrationsFolder: join(rootDir, 'migrations') }),
  );
}
