import { REPORT_REASONS } from '@towfolk/domain/chat';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { conversations } from './chat.js';
import { listings } from './listings.js';

export const reportReason = pgEnum('report_reason', Object.keys(REPORT_REASONS));

export const blocks = pgTable(
  'blocks',
  { blockerId: idOf(users), blockedId: idOf(users), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockerId, table.createdAt, table.blockedId),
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
  },
  (table) => [
    index().on(table.subjectId),
    index().on(table.listingId),
    index('reports_open')
      .on(table.createdAt, table.id)
      .where(sql`resolved_at is null`),
  ],
);
