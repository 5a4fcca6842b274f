import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { BookingReader } from '../bookings/bookingReader.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { findClaim } from './claimRows.js';
import { ClaimsPresenter } from './claims.presenter.js';

@Injectable()
@Dependencies(Database, BookingReader, ClaimsPresenter)
export class ClaimReader {
  constructor(database, bookings, presenter) {
    Object.assign(this, { db: database.db, bookings, presenter });
  }

  /** `claim` is null for a trip without one. */
  async forParty(bookingId, userId) {
    const { booking, role } = await this.bookings.findAsParty(bookingId, userId);
    const claim = await findClaim(this.db, bookingId);
    if (!claim) return { claim: null, offerPause: false };
    return {
      claim: this.presenter.claim(claim, booking, role),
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
