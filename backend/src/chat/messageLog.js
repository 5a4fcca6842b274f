import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { conversations, messages } from '../database/schema/chat.js';
import { updateRows } from '../database/updateRows.js';
import { conflict } from '../http/refusal.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { ChatPresenter } from './chat.presenter.js';
import { buildInboxUpdates } from './inboxUpdates.js';

/** The one for whom a message is news. Event lines and the assistant's words have none. */
export const recipientOf = ({ participantIds }, { kind, senderId }) =>
  ['person', 'agent'].includes(kind) ? participantIds.find((id) => id !== senderId) : undefined;

const listDeliveries = ({ conversation, columns, seq }) =>
  conversation.participantIds.map((userId) => ({
    conversationId: conversation.id,
    seq,
    userId,
    isUnread: userId === recipientOf(conversation, columns),
  }));

/** Saves the drafts' `conversationChanges`, and returns the drafts, each with the next free `seq`. */
async function assignSeqs(tx, drafts) {
  const changesById = new Map();
  const draftCountsById = new Map();
  const positions = drafts.map(({ conversation: { id }, conversationChanges }) => {
    const draftCount = (draftCountsById.get(id) ?? 0) + 1;
    const lastSeq = sql`${conversations.lastSeq} + ${draftCount}`;
    draftCountsById.set(id, draftCount);
    changesById.set(id, { ...changesById.get(id), ...conversationChanges, lastSeq });
    return draftCount;
  });
  const updatedById = await updateRows(tx, conversations, changesById);
  return drafts.map((draft, index) => {
    const { id } = draft.conversation;
    const previousLastSeq = updatedById.get(id).lastSeq - draftCountsById.get(id);
    return { ...draft, seq: previousLastSeq + positions[index] };
  });
}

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

  async append(tx, conversation, columns) {
    const [message] = await this.appendAll(tx, [{ conversation, columns }]);
    return message;
  }

  /** Stores each `{ conversation, columns, conversationChanges? }` in order, and returns the Messages. */
  async appendAll(tx, drafts) {
    const sentAt = this.clock.now();
    const numbered = await assignSeqs(tx, drafts);
    const values = numbered.map(({ conversation, columns, seq }) => ({
      ...columns,
      conversationId: conversation.id,
      seq,
      sentAt,
    }));
    const inserted = tx.$with('inserted').as(tx.insert(messages).values(values).returning());
    const rows = await tx
      .with(inserted, ...buildInboxUpdates(tx, numbered.flatMap(listDeliveries), sentAt))
      .select()
      .from(inserted)
      .orderBy(inserted.serial);

    const appended = rows.map((row) => this.presenter.message(row));
    for (const [index, { conversation }] of drafts.entries()) {
      const staff = conversation.kind === 'support' ? [STAFF] : [];
      const recipients = [...conversation.participantIds, ...staff];
      this.realtime.emit(tx, recipients, 'message:new', appended[index]);
    }
    return appended;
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
}
