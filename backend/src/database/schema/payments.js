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
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';

export const operationKind = pgEnum('operation_kind', [
  'authorize',
  'capture',
  'void',
  'refund',
  'payout',
]);
// A charge's purpose, or `payout`. `goodwill` is a refund at Towfolk's own cost.
export const operationPurpose = pgEnum('operation_purpose', [
  'trip',
  'balance',
  'goodwill',
  'payout',
  'change',
  'bill',
]);
// `abandoned` is a call that nobody waits for any more. If it succeeds after all, it is undone.
export const operationStatus = pgEnum('operation_status', [
  'pending',
  'succeeded',
  'failed',
  'abandoned',
]);

export const chargeStatus = pgEnum('charge_status', ['held', 'capturing', 'captured', 'released']);

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: primaryId(),
    seq: bigserial({ mode: 'number' }),
    userId: idOf(users),
    // Null once the account is deleted.
    gatewayRef: text(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    isSaved: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.isSaved, table.seq)],
);

// One approved hold on a card. Its id is that of its authorization.
export const charges = pgTable(
  'charges',
  {
    id: uuid().primaryKey(),
    seq: bigserial({ mode: 'number' }),
    purpose: operationPurpose().notNull(),
    // Not a foreign key: a refused hold leaves no booking.
    bookingId: uuid().notNull(),
    // What it pays for: the booking, or a change or bill of it.
    subjectId: uuid().notNull(),
    userId: idOf(users),
    status: chargeStatus().notNull().default('held'),
    gatewayRef: text().notNull(),
    // Null on a refused hold, and where version 1.0.0 didn't record the card.
    paymentMethodId: optionalIdOf(paymentMethods),
    cardBrand: text(),
    cardLast4: text(),
    heldCents: integer().notNull(),
    capturedCents: integer().notNull().default(0),
    refundedCents: integer().notNull().default(0),
    // Owed back to the card, and not yet confirmed by the gateway.
    refundPendingCents: integer().notNull().default(0),
    // The capture whose outcome is awaited.
    captureId: uuid(),
    // Why its purpose refused the hold, for the request that waits on another server.
    refusal: jsonb(),
    createdAt: instant().notNull(),
    capturedAt: instant(),
    // The time of a capture or refund that no mailed receipt shows yet.
    unreceiptedSince: instant(),
  },
  (table) => [
    index('charges_to_receipt')
      .on(table.unreceiptedSince)
      .where(sql`unreceipted_since is not null`),
    index().on(table.bookingId, table.seq),
    check(
      'charges_refunds_within_capture',
      sql`refund_pending_cents >= 0 and refunded_cents + refund_pending_cents <= captured_cents`,
    ),
  ],
);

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
    // The subject of its charge, or the payout.
    subjectId: uuid().notNull(),
    chargeId: optionalIdOf(charges),
    // The cardholder, or the owner who is paid.
    userId: idOf(users),
    amountCents: integer().notNull(),
    // The gateway's names for what is acted on (a card, hold or payout account), and for the result.
    targetRef: text(),
    resultRef: text(),
    // What another server needs to finish the job if this one dies. Erased once settled.
    details: jsonb(),
    failureReason: text(),
    needsAttention: boolean().notNull().default(false),
    // Set when it has gone unanswered for long, or the gateway asked for a retry at `retryAt`.
    delayedAt: instant(),
    retryAt: instant(),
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
