import { Dependencies, Injectable } from '@nestjs/common';
import { awaitsTrailer, findLapse, nextReminderAt, roleIn } from '@towfolk/domain/trips';
import { and, eq } from 'drizzle-orm';
import { followsOutTrip } from '../availability/trailerOut.js';
import { CLOCK } from '../config/parts.js';
import { bookingHistory, bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { notFound } from '../http/refusal.js';
import { requireTransition } from './refusals.js';
import { TRAILER_NOTICES } from './trailerNotices.js';
import { TripEffects } from './tripEffects.js';
import { BookingNotifier } from './bookingNotifier.js';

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
    const current = [];
    for (const booking of locked) current.push(await this.#applyDeadlines(tx, booking));
    return current;
  }

  async lock(tx, id) {
    const [booking] = await this.lockAll(tx, eq(bookings.id, id));
    if (!booking) throw notFound('trip');
    return booking;
  }

  async lockAsParty(tx, id, userId) {
    const booking = await this.lock(tx, id);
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
    const conversationId = await this.bookingNotifier.publishEvent(tx, request, step);
    const [booking] = await tx
      .insert(bookings)
      .values({ ...request, conversationId })
      .returning();
    await this.#recordStep(tx, booking, step);
    this.bookingNotifier.emitChanged(tx, booking);
    return booking;
  }

  /**
   * `at` is when the event happened, if not now. `byStaff` marks an agent acting as a party.
   * `cause` is a code for history, and `reason` a person's own words.
   */
  async apply(tx, before, event, details) {
    const { actor, reason, byStaff = actor === 'staff', at = this.clock.now() } = details;
    const transition = requireTransition(before, event, byStaff ? 'staff' : actor, at);
    const { to: status, getCause, effects } = transition;
    const cause = details.cause ?? getCause?.(before, actor, at) ?? null;
    const step = { event, cause, actor, reason, byStaff, at };
    const booking = await this.update(tx, before, {
      status,
      remindAt: nextReminderAt({ ...before, status }, at),
      ...(await this.effects.run(tx, effects, before, step)),
    });
    await this.#recordStep(tx, booking, step);
    await this.bookingNotifier.publishEvent(tx, booking, { ...step, before });
    return booking;
  }

  /** Call when `role` submits or confirms the inspection of this `kind`. The booking must be locked. */
  recordHandover(tx, booking, kind, role) {
    return this.update(tx, booking, {
      // Recording the return also says that the pickup happened.
      [`${role}RecordedPickup`]: true,
      ...(role === 'renter' && { pickupDeniedAt: null }),
      ...(kind === 'return' && { returnRecordedAt: booking.returnRecordedAt ?? this.clock.now() }),
    });
  }

  /** For what isn't a change of status. The booking must be locked. */
  async update(tx, { id }, changes) {
    let [booking] = await tx.update(bookings).set(changes).where(eq(bookings.id, id)).returning();
    for (const step of this.#followUpSteps) booking = await step(tx, booking);
    this.bookingNotifier.emitChanged(tx, booking);
    return booking;
  }

  async #applyDeadlines(tx, lockedBooking) {
    const now = this.clock.now();
    let booking = lockedBooking;
    for (const step of this.#deadlineSteps) booking = await step(tx, booking, now);
    const lapse = findLapse(booking, now);
    if (!lapse) return this.#warnIfTrailerIsOut(tx, booking, now);
    return this.apply(tx, booking, lapse.event, { actor: 'system', at: booking[lapse.after] });
  }

  async #warnIfTrailerIsOut(tx, booking, now) {
    if (booking.lateFeeWaived || !awaitsTrailer(booking, now)) return booking;
    const isOut = await tx.$count(bookings, and(eq(bookings.id, booking.id), followsOutTrip(now)));
    if (!isOut) return booking;
    await this.bookingNotifier.notifyParties(tx, booking, TRAILER_NOTICES.stillOut);
    return this.update(tx, booking, { lateFeeWaived: true });
  }

  async #recordStep(tx, booking, step) {
    await tx
      .insert(bookingHistory)
      .values({ ...step, bookingId: booking.id, status: booking.status });
  }
}
