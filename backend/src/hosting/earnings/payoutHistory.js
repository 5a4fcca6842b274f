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

@Injectable()
@Dependencies(Database, DashboardPresenter)
export class PayoutHistory {
  constructor(database, presenter) {
    Object.assign(this, { database, presenter });
  }

  /** Payouts with their trips, latest first. */
  page(ownerId, query, { db = this.database.db, ascending } = {}) {
    const selection = db
      .select({ payout: payouts, isInherited: isPayoutInherited, ...TRIP_COLUMNS })
      .from(payouts)
      .innerJoin(bookings, eq(bookings.id, payouts.bookingId))
      .innerJoin(users, eq(users.id, bookings.renterId));
    return fetchPage(selection, query, {
      where: matchesFilter(ownerId, query),
      by: dayKey(payouts),
      keyOf: ({ payout }) => dayKey(payout),
      ascending,
      present: (row) => ({
        ...presentPayout(row.payout),
        isInherited: row.isInherited,
        trip: this.presenter.trip(row),
      }),
    });
  }

  /** Hands a year's payouts to `take` in batches. One snapshot: a payout paid meanwhile changes its day. */
  readYear(ownerId, year, take) {
    const query = { from: `${year}-01`, to: `${year}-12`, limit: STATEMENT_BATCH };
    const readAll = async (db) => {
      let page = {};
      do {
        page = await this.page(
          ownerId,
          { ...query, cursor: page.nextCursor },
          { db, ascending: true },
        );
        take(page.items);
      } while (page.nextCursor);
    };
    return this.database.transaction(readAll, { isolationLevel: 'repeatable read' });
  }
}
