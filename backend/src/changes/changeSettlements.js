import { Dependencies, Injectable } from '@nestjs/common';
import { movesPickup, priceChange } from '@towfolk/domain/changes';
import { isLateToCancel, nextReminderAt } from '@towfolk/domain/trips';
import { and, ne } from 'drizzle-orm';
import { Reservations } from '../availability/reservations.js';
import { BookingAccounting } from '../bookings/bookingAccounting.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { ChangeRecords } from '../bookings/changeRecords.js';
import { isOverlapping } from '../bookings/overlapConditions.js';
import { RequestClosures } from '../bookings/requestClosures.js';
import { CLOCK } from '../config/parts.js';
import { bookings } from '../database/schema/bookings.js';
import { ChargePurposes } from '../payments/chargePurposes.js';
import { Charges } from '../payments/charges.js';
import { PayoutScheduler } from '../payouts/payoutScheduler.js';

/** The booking's times after `change`, and the deadlines that follow from them. */
function buildScheduleColumns(booking, change, now) {
  const { startDate, endDate, days, startsAt, dueAt, createdAt } = change;
  const movesNextHandover = booking.status === 'active' || movesPickup(change, booking);
  const isLate = isLateToCancel(booking.startsAt, createdAt);
  return {
    ...{ startDate, endDate, days, startsAt, dueAt },
    remindAt: nextReminderAt({ ...booking, startsAt, dueAt }, now),
    calendarSequence: booking.calendarSequence + 1,
    stuckIn: movesNextHandover ? null : booking.stuckIn,
    changedLateAt: booking.changedLateAt ?? (isLate ? createdAt : null),
  };
}

/** Reserves an accepted change's time, captures its hold with no lock held, and moves the trip. */
@Injectable()
@Dependencies(
  BookingTransitions,
  ChangeRecords,
  RequestClosures,
  Reservations,
  BookingAccounting,
  PayoutScheduler,
  Charges,
  ChargePurposes,
  CLOCK,
)
export class ChangeSettlements {
  constructor(
    transitions,
    records,
    closures,
    reservations,
    accounting,
    payouts,
    charges,
    purposes,
    clock,
  ) {
    Object.assign(this, {
      transitions,
      records,
      closures,
      reservations,
      accounting,
      payouts,
      charges,
      clock,
    });
    purposes.registerHandlers('change', {
      async lockSubject(tx, { bookingId }) {
        await transitions.lockListingOf(tx, bookingId);
        return transitions.lockBooking(tx, bookingId);
      },
      onCaptured: async (tx, { subjectId }, booking) =>
        this.#applyChange(tx, booking, await records.findById(tx, subjectId)),
      onCaptureFailed: (tx, _charge, booking) =>
        records.abandonChange(tx, booking, { status: 'unpaid', cause: 'capture_failed' }),
    });
  }

  /**
   * Call with the listing and the booking locked, and the change's time found free. Returns the
   * capture to finish, or undefined if there is nothing to charge and the trip has moved.
   */
  async startAcceptance(tx, booking, change) {
    await this.reservations.reserveChange(tx, booking, change.id, change);
    if (!change.chargeId) {
      await this.#applyChange(tx, booking, change);
      return undefined;
    }
    const deadline = change.respondBy;
    const capture = await this.charges.startCapture(tx, change.chargeId, { deadline });
    await this.records.markCapturing(tx, change, capture.id);
    return capture;
  }

  async #applyChange(tx, before, { id }) {
    const now = this.clock.now();
    const change = await this.records.markClosed(tx, id, { status: 'accepted' });
    const overlapCondition = isOverlapping({ ...change, listingId: before.listingId });
    const overlappingBookings = await this.transitions.lockAll(
      tx,
      and(overlapCondition, ne(bookings.id, before.id)),
    );
    await this.reservations.applyChange(tx, before.id, change);

    const tripLines = await this.accounting.listTripLines(tx, before.id);
    const { ledgerLines, amounts } = priceChange(before, tripLines, change.days);
    const schedule = buildScheduleColumns(before, change, now);
    const moved = { ...before, ...schedule };
    const { refundCents, offsetCents } = await this.#postDifference(tx, moved, change, ledgerLines);
    if (movesPickup(change, before)) await this.payouts.reschedulePayouts(tx, moved);

    const booking = await this.transitions.updateBooking(tx, before, {
      ...{ ...schedule, ...amounts, openChangeId: null },
      refundCents: before.refundCents - offsetCents,
    });
    await this.records.announceChange(tx, booking, change, { refundCents });
    await this.closures.declineRequestsAndChanges(tx, overlappingBookings, 'dates_taken', now);
  }

  async #postDifference(tx, booking, { id, differenceCents }, lineItems) {
    const entry = { source: 'change', sourceId: id, lineItems };
    if (differenceCents <= 0) return this.accounting.recordRefund(tx, booking, entry);
    await this.accounting.recordSale(tx, booking, entry);
    return { refundCents: 0, offsetCents: 0 };
  }
}
