import { ID_STATUSES } from '@towfolk/domain/accounts';
import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, optionalIdOf, primaryId } from '../columns.js';
import { PERSON_TEXT } from '../lookUpText.js';

export const idStatus = pgEnum('id_status', ID_STATUSES);

export const CANNOT_HOST = `(id_status <> 'verified' or suspended_at is not null)`;

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    googleSub: text().unique(),
    email: text(),
    name: text().notNull(),
    phone: text(),
    photoId: uuid(),
    idStatus: idStatus().notNull().default('none'),
    idRejectReason: text(),
    idExpiresOn: date(),
    // The state of a verified person's newer ID: none, pending or rejected.
    idRenewalStatus: idStatus().notNull().default('none'),
    towVehicle: jsonb(),
    payoutAccountId: text(),
    pushTokens: text().array().notNull().default([]),
    mutedNotifications: text().array().notNull().default([]),
    ratingAvg: doublePrecision(),
    ratingCount: integer().notNull().default(0),
    tripCount: integer().notNull().default(0),
    // As a host. Null until they have answered enough requests.
    usualReplyMinutes: integer(),
    suspendedAt: instant(),
    suspensionReason: text(),
    deletedAt: instant(),
    // Of a deleted account: its person's newest account, once they have signed in again.
    successorId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index('users_by_successor')
      .on(table.successorId)
      .where(sql`successor_id is not null`),
    // A search reads these two instead of its hosts' rows.
    index('users_reply_minutes')
      .on(table.id, table.usualReplyMinutes)
      .where(sql`usual_reply_minutes is not null`),
    index('users_who_cannot_host').on(table.id).where(sql.raw(CANNOT_HOST)),
    index('users_by_email').on(sql`lower(email)`),
    index('users_look_up').using('gin', sql`${PERSON_TEXT} gin_trgm_ops`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: optionalIdOf(users),
    staffEmail: text(),
    pushToken: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt), index().on(table.pushToken)],
);
