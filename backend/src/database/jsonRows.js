import { getTableColumns, sql } from 'drizzle-orm';

/**
 * A select field that holds the matching rows of `table`, decoded as a plain select would be. It
 * lets one statement load a row with its children. The outer query must have a join, or Drizzle
 * leaves the columns unqualified.
 */
export function selectJsonRows(table, { where, orderBy }) {
  const columns = Object.entries(getTableColumns(table));
  const values = sql.join(
    columns.map(([, column]) => column),
    sql`, `,
  );
  const decodeRow = (row) =>
    Object.fromEntries(
      columns.map(([name, column], index) => [
        name,
        row[index] === null ? null : column.mapFromDriverValue(row[index]),
      ]),
    );
  return sql`(select coalesce(json_agg(json_build_array(${values}) order by ${orderBy}), '[]')
    from ${table} where ${where})`.mapWith((rows) => rows.map(decodeRow));
}
