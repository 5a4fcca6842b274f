import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { inboxGroups, messages, threads } from '../database/schema/chat.js';
import { Realtime } from '../realtime/realtime.js';
import { Conversations } from './conversations.js';
import { isThread, isUnreadIn, MessageAlerts } from './messageAlerts.js';

/** How far each person has read. A mark only moves forward. */
@Injectable()
@Dependencies(Database, Conversations, MessageAlerts, Realtime)
export class ReadMarks {
  constructor(database, conversations, alerts, realtime) {
    Object.assign(this, { database, conversations, alerts, realtime });
  }

  advance(userId, { conversationId, seq = Infinity }) {
    return this.database.transaction(async (tx) => {
      const { lastSeq, participantIds } = await this.conversations.lock(tx, conversationId, userId);
      const [thread] = await tx.select().from(threads).where(isThread({ conversationId, userId }));
      const readSeq = Math.max(thread.readSeq, Math.min(seq, lastSeq));
      const mark = { conversationId, userId, seq: readSeq };
      if (readSeq > thread.readSeq) {
        await this.#move(tx, thread, readSeq);
        this.realtime.emit(tx, participantIds, 'conversation:read', mark);
      }
      return mark;
    });
  }

  async #move(tx, thread, readSeq) {
    // Only what arrived while the mark was on its way is left to count.
    const unreadCount = await tx.$count(messages, isUnreadIn({ ...thread, readSeq }));
    await tx
      .update(threads)
      .set({ readSeq, unreadCount, ...(!unreadCount && { mailDueAt: null }) })
      .where(isThread(thread));
    await tx
      .update(inboxGroups)
      .set({ unreadCount: sql`unread_count - ${thread.unreadCount - unreadCount}` })
      .where(and(eq(inboxGroups.userId, thread.userId), eq(inboxGroups.groupId, thread.groupId)));
    if (!unreadCount) await this.alerts.settle(tx, thread);
  }
}
