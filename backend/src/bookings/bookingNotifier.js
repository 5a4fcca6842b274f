import { Dependencies, Injectable } from '@nestjs/common';
import { getVisibleReason } from '@towfolk/domain/chat';
import { formatDayRange, formatMoment } from '@towfolk/domain/format';
import { formatDue, formatThreadLine, PARTIES, partyId } from '@towfolk/domain/trips';
import { inArray } from 'drizzle-orm';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { TripThreads } from '../chat/tripThreads.js';
import { indexById } from '../database/indexById.js';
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

function describeEvent({ booking, before, step }) {
  const reason =
    step.reason && getVisibleReason({ ...step, status: booking.status }, { reasonMasked: true });
  return { booking, buildNotices: EVENT_NOTICES[step.event], facts: { ...step, before, reason } };
}

/** Notifies a booking's parties of its events. */
@Injectable()
@Dependencies(Notifier, NotificationFeed, TripThreads, AccountsPresenter, Realtime, TripCalendar)
export class BookingNotifier {
  constructor(notifier, feed, threads, people, realtime, calendar) {
    Object.assign(this, { notifier, feed, threads, people, realtime, calendar });
  }

  emitChanged(tx, { renterId, ownerId }) {
    this.realtime.changed(tx, [renterId, ownerId], SUBJECTS);
  }

  /** Puts each `{ booking, before, step }` in its trip's thread, and notifies. Returns the threads' ids. */
  async publishEvents(tx, events) {
    const lines = events.map(({ booking, step }) => ({
      booking,
      line: formatThreadLine(booking, step),
    }));
    const conversationIds = await this.threads.recordAll(tx, lines);
    for (const { booking, step } of events) await this.#markActedOn(tx, booking, step);
    await this.#notifyAll(tx, events.map(describeEvent));
    return conversationIds;
  }

  /**
   * `buildNotices({ booking, names, trip, ...facts })` gives `{ kind, renter, owner }`, with a
   * `[title, body]` for each party who should hear of it. A `subpath` links to a page of the trip.
   * With `updatesCalendar`, both parties are mailed `booking` as a calendar event.
   */
  notifyParties(tx, booking, buildNotices, facts) {
    return this.#notifyAll(tx, [{ booking, buildNotices, facts }]);
  }

  async #notifyAll(tx, entries) {
    const userIds = entries.flatMap(({ booking }) => [booking.renterId, booking.ownerId]);
    const usersById = indexById(await tx.select().from(users).where(inArray(users.id, userIds)));
    const notices = entries.flatMap((entry) => this.#prepareNotices(entry, usersById));
    await this.notifier.notifyUsers(tx, notices);
  }

  #prepareNotices({ booking, buildNotices, facts }, usersById) {
    const trip = `${booking.title}, ${formatDayRange(booking.startDate, booking.endDate)}`;
    const parties = {
      renter: usersById.get(booking.renterId),
      owner: usersById.get(booking.ownerId),
    };
    const names = {
      renter: this.people.person(parties.renter).name,
      owner: this.people.person(parties.owner).name,
    };
    const notices = buildNotices({ booking, names, trip, ...facts });
    const prepared = [];
    for (const role of PARTIES) {
      const notice = {
        user: parties[role],
        kind: notices.kind,
        link: getTripPath(booking) + (notices.subpath ?? ''),
        ...(notices.updatesCalendar && {
          icalEvent: this.calendar.buildInvitation(booking, role, parties),
        }),
      };
      if (notices[role]) {
        const [title, body] = notices[role];
        prepared.push({ ...notice, title, body });
      } else if (notice.icalEvent) {
        prepared.push({ ...notice, ...describeCalendarMail(booking), isMailOnly: true });
      }
    }
    return prepared;
  }

  /** A party who acts on a trip has dealt with its earlier notifications. */
  async #markActedOn(tx, booking, { event, actor, byStaff }) {
    if (event === 'request' || byStaff || !PARTIES.includes(actor)) return;
    await this.feed.markRead(tx, partyId(booking, actor), { path: getTripPath(booking) });
  }
}
