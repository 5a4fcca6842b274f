import { INSPECTION_KINDS } from '@towfolk/domain/inspections';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { bookings } from './bookings.js';

export const inspectionKind = pgEnum('inspection_kind', INSPECTION_KINDS);

export const inspections = pgTable(
  'inspections',
  {
    id: primaryId(),
    bookingId: idOf(bookings),
    kind: inspectionKind().notNull(),
    revision: integer().notNull(),
    // `{ id, side, by, source? }`, in the order in which they were added.
    photos: jsonb().notNull(),
    checklist: jsonb().notNull(),
    // For each unchecked item, the parties who marked it: `{ itemId: ['renter'] }`.
    markedBy: jsonb().notNull().default({}),
    renterNotes: text().notNull().default(''),
    ownerNotes: text().notNull().default(''),
    // Append-only, and bounded by MAX_ENTRIES_PER_PARTY. `{ ...snapshotRevision(), by, at }`:
    revisions: jsonb().notNull().default([]),
    // `{ by, at, recordedAt, notes, checklist, photos }`:
    addenda: jsonb().notNull().default([]),
    renterConfirmedAt: instant(),
    ownerConfirmedAt: instant(),
    staffConfirmedFor: text().array().notNull().default([]),
    staffReason: text(),
    // The silence of a self-service owner gave `ownerConfirmedAt`.
    autoConfirmed: boolean().notNull().default(false),
    // When the owner answered "It isn't back".
    setAsideAt: instant(),
    submissionIds: uuid().array().notNull().default([]),
    // The earliest time of recording that a phone reported. `createdAt` is the time of arrival.
    recordedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.bookingId),
    uniqueIndex('inspections_current')
      .on(table.bookingId, table.kind)
      .where(sql`set_aside_at is null`),
  ],
);
