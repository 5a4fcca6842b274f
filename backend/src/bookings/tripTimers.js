import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from '@towfolk/domain/dates';
import { formatMoment } from '@towfolk/domain/format';
import {
  formatDue,
  LAPSES,
  nextReminderAt,
  OUT_WARNING_HOURS,
  remindersOf,
} from '@towfolk/domain/trips';
import { and, eq, inArray, isNull, not } from 'drizzle-orm';
import { followsOutTrip } from '../availability/trailerOut.js';
import { Deadlines } from '../clock/deadlines.js';
import { bookings, notYetStuckIn } from '../database/schema/bookings.js';
import { BookingTransitions } from './bookingTransitions.js';
import { DELIVERY_REMINDER_NOTICES, formatExtrasNote } from './optionNotices.js';
import { BookingNotifier } from './bookingNotifier.js';

const REMINDER_NOTICES = {
  pickupSoon({ booking, names }) {
    const pickup = `${booking.title}, ${formatMoment(booking.startsAt, booking.timeZone)}.`;
    return {
      kind: 'reminder',
      renter: [
        'Your pickup is coming up',
        `${pickup} ${booking.selfService ? 'Unlock it with the access code on your trip' : 'Bring your ID'}, and take the inspection photos before you drive off.`,
      ],
      owner: [
        `${names.renter} picks up soon`,
        `${pickup} Check the tires and lights, and have it ready to hitch.${formatExtrasNote(booking)}`,
      ],
    };
  },
  accessCodeReady: ({ trip }) => ({
    kind: 'reminder',
    renter: [
      'Your access code is ready',
      `${trip}. Open it on your trip while you have signal, and your phone keeps it.`,
    ],
  }),
  returnSoon({ booking, names }) {
    const body = `${booking.title} is due back ${formatDue(booking)}. Do the return inspection ${booking.selfService ? 'in the app' : 'together'}.`;
    return {
      kind: 'reminder',
      renter: ['Your return is coming up', body],
      owner: [`${names.renter} returns your trailer soon`, body],
    };
  },
  overdue({ booking, names }) {
    const due = `${booking.title} was due back ${formatDue(booking)}.`;
    return {
      kind: 'reminder',
      renter: ['Your return is overdue', `${due} Tell ${names.owner} when to expect you.`],
      owner: ['Your trailer is overdue', `${due} If it’s back, record the return inspection.`],
    };
  },
};

/** Expiry, completion and reminders. */
@Injectable()
@Dependencies(BookingTransitions, BookingNotifier, Deadlines)
export class TripTimers {
  constructor(transitions, bookingNotifier, deadlines) {
    Object.assign(this, { transitions, bookingNotifier });
    // Locking a booking is enough to apply a deadline that has passed.
    const settle = (tx, { id }) => transitions.lockBooking(tx, id);
    const settleBatch = (tx, rows) => {
      const ids = rows.map(({ id }) => id);
      return transitions.lockAll(tx, inArray(bookings.id, ids));
    };
    for (const { event, from, after } of LAPSES) {
      deadlines.register(`bookings to ${event}`, {
        table: bookings,
        where: eq(bookings.status, from),
        dueAt: bookings[after],
        // A completion locks both parties' accounts, which a batch wouldn't do in order of id.
        ...(event === 'expire' ? { settleBatch } : { settle }),
      });
    }
    deadlines.register('trips whose trailer is still out', {
      table: bookings,
      where: and(
        notYetStuckIn('accepted'),
        not(bookings.lateFeeWaived),
        not(bookings.renterRecordedPickup),
        isNull(bookings.accessCodeOpenedAt),
      ),
      getCondition: followsOutTrip,
      dueAt: bookings.startsAt,
      getCutoff: (now) => addHours(now, OUT_WARNING_HOURS),
      settle,
    });
    deadlines.register('trip reminders', {
      table: bookings,
      dueAt: bookings.remindAt,
      settle: (tx, { id }, now) => this.#sendReminder(tx, id, now),
    });
  }

  async #sendReminder(tx, id, now) {
    const booking = await this.transitions.lockBooking(tx, id);
    // Another server may have sent it while this one waited for the lock.
    if (!booking.remindAt || booking.remindAt > now) return;
    await this.transitions.updateBooking(tx, booking, { remindAt: nextReminderAt(booking, now) });
    const reminder = remindersOf(booking).findLast(({ at, until }) => at <= now && now < until);
    const notices = { ...REMINDER_NOTICES, ...(booking.deliveryArea && DELIVERY_REMINDER_NOTICES) };
    if (reminder) await this.bookingNotifier.notifyParties(tx, booking, notices[reminder.name]);
  }
}
