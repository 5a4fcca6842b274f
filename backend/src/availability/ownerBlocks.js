import { Dependencies, Injectable } from '@nestjs/common';
import { formatDay, formatFullDay } from '@towfolk/domain/format';
import { lastBlockableDay } from '@towfolk/domain/listings';
import { and, eq, inArray } from 'drizzle-orm';
import { blockedDates } from '../database/schema/listings.js';
import { conflict, invalid } from '../http/refusal.js';
import { Availability } from './availability.js';
import { restoreImportedBlocks } from './importedBlocks.js';

/** The days that owners keep for themselves. */
@Injectable()
@Dependencies(Availability)
export class OwnerBlocks {
  constructor(availability) {
    this.availability = availability;
  }

  /** Changes all of the days or none. `listing` is locked, so no acceptance can come between. */
  async change(tx, listing, { block, free, note }) {
    const { today, blocked } = await this.availability.readStoredCalendar(tx, listing);
    const lastDay = lastBlockableDay(today);
    if (block.some((day) => day < today || day > lastDay)) {
      throw invalid({ block: `Choose days from today to ${formatFullDay(lastDay)}.` });
    }
    const bookedDay = [...block, ...free].find((day) => blocked[day] === 'booking');
    if (bookedDay) {
      const message = `${formatDay(bookedDay)} is booked. It stays so unless the trip is cancelled.`;
      throw conflict('day_booked', message);
    }

    await tx
      .delete(blockedDates)
      .where(and(eq(blockedDates.listingId, listing.id), inArray(blockedDates.date, free)));
    await restoreImportedBlocks(tx, listing.id);
    if (block.length === 0) return;
    await tx
      .insert(blockedDates)
      .values(
        [...new Set(block)].map((date) => ({ listingId: listing.id, date, reason: 'owner', note })),
      )
      .onConflictDoUpdate({
        target: [blockedDates.listingId, blockedDates.date],
        set: { isImported: false, note },
      });
  }

  async eraseForListing(tx, listingId) {
    await tx
      .delete(blockedDates)
      .where(and(eq(blockedDates.listingId, listingId), eq(blockedDates.reason, 'owner')));
  }
}
