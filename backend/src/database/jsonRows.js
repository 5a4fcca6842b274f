// Select fields that hold whole rows as JSON, decoded as a plain select would be. The outer query
// must have a join, or Drizzle leaves the columns unqualified.
import { getTableColumns, sql } from 'drizzle-orm';

/** The SQL that encodes a row of `table` as a JSON array, and the function that decodes it. */
function createRowCodec(table) {
  const names = Object.keys(getTableColumns(table));
  const columns = Object.values(getTableColumns(table));
  // Copies of one object share its shape. Adding this many keys one by one makes a slow dictionary.
  const emptyRow = Object.fromEntries(names.map((name) => [name, null]));

  function decodeRow(values) {
    const row = { ...emptyRow };
    values.forEach((value, index) => {
      if (value !== null) row[names[index]] = columns[index].mapFromDriverValue(value);
    });
    return row;
  }
  return { encodedRow: sql`json_build_array(${sql.join(columns, sql`, `)})`, decodeRow };
}

/**
 * The joined row of `table`, or null where a left join matched none. For wide tables in frequent
 * queries: pg and Drizzle describe and map each selected column on every execution.
 */
export function selectJsonRow(table) {
  const { encodedRow, decodeRow } = createRowCodec(table);
  return encodedRow.mapWith((values) =>
    values.some((value) => value !== null) ? decodeRow(values) : null,
  );
}

/** The matching rows of `table`. It lets one statement load a row with its children. */
export function selectJsonRows(table, { where, orderBy }) {
  const { encodedRow, decodeRow } = createRowCodec(table);
  return sql`(select coalesce(json_agg(${encodedRow} order by ${orderBy}), '[]')
    from ${table} where ${where})`.mapWith((rows) => rows.map(decodeRow));
}
