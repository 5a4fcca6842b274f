import { Dependencies, Injectable } from '@nestjs/common';
import { publicName } from '@towfolk/domain/accounts';
import { previewOf, SUPPORT_NAME } from '@towfolk/domain/chat';
import { formatCount } from '@towfolk/domain/format';
import { and, desc, eq, gt, inArray, lte, ne, or, sql } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { conversations, messages, threads } from '../database/schema/chat.js';
import { listings } from '../database/schema/listings.js';
import { NotificationFeed } from '../notifications/notificationFeed.js';
import { deleteNotificationsByOnceKey } from '../notifications/notificationWrites.js';
import { Notifier } from '../notifications/notifier.js';

const MESSAGES_IN_A_MAIL = 5;

export const isThread = ({ conversationId, userId }) =>
  and(eq(threads.conversationId, conversationId), eq(threads.userId, userId));

/** What someone else wrote past a thread's read mark. Event lines have no sender and don't count. */
export const isUnreadIn = ({ conversationId, userId, readSeq }) =>
  and(
    eq(messages.conversationId, conversationId),
    gt(messages.seq, readSeq),
    or(eq(messages.kind, 'agent'), ne(messages.senderId, userId)),
  );

/** Who wrote, and about which trailer. `sender` is a person's row, or nothing for an agent. */
function describeSource({ sender, listingTitle }) {
  if (!sender) return SUPPORT_NAME;
  return publicName(sender.name) + (listingTitle && ` about “${listingTitle}”`);
}

const noticeAbout = ({ kind, conversationId }, userId) => ({
  userId,
  kind: kind === 'agent' ? 'support' : 'message',
  link: `/conversations/${conversationId}`,
  onceKey: conversationId,
});

/** A conversation has one entry in a person's notifications, and mails what stays unread. */
@Injectable()
@Dependencies(Database, Notifier, NotificationFeed, Deadlines)
export class MessageAlerts {
  constructor(database, notifier, feed, deadlines) {
    Object.assign(this, { database, notifier, feed });
    deadlines.register('unread messages', {
      table: threads,
      key: [threads.conversationId, threads.userId],
      dueAt: threads.mailDueAt,
      settle: (tx, thread, now) => this.#mailUnread(tx, thread, now),
    });
  }

  /** `recipient` is a user's row. An agent's message has no `sender` and no `listingTitle`. */
  announce(tx, message, { recipient, sender, listingTitle }) {
    return this.notifier.replace(tx, recipient, {
      ...noticeAbout(message, recipient.id),
      title: `Message from ${describeSource({ sender, listingTitle })}`,
      body: previewOf(message),
    });
  }

  /** Unmasks each person's notification if it previews one of `unmaskedMessages`. */
  async restorePreviews(tx, { id, participantIds }, unmaskedMessages) {
    for (const userId of participantIds) {
      const message = unmaskedMessages.findLast(({ senderId }) => senderId !== userId);
      if (!message) continue;
      await this.feed.replaceBody(tx, userId, {
        onceKey: id,
        oldBody: previewOf({ ...message, masked: true }),
        newBody: previewOf(message),
      });
    }
  }

  settle(tx, { conversationId, userId }) {
    return this.feed.markRead(tx, userId, { onceKey: conversationId });
  }

  /** Takes the previews of these conversations out of everyone's notifications. */
  withdraw(tx, conversationIds) {
    const keys = tx
      .select({ userId: threads.userId, onceKey: sql`${threads.conversationId}::text` })
      .from(threads)
      .where(inArray(threads.conversationId, conversationIds));
    return deleteNotificationsByOnceKey(tx, keys);
  }

  async #mailUnread(tx, due, now) {
    const [thread] = await tx
      .update(threads)
      .set({ mailDueAt: null })
      .where(and(isThread(due), lte(threads.mailDueAt, now)))
      .returning();
    if (!thread) return;
    const latest = await tx
      .select({ message: messages, sender: users, listingTitle: listings.title })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .leftJoin(listings, eq(listings.id, conversations.listingId))
      .leftJoin(users, eq(users.id, messages.senderId))
      .where(isUnreadIn(thread))
      .orderBy(desc(messages.seq))
      .limit(MESSAGES_IN_A_MAIL);
    const [{ message, sender }] = latest;
    if (sender?.deletedAt) return;
    const previews = latest.map((row) => previewOf(row.message)).reverse();
    const source = describeSource(latest[0]);
    await this.notifier.mailOnly(tx, {
      ...noticeAbout(message, thread.userId),
      title: `${formatCount(thread.unreadCount, 'unread message')} from ${source}`,
      body: previews.join('\n\n'),
    });
  }
}
