import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Balances } from '../balances/balances.js';
import { BookingReader } from '../bookings/bookingReader.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { findClaim } from './claimRows.js';
import { ClaimsPresenter } from './claims.presenter.js';

@Injectable()
@Dependencies(Database, BookingReader, Balances, ClaimsPresenter)
export class ClaimReader {
  constructor(database, bookings, balances, presenter) {
    Object.assign(this, { db: database.db, bookings, balances, presenter });
  }

  /** `claim` is null for a trip without one. */
  async forParty(bookingId, userId) {
    const { booking, role } = await this.bookings.findAsParty(bookingId, userId);
    const claim = await findClaim(this.db, bookingId);
    if (!claim) return { claim: null, offerPause: false };
    const balance = await this.balances.findBySource(this.db, bookingId, claim.id);
    return {
      claim: this.presenter.claim(claim, booking, role, balance),
      offerPause: role === 'owner' && !claim.decidedAt && (await this.#isListed(booking.listingId)),
    };
  }

  async #isListed(listingId) {
    return (
      (await this.db.$count(
        listings,
        and(eq(listings.id, listingId), eq(listings.status, 'active')),
      )) > 0
    );
  }
}
