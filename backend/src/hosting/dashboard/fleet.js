import { Dependencies, Injectable } from '@nestjs/common';
import { RECENT_DAYS } from '@towfolk/domain/hosting';
import { findMissing, findUnbookableReason } from '@towfolk/domain/listings';
import { and, eq, ne, sql } from 'drizzle-orm';
import { keepsTrailerOut } from '../../availability/trailerOut.js';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { listings } from '../../database/schema/listings.js';
import { DashboardPresenter } from './dashboard.presenter.js';

export const listedKey = ({ createdAt, id }) => [createdAt, id];

function recentFigures(now) {
  const today = sql`(${now}::timestamptz at time zone listings.time_zone)::date`;
  const recently = sql`between ${today} - ${RECENT_DAYS - 1}::int and ${today}`;
  return {
    earnedCents: sql`(select coalesce(sum(p.amount_cents), 0) from payouts p
      where p.listing_id = listings.id and p.status = 'paid' and p.counts_on ${recently})`.mapWith(
      Number,
    ),
    serviceCents: sql`(select coalesce(sum(s.cost_cents), 0) from service_items s
      where s.listing_id = listings.id and s.done_on ${recently})`.mapWith(Number),
    bookedDays: sql`(select count(*) from blocked_dates d
      where d.listing_id = listings.id and d.reason = 'booking' and d.date ${recently})`.mapWith(
      Number,
    ),
  };
}

const selectNextTrip = (now) => sql`(
  select json_build_object('id', b.id, 'status', b.status, 'startDate', b.start_date, 'endDate', b.end_date,
    'overdue', ${keepsTrailerOut('b', now)})
  from bookings b where b.listing_id = listings.id and b.status in ('accepted', 'active')
  order by b.start_date limit 1)`;

/** A host's trailers with how each is doing. */
@Injectable()
@Dependencies(Database, DashboardPresenter, CLOCK)
export class Fleet {
  constructor(database, presenter, clock) {
    Object.assign(this, { db: database.db, presenter, clock });
  }

  page(owner, query) {
    const now = this.clock.now();
    const columns = { listing: listings, nextTrip: selectNextTrip(now), ...recentFigures(now) };
    return fetchPage(this.db.select(columns).from(listings), query, {
      where: and(eq(listings.ownerId, owner.id), ne(listings.status, 'deleted')),
      by: listedKey(listings),
      keyOf: ({ listing }) => listedKey(listing),
      present: ({ listing, ...figures }) => ({
        ...this.presenter.trailer(listing),
        ...figures,
        approxCity: listing.approxCity,
        dayPriceCents: listing.dayPriceCents,
        unbookableReason: findUnbookableReason(listing, owner),
        takedownReason: listing.takedownReason,
        missingCount: Object.keys(findMissing(listing)).length,
        ratingAvg: listing.ratingAvg,
        ratingCount: listing.ratingCount,
      }),
    });
  }
}
