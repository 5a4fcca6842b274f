import { bindIfParam, inArray, sql } from 'drizzle-orm';

export const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

/**
 * Gives each row its own changes in one statement. `changesById` maps a row's id to what Drizzle's
 * `set` takes. Returns the updated rows by id.
 */
export async function updateRows(tx, table, changesById) {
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
  const rows = await tx
    .update(table)
    .set(Object.fromEntries(assignments))
    .where(inArray(table.id, [...changesById.keys()]))
    .returning();
  return indexById(rows);
}
