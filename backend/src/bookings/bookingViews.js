import { Dependencies, Injectable } from '@nestjs/common';
import { awaitsTrailer, roleIn } from '@towfolk/domain/trips';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { selectOverlappingTripId } from '../availability/reservedTime.js';
import {
  followsOutTrip,
  followsUnreturnedTrip,
  getOverdueCutoff,
} from '../availability/trailerOut.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { selectJsonRows } from '../database/jsonRows.js';
import { definePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema/accounts.js';
import { balances } from '../database/schema/balances.js';
import { bills } from '../database/schema/bills.js';
import { bookingHistory, bookings } from '../database/schema/bookings.js';
import { conversationTrips } from '../database/schema/chat.js';
import { lineItems } from '../database/schema/lineItems.js';
import { listings } from '../database/schema/listings.js';
import { charges, paymentOperations } from '../database/schema/payments.js';
import { payouts } from '../database/schema/payouts.js';
import { tripChanges } from '../database/schema/tripChanges.js';
import { notFound } from '../http/refusal.js';
import { getAcceptObstacle, getChangeObstacle, selectWithAcceptFacts } from './acceptObstacles.js';
import { BookingsPresenter } from './bookings.presenter.js';
import { competesWith } from './overlapConditions.js';

const other = alias(bookings, 'other');

const selectChildren = (table, orderBy = table.seq) =>
  selectJsonRows(table, { where: eq(table.bookingId, bookings.id), orderBy });

// Not frozen with the booking: a host's correction of a weight must reach the trip's load plan.
const TRAILER_SPECS = sql`(
  select json_build_object(
    'type', type, 'hitch', hitch, 'plug', plug, 'brakes', brakes, 'axles', axles,
    'capacityLb', capacity_lb, 'emptyWeightLb', empty_weight_lb,
    'lengthFt', length_ft, 'deckWidthIn', deck_width_in, 'gear', gear, 'specs', specs)
  from ${listings} where ${listings.id} = ${bookings.listingId})`;

const openChangeStay = { ...getTableColumns(tripChanges), listingId: bookings.listingId };

/** The other requests that accepting `stay` would decline. */
const selectOverlappingRequests = (stay) => sql`(
  select coalesce(json_agg(json_build_object(
    'id', other.id, 'startDate', other.start_date, 'endDate', other.end_date,
    'payoutCents', other.payout_cents, 'renterName', ${users.name})
    order by other.start_date, other.id), '[]')
  from bookings other join ${users} on ${users.id} = other.renter_id
  where other.id <> ${bookings.id} and ${competesWith(stay, other)})`;

const RELATED_ROWS = {
  history: selectChildren(bookingHistory),
  lineItems: selectChildren(lineItems),
  charges: selectChildren(charges),
  operations: selectChildren(paymentOperations),
  balances: selectChildren(balances, balances.createdAt),
  bills: selectChildren(bills),
  changes: selectChildren(tripChanges),
  isEarlierTripOut: sql`${bookings.selfService} and ${followsUnreturnedTrip}`,
  payouts: selectChildren(payouts, sql`${payouts.kind}, ${payouts.releaseAt}`),
  identification: sql`(
    select json_build_object(
      'plate', plate, 'vin', vin, 'tireSize', tire_size, 'spareLocation', spare_location)
    from ${listings} where ${listings.id} = ${bookings.listingId})`,
  trailer: TRAILER_SPECS,
  overlappingTripId: selectOverlappingTripId('bookings'),
  rivals: sql`case
    when ${bookings.status} = 'requested' then ${selectOverlappingRequests(bookings)}
    when ${bookings.openChangeId} is not null then (select ${selectOverlappingRequests(openChangeStay)}
      from ${tripChanges} where ${tripChanges.id} = ${bookings.openChangeId})
    else '[]' end`,
};

const queryBookingRows = definePreparedQuery((db, { ids, overdueCutoff }) =>
  selectWithAcceptFacts(db, overdueCutoff, {
    booking: bookings,
    threadTrip: conversationTrips,
    isBehindOutTrip: sql`${bookings.status} = 'accepted' and ${followsOutTrip(overdueCutoff)}`,
    ...RELATED_ROWS,
  })
    .leftJoin(conversationTrips, eq(conversationTrips.id, bookings.id))
    .where(sql`${bookings.id} = any(${ids})`),
);

/** Loads bookings with all that their replies show, in one statement, and presents them. */
@Injectable()
@Dependencies(Database, BookingsPresenter, CLOCK)
export class BookingViews {
  constructor(database, presenter, clock) {
    Object.assign(this, { db: database.db, presenter, clock });
  }

  async readForParty(id, viewerId) {
    const [record] = await this.#loadRecords([id]);
    const role = record && roleIn(record.booking, viewerId);
    if (!role) throw notFound('trip');
    return this.presenter.presentToParty(record, role);
  }

  /** In the order of `ids`. The viewer must be a party to each. */
  async listForParty(ids, viewerId) {
    const records = await this.#loadRecords(ids);
    return records.map((record) =>
      this.presenter.presentToParty(record, roleIn(record.booking, viewerId)),
    );
  }

  async readForStaff(id) {
    const [record] = await this.#loadRecords([id]);
    return this.presenter.presentToStaff(record);
  }

  async #loadRecords(ids) {
    if (ids.length === 0) return [];
    const now = this.clock.now();
    const rows = await queryBookingRows(this.db, { ids, overdueCutoff: getOverdueCutoff(now) });
    const records = rows.map((row) => ({
      ...row,
      acceptObstacle: getAcceptObstacle(row.booking, row, now) ?? getChangeObstacle(row, now),
      isTrailerOut: row.isBehindOutTrip && awaitsTrailer(row.booking, now),
    }));
    return ids.flatMap((id) => records.find(({ booking }) => booking.id === id) ?? []);
  }
}
