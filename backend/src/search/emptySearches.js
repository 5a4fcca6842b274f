import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn } from '@towfolk/domain/dates';
import { getWeekStart } from '@towfolk/domain/figures';
import { sql } from 'drizzle-orm';
import { CLOCK, LOG } from '../config/parts.js';
import { Database } from '../database/database.js';
import { emptySearches } from '../database/schema/emptySearches.js';
import { Gazetteer } from '../places/gazetteer.js';
import { batchCalls } from '../queue/coalesceCalls.js';

// The order prevents a deadlock between two servers.
const buildUpsert = (counters) => sql`
  insert into ${emptySearches} (week_start, city, search_count)
  select * from json_to_recordset(${JSON.stringify(counters)})
    as counter ("weekStart" date, city text, "searchCount" integer)
  order by 1, 2
  on conflict (week_start, city)
    do update set search_count = empty_searches.search_count + excluded.search_count`;

/** Counts the searches that found nothing, in one row per city and week. */
@Injectable()
@Dependencies(Database, Gazetteer, CLOCK, LOG)
export class EmptySearches {
  #counters = new Map();
  // Concurrent searches share a statement, so any number of them take one connection.
  #queueFlush = batchCalls(() => this.#flushCounters());

  constructor(database, gazetteer, clock, log) {
    Object.assign(this, { db: database.db, gazetteer, clock, log });
  }

  beforeApplicationShutdown() {
    return this.#queueFlush();
  }

  /** Resolves once the count is stored. If that fails, the search goes on and the next flush retries. */
  async countSearch({ lat, lng }) {
    const area = this.gazetteer.locate({ lat, lng });
    if (!area) return;
    const weekStart = getWeekStart(dayIn(this.clock.now(), area.timeZone));
    this.#addToCounter({ weekStart, city: area.approxCity, searchCount: 1 });
    await this.#queueFlush();
  }

  async #flushCounters() {
    const counters = [...this.#counters.values()];
    if (counters.length === 0) return;
    this.#counters.clear();
    try {
      await this.db.execute(buildUpsert(counters));
    } catch (err) {
      this.log.warn({ err }, 'Empty search counters were not stored; the next flush retries them');
      for (const counter of counters) this.#addToCounter(counter);
    }
  }

  #addToCounter({ weekStart, city, searchCount }) {
    const key = `${weekStart} ${city}`;
    const previousCount = this.#counters.get(key)?.searchCount ?? 0;
    this.#counters.set(key, { weekStart, city, searchCount: previousCount + searchCount });
  }
}
