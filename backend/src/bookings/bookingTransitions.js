import { Dependencies, Injectable } from '@nestjs/common';
import { awaitsTrailer, findLapse, nextReminderAt, roleIn } from '@towfolk/domain/trips';
import { and, eq } from 'drizzle-orm';
import { followsOutTrip, getOverdueCutoff } from '../availability/trailerOut.js';
import { CLOCK } from '../config/parts.js';
import { indexById } from '../database/indexById.js';
import { bookingHistory, bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { updateRows } from '../database/updateRows.js';
import { notFound } from '../http/refusal.js';
import { BookingNotifier } from './bookingNotifier.js';
import { requireTransition } from './refusals.js';
import { TRAILER_NOTICES } from './trailerNotices.js';
import { TripEffects } from './tripEffects.js';

/** The only writer of a booking's status. Lock the booking here, then apply an event to it. */
@Injectable()
@Dependencies(TripEffects, BookingNotifier, CLOCK)
export class BookingTransitions {
  #deadlineSteps = [];
  #followUpSteps = [];

  constructor(effects, bookingNotifier, clock) {
    Object.assign(this, { effects, bookingNotifier, clock });
  }

  /** `step(tx, booking, now)` applies another module's deadline at each lock, and returns the booking. */
  registerDeadlineStep(step) {
    this.#deadlineSteps.push(step);
  }

  /** `step(tx, booking)` runs after each update of a booking, and returns the booking. */
  registerFollowUp(step) {
    this.#followUpSteps.push(step);
  }

  /** Brings each up to date with its deadlines, so that a late timer changes no outcome. */
  async lockAll(tx, condition) {
    const locked = await tx
      .select()
      .from(bookings)
      .where(condition)
      .orderBy(bookings.id)
      .for('no key update');
    return this.#applyDeadlines(tx, locked);
  }

  async lockBooking(tx, id) {
    const [booking] = await this.lockAll(tx, eq(bookings.id, id));
    if (!booking) throw notFound('trip');
    return booking;
  }

  async lockAsParty(tx, id, userId) {
    const booking = await this.lockBooking(tx, id);
    const role = roleIn(booking, userId);
    if (!role) throw notFound('trip');
    return { booking, role };
  }

  /** Work that touches the listing as well calls this before it locks the booking. */
  async lockListingOf(tx, id) {
    const booking = await this.findAndLockListing(tx, id);
    if (!booking) throw notFound('trip');
    return booking;
  }

  /** Like `lockListingOf`, but returns undefined if there is no such booking. */
  async findAndLockListing(tx, id) {
    const [row] = await tx
      .select({ booking: bookings })
      .from(bookings)
      .innerJoin(listings, eq(listings.id, bookings.listingId))
      .where(eq(bookings.id, id))
      .for('no key update', { of: listings });
    return row?.booking;
  }

  async create(tx, values) {
    const request = { ...values, status: 'requested' };
    const step = { event: 'request', actor: 'renter', at: request.createdAt };
    const [conversationId] = await this.bookingNotifier.publishEvents(tx, [
      { booking: request, step },
    ]);
    const [booking] = await tx
      .insert(bookings)
      .values({ ...request, conversationId })
      .returning();
    await this.#recordHistory(tx, [{ booking, step }]);
    this.bookingNotifier.emitChanged(tx, booking);
    return booking;
  }

  /**
   * `at` is when the event happened, if not now. `byStaff` marks an agent acting as a party.
   * `cause` is a code for history, and `reason` a person's own words.
   */
  async applyEvent(tx, booking, event, details) {
    const [updated] = await this.applyAll(tx, [{ ...details, booking, event }]);
    return updated;
  }

  /** Like `applyEvent`, with a `{ booking, event, ...details }` for each of several distinct bookings. */
  async applyAll(tx, commands) {
    if (!commands.length) return [];
    const plans = commands.map((command) => this.#planTransition(command));
    await this.effects.run(tx, plans);
    const updated = await this.#updateAll(tx, plans);
    const events = plans.map(({ before, step }, index) => ({
      booking: updated[index],
      before,
      step,
    }));
    await this.#recordHistory(tx, events);
    await this.bookingNotifier.publishEvents(tx, events);
    return updated;
  }

  /** Call when `role` submits or confirms the inspection of this `kind`. The booking must be locked. */
  recordHandover(tx, booking, kind, role) {
    return this.updateBooking(tx, booking, {
      // Recording the return also says that the pickup happened.
      [`${role}RecordedPickup`]: true,
      ...(role === 'renter' && { pickupDeniedAt: null }),
      ...(kind === 'return' && { returnRecordedAt: booking.returnRecordedAt ?? this.clock.now() }),
    });
  }

  /** For what isn't a change of status. The booking must be locked. */
  async updateBooking(tx, booking, changes) {
    const [updated] = await this.#updateAll(tx, [{ before: booking, changes }]);
    return updated;
  }

  #planTransition({ booking: before, event, ...details }) {
    const { actor, reason, byStaff = actor === 'staff', at = this.clock.now() } = details;
    const transition = requireTransition(before, event, byStaff ? 'staff' : actor, at);
    const { to: status, getCause, effects } = transition;
    const cause = details.cause ?? getCause?.(before, actor, at) ?? null;
    return {
      before,
      step: { event, cause, actor, reason, byStaff, at },
      effects,
      changes: { status, remindAt: nextReminderAt({ ...before, status }, at) },
    };
  }

  async #updateAll(tx, updates) {
    const changesById = new Map(updates.map(({ before, changes }) => [before.id, changes]));
    const rowsById = indexById(await updateRows(tx, bookings, changesById));
    const updated = [];
    for (const id of changesById.keys()) {
      let booking = rowsById.get(id);
      for (const step of this.#followUpSteps) booking = await step(tx, booking);
      this.bookingNotifier.emitChanged(tx, booking);
      updated.push(booking);
    }
    return updated;
  }

  async #applyDeadlines(tx, lockedBookings) {
    const now = this.clock.now();
    const current = [];
    const lapses = [];
    for (let booking of lockedBookings) {
      for (const step of this.#deadlineSteps) booking = await step(tx, booking, now);
      const lapse = findLapse(booking, now);
      if (lapse) {
        lapses.push({ booking, event: lapse.event, actor: 'system', at: booking[lapse.after] });
      } else {
        booking = await this.#warnIfTrailerIsOut(tx, booking, now);
      }
      current.push(booking);
    }
    const lapsedById = indexById(await this.applyAll(tx, lapses));
    return current.map((booking) => lapsedById.get(booking.id) ?? booking);
  }

  async #warnIfTrailerIsOut(tx, booking, now) {
    if (booking.lateFeeWaived || !awaitsTrailer(booking, now)) return booking;
    const isOut = await tx.$count(
      bookings,
      and(eq(bookings.id, booking.id), followsOutTrip(getOverdueCutoff(now))),
    );
    if (!isOut) return booking;
    await this.bookingNotifier.notifyParties(tx, booking, TRAILER_NOTICES.stillOut);
    return this.updateBooking(tx, booking, { lateFeeWaived: true });
  }

  async #recordHistory(tx, events) {
    const rows = events.map(({ booking, step }) => ({
      ...step,
      bookingId: booking.id,
      status: booking.status,
    }));
    await tx.insert(bookingHistory).values(rows);
  }
}
