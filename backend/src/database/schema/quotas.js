import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

// `userId` has no foreign key: counting must never wait for a lock on the account.
export const quotaWindows = pgTable(
  'quota_windows',
  {
    userId: uuid().notNull(),
    name: text().notNull(),
    useCount: integer().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.name] }), index().on(table.endsAt)],
);
