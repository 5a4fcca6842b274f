import { LINE_ITEM_SOURCES, PAYEES } from '@towfolk/domain/pricing';
import { bigserial, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant } from '../columns.js';
import { bookings } from './bookings.js';

export const lineItemSource = pgEnum('line_item_source', LINE_ITEM_SOURCES);
export const payee = pgEnum('payee', PAYEES);

// A trigger refuses an update or a delete: a correction is a row with the opposite sign.
export const lineItems = pgTable(
  'line_items',
  {
    seq: bigserial({ mode: 'number' }).primaryKey(),
    bookingId: idOf(bookings),
    source: lineItemSource().notNull(),
    // The change, bill or claim; otherwise the booking.
    sourceId: uuid().notNull(),
    code: text().notNull(),
    label: text().notNull(),
    quantity: integer().notNull(),
    amountCents: integer().notNull(),
    payee: payee().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.bookingId, table.seq)],
);
