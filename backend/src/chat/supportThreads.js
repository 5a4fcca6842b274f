import { Dependencies, Injectable } from '@nestjs/common';
import { SUPPORT_NAME } from '@towfolk/domain/chat';
import { Conversations } from './conversations.js';
import { MessageAlerts } from './messageAlerts.js';
import { MessageLog } from './messageLog.js';

const ASSISTANT_NAME = 'Help assistant';

/** The conversations that support tickets are held in. */
@Injectable()
@Dependencies(Conversations, MessageLog, MessageAlerts)
export class SupportThreads {
  #listeners = [];

  constructor(conversations, log, alerts) {
    Object.assign(this, { conversations, log, alerts });
  }

  /** `about` is `{ userId, subject, listingId?, bookingId? }`. */
  open(tx, about) {
    return this.conversations.openWithSupport(tx, about);
  }

  /** Writes as the 'person', an 'agent', the 'assistant' or an 'event'. An `id` makes it safe to repeat. */
  async post(tx, conversationId, { kind, text, id, agentName = SUPPORT_NAME }) {
    const conversation = await this.conversations.lock(tx, conversationId);
    const { starterId } = conversation;
    const draft = {
      id,
      kind,
      text,
      senderId: kind === 'person' ? starterId : null,
      senderName: { agent: agentName, assistant: ASSISTANT_NAME }[kind],
    };
    const repeat = id && (await this.log.findRepeat(tx, conversation, draft));
    if (repeat) return repeat;
    const message = await this.log.append(tx, conversation, draft);
    if (kind === 'agent') await this.alerts.announce(tx, message, { recipientId: starterId });
    return message;
  }

  /** Call from a constructor. `listener(tx, conversation, message)` commits with the message. */
  onPersonWrote(listener) {
    this.#listeners.push(listener);
  }

  async notePersonWrote(tx, conversation, message) {
    for (const listener of this.#listeners) await listener(tx, conversation, message);
  }
}
