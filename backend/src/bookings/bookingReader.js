import { Dependencies, Injectable } from '@nestjs/common';
import { OPEN_STATUSES, PARTIES, partyId, roleIn } from '@towfolk/domain/trips';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { encodeCursor, fetchPage } from '../database/paging.js';
import { bookings } from '../database/schema/bookings.js';
import { notFound } from '../http/refusal.js';
import { BookingViews } from './bookingViews.js';

const CONDITIONS_BY_PERIOD = {
  upcoming: inArray(bookings.status, OPEN_STATUSES),
  past: notInArray(bookings.status, OPEN_STATUSES),
};

const getId = ({ id }) => id;
const getSortKey = ({ startsAt, id }) => [startsAt, id];
const compareByStart = (a, b) => a.startsAt - b.startsAt || (a.id < b.id ? -1 : 1);

@Injectable()
@Dependencies(Database, BookingViews)
export class BookingReader {
  constructor(database, views) {
    Object.assign(this, { db: database.db, views });
  }

  /** Takes no lock, and isn't for use inside a transaction. */
  async findAsParty(id, userId) {
    const [booking] = await this.db.select().from(bookings).where(eq(bookings.id, id));
    const role = booking && roleIn(booking, userId);
    if (!role) throw notFound('trip');
    return { booking, role };
  }

  /** A page of the viewer's own bookings, presented. `options` are those of fetchPage. */
  async page(viewerId, query, options) {
    const { items, nextCursor } = await this.#fetchRows(query, options);
    return { items: await this.views.listForParty(items.map(getId), viewerId), nextCursor };
  }

  /** Upcoming trips come soonest first; past ones, or all, latest first. */
  async listFor(viewerId, { role, when, ...query }) {
    const ascending = when === 'upcoming';
    // A page for each role, merged: each walks its own index, where an OR would sort every trip.
    const pages = await Promise.all(
      (role ? [role] : PARTIES).map((party) =>
        this.#fetchRows(query, {
          where: and(eq(partyId(bookings, party), viewerId), CONDITIONS_BY_PERIOD[when]),
          by: getSortKey(bookings),
          keyOf: getSortKey,
          ascending,
        }),
      ),
    );
    const merged = pages.flatMap(({ items }) => items).sort(compareByStart);
    const rows = (ascending ? merged : merged.reverse()).slice(0, query.limit);
    const hasMore = merged.length > rows.length || pages.some(({ nextCursor }) => nextCursor);
    return {
      items: await this.views.listForParty(rows.map(getId), viewerId),
      nextCursor: hasMore ? encodeCursor(getSortKey(rows.at(-1))) : null,
    };
  }

  #fetchRows(query, options) {
    return fetchPage(this.db.select().from(bookings), query, options);
  }
}
