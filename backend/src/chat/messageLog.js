import { Dependencies, Injectable } from '@nestjs/common';
import { UNREAD_MAIL_MINUTES } from '@towfolk/domain/chat';
import { addHours } from '@towfolk/domain/dates';
import { and, eq, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { conversations, inboxGroups, messages, threads } from '../database/schema/chat.js';
import { conflict } from '../http/refusal.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { ChatPresenter } from './chat.presenter.js';
import { groupIdOf } from './conversations.js';

/** The one for whom a message is news. Event lines and the assistant's words have none. */
export const recipientOf = ({ participantIds }, { kind, senderId }) =>
  ['person', 'agent'].includes(kind) ? participantIds.find((id) => id !== senderId) : undefined;

// The new message's numbers, within the one statement that appends it.
const NEW_SEQ = sql`(select last_seq from numbered)`;
const NEW_SERIAL = sql`(select serial from inserted)`;

/** The only writer of messages. Callers hold the conversation's lock. */
@Injectable()
@Dependencies(ChatPresenter, Realtime, CLOCK)
export class MessageLog {
  constructor(presenter, realtime, clock) {
    Object.assign(this, { presenter, realtime, clock });
  }

  /** The Message that an earlier try with this id stored, if one did. */
  async findRepeat(tx, conversation, { id, senderId = null }) {
    const [stored] = await tx.select().from(messages).where(eq(messages.id, id));
    if (!stored) return undefined;
    if (stored.conversationId !== conversation.id || stored.senderId !== senderId) {
      throw conflict('id_taken', 'Another message already has this id.');
    }
    return this.presenter.message(stored);
  }

  /** `conversationChanges` are saved by the statement that numbers the message. */
  async append(tx, conversation, columns, conversationChanges) {
    const sentAt = this.clock.now();
    const numbered = tx.$with('numbered').as(
      tx
        .update(conversations)
        .set({ ...conversationChanges, lastSeq: sql`${conversations.lastSeq} + 1` })
        .where(eq(conversations.id, conversation.id))
        .returning({ lastSeq: conversations.lastSeq }),
    );
    const inserted = tx.$with('inserted').as(
      tx
        .insert(messages)
        .values({ ...columns, conversationId: conversation.id, seq: NEW_SEQ, sentAt })
        .returning(),
    );
    const inboxUpdates = this.#buildInboxUpdates(tx, conversation, { ...columns, sentAt });
    const [row] = await tx
      .with(numbered, inserted, ...inboxUpdates)
      .select()
      .from(inserted);

    const message = this.presenter.message(row);
    const staff = conversation.kind === 'support' ? [STAFF] : [];
    this.realtime.emit(tx, [...conversation.participantIds, ...staff], 'message:new', message);
    return message;
  }

  /** Shows the parties what was typed in the masked messages. Returns those, oldest first. */
  async unmask(tx, { id: conversationId, participantIds }) {
    const rows = await tx
      .update(messages)
      .set({ masked: false })
      .where(and(eq(messages.conversationId, conversationId), messages.masked))
      .returning();
    if (rows.length) {
      this.realtime.emit(tx, participantIds, 'conversation:unmasked', { conversationId });
    }
    return rows.toSorted((a, b) => a.seq - b.seq);
  }

  #buildInboxUpdates(tx, conversation, message) {
    const activity = NEW_SERIAL;
    const recipientId = recipientOf(conversation, message);
    const mailDueAt = addHours(message.sentAt, UNREAD_MAIL_MINUTES / 60);
    const isRecipient = recipientId ? eq(threads.userId, recipientId) : sql`false`;
    const updateThreads = tx
      .update(threads)
      .set({
        activity,
        unreadCount: sql`unread_count + (${isRecipient})::int`,
        // A mail that is already due covers this message too.
        mailDueAt: sql`coalesce(mail_due_at, case when ${isRecipient} then ${mailDueAt}::timestamptz end)`,
      })
      .where(eq(threads.conversationId, conversation.id));

    const groups = conversation.participantIds.map((userId) => ({
      userId,
      groupId: groupIdOf(conversation),
      activity,
      threadCount: sql`(${NEW_SEQ} = 1)::int`,
      unreadCount: Number(userId === recipientId),
    }));
    const upsertGroups = tx
      .insert(inboxGroups)
      .values(groups)
      .onConflictDoUpdate({
        target: [inboxGroups.userId, inboxGroups.groupId],
        set: {
          activity,
          threadCount: sql`${inboxGroups.threadCount} + excluded.thread_count`,
          unreadCount: sql`${inboxGroups.unreadCount} + excluded.unread_count`,
        },
      });
    return [tx.$with('raised').as(updateThreads), tx.$with('grouped').as(upsertGroups)];
  }
}
