import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { PhotoLinks } from '../photos/photoLinks.js';
import { Gazetteer } from '../places/gazetteer.js';
import { buildSearchFilter } from './matching.js';

const CITIES = 8;
// Ids are random, so the first ones are a fair sample, at the same cost however many follow.
const SAMPLE_SIZE = 2000;
const CACHE_TTL_MS = MINUTE_MS;

const TOP_CITIES = `
    select approx_city as label, count(*)::int, sum(count(*)) over () = ${SAMPLE_SIZE} as more,
      (array_agg(cover))[1] as "photoId"
    from (
      select approx_city, photo_ids[1] as cover from listings
      where ${buildSearchFilter({})} order by id limit ${SAMPLE_SIZE}
    ) sample
    group by label
    order by count desc, label
    limit ${CITIES}`;

@Injectable()
@Dependencies(Database, Gazetteer, PhotoLinks, CLOCK)
export class TopCities {
  #cache = { expiresAtMs: 0 };

  constructor({ pool }, gazetteer, photoLinks, clock) {
    Object.assign(this, { pool, gazetteer, photoLinks, clock });
  }

  /** Places with a `count` of trailers. With `more`, it is the sample's, and so a lower bound. */
  async list() {
    const nowMs = this.clock.now().getTime();
    if (nowMs < this.#cache.expiresAtMs) return this.#cache.page;
    const page = await this.#queryPage();
    // A full sample is the slow case, and only an estimate. Exact counts stay current.
    if (page.items[0]?.more) this.#cache = { page, expiresAtMs: nowMs + CACHE_TTL_MS };
    return page;
  }

  async #queryPage() {
    const { rows } = await this.pool.query(TOP_CITIES);
    const items = rows.map(({ label, count, more, photoId }) => ({
      ...this.gazetteer.suggest(label)[0],
      count,
      more,
      photoUrl: this.photoLinks.public(photoId).cardUrl,
    }));
    return { items, nextCursor: null };
  }
}
