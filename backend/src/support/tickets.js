import { Dependencies, Injectable } from '@nestjs/common';
import { agentName } from '@towfolk/domain/staff';
import { and, eq, ne } from 'drizzle-orm';
import { Conversations } from '../chat/conversations.js';
import { SupportThreads } from '../chat/supportThreads.js';
import { CLOCK } from '../config/parts.js';
import { tickets } from '../database/schema/support.js';
import { conflict, notFound } from '../http/refusal.js';

const CLOSED_LINE = 'Support closed this ticket. A new message reopens it.';
const REOPENED_LINE = 'Support reopened this ticket.';

const isOpenOnTrip = (bookingId) =>
  and(eq(tickets.bookingId, bookingId), ne(tickets.status, 'closed'));

/** Whose turn it is on a ticket, and who holds it. Its conversation's lock guards every change. */
@Injectable()
@Dependencies(SupportThreads, Conversations, CLOCK)
export class Tickets {
  constructor(threads, conversations, clock) {
    Object.assign(this, { threads, conversations, clock });
    threads.onPersonWrote((tx, conversation) =>
      tx
        .update(tickets)
        .set(this.#entering('waiting'))
        .where(and(eq(tickets.conversationId, conversation.id), ne(tickets.status, 'waiting'))),
    );
  }

  /** `about` is `{ userId, subject, listingId?, bookingId?, isUrgent? }`; `messages` begin the thread. */
  async open(tx, { id, isUrgent, ...about }, messages = []) {
    const { id: conversationId, bookingId } = await this.threads.open(tx, about);
    for (const message of messages) await this.threads.post(tx, conversationId, message);
    const [ticket] = await tx
      .insert(tickets)
      .values({
        id,
        userId: about.userId,
        conversationId,
        bookingId,
        isUrgent,
        ...this.#entering('waiting'),
      })
      .returning();
    return ticket;
  }

  /** The ticket that an earlier attempt with this `id` opened, if one did. Lock the account first. */
  async findRepeat(tx, { id, userId }) {
    const [ticket] = id ? await tx.select().from(tickets).where(eq(tickets.id, id)) : [];
    if (ticket && ticket.userId !== userId) {
      throw conflict('id_taken', 'Another ticket already has this id.');
    }
    return ticket;
  }

  async find(db, id) {
    const [ticket] = await db.select().from(tickets).where(eq(tickets.id, id));
    if (!ticket) throw notFound('ticket');
    return ticket;
  }

  /** Answering takes a free ticket. It keeps its status if the agent hadn't seen the last message. */
  async answer(tx, id, staffEmail, { seenSeq, ...message }) {
    const { ticket, hasUnseen } = await this.#lock(tx, id, seenSeq);
    if (ticket.status === 'closed') throw conflict('ticket_closed', 'Reopen this ticket first.');
    const posted = await this.threads.post(tx, ticket.conversationId, {
      ...message,
      kind: 'agent',
      agentName: `${agentName(staffEmail)} from Towfolk`,
    });
    return this.#update(tx, id, {
      assignee: ticket.assignee ?? staffEmail,
      ...(posted && !hasUnseen && this.#entering('answered')),
    });
  }

  /** `from` is the holder that the agent saw, so two agents can't both take a ticket. */
  async assign(tx, id, { from, to }) {
    const { ticket } = await this.#lock(tx, id);
    if (ticket.assignee !== from) {
      const holder = ticket.assignee ? agentName(ticket.assignee) : 'no one';
      throw conflict('ticket_changed', `This ticket was just assigned to ${holder}.`);
    }
    return this.#update(tx, id, { assignee: to });
  }

  async close(tx, id, staffEmail, { seenSeq, reply }) {
    const { ticket, hasUnseen } = await this.#lock(tx, id, seenSeq);
    if (ticket.status === 'closed')
      throw conflict('ticket_closed', 'This ticket is already closed.');
    if (hasUnseen) throw conflict('ticket_changed', 'A new message just arrived. Read it first.');
    if (reply) await this.answer(tx, id, staffEmail, reply);
    await this.threads.post(tx, ticket.conversationId, { kind: 'event', text: CLOSED_LINE });
    return this.#update(tx, id, { ...this.#entering('closed'), isUrgent: false });
  }

  async reopen(tx, id) {
    const { ticket } = await this.#lock(tx, id);
    if (ticket.status !== 'closed') throw conflict('ticket_open', 'This ticket is already open.');
    await this.threads.post(tx, ticket.conversationId, { kind: 'event', text: REOPENED_LINE });
    return this.#update(tx, id, this.#entering('waiting'));
  }

  async hasOpenTicket(db, bookingId) {
    return (await db.$count(tickets, isOpenOnTrip(bookingId))) > 0;
  }

  /** Adds `text` as a line to each open ticket about the trip. */
  async postTripEvent(tx, bookingId, text) {
    const openTickets = await tx.select().from(tickets).where(isOpenOnTrip(bookingId));
    for (const { conversationId } of openTickets) {
      await this.threads.post(tx, conversationId, { kind: 'event', text });
    }
  }

  /** For a deleted account: erases the texts of its tickets, and closes them. */
  async eraseAllOf(tx, userId) {
    const isTheirs = eq(tickets.userId, userId);
    const conversationIds = tx.select({ id: tickets.conversationId }).from(tickets).where(isTheirs);
    await this.threads.eraseTexts(tx, conversationIds);
    await tx
      .update(tickets)
      .set(this.#entering('closed'))
      .where(and(isTheirs, ne(tickets.status, 'closed')));
  }

  #entering(status) {
    return { status, since: this.clock.now() };
  }

  async #lock(tx, id, seenSeq = Infinity) {
    const { conversationId } = await this.find(tx, id);
    const { lastSeq } = await this.conversations.lock(tx, conversationId);
    return { ticket: await this.find(tx, id), hasUnseen: lastSeq > seenSeq };
  }

  async #update(tx, id, changes) {
    const [ticket] = await tx.update(tickets).set(changes).where(eq(tickets.id, id)).returning();
    return ticket;
  }
}
