import { PHOTO_PURPOSES } from '@towfolk/domain/photos';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { idOf, instant, primaryId } from '../columns.js';
import { users } from './accounts.js';

// Nobody uploads a `report` photo: the server retains one as a report's evidence.
export const photoPurpose = pgEnum('photo_purpose', [...PHOTO_PURPOSES, 'report']);

export const photos = pgTable(
  'photos',
  {
    id: primaryId(),
    ownerId: idOf(users),
    purpose: photoPurpose().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    inUse: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index('photos_unused')
      .on(table.createdAt)
      .where(sql`not in_use`),
  ],
);
