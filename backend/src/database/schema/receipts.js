import { bigserial, index, pgTable, text } from 'drizzle-orm/pg-core';
import { idOf } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';

// A booking gets its row when its receipt is first needed. The amounts are read from the booking.
export const receipts = pgTable(
  'receipts',
  {
    bookingId: idOf(bookings).primaryKey(),
    renterId: idOf(users),
    seq: bigserial({ mode: 'number' }),
    companyName: text().notNull().default(''),
    jobReference: text().notNull().default(''),
  },
  (table) => [index().on(table.renterId)],
);
