import { Dependencies, Injectable } from '@nestjs/common';
import { whyClosed } from '@towfolk/domain/chat';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { assertNotSuspended } from '../accounts/standing.js';
import { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import { conversations, messages } from '../database/schema/chat.js';
import { listings } from '../database/schema/listings.js';
import { forbidden } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { standingWith } from './blocks.js';
import { Conversations } from './conversations.js';
import { MessageAlerts } from './messageAlerts.js';
import { MessageLog } from './messageLog.js';
import { MessageMasking } from './messageMasking.js';
import { SupportThreads } from './supportThreads.js';

const senders = alias(users, 'senders');

// It reads the sender too: a socket's session is read once, and misses a later suspension or name.
const querySendContext = definePreparedQuery((db, { conversationId, senderId, messageId }) => {
  const { id, deletedAt, mutedNotifications } = users;
  return db
    .select({
      conversation: conversations,
      storedMessage: messages,
      sender: { id: senders.id, name: senders.name, suspendedAt: senders.suspendedAt },
      recipient: { id, deletedAt, mutedNotifications },
      standing: standingWith(senderId),
      listingTitle: listings.title,
    })
    .from(conversations)
    .innerJoin(senders, eq(senders.id, senderId))
    .leftJoin(users, eq(id, sql`(array_remove(${conversations.participantIds}, ${senderId}))[1]`))
    .leftJoin(listings, eq(listings.id, conversations.listingId))
    .leftJoin(messages, eq(messages.id, messageId))
    .where(eq(conversations.id, conversationId));
}, 'message_send_context');

function assertOpen({ conversation: { tripUnderWay }, sender, standing }) {
  if (!tripUnderWay) assertNotSuspended(sender);
  const reason = whyClosed({ ...standing, tripUnderWay });
  if (reason) throw forbidden('conversation_closed', reason);
}

/** What a person sends from the app. Sending one id again gives the first answer again. */
@Injectable()
@Dependencies(
  Database,
  Conversations,
  MessageLog,
  MessageMasking,
  MessageAlerts,
  SupportThreads,
  PhotoLibrary,
)
export class MessageSending {
  constructor(database, conversationStore, log, masking, alerts, support, photos) {
    Object.assign(this, { database, conversationStore, log, masking, alerts, support, photos });
  }

  send({ id: senderId }, { id, conversationId, text, photoId }) {
    return this.database.transaction(async (tx) => {
      await this.conversationStore.acquireLock(tx, conversationId, senderId);
      // A statement of its own, so that it sees what the lock's previous holder committed.
      const [context] = await querySendContext(tx, { conversationId, senderId, messageId: id });
      const { conversation, storedMessage, recipient } = context;
      if (storedMessage) return this.log.presentRepeat(storedMessage, conversation, senderId);

      if (recipient) assertOpen(context);
      const message = await this.log.append(tx, conversation, {
        id,
        kind: 'person',
        senderId,
        ...(photoId && (await this.#attachPhoto(tx, senderId, photoId))),
        text,
        ...(await this.masking.maskNewMessage(tx, conversation, { senderId, text })),
      });

      if (recipient) await this.alerts.announce(tx, message, context);
      else await this.support.notePersonWrote(tx, conversation);
      return message;
    });
  }

  async #attachPhoto(tx, ownerId, photoId) {
    const rule = { ownerId, purpose: 'chat', field: 'photoId' };
    const [{ width, height }] = await this.photos.attach(tx, [photoId], rule);
    return { photoId, photoWidth: width, photoHeight: height };
  }
}
