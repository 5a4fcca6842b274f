import { Dependencies, Injectable } from '@nestjs/common';
import { SUPPORT_NAME } from '@towfolk/domain/chat';
import { getUndeliveredText } from '@towfolk/domain/support';
import { and, eq, gte, inArray, ne } from 'drizzle-orm';
import { users } from '../database/schema/accounts.js';
import { conversations as conversationTable, messages } from '../database/schema/chat.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Conversations } from './conversations.js';
import { MessageAlerts } from './messageAlerts.js';
import { MessageLog } from './messageLog.js';

const ASSISTANT_NAME = 'Help assistant';
const MAX_COMPARED_MESSAGES = 50;

/** The conversations that support tickets are held in. */
@Injectable()
@Dependencies(Conversations, MessageLog, MessageAlerts, PhotoLibrary)
export class SupportThreads {
  #listeners = [];

  constructor(conversations, log, alerts, photos) {
    Object.assign(this, { conversations, log, alerts, photos });
  }

  /** `about` is `{ userId, subject, listingId?, bookingId? }`. */
  open(tx, about) {
    return this.conversations.openWithSupport(tx, about);
  }

  /**
   * Writes as the 'person', an 'agent', the 'assistant' or an 'event', and returns the message.
   * A repeated `id` writes only what its text adds to the earlier attempts, if anything.
   */
  async post(tx, conversationId, { kind, text, id, agentName = SUPPORT_NAME }) {
    const conversation = await this.conversations.lock(tx, conversationId);
    const { starterId } = conversation;
    const author = {
      kind,
      senderId: kind === 'person' ? starterId : null,
      senderName: { agent: agentName, assistant: ASSISTANT_NAME }[kind],
    };
    const repeat = id && (await this.log.findRepeat(tx, conversation, { ...author, id }));
    const content = repeat
      ? { text: getUndeliveredText(text, await this.listTexts(tx, repeat)) }
      : { id, text };
    if (!content.text) return undefined;
    const message = await this.log.append(tx, conversation, { ...author, ...content });
    if (kind === 'agent') {
      const [recipient] = await tx.select().from(users).where(eq(users.id, starterId));
      await this.alerts.announce(tx, message, { recipient });
    }
    return message;
  }

  /** Posts the person's chat photos, one message each, except those that the thread already has. */
  async postPhotos(tx, conversationId, photoIds) {
    if (photoIds.length === 0) return;
    const conversation = await this.conversations.lock(tx, conversationId);
    const postedRows = await tx
      .select({ photoId: messages.photoId })
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), inArray(messages.photoId, photoIds)));
    const postedIds = postedRows.map(({ photoId }) => photoId);
    const newIds = [...new Set(photoIds)].filter((id) => !postedIds.includes(id));
    if (newIds.length === 0) return;

    const senderId = conversation.starterId;
    const rule = { ownerId: senderId, purpose: 'chat', field: 'photoIds' };
    const attachedPhotos = await this.photos.attach(tx, newIds, rule);
    for (const photoId of newIds) {
      const { width, height } = attachedPhotos.find(({ id }) => id === photoId);
      const photo = { photoId, photoWidth: width, photoHeight: height };
      await this.log.append(tx, conversation, { kind: 'person', senderId, text: '', ...photo });
    }
    await this.notePersonWrote(tx, conversation);
  }

  /** The texts of one `kind` of author from `seq` on, oldest first. */
  async listTexts(tx, { conversationId, kind, seq = 1 }) {
    const rows = await tx
      .select({ text: messages.text })
      .from(messages)
      .where(
        and(
          eq(messages.conversationId, conversationId),
          eq(messages.kind, kind),
          gte(messages.seq, seq),
        ),
      )
      .orderBy(messages.seq)
      .limit(MAX_COMPARED_MESSAGES);
    return rows.map(({ text }) => text);
  }

  /** For a deleted account. Agents' replies go too, since they repeat what the person told them. */
  async eraseTexts(tx, conversationIds) {
    await tx
      .update(conversationTable)
      .set({ subject: 'Deleted account' })
      .where(inArray(conversationTable.id, conversationIds));
    await tx
      .update(messages)
      .set({ text: '' })
      .where(and(inArray(messages.conversationId, conversationIds), ne(messages.kind, 'event')));
  }

  /** Call from a constructor. `listener(tx, conversation)` commits with the message. */
  onPersonWrote(listener) {
    this.#listeners.push(listener);
  }

  async notePersonWrote(tx, conversation) {
    for (const listener of this.#listeners) await listener(tx, conversation);
  }
}
