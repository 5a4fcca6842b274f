import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { and, eq, getTableColumns, gt, inArray, or } from 'drizzle-orm';
import { assertIdCoversTrip, assertVerified, isInGoodStanding } from '../accounts/standing.js';
import { assertNotBlocked, standingWith } from '../chat/blocks.js';
import { CLOCK } from '../config/parts.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';
import { conflict, forbidden } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';
import { Quotes } from '../listings/quotes.js';

const REPEATED_TERMS = ['listingId', 'startDate', 'endDate', 'coverageTier'];

function assertSameRequest(booking, renterId, request) {
  if (booking.renterId !== renterId) {
    throw conflict('id_taken', 'This request’s id is already in use. Start the request again.');
  }
  if (REPEATED_TERMS.some((term) => booking[term] !== request[term])) {
    const message = 'Your earlier request went through, with other details. Check it in Trips.';
    throw conflict('duplicate_request', message, { bookingId: booking.id });
  }
}

function assertNoBalanceDue(relatedBookings) {
  const unpaid = relatedBookings.find(({ balanceDueCents }) => balanceDueCents > 0);
  if (unpaid) {
    const message = `Pay your ${formatMoney(unpaid.balanceDueCents)} balance before you book again.`;
    throw conflict('balance_due', message, { bookingId: unpaid.id });
  }
}

function assertNoDuplicate(relatedBookings) {
  const duplicate = relatedBookings.find(({ status }) => status === 'requested');
  if (duplicate) {
    const message = 'You’ve already requested this trailer for these dates.';
    throw conflict('duplicate_request', message, { bookingId: duplicate.id });
  }
}

/** Whether a request may be made: asked before the card is held, and again after. */
@Injectable()
@Dependencies(Listings, Quotes, CLOCK)
export class RequestChecks {
  constructor(listings, quotes, clock) {
    Object.assign(this, { listings, quotes, clock });
  }

  /**
   * Like `checkRequest`, under the locks that a new booking needs. They keep the listing from
   * changing, and either account from being closed, suspended or blocked.
   */
  async lockAndCheckRequest(tx, renterId, request) {
    const { listing } = await this.listings.findActive(tx, request.listingId, { lock: true });
    await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, [renterId, listing.ownerId]))
      .orderBy(users.id)
      .for('share');
    return this.checkRequest(tx, renterId, request, listing);
  }

  /** Returns `{ listing, quote }`, or `{ isRepeat }` if the request has its booking, or refuses. */
  async checkRequest(tx, renterId, request, lockedListing) {
    const relatedBookings = await this.#listRelatedBookings(tx, renterId, request);
    const existing = relatedBookings.find(({ id }) => id === request.id);
    if (existing) {
      assertSameRequest(existing, renterId, request);
      return { isRepeat: true };
    }
    const listing =
      lockedListing ?? (await this.listings.findActive(tx, request.listingId)).listing;
    await this.#checkPeople(tx, renterId, listing.ownerId, request);
    assertNoBalanceDue(relatedBookings);
    const quote = await this.quotes.price(tx, listing, request);
    if (quote.totalCents !== request.totalCents) {
      const message = `The total is now ${formatMoney(quote.totalCents)}. Check the new price, then request again.`;
      throw conflict('price_changed', message, { quote });
    }
    assertNoDuplicate(relatedBookings);
    return { listing, quote };
  }

  async #checkPeople(tx, renterId, ownerId, request) {
    const people = await tx
      .select({ ...getTableColumns(users), ...standingWith(renterId) })
      .from(users)
      .where(inArray(users.id, [renterId, ownerId]));
    const renter = people.find(({ id }) => id === renterId);
    const owner = people.find(({ id }) => id === ownerId);
    if (renter.deletedAt) throw forbidden('account_closed', 'This account is closed.');
    assertVerified(renter);
    assertIdCoversTrip(renter, request);
    if (owner.id === renterId) throw forbidden('own_trailer', 'You can’t book your own trailer.');
    if (!isInGoodStanding(owner)) {
      throw conflict('host_unavailable', 'This host can’t take requests right now.');
    }
    assertNotBlocked(owner);
  }

  /** The booking with the request's id, and the renter's that are unpaid or open for the same stay. */
  #listRelatedBookings(tx, renterId, { id, listingId, startDate, endDate }) {
    const isDuplicate = and(
      eq(bookings.renterId, renterId),
      eq(bookings.listingId, listingId),
      eq(bookings.status, 'requested'),
      eq(bookings.startDate, startDate),
      eq(bookings.endDate, endDate),
      gt(bookings.respondBy, this.clock.now()),
    );
    const isUnpaid = and(eq(bookings.renterId, renterId), gt(bookings.balanceDueCents, 0));
    return tx
      .select()
      .from(bookings)
      .where(or(eq(bookings.id, id), isUnpaid, isDuplicate));
  }
}
