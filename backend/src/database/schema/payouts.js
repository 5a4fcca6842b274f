import { PAYOUT_KINDS, PAYOUT_STATUSES, PAYOUT_WAITS } from '@towfolk/domain/payouts';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    // The change, bill or claim that it comes from; otherwise the booking.
    sourceId: uuid().notNull(),
    amountCents: integer().notNull(),
    status: payoutStatus().notNull().default('pending'),
    // Set for the share of a charge other than the trip's first.
    chargedAt: instant(),
    releaseAt: instant().notNull(),
    waitingFor: payoutWait(),
    // The latest attempt to pay it.
    operationId: optionalIdOf(paymentOperations),
    failureReason: text(),
    paidAt: instant(),
    returnCheckAt: instant(),
    // A deleted owner's address, kept only while the bank can return this payout.
    returnNoticeEmail: text(),
    // The listing's zone, and the day there that totals count it on: released, then paid.
    timeZone: text().notNull(),
    countsOn: date().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.bookingId, table.kind, table.sourceId),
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
    index('payouts_to_check')
      .on(table.returnCheckAt)
      .where(sql`return_check_at is not null`),
  ],
);

// The numbers themselves are kept by the gateway, under users.payoutAccountId.
export const payoutAccounts = pgTable(
  'payout_accounts',
  {
    userId: idOf(users).primaryKey(),
    holder: text().notNull(),
    accountType: text().notNull().default('checking'),
    last4: text().notNull(),
    // Payouts wait until then, after a working account was replaced.
    heldUntil: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('payout_accounts_on_hold')
      .on(table.heldUntil)
      .where(sql`held_until is not null`),
  ],
);
