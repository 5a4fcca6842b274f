import { REPORT_REASONS } from '@towfolk/domain/chat';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { conversations, messages } from './chat.js';
import { listings } from './listings.js';

export const reportReason = pgEnum('report_reason', Object.keys(REPORT_REASONS));

export const blocks = pgTable(
  'blocks',
  { blockerId: idOf(users), blockedId: idOf(users), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockerId, table.createdAt, table.blockedId),
    index().on(table.blockedId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: idOf(users),
    // The reported person, or the owner of the reported listing.
    subjectId: idOf(users),
    listingId: optionalIdOf(listings),
    conversationId: optionalIdOf(conversations),
    reason: reportReason().notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
    resolvedBy: text(),
    resolution: text(),
    // `{ name, photoId, listing }` as they were when reported. Null once the retention period ends.
    snapshot: jsonb(),
  },
  (table) => [
    index().on(table.subjectId),
    index().on(table.reporterId),
    index().on(table.listingId),
    index().on(table.conversationId),
    index('reports_with_evidence')
      .on(table.resolvedAt)
      .where(sql`snapshot is not null`),
    index('reports_open')
      .on(table.createdAt, table.id)
      .where(sql`resolved_at is null`),
  ],
);

// What a deleted account wrote in a reported conversation. Only staff read it.
export const retainedMessages = pgTable(
  'retained_messages',
  {
    id: idOf(messages).primaryKey(),
    conversationId: idOf(conversations),
    text: text().notNull(),
    photoId: uuid(),
  },
  (table) => [index().on(table.conversationId)],
);
