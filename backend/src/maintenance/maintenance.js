import { Dependencies, Injectable } from '@nestjs/common';
import { REMINDER_KINDS } from '@towfolk/domain/maintenance';
import { and, eq, isNull } from 'drizzle-orm';
import { Availability } from '../availability/availability.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { fetchPage, sortKey } from '../database/paging.js';
import { SERVICE_SORT_DAY, serviceItems } from '../database/schema/maintenance.js';
import { invalid, notFound } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';
import { Realtime } from '../realtime/realtime.js';
import { presentServiceItem } from './maintenance.presenter.js';
import { Reminders } from './reminders.js';

/** What a host does with a trailer's reminders and service log. */
@Injectable()
@Dependencies(Database, Listings, Availability, Reminders, Realtime, CLOCK)
export class Maintenance {
  constructor(database, listings, availability, reminders, realtime, clock) {
    Object.assign(this, { database, listings, availability, reminders, realtime, clock });
  }

  async listReminders(ownerId, listingId) {
    const { db } = this.database;
    await this.listings.findOwn(db, listingId, ownerId);
    return this.reminders.listForListing(db, listingId);
  }

  setReminder(ownerId, listingId, kind, dueOn) {
    return this.#changeListing(ownerId, listingId, (tx, listing) =>
      this.reminders.setDueDay(tx, listing, kind, dueOn),
    );
  }

  /** Items still to do come first, then the latest. */
  async listServiceItems(ownerId, listingId, query) {
    const { db } = this.database;
    await this.listings.findOwn(db, listingId, ownerId);
    const sortDay = sortKey(SERVICE_SORT_DAY, 'PgDateString');
    return fetchPage(db.select({ item: serviceItems, sortDay }).from(serviceItems), query, {
      where: eq(serviceItems.listingId, listingId),
      by: [sortDay, serviceItems.createdAt, serviceItems.id],
      keyOf: (row) => [row.sortDay, row.item.createdAt, row.item.id],
      present: ({ item }) => presentServiceItem(item),
    });
  }

  /** Creates or replaces the item with this client-made `id`. */
  saveServiceItem(ownerId, listingId, id, fields) {
    const { kind, description, costCents = null, doneOn = null, nextDueOn } = fields;
    return this.#changeListing(ownerId, listingId, async (tx, listing) => {
      if (doneOn && doneOn > this.availability.todayAt(listing)) {
        throw invalid({ doneOn: 'Choose today or an earlier day, or save it as still to do.' });
      }
      const changes = { kind, description, costCents, doneOn };
      const [item] = await tx
        .insert(serviceItems)
        .values({ id, listingId, ownerId, createdAt: this.clock.now(), ...changes })
        .onConflictDoUpdate({
          target: serviceItems.id,
          set: changes,
          setWhere: eq(serviceItems.listingId, listingId),
        })
        .returning();
      if (!item) throw notFound('service item');
      if (nextDueOn !== undefined && kind in REMINDER_KINDS) {
        await this.reminders.setDueDay(tx, listing, kind, nextDueOn);
      }
      return presentServiceItem(item);
    });
  }

  deleteServiceItem(ownerId, listingId, id) {
    return this.#changeListing(ownerId, listingId, async (tx) => {
      await tx
        .delete(serviceItems)
        .where(and(eq(serviceItems.id, id), eq(serviceItems.listingId, listingId)));
    });
  }

  /** Finished items stay, because their costs belong to the owner's yearly statements. */
  async eraseForListing(tx, listingId) {
    await this.reminders.eraseForListing(tx, listingId);
    await tx
      .delete(serviceItems)
      .where(and(eq(serviceItems.listingId, listingId), isNull(serviceItems.doneOn)));
  }

  async eraseForOwner(tx, ownerId) {
    await tx.delete(serviceItems).where(eq(serviceItems.ownerId, ownerId));
  }

  #changeListing(ownerId, listingId, applyChange) {
    return this.database.transaction(async (tx) => {
      const listing = await this.listings.lockOwn(tx, listingId, ownerId);
      this.realtime.changed(tx, [ownerId], ['hosting']);
      return applyChange(tx, listing);
    });
  }
}
