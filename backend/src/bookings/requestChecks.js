import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { listBookedExtras } from '@towfolk/domain/extras';
import { formatMoney } from '@towfolk/domain/format';
import { getSlotTimes } from '@towfolk/domain/trips';
import { inArray } from 'drizzle-orm';
import { assertIdCoversTrip, assertVerified, isInGoodStanding } from '../accounts/standing.js';
import { assertNotBlocked } from '../chat/blocks.js';
import { CLOCK } from '../config/parts.js';
import { users } from '../database/schema/accounts.js';
import { conflict, forbidden } from '../http/refusal.js';
import { Deliveries } from '../listings/deliveries.js';
import { Listings } from '../listings/listings.js';
import { Quotes } from '../listings/quotes.js';
import { queryParties, queryRelatedBookings } from './requestQueries.js';

const REPEATED_TERMS = [
  'listingId',
  'startDate',
  'endDate',
  'pickupTime',
  'returnTime',
  'coverageTier',
];

function hasOtherOptions(booking, { extraIds, deliveryAddress }) {
  const bookedIds = new Set(listBookedExtras(booking).map(({ id }) => id));
  return (
    booking.deliveryAddress !== deliveryAddress || !isDeepStrictEqual(bookedIds, new Set(extraIds))
  );
}

function assertSameRequest(booking, renterId, request) {
  if (booking.renterId !== renterId) {
    throw conflict('id_taken', 'This request’s id is already in use. Start the request again.');
  }
  const hasOtherTerms = REPEATED_TERMS.some(
    (term) => request[term] && booking[term] !== request[term],
  );
  if (hasOtherTerms || hasOtherOptions(booking, request)) {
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

function assertFeesUnchanged(listing, { fees = listing.fees }) {
  if (isDeepStrictEqual(fees, listing.fees)) return;
  throw conflict(
    'fees_changed',
    'The host has just changed “Possible fees”. Check them, then try again.',
  );
}

function assertNoDuplicate(relatedBookings) {
  const duplicate = relatedBookings.find(({ status }) => status === 'requested');
  if (duplicate) {
    const message = 'You’ve already requested this trailer for these dates.';
    throw conflict('duplicate_request', message, { bookingId: duplicate.id });
  }
}

function assertShownQuote(request, quote) {
  if (quote.totalCents !== request.totalCents) {
    const message = `The total is now ${formatMoney(quote.totalCents)}. Check the new price, then request again.`;
    throw conflict('price_changed', message, { quote });
  }
  if (quote.isInstant !== (request.isInstant ?? quote.isInstant)) {
    const message = quote.isInstant
      ? 'This trip now books instantly, so your card is charged at once. Confirm to book it.'
      : `${quote.instantObstacle?.message ?? 'The host turned off instant book.'} Confirm to send a request.`;
    throw conflict('instant_book_changed', message, { quote });
  }
}

/** Whether a request may be made: asked before the card is held, and again after. */
@Injectable()
@Dependencies(Listings, Quotes, Deliveries, CLOCK)
export class RequestChecks {
  constructor(listings, quotes, deliveries, clock) {
    Object.assign(this, { listings, quotes, deliveries, clock });
  }

  /** Like `checkRequest`, under the locks that a new booking needs. */
  async lockAndCheckRequest(tx, renterId, request) {
    const listing = await this.lockListingAndParties(tx, renterId, request);
    return this.checkRequest(tx, renterId, request, listing);
  }

  /** Keeps the listing from changing, and either account from being closed, suspended or blocked. */
  async lockListingAndParties(tx, renterId, request, lockStrength = 'share') {
    const { listing } = await this.listings.findActive(tx, request.listingId, { lock: true });
    await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, [renterId, listing.ownerId]))
      .orderBy(users.id)
      .for(lockStrength);
    return listing;
  }

  /** Returns `{ listing, quote, deliveryAddress }`, or `{ isRepeat }` if it has its booking, or refuses. */
  async checkRequest(tx, renterId, request, lockedListing) {
    const { relatedBookings, existing } = await this.#loadRelatedBookings(tx, renterId, request);
    const deliveryAddress = this.deliveries.resolveAddress(request);
    if (existing) {
      assertSameRequest(existing, renterId, { ...request, deliveryAddress });
      return { isRepeat: true };
    }
    const listing =
      lockedListing ?? (await this.listings.findActive(tx, request.listingId)).listing;
    await this.checkPeople(tx, renterId, listing.ownerId, request);
    assertNoBalanceDue(relatedBookings);
    const quote = await this.quotes.price(tx, listing, request, renterId);
    assertShownQuote(request, quote);
    assertFeesUnchanged(listing, request);
    assertNoDuplicate(relatedBookings);
    return { listing, quote, deliveryAddress };
  }

  async checkPeople(tx, renterId, ownerId, request) {
    const people = await queryParties(tx, { renterId, ownerId });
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

  /** The `existing` terms under the request's id, and the renter's unpaid or duplicate bookings. */
  async #loadRelatedBookings(tx, renterId, { id, listingId, startDate, endDate }) {
    const stay = { id, listingId, startDate, endDate };
    const rows = await queryRelatedBookings(tx, { ...stay, renterId, now: this.clock.now() });
    const relatedBookings = rows.flatMap(({ booking }) => booking ?? []);
    const stored = relatedBookings.find((booking) => booking.id === id);
    const [{ pending }] = rows;
    const existing = stored
      ? { ...stored, ...getSlotTimes(stored) }
      : pending && { ...pending.terms, renterId: pending.renterId };
    return { relatedBookings, existing };
  }
}
