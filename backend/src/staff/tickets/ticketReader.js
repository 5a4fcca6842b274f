import { Dependencies, Injectable } from '@nestjs/common';
import { previewOf } from '@towfolk/domain/chat';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { fetchPage, sortKey } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { bookings } from '../../database/schema/bookings.js';
import { conversations, messages } from '../../database/schema/chat.js';
import { listings } from '../../database/schema/listings.js';
import { TICKET_RANK, tickets } from '../../database/schema/support.js';
import { notFound } from '../../http/refusal.js';
import { matching } from '../filters.js';
import { LookUp } from '../records/lookUp.js';
import { StaffPresenter } from '../staff.presenter.js';

const inView = (view, staffEmail) =>
  view === 'mine'
    ? and(eq(tickets.assignee, staffEmail), ne(tickets.status, 'closed'))
    : eq(tickets.status, view);

const NEWEST_FIRST = {
  by: [tickets.since, tickets.number],
  keyOf: ({ ticket }) => [ticket.since, ticket.number],
};

const QUEUE_ORDER = {
  by: [sortKey(TICKET_RANK, 'PgInteger'), tickets.since, tickets.number],
  keyOf: ({ ticket }) => [Number(!ticket.isUrgent), ticket.since, ticket.number],
  ascending: true,
};

@Injectable()
@Dependencies(Database, LookUp, StaffPresenter)
export class TicketReader {
  constructor(database, lookUp, presenter) {
    Object.assign(this, { database, lookUp, presenter });
  }

  /** The tickets of a look-up, a person or a trip, or else one view. The queue runs urgent, then oldest, first. */
  async list(staffEmail, { view = 'waiting', q, userId, bookingId, ...page }) {
    const isMatch = q && inArray(tickets.id, await this.lookUp.findTickets(q));
    const ofSubject = and(isMatch, matching(tickets, { userId, bookingId }));
    return fetchPage(this.#select(), page, {
      where: ofSubject ?? inView(view, staffEmail),
      ...(!ofSubject && view === 'waiting' ? QUEUE_ORDER : NEWEST_FIRST),
      present: (row) => this.#present(row),
    });
  }

  async read(id) {
    const [row] = await this.#select().where(eq(tickets.id, id));
    if (!row) throw notFound('ticket');
    return this.#present(row);
  }

  #select() {
    const isLast = and(
      eq(messages.conversationId, conversations.id),
      eq(messages.seq, conversations.lastSeq),
    );
    return this.database.db
      .select({
        ticket: tickets,
        subject: conversations.subject,
        lastMessage: messages,
        user: users,
        listing: listings,
        booking: bookings,
      })
      .from(tickets)
      .innerJoin(conversations, eq(conversations.id, tickets.conversationId))
      .innerJoin(users, eq(users.id, tickets.userId))
      .leftJoin(messages, isLast)
      .leftJoin(listings, eq(listings.id, conversations.listingId))
      .leftJoin(bookings, eq(bookings.id, tickets.bookingId));
  }

  #present({ ticket, subject, lastMessage, ...subjects }) {
    const { id, number, status, since, assignee, conversationId, isUrgent } = ticket;
    return {
      ...{ id, number, status, since, assignee, conversationId, isUrgent, subject },
      preview: lastMessage && previewOf(lastMessage),
      ...this.presenter.subjects(subjects),
    };
  }
}
