import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from '@towfolk/domain/dates';
import { formatMoment } from '@towfolk/domain/format';
import { findCurrentInspection, inspectionDueIn } from '@towfolk/domain/inspections';
import { STUCK_HOURS } from '@towfolk/domain/trips';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { markStuck } from '../bookings/bookingWrites.js';
import { ChangeRecords } from '../bookings/changeRecords.js';
import { TripEffects } from '../bookings/tripEffects.js';
import { Deadlines } from '../clock/deadlines.js';
import { bookings, notYetStuckIn } from '../database/schema/bookings.js';
import { selectInspections } from '../inspections/handoverRecord.js';
import { Tickets } from './tickets.js';

const HANDOVER_DUE = { accepted: 'startsAt', active: 'dueAt' };

/** Opens one ticket for each pickup or return that stays unconfirmed. */
@Injectable()
@Dependencies(Tickets, BookingTransitions, ChangeRecords, TripEffects, Deadlines)
export class StuckTrips {
  constructor(tickets, transitions, changes, effects, deadlines) {
    Object.assign(this, { tickets, transitions });
    changes.onAccepted((tx, { id }, line) => tickets.postTripEvent(tx, id, line));
    effects.register({
      // Without its dispute or an open ticket, no agent would see the trip again.
      watchReturn: async (tx, { id }) =>
        (await tickets.hasOpenTicket(tx, id)) ? {} : { stuckIn: null },
    });
    for (const [status, due] of Object.entries(HANDOVER_DUE)) {
      deadlines.register(`stuck ${status} trips`, {
        table: bookings,
        where: notYetStuckIn(status),
        dueAt: bookings[due],
        getCutoff: (now) => addHours(now, -STUCK_HOURS),
        settle: (tx, { id }, now) => this.#openTicket(tx, id, status, now),
      });
    }
  }

  async #openTicket(tx, bookingId, status, now) {
    // The lock applies any confirmation by silence that is due.
    const locked = await this.transitions.lockBooking(tx, bookingId);
    // A change may have moved the handover since the sweep read it.
    if (now < addHours(locked[HANDOVER_DUE[status]], STUCK_HOURS)) return;
    const booking = await markStuck(tx, bookingId, status);
    if (!booking) return;

    const { listingId, title, timeZone } = booking;
    const handover = inspectionDueIn(status);
    const due = formatMoment(booking[HANDOVER_DUE[status]], timeZone);
    const userId = await findWaitingParty(tx, booking, handover);
    const subject = `Unconfirmed ${handover}: ${title}`;
    const text = `The ${handover} of “${title}” was due ${due}, and it hasn’t been confirmed by both of you. Tell us what happened, and we’ll sort it out.`;
    await this.tickets.open(tx, { userId, subject, listingId, bookingId }, [
      { kind: 'agent', text },
    ]);
  }
}

/** The renter if they have done their part; otherwise the owner, whose trailer is tied up. */
async function findWaitingParty(tx, booking, kind) {
  const inspection = findCurrentInspection(await selectInspections(tx, booking.id), kind);
  return inspection?.renterConfirmedAt ? booking.renterId : booking.ownerId;
}
