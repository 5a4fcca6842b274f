import { Dependencies, Injectable } from '@nestjs/common';
import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { CITY_RADIUS_MI } from '@towfolk/domain/cityAlerts';
import { Database } from '../database/database.js';
import { buildSearchFilter } from '../search/matching.js';
import { TrailerSearch } from '../search/trailerSearch.js';
import { toChord, toCube } from '../search/unitSphere.js';

const PAGE_SIZE = 24;
const MAX_FARTHER_COUNT = 6;
const CITY_CHORD = toChord(CITY_RADIUS_MI);

// One nearest-neighbor probe for each type. buildNearestQuery explains the box and the hidden limit.
const NEARBY_TYPES_QUERY = `
  select candidate as type from unnest($2::trailer_type[]) candidate
  where (
    select pos <-> $1::cube as chord from listings
    where type = candidate and pos <@ cube_enlarge($1::cube, ${CITY_CHORD}, 3)
      and ${buildSearchFilter({})}
    order by chord limit (select 1)
  ) <= ${CITY_CHORD}`;

function ignoreBadCursor(error) {
  if (!error.body?.fields?.cursor) throw error;
  return { items: [] };
}

@Injectable()
@Dependencies(Database, TrailerSearch)
export class CityTrailers {
  constructor({ pool }, search) {
    Object.assign(this, { pool, search });
  }

  /**
   * A page of the cards `nearby`, the first few `farther` away, and the `types` that the city has.
   * Null if `cursor` is invalid or no trailer follows it.
   */
  async readPage({ lat, lng }, { type, cursor }) {
    const [{ items, nextCursor }, types] = await Promise.all([
      this.search.findNearest({ lat, lng, type, cursor, limit: PAGE_SIZE }).catch(ignoreBadCursor),
      this.listTypes({ lat, lng }),
    ]);
    if (cursor && items.length === 0) return null;
    const farther = items.filter(({ distanceMi }) => distanceMi > CITY_RADIUS_MI);
    return {
      nearby: items.filter((card) => !farther.includes(card)),
      farther: farther.slice(0, MAX_FARTHER_COUNT),
      nextCursor: farther.length > 0 ? null : nextCursor,
      types,
    };
  }

  /** The trailer types that are listed within CITY_RADIUS_MI of `city`. */
  async listTypes(city) {
    const { rows } = await this.pool.query(NEARBY_TYPES_QUERY, [toCube(city), TRAILER_TYPE_IDS]);
    return rows.map((row) => row.type);
  }
}
