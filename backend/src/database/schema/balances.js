import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';
import { lineItemSource } from './lineItems.js';
import { charges } from './payments.js';

// `cancelled` is a balance that was lowered or waived to nothing.
export const balanceStatus = pgEnum('balance_status', ['due', 'paid', 'cancelled']);

// What a renter owes on a trip beyond its price. `bookings.balanceDueCents` sums those that are due.
export const balances = pgTable(
  'balances',
  {
    id: primaryId(),
    bookingId: idOf(bookings),
    renterId: idOf(users),
    ownerId: idOf(users),
    source: lineItemSource().notNull(),
    sourceId: uuid().notNull(),
    status: balanceStatus().notNull().default('due'),
    // They join the booking's line items when they are paid.
    lineItems: jsonb().notNull(),
    amountCents: integer().notNull(),
    ownerCents: integer().notNull(),
    loweredCents: integer().notNull().default(0),
    waivedCents: integer().notNull().default(0),
    // The charge that paid it. On a due balance, the one whose capture is awaited.
    chargeId: optionalIdOf(charges),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.bookingId, table.source, table.sourceId),
    index('balances_due_by_renter')
      .on(table.renterId)
      .where(sql`status = 'due'`),
    index('balances_due_by_owner')
      .on(table.ownerId)
      .where(sql`status = 'due'`),
  ],
);
