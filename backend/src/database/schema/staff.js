import { isNotNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

// One row for each address that asked, staff or not, so that the limits tell nobody which it is.
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    requestId: uuid().notNull(),
    codeHash: text(),
    expiresAt: instant().notNull(),
    tries: integer().notNull(),
    codesInWindow: integer().notNull(),
    windowEndsAt: instant().notNull(),
  },
  (table) => [index().on(table.windowEndsAt)],
);

// The links have no foreign keys: writing an entry must never wait for a lock on its subject.
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    staffEmail: text().notNull(),
    action: text().notNull(),
    note: text().notNull().default(''),
    userId: uuid(),
    listingId: uuid(),
    bookingId: uuid(),
    ticketId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.staffEmail, table.id),
    index().on(table.action, table.id),
    ...[table.userId, table.listingId, table.bookingId].map((subject) =>
      index().on(subject, table.id).where(isNotNull(subject)),
    ),
  ],
);
