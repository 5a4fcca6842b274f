import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { idStatus, users } from './accounts.js';

export const idChecks = pgTable(
  'id_checks',
  {
    id: primaryId(),
    userId: idOf(users),
    frontPhotoId: uuid().notNull(),
    selfiePhotoId: uuid().notNull(),
    status: idStatus().notNull().default('pending'),
    rejectReason: text(),
    submittedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.submittedAt),
    uniqueIndex('id_checks_one_pending')
      .on(table.userId)
      .where(sql`status = 'pending'`),
    index('id_checks_queue')
      .on(table.submittedAt, table.id)
      .where(sql`status = 'pending'`),
  ],
);
