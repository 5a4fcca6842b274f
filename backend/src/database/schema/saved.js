import { bigint, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { idOf } from '../columns.js';
import { users } from './accounts.js';
import { listings } from './listings.js';

export const savedTrailers = pgTable(
  'saved_trailers',
  {
    userId: idOf(users),
    listingId: idOf(listings),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    index().on(table.userId, table.seq),
  ],
);
