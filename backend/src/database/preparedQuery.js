import { sql } from 'drizzle-orm';

/** The FROM clause of a select whose fields are all subqueries. */
export const SINGLE_ROW = sql`(select) as single_row`;

function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

/**
 * For a frequent query: building its SQL costs Drizzle more than sending it. Returns
 * `(db, values) => rows`, which calls `buildQuery(db, placeholders)` once per connection or pool.
 * A null or undefined value gets no placeholder, so `buildQuery` can leave its condition out.
 *
 * With a `statementName`, PostgreSQL also keeps the plan. Give one only if a single plan suits all values.
 */
export function definePreparedQuery(buildQuery, statementName) {
  const queriesByClient = new WeakMap();
  const variantIndexes = new Map();

  function prepareVariant(db, keys) {
    const variantIndex = getOrCreate(variantIndexes, keys.join(), () => variantIndexes.size);
    const placeholders = Object.fromEntries(keys.map((key) => [key, sql.placeholder(key)]));
    return buildQuery(db, placeholders).prepare(
      statementName && `${statementName}_${variantIndex}`,
    );
  }

  return (db, values) => {
    const keys = Object.keys(values).filter((key) => values[key] != null);
    // A transaction is a new object each time, but its client is reused.
    const queries = getOrCreate(queriesByClient, db.client ?? db, () => new Map());
    return getOrCreate(queries, keys.join(), () => prepareVariant(db, keys)).execute(values);
  };
}
