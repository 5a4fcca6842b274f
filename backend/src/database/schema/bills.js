import { BILL_REVIEW_CAUSES, BILL_STATUSES, OPEN_BILL_STATUSES } from '@towfolk/domain/bills';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';
import { charges } from './payments.js';

export const billStatus = pgEnum('bill_status', Object.keys(BILL_STATUSES));
export const billReviewCause = pgEnum('bill_review_cause', Object.keys(BILL_REVIEW_CAUSES));

const isOpen = sql.raw(`status in ('${OPEN_BILL_STATUSES.join("', '")}')`);

// An owner may send one bill for each return. A trip has several only after "It isn't back".
export const bills = pgTable(
  'bills',
  {
    id: primaryId(),
    seq: bigserial({ mode: 'number' }).notNull(),
    bookingId: idOf(bookings),
    renterId: idOf(users),
    ownerId: idOf(users),
    status: billStatus().notNull().default('sent'),

    // What the owner sent. `fees` is `[{ id, name, priceCents, photoIds }]`.
    lateDays: integer().notNull(),
    fees: jsonb().notNull(),
    billedCents: integer().notNull(),
    dueAt: instant().notNull(),
    collectionFailedAt: instant(),
    // The late days that the trip's earlier bills charged, which the counts below leave out.
    earlierLateDays: integer().notNull().default(0),
    // When the server received the return and when a phone recorded it, with the late days by each.
    receivedAt: instant().notNull(),
    maxLateDays: integer().notNull(),
    recordedAt: instant(),
    recordedLateDays: integer().notNull(),
    createdAt: instant().notNull(),
    respondBy: instant().notNull(),
    returnDeniedAt: instant(),

    // What is to be paid, which an agent's decision may lower.
    lineItems: jsonb().notNull(),
    totalCents: integer().notNull(),
    // The charge that paid it or, until then, the one whose capture is awaited.
    chargeId: optionalIdOf(charges),

    disputeReason: text(),
    disputePhotoIds: uuid().array().notNull().default([]),
    disputedAt: instant(),
    reviewCause: billReviewCause(),
    escalatedAt: instant(),
    // The `{ lateDays, fees }` that an agent's decision left, each fee at its upheld price.
    upheldItems: jsonb(),
    decisionReason: text(),
    decidedAt: instant(),
  },
  (table) => [
    index().on(table.bookingId, table.seq),
    uniqueIndex('bills_one_per_return')
      .on(table.bookingId)
      .where(sql`return_denied_at is null`),
    index('bills_unanswered')
      .on(table.respondBy)
      .where(sql`status = 'sent'`),
    index('bills_in_review')
      .on(table.escalatedAt, table.id)
      .where(sql`status = 'in_review'`),
    index('bills_open_by_renter').on(table.renterId).where(isOpen),
    index('bills_open_by_owner').on(table.ownerId).where(isOpen),
  ],
);
