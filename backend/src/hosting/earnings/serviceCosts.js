import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { fetchPage } from '../../database/paging.js';
import { listings } from '../../database/schema/listings.js';
import { serviceItems } from '../../database/schema/maintenance.js';
import { matchesFilter } from './payoutFilter.js';

const BATCH_SIZE = 1000;

/** The finished service items that a payout filter's months and listing select. */
export const matchesServiceFilter = (ownerId, filter) =>
  and(
    matchesFilter(ownerId, filter, serviceItems, serviceItems.doneOn),
    isNotNull(serviceItems.doneOn),
  );

export const sumServiceCents = () =>
  sql`coalesce(sum(${serviceItems.costCents}), 0)`.mapWith(Number);

/** Yields a year's finished service items in batches of `{ item, title }`, earliest first. */
export async function* readServiceYear(db, ownerId, year) {
  let cursor;
  do {
    const selection = db
      .select({ item: serviceItems, title: listings.title })
      .from(serviceItems)
      .innerJoin(listings, eq(listings.id, serviceItems.listingId));
    const page = await fetchPage(
      selection,
      { cursor, limit: BATCH_SIZE },
      {
        where: matchesServiceFilter(ownerId, { from: `${year}-01`, to: `${year}-12` }),
        by: [serviceItems.doneOn, serviceItems.id],
        keyOf: ({ item }) => [item.doneOn, item.id],
        ascending: true,
      },
    );
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
