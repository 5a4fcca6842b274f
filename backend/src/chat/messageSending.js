import { Dependencies, Injectable } from '@nestjs/common';
import { masksContacts, whyClosed } from '@towfolk/domain/chat';
import { hasContacts } from '@towfolk/domain/masking';
import { eq } from 'drizzle-orm';
import { assertNotSuspended } from '../accounts/standing.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { forbidden } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime } from '../realtime/realtime.js';
import { Blocks } from './blocks.js';
import { Conversations } from './conversations.js';
import { MessageAlerts } from './messageAlerts.js';
import { MessageLog, recipientOf } from './messageLog.js';
import { SupportThreads } from './supportThreads.js';

/** What a person sends from the app. Sending one id again gives the first answer again. */
@Injectable()
@Dependencies(
  Database,
  Conversations,
  MessageLog,
  MessageAlerts,
  Blocks,
  SupportThreads,
  PhotoLibrary,
  Realtime,
)
export class MessageSending {
  constructor(database, conversations, log, alerts, blocks, support, photos, realtime) {
    Object.assign(this, {
      database,
      conversations,
      log,
      alerts,
      blocks,
      support,
      photos,
      realtime,
    });
  }

  send({ id: senderId }, { id, conversationId, text, photoId }) {
    return this.database.transaction(async (tx) => {
      const conversation = await this.conversations.lock(tx, conversationId, senderId);
      const draft = { id, kind: 'person', senderId };
      const repeat = await this.log.findRepeat(tx, conversation, draft);
      if (repeat) {
        // The server that stored the message may have died before it emitted `message:new`.
        this.realtime.changed(tx, conversation.participantIds, ['messages', 'conversations']);
        return repeat;
      }

      // A socket's session is read once, at connection, and misses a later suspension or new name.
      const [sender] = await tx.select().from(users).where(eq(users.id, senderId));
      const recipientId = recipientOf(conversation, draft);
      if (recipientId) await this.#assertOpen(tx, conversation, sender, recipientId);
      const message = await this.log.append(tx, conversation, {
        ...draft,
        ...(photoId && (await this.#attachPhoto(tx, sender, photoId))),
        text,
        masked: masksContacts(conversation) && hasContacts(text),
      });

      if (recipientId) await this.alerts.announce(tx, message, { recipientId, sender });
      else await this.support.notePersonWrote(tx, conversation);
      return message;
    });
  }

  async #assertOpen(tx, { tripUnderWay }, sender, recipientId) {
    if (!tripUnderWay) assertNotSuspended(sender);
    const standing = await this.blocks.between(tx, sender.id, recipientId);
    const reason = whyClosed({ ...standing, tripUnderWay });
    if (reason) throw forbidden('conversation_closed', reason);
  }

  async #attachPhoto(tx, sender, photoId) {
    const rule = { ownerId: sender.id, purpose: 'chat', field: 'photoId' };
    const [{ width, height }] = await this.photos.attach(tx, [photoId], rule);
    return { photoId, photoWidth: width, photoHeight: height };
  }
}
