import { randomUUID } from 'node:crypto';
import { UNREAD_MAIL_MINUTES } from '@towfolk/domain/chat';
import { addHours } from '@towfolk/domain/dates';
import { getTableColumns, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { conversations, inboxGroups, messages, threads } from '../database/schema/chat.js';

// PostgreSQL expects 100 rows from JSON, and would scan a mid-sized table to join that many.
const CONVERSATION_IDS = sql`any(array(select id from changes))`;

const selectChanges = (changes) => sql`
  select * from json_to_recordset(${changes})
    as change (id uuid, "messageCount" integer, "bookingId" uuid, "tripUnderWay" boolean)`;

const UPDATE_CONVERSATIONS = sql`
  update ${conversations} set
    last_seq = last_seq + "messageCount",
    booking_id = coalesce("bookingId", booking_id),
    trip_under_way = coalesce("tripUnderWay", trip_under_way)
  from changes
  where ${conversations.id} = changes.id and ${conversations.id} = ${CONVERSATION_IDS}
  returning changes.id as "conversationId", last_seq - "messageCount" as previous_seq`;

const insertRows = (rows) => sql`
  insert into ${messages} (id, conversation_id, seq, kind, sender_id, sender_name, text,
    photo_id, photo_width, photo_height, masked, contact_parts, sent_at)
  select id, "conversationId", previous_seq + "seqOffset", kind, "senderId", "senderName", text,
    "photoId", "photoWidth", "photoHeight", masked is true, "contactParts", "sentAt"
  from json_to_recordset(${rows}) as draft (index integer, id uuid, "conversationId" uuid,
    "seqOffset" integer, kind message_kind, "senderId" uuid, "senderName" text, text text,
    "photoId" uuid, "photoWidth" integer, "photoHeight" integer, masked boolean,
    "contactParts" jsonb, "sentAt" timestamptz)
  join updated_conversations using ("conversationId")
  order by index
  returning *`;

const sumByThread = (deliveries) => sql`
  select inserted.conversation_id, "userId" as user_id,
    max(inserted.serial) as last_serial,
    count(*) filter (where inserted.seq = 1) as new_thread_count,
    count(*) filter (where "isUnread") as new_unread_count
  from inserted
  join json_to_recordset(${deliveries}) as delivery ("messageId" uuid, "userId" uuid, "isUnread" boolean)
    on "messageId" = inserted.id
  group by 1, 2`;

// A mail that is already due covers these messages too.
const updateThreads = (mailDueAt) => sql`
  update ${threads} set
    activity = last_serial,
    unread_count = unread_count + new_unread_count,
    mail_due_at = coalesce(mail_due_at, case when new_unread_count > 0 then ${mailDueAt}::timestamptz end)
  from sums
  where ${threads.conversationId} = sums.conversation_id and ${threads.userId} = sums.user_id
    and ${threads.conversationId} = ${CONVERSATION_IDS}
  returning ${threads.groupId}, sums.*`;

const UPSERT_GROUPS = sql`
  insert into ${inboxGroups} (user_id, group_id, activity, thread_count, unread_count)
  select user_id, group_id, max(last_serial), sum(new_thread_count), sum(new_unread_count)
  from updated_threads
  group by 1, 2
  on conflict (user_id, group_id) do update set
    activity = excluded.activity,
    thread_count = ${inboxGroups.threadCount} + excluded.thread_count,
    unread_count = ${inboxGroups.unreadCount} + excluded.unread_count`;

const runInsert = definePreparedQuery((db, { changes, rows, deliveries, mailDueAt }) => {
  const inserted = db.$with('inserted', getTableColumns(messages)).as(insertRows(rows));
  return db
    .with(
      db.$with('changes', {}).as(selectChanges(changes)),
      db.$with('updated_conversations', {}).as(UPDATE_CONVERSATIONS),
      inserted,
      db.$with('sums', {}).as(sumByThread(deliveries)),
      db.$with('updated_threads', {}).as(updateThreads(mailDueAt)),
      db.$with('updated_groups', {}).as(UPSERT_GROUPS),
    )
    .select()
    .from(inserted)
    .orderBy(inserted.serial);
}, 'insert_messages');

// PostgreSQL refuses JSON with half of a surrogate pair, which shortening a text can leave.
const replaceLoneSurrogates = (_key, value) =>
  typeof value === 'string' ? value.toWellFormed() : value;

/** Event lines and the assistant's words are unread for no one. */
const isUnreadFor = (userId, { kind, senderId }) =>
  ['person', 'agent'].includes(kind) && userId !== senderId;

/**
 * Stores each `{ conversation, columns, conversationChanges? }` and moves it to the top of its
 * participants' inboxes, in one statement. Returns the rows in the order of `drafts`.
 */
export function insertMessages(tx, drafts, sentAt) {
  const changesById = new Map();
  const rows = [];
  const deliveries = [];
  for (const [index, { conversation, columns, conversationChanges }] of drafts.entries()) {
    const { id, participantIds } = conversation;
    const messageId = columns.id ?? randomUUID();
    const earlierChanges = changesById.get(id) ?? { id, messageCount: 0 };
    const messageCount = earlierChanges.messageCount + 1;
    changesById.set(id, { ...earlierChanges, ...conversationChanges, messageCount });
    rows.push({
      ...columns,
      index,
      id: messageId,
      conversationId: id,
      seqOffset: messageCount,
      sentAt,
    });
    for (const userId of participantIds) {
      deliveries.push({ messageId, userId, isUnread: isUnreadFor(userId, columns) });
    }
  }
  return runInsert(tx, {
    changes: JSON.stringify([...changesById.values()]),
    rows: JSON.stringify(rows, replaceLoneSurrogates),
    deliveries: JSON.stringify(deliveries),
    mailDueAt: addHours(sentAt, UNREAD_MAIL_MINUTES / 60),
  });
}
