import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant } from '../columns.js';
import { users } from './accounts.js';
import { charges } from './payments.js';

// An instant booking while its capture is unanswered. Neither party sees it.
export const pendingBookings = pgTable(
  'pending_bookings',
  {
    id: uuid().primaryKey(),
    renterId: idOf(users),
    chargeId: idOf(charges),
    // The request and its quote.
    terms: jsonb().notNull(),
    respondBy: instant().notNull(),
  },
  (table) => [index().on(table.respondBy)],
);
