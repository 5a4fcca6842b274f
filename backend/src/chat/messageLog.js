import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { messages } from '../database/schema/chat.js';
import { conflict } from '../http/refusal.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { ChatPresenter } from './chat.presenter.js';
import { insertMessages } from './insertMessages.js';

/** The only writer of messages. Callers hold the conversation's lock. */
@Injectable()
@Dependencies(ChatPresenter, Realtime, CLOCK)
export class MessageLog {
  constructor(presenter, realtime, clock) {
    Object.assign(this, { presenter, realtime, clock });
  }

  /** The Message that an earlier try with this id stored, if one did. */
  async findRepeat(tx, conversation, { id, senderId }) {
    const [stored] = await tx.select().from(messages).where(eq(messages.id, id));
    return stored && this.presentRepeat(stored, conversation, senderId);
  }

  /** Refuses a `stored` row that another sender or conversation has. */
  presentRepeat(stored, conversation, senderId) {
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
    const stored = await insertMessages(tx, drafts, this.clock.now());
    const appended = stored.map((row) => this.presenter.message(row));
    for (const [index, { conversation }] of drafts.entries()) {
      const staff = conversation.kind === 'support' ? [STAFF] : [];
      const recipients = [...conversation.participantIds, ...staff];
      this.realtime.emit(tx, recipients, 'message:new', appended[index]);
    }
    return appended;
  }

  /** Masks messages that were already sent. `changes` are `{ id, contactParts }`. */
  async maskParts(tx, { id: conversationId, participantIds }, changes) {
    for (const { id, contactParts } of changes) {
      await tx.update(messages).set({ masked: true, contactParts }).where(eq(messages.id, id));
    }
    if (changes.length) {
      this.realtime.emit(tx, participantIds, 'conversation:masked', { conversationId });
    }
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
