import { and, eq } from 'drizzle-orm';

/** A condition on each of `table`'s columns for which `values` has a value. */
export const matching = (table, values) =>
  and(...Object.entries(values).map(([name, value]) => value && eq(table[name], value)));
