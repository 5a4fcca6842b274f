import { Dependencies, Injectable } from '@nestjs/common';
import { findAutoConfirmation } from '@towfolk/domain/selfService';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { Deadlines } from '../clock/deadlines.js';
import { bookings } from '../database/schema/bookings.js';
import { selectInspections } from '../inspections/handoverRecord.js';
import { InspectionConfirmations } from '../inspections/inspectionConfirmations.js';

/** Confirms a renter's inspection for a self-service owner who stays silent. */
@Injectable()
@Dependencies(BookingTransitions, InspectionConfirmations, Deadlines)
export class AutoConfirmations {
  constructor(transitions, confirmations, deadlines) {
    Object.assign(this, { transitions, confirmations });
    transitions.registerDeadlineStep((tx, booking, now) => this.#confirmDue(tx, booking, now));
    deadlines.register('inspections to confirm', {
      table: bookings,
      dueAt: bookings.autoConfirmAt,
      settle: (tx, { id }) => transitions.lockBooking(tx, id),
    });
  }

  async #confirmDue(tx, booking, now) {
    if (!booking.autoConfirmAt || booking.autoConfirmAt > now) return booking;
    const next = findAutoConfirmation(booking, await selectInspections(tx, booking.id));
    if (!next || next.at > now) return this.confirmations.scheduleAutoConfirmation(tx, booking);
    // `autoConfirmAt` is the later one if the owner turned self-service on after the record.
    const at = new Date(Math.max(next.at, booking.autoConfirmAt));
    const confirmed = await this.confirmations.confirmBySilence(tx, booking, next.inspection, at);
    return this.#confirmDue(tx, confirmed, now);
  }
}
