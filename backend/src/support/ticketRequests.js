import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_WAITING_TICKETS, ticketSubject } from '@towfolk/domain/support';
import { and, eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Database } from '../database/database.js';
import { tickets } from '../database/schema/support.js';
import { conflict, tooMany } from '../http/refusal.js';
import { Tickets } from './tickets.js';
import { findTopic } from './topics.js';

const HANDOVER_LINE = 'Sent to the support team';

const openingMessages = ({ transcript, text }) => [
  ...transcript.map((turn) => ({ kind: turn.from, text: turn.text })),
  ...(transcript.length || !text ? [{ kind: 'event', text: HANDOVER_LINE }] : []),
  ...(text ? [{ kind: 'person', text }] : []),
];

/** The tickets that people open from the app. A suspended account can open them too. */
@Injectable()
@Dependencies(Database, Accounts, Tickets)
export class TicketRequests {
  constructor(database, accounts, ticketStore) {
    Object.assign(this, { database, accounts, ticketStore });
  }

  /** With an `id`, a retry gives the same ticket. */
  file(userId, request) {
    const { id } = request;
    return this.database.transaction(async (tx) => {
      await this.accounts.lock(tx, userId);
      const [earlier] = id ? await tx.select().from(tickets).where(eq(tickets.id, id)) : [];
      if (earlier?.userId === userId) return earlier;
      if (earlier) throw conflict('id_taken', 'Another ticket already has this id.');

      await assertRoomForTicket(tx, userId);
      const topic = await findTopic(tx, userId, request);
      const about = { id, userId, subject: ticketSubject(request), ...topic };
      return this.ticketStore.open(tx, about, openingMessages(request));
    });
  }
}

async function assertRoomForTicket(tx, userId) {
  const waiting = await tx.$count(
    tickets,
    and(eq(tickets.userId, userId), eq(tickets.status, 'waiting')),
  );
  if (waiting >= MAX_WAITING_TICKETS) {
    throw tooMany(
      `You have ${MAX_WAITING_TICKETS} questions waiting for us. Add to one of them from your Inbox.`,
    );
  }
}
