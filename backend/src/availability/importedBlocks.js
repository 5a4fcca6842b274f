// A day has one row in blocked_dates. A trip's or the owner's row takes precedence; an imported day
// gets a row (`isImported`, with the reason 'owner') only while it has neither. Callers that write
// hold the listing's lock.
import { and, eq, gte, not, notInArray, sql } from 'drizzle-orm';
import { calendarImports } from '../database/schema/calendars.js';
import { blockedDates } from '../database/schema/listings.js';

/** Call after deleting rows that may have covered imported days. `listingId` may be a subquery. */
export async function restoreImportedBlocks(tx, listingId) {
  await tx.execute(sql`
    insert into ${blockedDates} (listing_id, date, reason, is_imported)
    select listing_id, unnest(days), 'owner', true from ${calendarImports}
    where listing_id = ${listingId}
    on conflict do nothing`);
}

/** Makes the imported rows match the days of the listing's imports. */
export async function applyImportedBlocks(tx, listingId) {
  const importedDays = tx
    .select({ day: sql`unnest(${calendarImports.days})` })
    .from(calendarImports)
    .where(eq(calendarImports.listingId, listingId));
  await tx
    .delete(blockedDates)
    .where(
      and(
        eq(blockedDates.listingId, listingId),
        blockedDates.isImported,
        notInArray(blockedDates.date, importedDays),
      ),
    );
  await restoreImportedBlocks(tx, listingId);
}

/** The days from `firstDay` on that a trip or the owner has taken, in order. */
export function listOwnBlocks(db, listingId, firstDay) {
  const { date, reason, bookingId, note, isImported } = blockedDates;
  return db
    .select({ day: date, reason, bookingId, note })
    .from(blockedDates)
    .where(and(eq(blockedDates.listingId, listingId), gte(date, firstDay), not(isImported)))
    .orderBy(date);
}
