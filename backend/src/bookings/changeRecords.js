import { Dependencies, Injectable } from '@nestjs/common';
import { CHANGE_LABELS, findExpiryCause, formatNewTimes } from '@towfolk/domain/changes';
import { and, eq } from 'drizzle-orm';
import { Reservations } from '../availability/reservations.js';
import { TripThreads } from '../chat/tripThreads.js';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { tripChanges } from '../database/schema/tripChanges.js';
import { Charges } from '../payments/charges.js';
import { BookingTransitions } from './bookingTransitions.js';
import { CHANGE_NOTICES } from './changeNotices.js';
import { NO_CAPTURE } from './recordEffects.js';
import { BookingNotifier } from './bookingNotifier.js';

/**
 * The only writer of trip changes. It ends one that time or its trip has overtaken, so a locked
 * booking's `openChangeId` always names a change that can still be answered.
 */
@Injectable()
@Dependencies(
  BookingTransitions,
  Reservations,
  Charges,
  TripThreads,
  BookingNotifier,
  Deadlines,
  CLOCK,
)
export class ChangeRecords {
  #acceptanceListeners = [];

  constructor(transitions, reservations, charges, threads, bookingNotifier, deadlines, clock) {
    Object.assign(this, { transitions, reservations, charges, threads, bookingNotifier, clock });
    transitions.registerDeadlineStep((tx, booking) => this.#expireIfDue(tx, booking));
    transitions.registerFollowUp((tx, booking) => this.#expireIfDue(tx, booking));
    deadlines.register('trip changes to expire', {
      table: tripChanges,
      where: eq(tripChanges.status, 'requested'),
      dueAt: tripChanges.respondBy,
      settle: (tx, { bookingId }) => transitions.lockBooking(tx, bookingId),
    });
  }

  /** `listener(tx, booking, line)` runs in the transaction that moves a trip. `line` says how. */
  onAccepted(listener) {
    this.#acceptanceListeners.push(listener);
  }

  async findById(db, id) {
    const [change] = await db.select().from(tripChanges).where(eq(tripChanges.id, id));
    return change;
  }

  /** `values.id` is new, or that of an unpaid instant change that is tried again. */
  async openChange(tx, booking, values) {
    const { id: bookingId, ownerId, startDate, endDate, days, startsAt, dueAt } = booking;
    const isEarlierAttempt = and(
      eq(tripChanges.id, values.id),
      eq(tripChanges.bookingId, bookingId),
    );
    await tx.delete(tripChanges).where(isEarlierAttempt);
    const [change] = await tx
      .insert(tripChanges)
      .values({
        ...{ ...values, bookingId, ownerId, status: 'requested' },
        previous: { startDate, endDate, days, startsAt, dueAt },
        createdAt: this.clock.now(),
      })
      .returning();
    await this.transitions.updateBooking(tx, booking, { openChangeId: change.id });
    await this.announceChange(tx, booking, change);
    return change;
  }

  markCapturing(tx, { id }, captureId) {
    return this.#updateChange(tx, id, { captureId, captureStartedAt: this.clock.now() });
  }

  markClosed(tx, id, outcome) {
    return this.#updateChange(tx, id, { ...outcome, ...NO_CAPTURE, closedAt: this.clock.now() });
  }

  /**
   * Ends the booking's open change with `outcome`, `{ status, cause?, reason? }`, and returns the
   * booking. A capture that is under way and succeeds later is refunded.
   */
  async abandonChange(tx, booking, outcome) {
    const change = await this.markClosed(tx, booking.openChangeId, outcome);
    if (change.chargeId) {
      await this.reservations.releaseChange(tx, booking.id, change.id);
      await this.charges.releaseHold(tx, change.chargeId);
    }
    await this.announceChange(tx, booking, change);
    return this.transitions.updateBooking(tx, booking, { openChangeId: null });
  }

  /** Puts the change's status in the trip's thread, and notifies. */
  async announceChange(tx, booking, change, facts) {
    const { status, cause, isInstant } = change;
    // A cancellation or a return sends its own notice, and an instant change waits for its capture.
    if (cause === 'trip_ended' || (isInstant && status === 'requested')) return;
    const line = `${CHANGE_LABELS[status].label} · ${formatNewTimes(change, booking.timeZone)}`;
    if (!isInstant || status === 'accepted') await this.threads.record(tx, booking, line);
    if (status === 'accepted') {
      for (const listener of this.#acceptanceListeners) await listener(tx, booking, line);
    }
    await this.bookingNotifier.notifyParties(tx, booking, CHANGE_NOTICES[status], {
      change,
      ...facts,
    });
  }

  async #expireIfDue(tx, booking) {
    if (!booking.openChangeId) return booking;
    const change = await this.findById(tx, booking.openChangeId);
    const cause = findExpiryCause(change, booking, this.clock.now());
    return cause ? this.abandonChange(tx, booking, { status: 'expired', cause }) : booking;
  }

  async #updateChange(tx, id, columns) {
    const hasId = eq(tripChanges.id, id);
    const [change] = await tx.update(tripChanges).set(columns).where(hasId).returning();
    return change;
  }
}
