import { BAD_CURSOR_MESSAGE, dayField, idField, textField } from '@towfolk/domain/input';
import { and, asc, desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from '../http/refusal.js';
import { definePreparedQuery } from './preparedQuery.js';

// PostgreSQL stores microseconds, and fails on a much longer fraction.
const MAX_TIMESTAMP_LENGTH = '2027-01-09T09:00:00.000000Z'.length;

const KEY_SCHEMAS = {
  PgUUID: idField,
  PgTimestamp: z.iso
    .datetime()
    .max(MAX_TIMESTAMP_LENGTH)
    .refine((instant) => instant >= '1970'),
  PgDateString: dayField,
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
  PgBigSerial53: z.int(),
  PgText: textField({ max: 200 }),
};

/** Lets a page be sorted by an expression, as by a column of that type. */
export const sortKey = (expression, columnType) =>
  Object.assign(sql`${expression}`, { columnType });

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid({ cursor: BAD_CURSOR_MESSAGE });
  }
}

function pastCursor(columns, ascending, cursor) {
  const keySchema = z.tuple(columns.map((column) => KEY_SCHEMAS[column.columnType]));
  const key = decodeCursor(cursor, keySchema);
  return ascending ? sql`${columns} > ${key}` : sql`${columns} < ${key}`;
}

/** `rows` were fetched with room for one more than `limit`, which tells that a next page exists. */
export function toPage(rows, limit, { keyOf, present = (row) => row }) {
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: rows.length > limit ? encodeCursor(keyOf(rows[limit - 1])) : null,
  };
}

const selectPageRows = (selection, { where, by, ascending = false, cursor, rowCount }) =>
  selection
    .where(and(where, cursor ? pastCursor(by, ascending, cursor) : undefined))
    .orderBy(...by.map(ascending ? asc : desc))
    .limit(rowCount);

/**
 * One page of `selection` as `{ items, nextCursor }`, at the same cost however deep it lies.
 * `by` lists the sort columns and ends with a unique one; `keyOf(row)` gives their values.
 */
export async function fetchPage(selection, { cursor, limit }, options) {
  const rows = await selectPageRows(selection, { ...options, cursor, rowCount: limit + 1 });
  return toPage(rows, limit, options);
}

/**
 * `fetchPage` for a frequent list, as `(db, values, pageQuery, present)`. `buildList(db, values)`
 * returns `{ selection, where }`; for the first page, its values are `definePreparedQuery`'s placeholders.
 */
export function definePreparedPage(buildList, order) {
  function selectRows(db, values, cursor) {
    const { selection, where } = buildList(db, values);
    return selectPageRows(selection, { ...order, where, cursor, rowCount: values.rowCount });
  }
  const queryFirstRows = definePreparedQuery(selectRows);
  return async (db, listValues, { cursor, limit }, present) => {
    const values = { rowCount: limit + 1, ...listValues };
    const rows = await (cursor ? selectRows(db, values, cursor) : queryFirstRows(db, values));
    return toPage(rows, limit, { keyOf: order.keyOf, present });
  };
}
