import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { and, eq, gt, inArray, isNotNull, or } from 'drizzle-orm';
import { assertIdCoversTrip, assertVerified, isInGoodStanding } from '../accounts/standing.js';
import { Blocks } from '../chat/blocks.js';
import { CLOCK } from '../config/parts.js';
import { users } from '../database/schema/accounts.js';
import { bookings } from '../database/schema/bookings.js';
import { conflict, forbidden } from '../http/refusal.js';
import { Listings } from '../listings/listings.js';
import { Quotes } from '../listings/quotes.js';

/** Whether a request may be made: asked before the card is held, and again after. */
@Injectable()
@Dependencies(Listings, Quotes, Blocks, CLOCK)
export class RequestChecks {
  constructor(listings, quotes, blocks, clock) {
    Object.assign(this, { listings, quotes, blocks, clock });
  }

  /** Returns `{ listing, quote }`, or refuses. */
  async approve(tx, renterId, request) {
    const { listing } = await this.listings.findActive(tx, request.listingId);
    await this.#checkPeople(tx, renterId, listing.ownerId, request);
    await this.#checkBalance(tx, renterId);
    const quote = await this.quotes.price(tx, listing, request);
    if (quote.totalCents !== request.totalCents) {
      const message = `The total is now ${formatMoney(quote.totalCents)}. Check the new price, then request again.`;
      throw conflict('price_changed', message, { quote });
    }
    await this.#checkDuplicate(tx, renterId, request);
    return { listing, quote };
  }

  async #checkPeople(tx, renterId, ownerId, request) {
    // The locks keep either account from being closed, suspended or blocked under a new booking.
    const people = await tx
      .select()
      .from(users)
      .where(inArray(users.id, [renterId, ownerId]))
      .orderBy(users.id)
      .for('share');
    const renter = people.find(({ id }) => id === renterId);
    const owner = people.find(({ id }) => id === ownerId);
    if (renter.deletedAt) throw forbidden('account_closed', 'This account is closed.');
    assertVerified(renter);
    assertIdCoversTrip(renter, request);
    if (owner.id === renterId) throw forbidden('own_trailer', 'You can’t book your own trailer.');
    if (!isInGoodStanding(owner)) {
      throw conflict('host_unavailable', 'This host can’t take requests right now.');
    }
    await this.blocks.assertNoneBetween(tx, renterId, owner.id);
  }

  async #checkBalance(tx, renterId) {
    const unpaid = await this.#findOwn(tx, renterId, gt(bookings.balanceDueCents, 0));
    if (unpaid) {
      const message = `Pay your ${formatMoney(unpaid.balanceDueCents)} damage balance before you book again.`;
      throw conflict('balance_due', message, { bookingId: unpaid.id });
    }
  }

  async #checkDuplicate(tx, renterId, { listingId, startDate, endDate }) {
    const twin = await this.#findOwn(
      tx,
      renterId,
      eq(bookings.listingId, listingId),
      eq(bookings.status, 'requested'),
      eq(bookings.startDate, startDate),
      eq(bookings.endDate, endDate),
      or(gt(bookings.respondBy, this.clock.now()), isNotNull(bookings.captureId)),
    );
    if (twin) {
      const message = 'You’ve already requested this trailer for these dates.';
      throw conflict('duplicate_request', message, { bookingId: twin.id });
    }
  }

  async #findOwn(tx, renterId, ...conditions) {
    const [booking] = await tx
      .select()
      .from(bookings)
      .where(and(eq(bookings.renterId, renterId), ...conditions))
      .limit(1);
    return booking;
  }
}
