import { bindIfParam, inArray, sql } from 'drizzle-orm';

/**
 * Gives each row its own changes in one statement. `changesById` maps a row's id to what Drizzle's
 * `set` takes. Returns the query, which yields the rows in no particular order.
 */
export function updateRows(tx, table, changesById) {
  const branchesByName = {};
  for (const [id, changes] of changesById) {
    for (const [name, value] of Object.entries(changes)) {
      if (value === undefined) continue;
      branchesByName[name] ??= [];
      branchesByName[name].push(sql`when ${id} then ${bindIfParam(value, table[name])}`);
    }
  }
  const assignments = Object.entries(branchesByName).map(([name, branches]) => [
    name,
    sql`case ${table.id} ${sql.join(branches, sql` `)} else ${table[name]} end`,
  ]);
  return tx
    .update(table)
    .set(Object.fromEntries(assignments))
    .where(inArray(table.id, [...changesById.keys()]))
    .returning();
}
