import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { PhotoLinks } from '../photos/photoLinks.js';
import { Gazetteer } from '../places/gazetteer.js';
import { buildSearchFilter } from './matching.js';

const CITIES = 8;
// Ids are random, so the first ones are a fair sample, at the same cost however many follow.
const SAMPLE_SIZE = 2000;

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
@Dependencies(Database, Gazetteer, PhotoLinks)
export class TopCities {
  constructor({ pool }, gazetteer, photoLinks) {
    Object.assign(this, { pool, gazetteer, photoLinks });
  }

  /** Places with a `count` of trailers. With `more`, it is the sample's, and so a lower bound. */
  async list() {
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
