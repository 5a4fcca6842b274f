import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { BookingReader } from '../../bookings/bookingReader.js';
import { BookingViews } from '../../bookings/bookingViews.js';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { fetchPage, sortKey } from '../../database/paging.js';
import { bookings } from '../../database/schema/bookings.js';

const deadlineKey = ({ respondBy, id }) => [respondBy, id];

const HANDOVERS = sql`lateral (values ('pickup', bookings.starts_at), ('return', bookings.due_at)) handover(kind, at)`;

/** The requests that wait for a host, and the handovers that lie ahead. */
@Injectable()
@Dependencies(Database, BookingReader, BookingViews, CLOCK)
export class HostTrips {
  constructor(database, reader, views, clock) {
    Object.assign(this, { db: database.db, reader, views, clock });
  }

  /** The closest to expiring first. */
  requests(ownerId, query) {
    const where = this.#awaitsAnswer(ownerId);
    return this.reader.page(ownerId, query, {
      where,
      by: deadlineKey(bookings),
      keyOf: deadlineKey,
      ascending: true,
    });
  }

  countRequests(ownerId) {
    return this.db.$count(bookings, this.#awaitsAnswer(ownerId));
  }

  /** Each pickup and return that isn't confirmed yet, in order of time. */
  async agenda(ownerId, query) {
    const at = sortKey(sql`handover.at`, 'PgTimestamp').mapWith(bookings.dueAt);
    const selection = this.db
      .select({ booking: bookings, kind: sql`handover.kind`, at })
      .from(bookings)
      .innerJoin(HANDOVERS, sql`handover.kind = 'return' or bookings.status = 'accepted'`);
    const page = await fetchPage(selection, query, {
      where: and(eq(bookings.ownerId, ownerId), inArray(bookings.status, ['accepted', 'active'])),
      by: [at, bookings.id],
      keyOf: (row) => [row.at, row.booking.id],
      ascending: true,
    });
    const presented = await this.views.listForParty(
      page.items.map(({ booking }) => booking.id),
      ownerId,
    );
    const items = page.items.map(({ kind, booking }, index) => ({
      id: `${booking.id}/${kind}`,
      kind,
      day: kind === 'pickup' ? booking.startDate : booking.endDate,
      booking: presented[index],
    }));
    return { ...page, items };
  }

  #awaitsAnswer(ownerId) {
    return and(
      eq(bookings.ownerId, ownerId),
      eq(bookings.status, 'requested'),
      gt(bookings.respondBy, this.clock.now()),
    );
  }
}
