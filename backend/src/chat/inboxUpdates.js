import { UNREAD_MAIL_MINUTES } from '@towfolk/domain/chat';
import { addHours } from '@towfolk/domain/dates';
import { sql } from 'drizzle-orm';
import { inboxGroups, threads } from '../database/schema/chat.js';

/**
 * The CTEs that move the messages of the CTE `inserted` to the top of their participants' inboxes.
 * `deliveries` has a `{ messageId, userId, isUnread }` for each message and participant.
 */
export function buildInboxUpdates(tx, deliveries, sentAt) {
  const mailDueAt = addHours(sentAt, UNREAD_MAIL_MINUTES / 60);

  const sumByThread = sql`
    select inserted.conversation_id, delivery."userId" as user_id,
      max(inserted.serial) as last_serial,
      count(*) filter (where inserted.seq = 1) as new_thread_count,
      count(*) filter (where delivery."isUnread") as new_unread_count
    from inserted
    join json_to_recordset(${JSON.stringify(deliveries)})
      as delivery("messageId" uuid, "userId" uuid, "isUnread" boolean)
      on delivery."messageId" = inserted.id
    group by 1, 2`;

  // A mail that is already due covers these messages too.
  const updateThreads = sql`
    update ${threads} set
      activity = last_serial,
      unread_count = unread_count + new_unread_count,
      mail_due_at = coalesce(mail_due_at, case when new_unread_count > 0 then ${mailDueAt}::timestamptz end)
    from sums
    where ${threads.conversationId} = sums.conversation_id and ${threads.userId} = sums.user_id
    returning ${threads.groupId}, sums.*`;

  const upsertGroups = sql`
    insert into ${inboxGroups} (user_id, group_id, activity, thread_count, unread_count)
    select user_id, group_id, max(last_serial), sum(new_thread_count), sum(new_unread_count)
    from updated_threads
    group by 1, 2
    on conflict (user_id, group_id) do update set
      activity = excluded.activity,
      thread_count = ${inboxGroups.threadCount} + excluded.thread_count,
      unread_count = ${inboxGroups.unreadCount} + excluded.unread_count`;

  return [
    tx.$with('sums', {}).as(sumByThread),
    tx.$with('updated_threads', {}).as(updateThreads),
    tx.$with('updated_groups', {}).as(upsertGroups),
  ];
}
