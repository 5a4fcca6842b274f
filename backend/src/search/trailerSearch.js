import { Dependencies, Injectable } from '@nestjs/common';
import { boundsAround, centerOf, clipBounds } from '@towfolk/domain/places';
import { countTripDays } from '@towfolk/domain/pricing';
import { SEARCH_RADIUS_MI } from '@towfolk/domain/search';
import { Database } from '../database/database.js';
import { decodeCursor, toPage } from '../database/paging.js';
import { Gazetteer } from '../places/gazetteer.js';
import { distanceCursorSchema, priceCursorSchema } from './dto/searchQueries.js';
import { buildQuery, buildSearchFilter } from './matching.js';
import { buildNearestQuery, milesTo } from './nearestQuery.js';
import { buildPinListingsQuery, buildPinsQuery } from './pinQueries.js';
import { SearchPresenter } from './search.presenter.js';
import { ZoneCalendar } from './zoneCalendar.js';

const MAX_PIN_COUNT = 60;
const MAX_COUNT_PER_PIN = 10;
const INNER_RADIUS_MI = 40;

/** The part of `view` within `radiusMi` of its center, and whether that is less than all of it. */
function clipView(view, radiusMi) {
  const bounds = clipBounds(view, boundsAround(centerOf(view), radiusMi));
  return { bounds, isClipped: bounds.south > view.south || bounds.west > view.west };
}

const tripDaysOf = (query) => query.startDate && countTripDays(query);

const windowOf = ({ cursor, limit }, cursorSchema) => ({
  count: limit + 1,
  after: cursor && decodeCursor(cursor, cursorSchema),
});

@Injectable()
@Dependencies(Database, ZoneCalendar, Gazetteer, SearchPresenter)
export class TrailerSearch {
  constructor({ pool }, calendar, gazetteer, presenter) {
    Object.assign(this, { pool, calendar, gazetteer, presenter });
  }

  async findNearest(query) {
    const criteria = this.#buildCriteria(query, query);
    const window = windowOf(query, distanceCursorSchema);
    const { rows } = await this.pool.query(buildNearestQuery(criteria, window));
    if (!rows.length) this.calendar.assertOpenAt(criteria);

    const days = tripDaysOf(query);
    return toPage(rows, query.limit, {
      keyOf: (row) => [row.chord, row.id],
      present: (row) =>
        this.presenter.card(row, {
          days,
          destination: criteria.destination,
          distanceMi: Math.round(milesTo(row, query)),
        }),
    });
  }

  /** `more` says that pins far from the middle were left out. */
  async findPins(query) {
    const criteria = this.#buildCriteria(query, centerOf(query));
    // A query visits every occupied ZIP code in its bounds, and a city's center alone fills the limit.
    const inner = await this.#queryPins(criteria, INNER_RADIUS_MI);
    const needsWiderQuery = inner.isClipped && inner.rows.length <= MAX_PIN_COUNT;
    const { rows, isClipped } = needsWiderQuery
      ? await this.#queryPins(criteria, SEARCH_RADIUS_MI)
      : inner;
    const items = rows.slice(0, MAX_PIN_COUNT).map(({ count, ...pin }) => ({
      ...pin,
      count: Math.min(count, MAX_COUNT_PER_PIN),
      more: count > MAX_COUNT_PER_PIN,
    }));
    return { items, nextCursor: null, more: isClipped || rows.length > MAX_PIN_COUNT };
  }

  async findAtPin(query) {
    // The pin is the listings' own point, so by default no delivery is priced to it.
    const criteria = this.#buildCriteria(query, query.delivers ? query : undefined);
    const window = windowOf(query, priceCursorSchema);
    const { rows } = await this.pool.query(buildPinListingsQuery(criteria, window));
    const days = tripDaysOf(query);
    return toPage(rows, query.limit, {
      keyOf: (row) => [row.dayPriceCents, row.id],
      present: (row) => this.presenter.card(row, { days, destination: criteria.destination }),
    });
  }

  /** The subset of `listingIds` that a search for the dates would return, as a Set. */
  async findFreeIds(listingIds, { startDate, endDate }) {
    const criteria = this.calendar.criteriaFor({ startDate, endDate });
    const { rows } = await this.pool.query(
      buildQuery(
        (bind) => `select id from listings
          where id = any(${bind(listingIds)}) and ${buildSearchFilter(criteria, bind)}`,
      ),
    );
    return new Set(rows.map(({ id }) => id));
  }

  /** Adds what the dates imply, and the ZIP center that a delivery would have as `destination`. */
  #buildCriteria(query, defaultDeliveryPoint) {
    const { deliveryPoint = defaultDeliveryPoint } = query;
    const destination = deliveryPoint && this.gazetteer.findNearestZip(deliveryPoint);
    return { destination, ...this.calendar.criteriaFor(query) };
  }

  async #queryPins(criteria, radiusMi) {
    const { bounds, isClipped } = clipView(criteria, radiusMi);
    const limits = { pins: MAX_PIN_COUNT + 1, countUpTo: MAX_COUNT_PER_PIN + 1 };
    const { rows } = await this.pool.query(buildPinsQuery(criteria, { bounds, ...limits }));
    return { rows, isClipped };
  }
}
