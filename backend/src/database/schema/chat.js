import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { listings } from './listings.js';

export const conversationKind = pgEnum('conversation_kind', ['owner', 'support']);
export const conversationRole = pgEnum('conversation_role', ['renter', 'owner']);
export const messageKind = pgEnum('message_kind', ['person', 'agent', 'assistant', 'event']);

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    kind: conversationKind().notNull(),
    // The renter, or the person whom support is helping.
    starterId: idOf(users),
    participantIds: uuid().array().notNull(),
    listingId: optionalIdOf(listings),
    bookingId: uuid(),
    subject: text(),
    tripUnderWay: boolean().notNull().default(false),
    lastSeq: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('conversations_with_owner')
      .on(table.listingId, table.starterId)
      .where(sql`kind = 'owner'`),
  ],
);

// What bookings has told chat about each trip; `id` is the booking's.
export const conversationTrips = pgTable(
  'conversation_trips',
  {
    id: uuid().primaryKey(),
    conversationId: idOf(conversations),
    status: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    // Whether the parties get the request's text, and the reason it was called off, masked.
    requestMasked: boolean().notNull().default(false),
    reasonMasked: boolean().notNull().default(false),
  },
  (table) => [index().on(table.conversationId)],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    // `serial` orders the inbox. `seq` counts 1, 2, 3… within a conversation, with no gaps.
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    conversationId: idOf(conversations),
    seq: integer().notNull(),
    kind: messageKind().notNull(),
    senderId: optionalIdOf(users),
    senderName: text(),
    text: text().notNull(),
    photoId: uuid(),
    photoWidth: integer(),
    photoHeight: integer(),
    // `text` is as typed. While this is set, the parties get it without its contact details.
    masked: boolean().notNull().default(false),
    // The ranges of `text` that belong to a contact which spans several messages.
    contactParts: jsonb(),
    sentAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    index('messages_masked')
      .on(table.conversationId)
      .where(sql`masked`),
  ],
);

// A person's side of a conversation. `activity` is its last message's serial, or 0 while empty.
export const threads = pgTable(
  'threads',
  {
    conversationId: idOf(conversations),
    userId: idOf(users),
    role: conversationRole(),
    groupId: uuid().notNull(),
    activity: bigint({ mode: 'number' }).notNull().default(0),
    readSeq: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    mailDueAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId, table.activity),
    index().on(table.userId, table.groupId, table.activity),
    index('threads_unread')
      .on(table.userId, table.activity)
      .where(sql`unread_count > 0`),
    index('threads_to_mail')
      .on(table.mailDueAt)
      .where(sql`mail_due_at is not null`),
  ],
);

// One row per trailer in a person's inbox, so that a page of the inbox holds whole groups.
export const inboxGroups = pgTable(
  'inbox_groups',
  {
    userId: idOf(users),
    groupId: uuid().notNull(),
    activity: bigint({ mode: 'number' }).notNull(),
    threadCount: integer().notNull(),
    unreadCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.groupId] }),
    index().on(table.userId, table.activity),
  ],
);
