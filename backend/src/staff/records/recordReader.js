import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_PAGE_SIZE } from '@towfolk/domain/input';
import { UNDER_WAY_STATUSES } from '@towfolk/domain/trips';
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import { Balances } from '../../balances/balances.js';
import { CalendarImports } from '../../calendars/calendarImports.js';
import { Database } from '../../database/database.js';
import { bookings } from '../../database/schema/bookings.js';
import { listings } from '../../database/schema/listings.js';
import { idChecks } from '../../database/schema/verification.js';
import { notFound } from '../../http/refusal.js';
import { ListingsPresenter } from '../../listings/listings.presenter.js';
import { StaffPresenter } from '../staff.presenter.js';
import { findPerson } from './people.js';

/** A person or a listing in full, with the bookings that a suspension or takedown would touch. */
@Injectable()
@Dependencies(Database, StaffPresenter, ListingsPresenter, Balances, CalendarImports)
export class RecordReader {
  constructor(database, presenter, listingsPresenter, balances, calendarImports) {
    Object.assign(this, {
      db: database.db,
      presenter,
      listingsPresenter,
      balances,
      calendarImports,
    });
  }

  async person(id) {
    const user = await findPerson(this.db, id);
    const [latestCheck] = await this.db
      .select({ id: idChecks.id })
      .from(idChecks)
      .where(eq(idChecks.userId, id))
      .orderBy(desc(idChecks.submittedAt))
      .limit(1);
    return {
      ...this.presenter.person(user),
      successorId: user.successorId,
      idCheckId: latestCheck?.id,
      balances: (await this.balances.listDueFor(id, { limit: MAX_PAGE_SIZE })).items,
      ...(await this.#countOpenBookings(or(eq(bookings.renterId, id), eq(bookings.ownerId, id)))),
    };
  }

  async listing(id) {
    const [listing] = await this.db.select().from(listings).where(eq(listings.id, id));
    if (!listing) throw notFound('listing');
    const owner = await findPerson(this.db, listing.ownerId);
    return {
      ...this.listingsPresenter.own(listing, owner),
      ...this.presenter.listing(listing),
      owner: this.presenter.person(owner),
      calendarImports: await this.calendarImports.listForListing(this.db, listing),
      ...(await this.#countOpenBookings(eq(bookings.listingId, id))),
    };
  }

  async #countOpenBookings(isTheirs) {
    const countIn = (statuses) =>
      this.db.$count(bookings, and(isTheirs, inArray(bookings.status, statuses)));
    return {
      openRequests: await countIn(['requested']),
      tripsUnderWay: await countIn(UNDER_WAY_STATUSES),
    };
  }
}
