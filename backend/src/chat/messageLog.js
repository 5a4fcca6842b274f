import { randomUUID } from 'node:crypto';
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

/** The drafts as message rows, their conversations' changes, and a delivery to each participant. */
function planAppends(drafts, sentAt) {
  const plan = { rows: [], changesById: new Map(), deliveries: [] };
  for (const { conversation, columns, conversationChanges } of drafts) {
    const { id: conversationId, participantIds } = conversation;
    const messageId = columns.id ?? randomUUID();
    const offset = plan.rows.filter((row) => row.conversationId === conversationId).length + 1;
    // Every part of the one statement reads `last_seq` as it was before the statement.
    const seq = sql`(select last_seq + ${offset} from ${conversations} where id = ${conversationId})`;
    const earlierChanges = plan.changesById.get(conversationId);

    plan.rows.push({ ...columns, id: messageId, conversationId, seq, sentAt });
    plan.changesById.set(conversationId, {
      ...earlierChanges,
      ...conversationChanges,
      lastSeq: seq,
    });
    for (const userId of participantIds) {
      const isUnread = userId === recipientOf(conversation, columns);
      plan.deliveries.push({ messageId, userId, isUnread });
    }
  }
  return plan;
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
    const { rows, changesById, deliveries } = planAppends(drafts, sentAt);
    const updated = tx.$with('updated').as(updateRows(tx, conversations, changesById));
    const inserted = tx.$with('inserted').as(tx.insert(messages).values(rows).returning());
    const stored = await tx
      .with(updated, inserted, ...buildInboxUpdates(tx, deliveries, sentAt))
      .select()
      .from(inserted)
      .orderBy(inserted.serial);

    const appended = stored.map((row) => this.presenter.message(row));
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
