import { Dependencies, Injectable } from '@nestjs/common';
import { listChecklistItems } from '@towfolk/domain/inspections';
import {
  describeFailedCheck,
  getServiceKindForCheck,
  listFailedChecks,
} from '@towfolk/domain/maintenance';
import { and, eq, isNull } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { inspections } from '../database/schema/inspections.js';
import { serviceItems } from '../database/schema/maintenance.js';
import { invalid, notFound } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';
import { Realtime } from '../realtime/realtime.js';
import { presentServiceItem } from './maintenance.presenter.js';

/** Turns the problems marked in a return inspection into service items. */
@Injectable()
@Dependencies(Database, Listings, Realtime, CLOCK)
export class ReturnProblems {
  constructor(database, listings, realtime, clock) {
    Object.assign(this, { database, listings, realtime, clock });
  }

  async listServiceItems(ownerId, bookingId) {
    const { db } = this.database;
    await this.#findOwnTrip(db, ownerId, bookingId);
    const items = await db
      .select()
      .from(serviceItems)
      .where(eq(serviceItems.bookingId, bookingId))
      .orderBy(serviceItems.checkId);
    return items.map(presentServiceItem);
  }

  /** Idempotent: a problem has at most one item. */
  createServiceItem(ownerId, bookingId, checkId) {
    return this.database.transaction(async (tx) => {
      const { booking, inspection } = await this.#findOwnTrip(tx, ownerId, bookingId);
      const failedChecks = inspection
        ? listFailedChecks(inspection, listChecklistItems(booking))
        : [];
      const check = failedChecks.find(({ id }) => id === checkId);
      if (!check) {
        throw invalid({ checkId: 'The return inspection doesn’t mark this as a problem.' });
      }
      const { id: listingId } = await this.listings.lockOwn(tx, booking.listingId, ownerId);
      const [item] = await tx
        .insert(serviceItems)
        .values({
          ...{ listingId, ownerId, bookingId, checkId },
          kind: getServiceKindForCheck(checkId),
          description: describeFailedCheck(check),
          createdAt: this.clock.now(),
        })
        .onConflictDoUpdate({
          target: [serviceItems.bookingId, serviceItems.checkId],
          set: { checkId },
        })
        .returning();
      this.realtime.changed(tx, [ownerId], ['hosting']);
      return presentServiceItem(item);
    });
  }

  async #findOwnTrip(db, ownerId, bookingId) {
    const isCurrentReturn = and(
      eq(inspections.bookingId, bookings.id),
      eq(inspections.kind, 'return'),
      isNull(inspections.setAsideAt),
    );
    const [trip] = await db
      .select({ booking: bookings, inspection: inspections })
      .from(bookings)
      .leftJoin(inspections, isCurrentReturn)
      .where(and(eq(bookings.id, bookingId), eq(bookings.ownerId, ownerId)));
    if (!trip) throw notFound('trip');
    return trip;
  }
}
