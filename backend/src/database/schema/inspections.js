import { INSPECTION_KINDS } from '@towfolk/domain/inspections';
import { integer, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
    // `{ id, side, by }`, in the order in which they were added.
    photos: jsonb().notNull(),
    checklist: jsonb().notNull(),
    renterNotes: text().notNull().default(''),
    ownerNotes: text().notNull().default(''),
    renterConfirmedAt: instant(),
    ownerConfirmedAt: instant(),
    staffConfirmedFor: text().array().notNull().default([]),
    submissionIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [unique('inspections_one_per_handover').on(table.bookingId, table.kind)],
);
