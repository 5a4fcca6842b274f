import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { bookings, tripActor } from './bookings.js';

export const claims = pgTable(
  'claims',
  {
    id: primaryId(),
    bookingId: idOf(bookings),
    ownerId: idOf(users),
    renterId: idOf(users),

    // An agent's report, of a trailer that never came back, has no amount or photos.
    reporter: tripActor().notNull(),
    amountCents: integer(),
    text: text().notNull(),
    photoIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),

    respondent: tripActor().notNull(),
    answerBy: instant().notNull(),
    answerText: text(),
    answerAmountCents: integer(),
    answerPhotoIds: uuid().array().notNull().default([]),
    answeredAt: instant(),

    damageCents: integer(),
    coveredCents: integer(),
    balanceCents: integer(),
    refundCents: integer(),
    decisionReason: text(),
    decidedAt: instant(),
    // An agent withdrew it since the trailer turned up. The trip can have another claim.
    withdrawnAt: instant(),
  },
  (table) => [
    index('claims_by_booking').on(table.bookingId),
    index('claims_by_pair').on(table.renterId, table.ownerId),
    uniqueIndex('claims_one_per_booking')
      .on(table.bookingId)
      .where(sql`withdrawn_at is null`),
    index('claims_open')
      .on(table.createdAt, table.id)
      .where(sql`decided_at is null and withdrawn_at is null`),
    index('claims_open_by_owner')
      .on(table.ownerId)
      .where(sql`decided_at is null`),
  ],
);
