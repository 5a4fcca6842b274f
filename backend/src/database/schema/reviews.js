import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idOf, instant, optionalIdOf, primaryId } from '../columns.js';
import { users } from './accounts.js';
import { bookings } from './bookings.js';
import { listings } from './listings.js';

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    bookingId: idOf(bookings),
    authorId: idOf(users),
    subjectId: idOf(users),
    // Only a renter's review is about a trailer too.
    listingId: optionalIdOf(listings),
    stars: integer().notNull(),
    text: text().notNull(),
    published: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.bookingId, table.authorId),
    // `stars` lets ratings be counted from the index alone.
    index('reviews_of_listing')
      .on(table.listingId, table.createdAt, table.id, table.stars)
      .where(sql`published`),
    index('reviews_of_person')
      .on(table.subjectId, table.createdAt, table.id, table.stars)
      .where(sql`published`),
    check('reviews_stars', sql`stars between 1 and 5`),
  ],
);
