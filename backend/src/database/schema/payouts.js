import { PAYOUT_KINDS, PAYOUT_STATUSES, PAYOUT_WAITS } from '@towfolk/domain/payouts';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';
import { listings } from './listings.js';
import { paymentOperations } from './payments.js';

export const payoutKind = pgEnum('payout_kind', Object.keys(PAYOUT_KINDS));
export const payoutStatus = pgEnum('payout_status', PAYOUT_STATUSES);
export const payoutWait = pgEnum('payout_wait', Object.keys(PAYOUT_WAITS));

// Everything that owners have been paid or are owed.
export const payouts = pgTable(
  'payouts',
  {
    id: primaryId(),
    ownerId: idOf(users),
    listingId: idOf(listings),
    bookingId: idOf(bookings),
    kind: payoutKind().notNull(),
    amountCents: integer().notNull(),
    status: payoutStatus().notNull().default('pending'),
    releaseAt: instant().notNull(),
    waitingFor: payoutWait(),
    // The latest attempt to pay it.
    operationId: optionalIdOf(paymentOperations),
    failureReason: text(),
    paidAt: instant(),
    // The listing's zone, and the day there that totals count it on: released, then paid.
    timeZone: text().notNull(),
    countsOn: date().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.bookingId, table.kind),
    // The trailing columns let a host's totals be summed from the index alone.
    index('payouts_by_owner').on(
      table.ownerId,
      table.countsOn,
      table.id,
      table.listingId,
      table.status,
      table.amountCents,
    ),
    index().on(table.listingId, table.countsOn),
    index('payouts_unpaid')
      .on(table.ownerId)
      .where(sql`status <> 'paid'`),
    index('payouts_to_release')
      .on(table.releaseAt)
      .where(sql`status = 'pending' and waiting_for is null and operation_id is null`),
  ],
);

// The numbers themselves are kept by the gateway, under users.payoutAccountId.
export const payoutAccounts = pgTable('payout_accounts', {
  userId: idOf(users).primaryKey(),
  holder: text().notNull(),
  last4: text().notNull(),
  updatedAt: instant().notNull(),
});
