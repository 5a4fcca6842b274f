import { Dependencies, Injectable } from '@nestjs/common';
import { describeCalendarEvent, otherParty, partyId, roleIn } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import parseAddresses from 'nodemailer/lib/addressparser';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { CLOCK, SETTINGS } from '../config/parts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';
import { formatICalendar } from '../http/iCalendar.js';
import { conflict, notFound } from '../http/refusal.js';
import { buildAppLinkUrl } from '../notifications/appLinkUrl.js';
import { presentPickup } from './bookingPlace.presenter.js';

const ATTENDEE_PARAMETERS = { role: 'REQ-PARTICIPANT', partstat: 'ACCEPTED', rsvp: 'FALSE' };

/** A trip as an iCalendar event. Its UID never changes, and each mailed version has a higher SEQUENCE. */
@Injectable()
@Dependencies(Database, AccountsPresenter, SETTINGS, CLOCK)
export class TripCalendar {
  constructor(database, people, settings, clock) {
    Object.assign(this, { db: database.db, people, settings, clock });
    // Calendars apply an update only if its organizer is the mail's sender.
    this.organizerAddress = parseAddresses(settings.MAIL_FROM)[0].address;
  }

  async formatDownload(bookingId, viewerId) {
    const [booking] = await this.db.select().from(bookings).where(eq(bookings.id, bookingId));
    const role = booking && roleIn(booking, viewerId);
    if (!role) throw notFound('trip');
    if (!booking.acceptedAt) {
      throw conflict('not_accepted', 'Only an accepted trip can be added to a calendar.');
    }
    const otherId = partyId(booking, otherParty(role));
    const [otherUser] = await this.db.select().from(users).where(eq(users.id, otherId));
    const event = this.#buildEvent(booking, role, otherUser);
    return formatICalendar({ now: this.clock.now(), events: [event] });
  }

  /** Nodemailer's `icalEvent` for the party in `role`. */
  buildInvitation(booking, role, parties) {
    const method = booking.status === 'cancelled' ? 'CANCEL' : 'REQUEST';
    const event = {
      ...this.#buildEvent(booking, role, parties[otherParty(role)]),
      organizer: [`mailto:${this.organizerAddress}`, { cn: 'Towfolk' }],
      attendee: [`mailto:${parties[role].email}`, ATTENDEE_PARAMETERS],
    };
    const content = formatICalendar({ method, now: this.clock.now(), events: [event] });
    return { method, filename: 'trip.ics', content };
  }

  #buildEvent(booking, role, otherUser) {
    const { id, status, calendarSequence } = booking;
    const otherPerson = this.people.person(otherUser);
    const event = describeCalendarEvent({
      ...booking,
      role,
      otherPerson,
      pickup: presentPickup(booking),
    });
    const url = buildAppLinkUrl(this.settings, `/trips/${id}`);
    return {
      ...event,
      uid: `trip-${id}-${role}@towfolk`,
      sequence: calendarSequence,
      status: status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
      description: `${event.description}\n${url}`,
      url,
      // The days of a trip don't make anyone busy.
      transp: 'TRANSPARENT',
    };
  }
}
