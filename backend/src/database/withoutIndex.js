import { sql } from 'drizzle-orm';

/**
 * `condition` as a plain filter, for a look-up by primary key. Until a backlog is analyzed,
 * PostgreSQL takes the partial index of its rows for empty, and scans all of it to find one row.
 */
export const withoutIndex = (condition) => sql`coalesce(${condition}, false)`;
