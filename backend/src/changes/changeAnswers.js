import { Dependencies, Injectable } from '@nestjs/common';
import { freeHeldDays } from '@towfolk/domain/changes';
import { isCaptureBlocking } from '@towfolk/domain/trips';
import { Availability } from '../availability/availability.js';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { ChangeRecords } from '../bookings/changeRecords.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { conflict, notFound, Refusal } from '../http/refusal.js';
import { NotificationFeed } from '../notifications/notificationFeed.js';
import { Charges } from '../payments/charges.js';
import { assertAcceptable, assertOpen, assertRoleMay } from './changeChecks.js';
import { ChangeSettlements } from './changeSettlements.js';

const CAPTURE_FAILED_MESSAGE =
  'The renter’s card couldn’t be charged, so the trip stays as booked. We’ve told them.';

/** What the parties do with an open change. A `target` is `{ bookingId, changeId, userId }`. */
@Injectable()
@Dependencies(
  Database,
  BookingTransitions,
  ChangeRecords,
  ChangeSettlements,
  Availability,
  Charges,
  NotificationFeed,
  CLOCK,
)
export class ChangeAnswers {
  constructor(database, transitions, records, settlements, availability, charges, feed, clock) {
    Object.assign(this, {
      database,
      transitions,
      records,
      settlements,
      availability,
      charges,
      feed,
      clock,
    });
  }

  async acceptChange(target) {
    const capture = await this.database.transaction(async (tx) => {
      await this.transitions.lockListingOf(tx, target.bookingId);
      const { booking, change } = await this.#lockChange(tx, target, 'accept');
      if (change.status === 'accepted') return undefined;
      assertOpen(change);
      // Accepting again resumes the capture that is already under way.
      if (change.captureId) return { id: change.captureId };
      await assertAcceptable(tx, booking, change, await this.#loadCalendar(tx, booking, change));
      return this.settlements.startAcceptance(tx, booking, change);
    });
    if (!capture) return;
    const { status, result } = await this.charges.finishCapture(capture);
    if (status === 'failed') throw new Refusal(402, 'capture_failed', CAPTURE_FAILED_MESSAGE);
    if (result?.isRefunded) {
      throw conflict('wrong_state', 'This change ended before the renter’s bank answered.');
    }
  }

  declineChange(target, { reason }) {
    return this.#endChange(target, 'decline', { status: 'declined', reason });
  }

  withdrawChange(target) {
    return this.#endChange(target, 'withdraw', { status: 'withdrawn' });
  }

  #endChange(target, action, outcome) {
    return this.database.transaction(async (tx) => {
      const { booking, change } = await this.#lockChange(tx, target, action);
      if (change.status === outcome.status) return;
      assertOpen(change);
      if (isCaptureBlocking(change, this.clock.now())) {
        const message = 'This change is being accepted right now. Try again in a moment.';
        throw conflict('acceptance_in_progress', message);
      }
      await this.records.abandonChange(tx, booking, outcome);
    });
  }

  async #lockChange(tx, { bookingId, changeId, userId }, action) {
    const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
    const change = await this.records.findById(tx, changeId);
    if (change?.bookingId !== bookingId) throw notFound('change');
    assertRoleMay(role, action);
    await this.feed.markRead(tx, userId, { path: `/trips/${bookingId}` });
    return { booking, change };
  }

  async #loadCalendar(tx, booking, change) {
    const listing = await this.availability.lockListing(tx, booking.listingId);
    const { startDate, endDate } = change;
    const range = { startDate, endDate, ignoredBookingId: booking.id };
    return freeHeldDays(await this.availability.loadCalendar(tx, listing, range), booking);
  }
}
