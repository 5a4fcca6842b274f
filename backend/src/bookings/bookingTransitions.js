import { Dependencies, Injectable } from '@nestjs/common';
import { reviewDeadline } from '@towfolk/domain/reviews';
import { claimDeadline, findLapse, nextReminderAt, roleIn } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { Availability } from '../availability/availability.js';
import { CLOCK } from '../config/parts.js';
import { bookingHistory, bookings } from '../database/schema/bookings.js';
import { notFound } from '../http/refusal.js';
import { assertNoCapture, requireTransition } from './refusals.js';
import { TripEffects } from './tripEffects.js';
import { TripNews } from './tripNews.js';

const STAMPS = {
  accepted: (at) => ({ acceptedAt: at }),
  returned: (at) => ({ claimBy: claimDeadline(at) }),
  completed: (at) => ({ completedAt: at, reviewBy: reviewDeadline(at) }),
};

/** The only writer of a booking's status. Lock the booking here, then apply an event to it. */
@Injectable()
@Dependencies(Availability, TripEffects, TripNews, CLOCK)
export class BookingTransitions {
  constructor(availability, effects, news, clock) {
    Object.assign(this, { availability, effects, news, clock });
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
    for (const booking of locked) current.push(await this.#catchUp(tx, booking));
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
    const [unlocked] = await tx.select().from(bookings).where(eq(bookings.id, id));
    if (!unlocked) throw notFound('trip');
    await this.availability.lockListing(tx, unlocked.listingId);
    return unlocked;
  }

  /** Returns undefined if the id is taken. */
  async create(tx, values) {
    const [created] = await tx
      .insert(bookings)
      .values({ ...values, status: 'requested' })
      .onConflictDoNothing()
      .returning();
    if (!created) return undefined;
    const step = { event: 'request', actor: 'renter', at: created.createdAt };
    return this.update(tx, created, { conversationId: await this.#publish(tx, created, step) });
  }

  /** `at` is when the event happened, if not now. `byStaff` marks an agent acting as a party. */
  async apply(
    tx,
    before,
    event,
    { actor, reason, byStaff = actor === 'staff', at = this.clock.now() },
  ) {
    assertNoCapture(before);
    const { to: status } = requireTransition(before, event, actor, at);
    const step = { event, actor, reason, byStaff, at };
    const booking = await this.update(tx, before, {
      status,
      remindAt: nextReminderAt({ ...before, status }, at),
      ...STAMPS[status]?.(at),
      ...(await this.effects.carryOut(tx, before, status, step)),
    });
    await this.#publish(tx, booking, step);
    return booking;
  }

  /** For what isn't a change of status. The booking must be locked. */
  async update(tx, { id }, changes) {
    const [booking] = await tx.update(bookings).set(changes).where(eq(bookings.id, id)).returning();
    this.news.refreshScreens(tx, booking);
    return booking;
  }

  #catchUp(tx, booking) {
    const lapse = !booking.captureId && findLapse(booking, this.clock.now());
    if (!lapse) return booking;
    return this.apply(tx, booking, lapse.event, { actor: 'system', at: booking[lapse.after] });
  }

  async #publish(tx, booking, step) {
    const { actor, byStaff, reason, at } = step;
    await tx
      .insert(bookingHistory)
      .values({ bookingId: booking.id, status: booking.status, actor, byStaff, reason, at });
    return this.news.announce(tx, booking, step);
  }
}
