import { Dependencies, Injectable } from '@nestjs/common';
import { getVisibleReason } from '@towfolk/domain/chat';
import { formatDayRange, formatMoment } from '@towfolk/domain/format';
import { formatDue, formatThreadLine, PARTIES, partyId } from '@towfolk/domain/trips';
import { inArray } from 'drizzle-orm';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { TripThreads } from '../chat/tripThreads.js';
import { users } from '../database/schema/accounts.js';
import { NotificationFeed } from '../notifications/notificationFeed.js';
import { Notifier } from '../notifications/notifier.js';
import { Realtime } from '../realtime/realtime.js';
import { EVENT_NOTICES } from './eventNotices.js';
import { TripCalendar } from './tripCalendar.js';

const SUBJECTS = ['bookings', 'hosting', 'payouts', 'listing', 'claims', 'reviews'];

const getTripPath = ({ id }) => `/trips/${id}`;

const describeCalendarMail = (booking) => ({
  title: `For your calendar: ${booking.title}`,
  body: `Pickup is ${formatMoment(booking.startsAt, booking.timeZone)}, and the trailer is due back ${formatDue(booking)}.`,
});

/** Tells a trip's two people what has happened to it. */
@Injectable()
@Dependencies(Notifier, NotificationFeed, TripThreads, AccountsPresenter, Realtime, TripCalendar)
export class BookingNotifier {
  constructor(notifier, feed, threads, people, realtime, calendar) {
    Object.assign(this, { notifier, feed, threads, people, realtime, calendar });
  }

  emitChanged(tx, { renterId, ownerId }) {
    this.realtime.changed(tx, [renterId, ownerId], SUBJECTS);
  }

  /** Puts a change of status in the trip's thread, whose id it returns, and notifies. */
  async publishEvent(tx, booking, step) {
    const conversationId = await this.threads.record(tx, booking, formatThreadLine(booking, step));
    await this.#markActedOn(tx, booking, step);
    const reason =
      step.reason && getVisibleReason({ ...step, status: booking.status }, { reasonMasked: true });
    await this.notifyParties(tx, booking, EVENT_NOTICES[step.event], { ...step, reason });
    return conversationId;
  }

  /**
   * `write({ booking, names, trip, ...facts })` gives `{ kind, renter, owner }`, with a
   * `[title, body]` for each party who should hear of it. A `subpath` links to a page of the trip.
   * With `updatesCalendar`, both parties are mailed `booking` as a calendar event.
   */
  async notifyParties(tx, booking, write, facts) {
    const trip = `${booking.title}, ${formatDayRange(booking.startDate, booking.endDate)}`;
    const parties = await this.#loadParties(tx, booking);
    const names = {
      renter: this.people.person(parties.renter).name,
      owner: this.people.person(parties.owner).name,
    };
    const notices = write({ booking, names, trip, ...facts });
    const getInvitation =
      notices.updatesCalendar && (await this.calendar.reviseEvent(tx, booking, parties));
    for (const role of PARTIES) {
      const notice = {
        kind: notices.kind,
        link: getTripPath(booking) + (notices.subpath ?? ''),
        ...(getInvitation && { icalEvent: getInvitation(role) }),
      };
      if (notices[role]) {
        const [title, body] = notices[role];
        await this.notifier.notifyUser(tx, parties[role], { ...notice, title, body });
      } else if (notice.icalEvent) {
        const userId = parties[role].id;
        await this.notifier.mailOnly(tx, { ...notice, ...describeCalendarMail(booking), userId });
      }
    }
  }

  /** A party who acts on a trip has dealt with its earlier notifications. */
  async #markActedOn(tx, booking, { event, actor, byStaff }) {
    if (event === 'request' || byStaff || !PARTIES.includes(actor)) return;
    await this.feed.markRead(tx, partyId(booking, actor), { path: getTripPath(booking) });
  }

  async #loadParties(tx, { renterId, ownerId }) {
    const rows = await tx
      .select()
      .from(users)
      .where(inArray(users.id, [renterId, ownerId]));
    const findUser = (userId) => rows.find(({ id }) => id === userId);
    return { renter: findUser(renterId), owner: findUser(ownerId) };
  }
}
