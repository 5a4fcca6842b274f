import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** A required link to a row of `table`. */
export const idOf = (table) => optionalIdOf(table).notNull();

export const optionalIdOf = (table) => uuid().references(() => table.id);

/** In milliseconds like a JavaScript date, so that a cursor can name a row's time exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const cube = customType({ dataType: () => 'cube' });
