import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, isNotNull } from 'drizzle-orm';
import { BillReader } from '../../bills/billReader.js';
import { BookingViews } from '../../bookings/bookingViews.js';
import { MessageHistory } from '../../chat/messageHistory.js';
import { awaitsDecision, isClaimOf } from '../../claims/claimRows.js';
import { ClaimsPresenter } from '../../claims/claims.presenter.js';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { bookings } from '../../database/schema/bookings.js';
import { claims } from '../../database/schema/claims.js';
import { notFound } from '../../http/refusal.js';
import { Inspections } from '../../inspections/inspections.js';
import { selectTrips } from '../records/directory.js';
import { ReviewModeration } from '../reviews/reviewModeration.js';
import { StaffPresenter } from '../staff.presenter.js';
import { findClaimWarnings } from './claimWarnings.js';

const isItsClaim = isClaimOf(bookings.id);

@Injectable()
@Dependencies(
  Database,
  StaffPresenter,
  BookingViews,
  ClaimsPresenter,
  Inspections,
  MessageHistory,
  ReviewModeration,
  BillReader,
)
export class TripReader {
  constructor(
    database,
    presenter,
    trips,
    claimsPresenter,
    inspections,
    history,
    moderation,
    bills,
  ) {
    Object.assign(this, {
      db: database.db,
      presenter,
      trips,
      claimsPresenter,
      inspections,
      history,
      moderation,
      bills,
    });
  }

  async read(id) {
    const { booking, renter, owner, claim } = await this.#find(id);
    const { items, setAside } = await this.inspections.listFor(this.db, id);
    const withdrawnClaims = await this.db
      .select()
      .from(claims)
      .where(and(eq(claims.bookingId, id), isNotNull(claims.withdrawnAt)))
      .orderBy(claims.createdAt);
    const trip = await this.trips.readForStaff(id);
    const balance = trip.balances.find(({ source }) => source === 'claim');
    const presentedClaim = claim && this.claimsPresenter.claim(claim, booking, 'staff', balance);
    // A decision also waits for the other side's answer, which only the claim knows of.
    const canDecide = presentedClaim?.actions.includes('decide');
    return {
      ...trip,
      actions: trip.actions.filter((action) => action !== 'resolve' || canDecide),
      ...this.presenter.tripWithParties({ booking, renter, owner }),
      inspections: Object.fromEntries(items.map((inspection) => [inspection.kind, inspection])),
      setAsideInspections: setAside,
      bill: trip.bill && (await this.bills.readLatestBill(id, 'staff')),
      claim: presentedClaim,
      claimWarnings:
        claim &&
        this.presenter.presentClaimWarnings(
          await findClaimWarnings(this.db, booking, claim),
          owner,
        ),
      withdrawnClaims: withdrawnClaims.map((row) =>
        this.claimsPresenter.claim(row, booking, 'staff'),
      ),
      reviews: await this.moderation.listReviews(id),
    };
  }

  async listMessages(id, page) {
    return this.history.pageForStaff((await this.#find(id)).booking.conversationId, page);
  }

  /** The trips whose claims wait for a decision, oldest first. */
  listDisputes(page) {
    return fetchPage(selectTrips(this.db, { claim: claims }).innerJoin(claims, isItsClaim), page, {
      where: awaitsDecision,
      by: [claims.createdAt, claims.id],
      ascending: true,
      keyOf: ({ claim }) => [claim.createdAt, claim.id],
      present: (row) => ({
        ...this.presenter.tripWithParties(row),
        claim: this.claimsPresenter.claim(row.claim, row.booking, 'staff'),
      }),
    });
  }

  async #find(id) {
    const [row] = await selectTrips(this.db, { claim: claims })
      .leftJoin(claims, isItsClaim)
      .where(eq(bookings.id, id));
    if (!row) throw notFound('trip');
    return row;
  }
}
