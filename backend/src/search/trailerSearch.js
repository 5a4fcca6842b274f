import { Dependencies, Injectable } from '@nestjs/common';
import { boundsAround, centerOf, clipBounds } from '@towfolk/domain/places';
import { countTripDays } from '@towfolk/domain/pricing';
import { SEARCH_RADIUS_MI } from '@towfolk/domain/search';
import { Database } from '../database/database.js';
import { decodeCursor, toPage } from '../database/paging.js';
import { distanceCursorSchema, priceCursorSchema } from './dto/searchQueries.js';
import { buildNearestQuery, milesTo } from './nearestQuery.js';
import { buildPinListingsQuery, buildPinsQuery } from './pinQueries.js';
import { SearchPresenter } from './search.presenter.js';
import { ZoneCalendar } from './zoneCalendar.js';

const MOST_PINS = 60;
const MOST_COUNTED_AT_A_PIN = 20;

const tripDaysOf = (query) => query.startDate && countTripDays(query);

const windowOf = ({ cursor, limit }, cursorSchema) => ({
  count: limit + 1,
  after: cursor && decodeCursor(cursor, cursorSchema),
});

@Injectable()
@Dependencies(Database, ZoneCalendar, SearchPresenter)
export class TrailerSearch {
  constructor({ pool }, calendar, presenter) {
    Object.assign(this, { pool, calendar, presenter });
  }

  async findNearest(query) {
    const criteria = this.calendar.criteriaFor(query);
    const window = windowOf(query, distanceCursorSchema);
    const { rows } = await this.pool.query(buildNearestQuery(criteria, window));
    if (!rows.length) this.calendar.assertOpenAt(criteria);

    const days = tripDaysOf(query);
    return toPage(rows, query.limit, {
      keyOf: (row) => [row.chord, row.id],
      present: (row) =>
        this.presenter.card(row, { days, distanceMi: Math.round(milesTo(row, query)) }),
    });
  }

  /** `more` says that pins far from the middle were left out. */
  async findPins(query) {
    const bounds = clipBounds(query, boundsAround(centerOf(query), SEARCH_RADIUS_MI));
    const isClipped = bounds.south > query.south || bounds.west > query.west;
    const { rows } = await this.pool.query(
      buildPinsQuery(this.calendar.criteriaFor(query), {
        bounds,
        pins: MOST_PINS + 1,
        countUpTo: MOST_COUNTED_AT_A_PIN + 1,
      }),
    );
    const items = rows.slice(0, MOST_PINS).map(({ count, ...pin }) => ({
      ...pin,
      count: Math.min(count, MOST_COUNTED_AT_A_PIN),
      more: count > MOST_COUNTED_AT_A_PIN,
    }));
    return { items, nextCursor: null, more: isClipped || rows.length > MOST_PINS };
  }

  async findAtPin(query) {
    const criteria = this.calendar.criteriaFor(query);
    const window = windowOf(query, priceCursorSchema);
    const { rows } = await this.pool.query(buildPinListingsQuery(criteria, window));
    const days = tripDaysOf(query);
    return toPage(rows, query.limit, {
      keyOf: (row) => [row.dayPriceCents, row.id],
      present: (row) => this.presenter.card(row, { days }),
    });
  }
}
