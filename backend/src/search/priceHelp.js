import { Dependencies, Injectable } from '@nestjs/common';
import { SEARCH_RADIUS_MI } from '@towfolk/domain/search';
import { Database } from '../database/database.js';
import { buildNearestQuery, milesTo } from './nearestQuery.js';

const MOST_COMPARED = 50;
const FEWEST_COMPARED = 3;
const RADII_MI = [25, 50, 100, SEARCH_RADIUS_MI];

function summarize(cents) {
  const sorted = cents.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return {
    lowCents: sorted[0],
    medianCents: Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2),
    highCents: sorted.at(-1),
  };
}

@Injectable()
@Dependencies(Database)
export class PriceHelp {
  constructor({ pool }) {
    this.pool = pool;
  }

  /** Day prices of the nearest trailers of a type, in the smallest radius that has enough of them. */
  async around({ exceptId, ...query }) {
    const nearest = await this.pool.query(buildNearestQuery(query, { count: MOST_COMPARED }));
    // The listing being priced is no guide to its own price.
    const rows = nearest.rows.filter(({ id }) => id !== exceptId);
    for (const radiusMi of RADII_MI) {
      const cents = rows
        .filter((row) => milesTo(row, query) <= radiusMi)
        .map((row) => row.dayPriceCents);
      if (cents.length >= FEWEST_COMPARED) {
        return { count: cents.length, radiusMi, prices: summarize(cents) };
      }
    }
    return { count: rows.length, radiusMi: SEARCH_RADIUS_MI, prices: null };
  }
}
