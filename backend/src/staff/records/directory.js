import { Dependencies, Injectable } from '@nestjs/common';
import { findUnbookableReason } from '@towfolk/domain/listings';
import { and, eq, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { bookings } from '../../database/schema/bookings.js';
import { listings } from '../../database/schema/listings.js';
import { matching } from '../filters.js';
import { StaffPresenter } from '../staff.presenter.js';
import { LookUp } from './lookUp.js';

const renters = alias(users, 'renters');

/** Bookings with their `renter` and `owner`, and any `more` columns that the caller joins. */
export const selectTrips = (db, more) =>
  db
    .select({ booking: bookings, renter: renters, owner: users, ...more })
    .from(bookings)
    .innerJoin(renters, eq(renters.id, bookings.renterId))
    .innerJoin(users, eq(users.id, bookings.ownerId));

/** Pages of people, listings and trips, newest first. `q` narrows one to a look-up's matches. */
@Injectable()
@Dependencies(Database, LookUp, StaffPresenter)
export class Directory {
  constructor(database, lookUp, presenter) {
    Object.assign(this, { db: database.db, lookUp, presenter });
  }

  async people({ q, ...page }) {
    return fetchPage(this.db.select().from(users), page, {
      where: q && inArray(users.id, await this.lookUp.people(q)),
      by: [users.createdAt, users.id],
      keyOf: (user) => [user.createdAt, user.id],
      present: (user) => this.presenter.person(user),
    });
  }

  async listings({ q, ownerId, ...page }) {
    const selection = this.db
      .select({ listing: listings, owner: users })
      .from(listings)
      .innerJoin(users, eq(users.id, listings.ownerId));
    const isSought = q && inArray(listings.id, await this.lookUp.listings(q));
    return fetchPage(selection, page, {
      where: and(isSought, matching(listings, { ownerId })),
      by: [listings.createdAt, listings.id],
      keyOf: ({ listing }) => [listing.createdAt, listing.id],
      present: ({ listing, owner }) => ({
        ...this.presenter.listing(listing),
        unbookableReason: findUnbookableReason(listing, owner),
        owner: this.presenter.person(owner),
      }),
    });
  }

  async trips({ q, renterId, ownerId, listingId, ...page }) {
    const isSought = q && inArray(bookings.id, await this.lookUp.trips(q));
    return fetchPage(selectTrips(this.db), page, {
      where: and(isSought, matching(bookings, { renterId, ownerId, listingId })),
      by: [bookings.startsAt, bookings.id],
      keyOf: ({ booking }) => [booking.startsAt, booking.id],
      present: (row) => this.presenter.tripWithParties(row),
    });
  }
}
