import { NOTIFICATION_KINDS } from '@towfolk/domain/notifications';
import { sql } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { users } from './accounts.js';

export const notificationKind = pgEnum('notification_kind', Object.keys(NOTIFICATION_KINDS));

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: idOf(users),
    kind: notificationKind().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    onceKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.serial),
    uniqueIndex().on(table.userId, table.onceKey),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`read_at is null`),
  ],
);
