import { Dependencies, Injectable } from '@nestjs/common';
import {
  getUndeliveredText,
  getUndeliveredTurns,
  MAX_WAITING_TICKETS,
  ticketSubject,
} from '@towfolk/domain/support';
import { and, eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { SupportThreads } from '../chat/supportThreads.js';
import { Database } from '../database/database.js';
import { tickets } from '../database/schema/support.js';
import { tooMany } from '../http/refusal.js';
import { Tickets } from './tickets.js';
import { findTopic } from './topics.js';

const HANDOVER_LINE = 'Sent to the support team';

const toMessage = ({ from, text }) => ({ kind: from, text });

const openingMessages = ({ transcript, text }) => [
  ...transcript.map(toMessage),
  ...(transcript.length || !text ? [{ kind: 'event', text: HANDOVER_LINE }] : []),
  ...(text ? [{ kind: 'person', text }] : []),
];

/** The tickets that people open from the app. A suspended account can open them too. */
@Injectable()
@Dependencies(Database, Accounts, Tickets, SupportThreads)
export class TicketRequests {
  constructor(database, accounts, ticketStore, threads) {
    Object.assign(this, { database, accounts, ticketStore, threads });
  }

  /** With an `id`, a retry gives the same ticket, and adds what was typed or attached since. */
  file(userId, request) {
    return this.database.transaction(async (tx) => {
      await this.accounts.lock(tx, userId);
      const earlier = await this.ticketStore.findRepeat(tx, { id: request.id, userId });
      if (earlier) await this.#postAdditions(tx, earlier, request);
      const ticket = earlier ?? (await this.#openTicket(tx, userId, request));
      await this.threads.postPhotos(tx, ticket.conversationId, request.photoIds);
      return ticket;
    });
  }

  async #openTicket(tx, userId, request) {
    const topic = await findTopic(tx, userId, request);
    await assertRoomForTicket(tx, userId, topic);
    const about = { id: request.id, userId, subject: ticketSubject(request), ...topic };
    return this.ticketStore.open(tx, about, openingMessages(request));
  }

  async #postAdditions(tx, { conversationId }, { transcript, text = '' }) {
    const deliveredTexts = await this.threads.listTexts(tx, { conversationId, kind: 'person' });
    const additions = [
      ...getUndeliveredTurns(transcript, deliveredTexts).map(toMessage),
      { kind: 'person', text: getUndeliveredText(text, deliveredTexts) },
    ].filter((message) => message.text);
    for (const message of additions) await this.threads.post(tx, conversationId, message);
    if (additions.length) await this.threads.notePersonWrote(tx, { id: conversationId });
  }
}

/** Urgent tickets are counted apart, so that unanswered questions never block one. */
async function assertRoomForTicket(tx, userId, { isUrgent = false }) {
  const waiting = await tx.$count(
    tickets,
    and(eq(tickets.userId, userId), eq(tickets.status, 'waiting'), eq(tickets.isUrgent, isUrgent)),
  );
  if (waiting >= MAX_WAITING_TICKETS) {
    throw tooMany(
      `You have ${MAX_WAITING_TICKETS} questions waiting for us. Add to one of them from your Inbox.`,
    );
  }
}
