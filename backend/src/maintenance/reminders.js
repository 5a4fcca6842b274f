import { Dependencies, Injectable } from '@nestjs/common';
import { addDays, instantAt } from '@towfolk/domain/dates';
import { formatFullDay } from '@towfolk/domain/format';
import { REMINDER_KINDS } from '@towfolk/domain/maintenance';
import { and, eq, not } from 'drizzle-orm';
import { getTimeZone } from '../availability/availability.js';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { listings } from '../database/schema/listings.js';
import { maintenanceReminders } from '../database/schema/maintenance.js';
import { Notifier } from '../notifications/notifier.js';
import { Realtime } from '../realtime/realtime.js';

const REMINDER_TIME = '08:00';

/** The due dates of a trailer's registration, tires and bearings. */
@Injectable()
@Dependencies(Notifier, Realtime, CLOCK, Deadlines)
export class Reminders {
  constructor(notifier, realtime, clock, deadlines) {
    Object.assign(this, { notifier, realtime, clock });
    deadlines.register('maintenance reminders', {
      table: maintenanceReminders,
      dueAt: maintenanceReminders.remindAt,
      where: not(maintenanceReminders.isNotified),
      settle: (tx, reminder) => this.#notifyOwner(tx, reminder),
    });
  }

  listForListing(db, listingId) {
    const { kind, dueOn } = maintenanceReminders;
    return db
      .select({ kind, dueOn })
      .from(maintenanceReminders)
      .where(eq(maintenanceReminders.listingId, listingId))
      .orderBy(kind);
  }

  /** A null `dueOn` removes the reminder. The caller holds the listing's lock. */
  async setDueDay(tx, listing, kind, dueOn) {
    if (!dueOn) {
      await tx
        .delete(maintenanceReminders)
        .where(
          and(eq(maintenanceReminders.listingId, listing.id), eq(maintenanceReminders.kind, kind)),
        );
      return;
    }
    const remindOn = addDays(dueOn, -REMINDER_KINDS[kind].noticeDays);
    const remindAt = instantAt(remindOn, REMINDER_TIME, getTimeZone(listing));
    // A host who has just entered a near date needs no notification about it.
    const changes = { dueOn, remindAt, isNotified: remindAt <= this.clock.now() };
    await tx
      .insert(maintenanceReminders)
      .values({ listingId: listing.id, ownerId: listing.ownerId, kind, ...changes })
      .onConflictDoUpdate({
        target: [maintenanceReminders.listingId, maintenanceReminders.kind],
        set: changes,
      });
  }

  async eraseForListing(tx, listingId) {
    await tx.delete(maintenanceReminders).where(eq(maintenanceReminders.listingId, listingId));
  }

  async #notifyOwner(tx, { id, listingId, ownerId, kind, dueOn }) {
    const [listing] = await tx
      .update(maintenanceReminders)
      .set({ isNotified: true })
      .from(listings)
      .where(
        and(
          eq(maintenanceReminders.id, id),
          eq(maintenanceReminders.dueOn, dueOn),
          not(maintenanceReminders.isNotified),
          eq(listings.id, listingId),
        ),
      )
      .returning({ title: listings.title });
    if (!listing) return;
    await this.notifier.notify(tx, {
      userId: ownerId,
      kind: 'maintenance',
      title: REMINDER_KINDS[kind].task,
      body: `${listing.title}: due ${formatFullDay(dueOn)}.`,
      link: `/host/listings/${listingId}/upkeep`,
    });
    this.realtime.changed(tx, [ownerId], ['hosting']);
  }
}
