import { Injectable } from '@nestjs/common';
import { listAddedRanges, occupiedDays } from '@towfolk/domain/trips';
import { and, eq, gte, lte, notInArray, or, sql } from 'drizzle-orm';
import { bookings } from '../database/schema/bookings.js';
import { blockedDates } from '../database/schema/listings.js';
import { reservations } from '../database/schema/reservations.js';
import { restoreImportedBlocks } from './importedBlocks.js';

const selectListingId = (bookingId) =>
  sql`(select listing_id from ${bookings} where id = ${bookingId})`;

/** Runs two writes as one statement. */
const executeTogether = (tx, firstWrite, secondWrite) =>
  tx.execute(sql`with first_write as (${firstWrite.getSQL()}) ${secondWrite.getSQL()}`);

/**
 * The dates and time that trips hold. Callers reserve only what `Availability.checkStay` or
 * `loadAcceptObstacle` found free under the listing's lock; PostgreSQL refuses anything else.
 * A `stay` is `{ startDate, endDate, startsAt, dueAt }`.
 */
@Injectable()
export class Reservations {
  async reserveTrip(tx, booking) {
    const { id: bookingId, listingId, startsAt, dueAt } = booking;
    const days = occupiedDays(booking).map((date) => ({
      listingId,
      bookingId,
      date,
      reason: 'booking',
    }));
    await executeTogether(
      tx,
      tx.insert(blockedDates).values(days),
      tx.insert(reservations).values({ listingId, bookingId, startsAt, dueAt }),
    );
  }

  /** Also frees what a change of the trip has reserved. */
  async releaseTrip(tx, bookingId) {
    await this.#deleteRows(tx, bookingId);
  }

  /** Reserves the dates and time of `stay` that `booking` doesn't hold yet. */
  async reserveChange(tx, booking, changeId, stay) {
    const holder = { listingId: booking.listingId, bookingId: booking.id, changeId };
    const heldDays = occupiedDays(booking);
    const days = occupiedDays(stay)
      .filter((date) => !heldDays.includes(date))
      .map((date) => ({ ...holder, date, reason: 'booking' }));
    const ranges = listAddedRanges(stay, booking).map((range) => ({ ...holder, ...range }));
    if (days.length > 0) await tx.insert(blockedDates).values(days);
    if (ranges.length > 0) await tx.insert(reservations).values(ranges);
  }

  /** Frees only what `reserveChange` added. */
  async releaseChange(tx, bookingId, changeId) {
    await this.#deleteRows(tx, bookingId, (table) => eq(table.changeId, changeId));
  }

  /** After `reserveChange`: leaves the trip holding exactly `stay`. */
  async applyChange(tx, bookingId, stay) {
    const isOwnDay = eq(blockedDates.bookingId, bookingId);
    const isOwnRange = eq(reservations.bookingId, bookingId);
    const isOutsideStay = or(
      lte(reservations.dueAt, stay.startsAt),
      gte(reservations.startsAt, stay.dueAt),
    );
    await executeTogether(
      tx,
      tx
        .delete(blockedDates)
        .where(and(isOwnDay, notInArray(blockedDates.date, occupiedDays(stay)))),
      tx.delete(reservations).where(and(isOwnRange, isOutsideStay)),
    );
    await restoreImportedBlocks(tx, selectListingId(bookingId));
    const clippedRange = {
      startsAt: sql`greatest(${reservations.startsAt}, ${stay.startsAt})`,
      dueAt: sql`least(${reservations.dueAt}, ${stay.dueAt})`,
    };
    await executeTogether(
      tx,
      tx.update(blockedDates).set({ changeId: null }).where(isOwnDay),
      tx
        .update(reservations)
        .set({ changeId: null, ...clippedRange })
        .where(isOwnRange),
    );
  }

  async #deleteRows(tx, bookingId, buildCondition) {
    const deleteFrom = (table) =>
      tx.delete(table).where(and(eq(table.bookingId, bookingId), buildCondition?.(table)));
    await executeTogether(tx, deleteFrom(blockedDates), deleteFrom(reservations));
    await restoreImportedBlocks(tx, selectListingId(bookingId));
  }
}
