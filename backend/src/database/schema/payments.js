import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { users } from './accounts.js';

export const operationKind = pgEnum('operation_kind', [
  'authorize',
  'capture',
  'void',
  'refund',
  'payout',
]);
// `balance` is a claim's balance; `goodwill` is a refund at Towfolk's own cost.
export const operationPurpose = pgEnum('operation_purpose', [
  'trip',
  'balance',
  'goodwill',
  'payout',
]);
// `abandoned` is an authorization that nobody waits for any more. If it turns up, it is voided.
export const operationStatus = pgEnum('operation_status', [
  'pending',
  'succeeded',
  'failed',
  'abandoned',
]);

// One row per attempt, committed before the gateway is called. Its id is the idempotency key.
export const paymentOperations = pgTable(
  'payment_operations',
  {
    id: primaryId(),
    seq: bigserial({ mode: 'number' }),
    kind: operationKind().notNull(),
    purpose: operationPurpose().notNull(),
    status: operationStatus().notNull().default('pending'),
    // Not a foreign key: a declined card leaves no booking.
    bookingId: uuid().notNull(),
    // The cardholder, or the owner who is paid.
    userId: idOf(users),
    amountCents: integer().notNull(),
    // The gateway's names for what is acted on (a hold or a payout account), and for the result.
    targetRef: text(),
    resultRef: text(),
    // What another server needs to finish the job if this one dies. Erased once settled.
    details: jsonb(),
    failureReason: text(),
    needsAttention: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    // Real time, which time-outs and rate limits follow.
    attemptedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.bookingId, table.seq),
    index('operations_unsettled')
      .on(table.seq)
      .where(sql`status in ('pending', 'abandoned')`),
    index('operations_needing_attention')
      .on(table.seq)
      .where(sql`needs_attention`),
    index('operations_unapproved_cards')
      .on(table.userId, table.attemptedAt)
      .where(sql`kind = 'authorize' and status <> 'succeeded'`),
    check('operations_move_money', sql`amount_cents > 0`),
  ],
);
