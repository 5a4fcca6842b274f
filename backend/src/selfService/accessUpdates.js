import { Dependencies, Injectable } from '@nestjs/common';
import { nextReminderAt } from '@towfolk/domain/trips';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { followsListing } from '../bookings/pickupNotes.js';
import { BookingNotifier } from '../bookings/bookingNotifier.js';
import { CLOCK } from '../config/parts.js';
import { bookings } from '../database/schema/bookings.js';
import { listings } from '../database/schema/listings.js';
import { InspectionConfirmations } from '../inspections/inspectionConfirmations.js';
import { ListingEdits } from '../listings/listingEdits.js';

function buildUpdateNotice({ booking, before, names, trip }) {
  const build = (title, body) => ({ kind: 'reminder', renter: [title, `${trip}. ${body}`] });
  if (!booking.selfService) {
    return build(`${names.owner} will meet you in person`, 'There’s no access code for it now.');
  }
  if (!before.selfService) {
    return build(
      'Your trip is now self-service',
      `${names.owner} won’t be there. You unlock the trailer with a code from your trip.`,
    );
  }
  return booking.accessCodeOpenedAt && !booking.pickupDeniedAt
    ? build(
        'Your access code has changed',
        'Open your trip while you have signal to get the new one.',
      )
    : {};
}

/** Copies a listing's self-service setting and access code to its open trips. */
@Injectable()
@Dependencies(ListingEdits, BookingTransitions, InspectionConfirmations, BookingNotifier, CLOCK)
export class AccessUpdates {
  constructor(edits, transitions, confirmations, bookingNotifier, clock) {
    Object.assign(this, { transitions, confirmations, bookingNotifier, clock });
    edits.onChanged((tx, listing) => this.#copyToTrips(tx, listing));
  }

  /** For a locked booking whose return was set aside: it missed any change since that record. */
  async refreshTrip(tx, { id, listingId }) {
    const [listing] = await tx.select().from(listings).where(eq(listings.id, listingId));
    await this.#copyToTrips(tx, listing, eq(bookings.id, id));
  }

  async #copyToTrips(tx, listing, condition) {
    const { status, selfService, accessCode } = listing;
    if (status === 'draft') return;
    const isOutdated = selfService
      ? or(eq(bookings.selfService, false), ne(bookings.accessCode, accessCode))
      : // A renter who has opened the code relies on it for the return.
        and(eq(bookings.selfService, true), isNull(bookings.accessCodeOpenedAt));
    // A code that changes after the return record is meant for the next renter.
    const isBeforeReturn = isNull(bookings.returnRecordedAt);
    const outdated = await this.transitions.lockAll(
      tx,
      and(followsListing(listing), isBeforeReturn, isOutdated, condition),
    );
    const now = this.clock.now();
    for (const before of outdated) {
      const booking = await this.transitions.updateBooking(tx, before, {
        selfService,
        accessCode,
        ...(selfService !== before.selfService && {
          remindAt: nextReminderAt({ ...before, selfService }, now),
        }),
      });
      await this.confirmations.scheduleAutoConfirmation(tx, booking);
      await this.bookingNotifier.notifyParties(tx, booking, buildUpdateNotice, { before });
    }
  }
}
