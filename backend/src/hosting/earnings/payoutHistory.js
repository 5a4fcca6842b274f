import { Dependencies, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { bookings } from '../../database/schema/bookings.js';
import { payouts } from '../../database/schema/payouts.js';
import { presentPayout } from '../../payouts/payouts.presenter.js';
import { isPayoutInherited } from '../../payouts/payoutTransfers.js';
import { DashboardPresenter, TRIP_COLUMNS } from '../dashboard/dashboard.presenter.js';
import { matchesFilter } from './payoutFilter.js';

const STATEMENT_BATCH = 1000;

const dayKey = ({ countsOn, id }) => [countsOn, id];

const STATEMENT_COLUMNS = {
  id: payouts.id,
  countsOn: payouts.countsOn,
  kind: payouts.kind,
  status: payouts.status,
  amountCents: payouts.amountCents,
  bookingId: payouts.bookingId,
  title: bookings.title,
  startDate: bookings.startDate,
  endDate: bookings.endDate,
  renter: TRIP_COLUMNS.renter,
};

const selectWithTrips = (db, columns) =>
  db
    .select(columns)
    .from(payouts)
    .innerJoin(bookings, eq(bookings.id, payouts.bookingId))
    .innerJoin(users, eq(users.id, bookings.renterId));

@Injectable()
@Dependencies(Database, DashboardPresenter)
export class PayoutHistory {
  constructor(database, presenter) {
    Object.assign(this, { database, presenter });
  }

  /** Payouts with their trips, latest first. */
  page(ownerId, query) {
    const columns = { payout: payouts, isInherited: isPayoutInherited, ...TRIP_COLUMNS };
    const selection = selectWithTrips(this.database.db, columns);
    return fetchPage(selection, query, {
      where: matchesFilter(ownerId, query),
      by: dayKey(payouts),
      keyOf: ({ payout }) => dayKey(payout),
      present: (row) => ({
        ...presentPayout(row.payout),
        isInherited: row.isInherited,
        trip: this.presenter.trip(row),
      }),
    });
  }

  /** Hands a year's payouts to `take` in batches. One snapshot: a payout paid meanwhile changes its day. */
  readYear(ownerId, year, take) {
    const options = {
      where: matchesFilter(ownerId, { from: `${year}-01`, to: `${year}-12` }),
      by: dayKey(payouts),
      keyOf: dayKey,
      ascending: true,
      present: (row) => ({ ...row, renterName: this.presenter.nameOf(row.renter) }),
    };
    const readAll = async (tx) => {
      let cursor;
      do {
        const selection = selectWithTrips(tx, STATEMENT_COLUMNS);
        const page = await fetchPage(selection, { cursor, limit: STATEMENT_BATCH }, options);
        take(page.items);
        cursor = page.nextCursor;
      } while (cursor);
    };
    return this.database.transaction(readAll, { isolationLevel: 'repeatable read' });
  }
}
