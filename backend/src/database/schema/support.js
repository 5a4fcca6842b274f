import { TICKET_STATUSES } from '@towfolk/domain/support';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';
import { conversations } from './chat.js';

export const ticketStatus = pgEnum('ticket_status', TICKET_STATUSES);

/** Sorts urgent tickets first. */
export const TICKET_RANK = sql`((not is_urgent)::int)`;

// A ticket's subject and messages are its conversation's.
export const tickets = pgTable(
  'tickets',
  {
    id: primaryId(),
    number: integer().generatedAlwaysAsIdentity({ startWith: 1001 }),
    userId: idOf(users),
    conversationId: idOf(conversations),
    bookingId: optionalIdOf(bookings),
    status: ticketStatus().notNull(),
    // When it took its present status.
    since: instant().notNull(),
    assignee: text(),
    // Trouble during a trip. Closing the ticket clears it.
    isUrgent: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex().on(table.conversationId),
    uniqueIndex().on(table.number),
    index().on(table.status, table.since, table.number),
    index('tickets_queue').on(table.status, TICKET_RANK, table.since, table.number),
    index().on(table.userId, table.since, table.number),
    index().on(table.bookingId),
    index('tickets_in_hand')
      .on(table.assignee, table.since, table.number)
      .where(sql`status <> 'closed'`),
  ],
);
