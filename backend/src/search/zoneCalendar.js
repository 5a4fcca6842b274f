import { Dependencies, Injectable } from '@nestjs/common';
import { dayIn, HOUR_MS } from '@towfolk/domain/dates';
import { findRangeProblem, listOutDays } from '@towfolk/domain/trips';
import { getOverdueCutoff } from '../availability/trailerOut.js';
import { CLOCK } from '../config/parts.js';
import { invalid } from '../http/refusal.js';
import { Gazetteer } from '../places/gazetteer.js';

const refusalFor = ({ code, field, message }) => invalid({ [field]: message }, code);

/** "Today" is each listing's own, so dates can be fine in one time zone and past in the next. */
@Injectable()
@Dependencies(CLOCK, Gazetteer)
export class ZoneCalendar {
  #hour;
  #zonesByToday;

  constructor(clock, gazetteer) {
    Object.assign(this, { clock, gazetteer });
  }

  /**
   * The query with the `closedZones` for its dates, the `todayZones`, where it starts today, and the
   * `imminentZones`, where it starts too soon for a trailer that is still out. Refuses dates that
   * work nowhere.
   */
  criteriaFor(query) {
    if (!query.startDate) return query;
    const days = this.#todays().map(([today, zones]) => ({
      zones,
      problem: findRangeProblem(query, today),
      isToday: today === query.startDate,
      isImminent: listOutDays(today).includes(query.startDate),
    }));
    const closed = days.filter(({ problem }) => problem);
    if (closed.length === days.length) throw refusalFor(closed[0].problem);
    return {
      now: this.clock.now(),
      ...query,
      closedZones: closed.flatMap(({ zones }) => zones),
      todayZones: days.flatMap(({ zones, isToday }) => (isToday ? zones : [])),
      imminentZones: days.flatMap(({ zones, isImminent }) => (isImminent ? zones : [])),
      overdueCutoff: getOverdueCutoff(this.clock.now()),
    };
  }

  /** Names the cause of an empty result, if it is that the dates don't work at the place itself. */
  assertOpenAt(criteria) {
    const zone = criteria.closedZones?.length && this.gazetteer.locate(criteria)?.timeZone;
    const problem = zone && findRangeProblem(criteria, dayIn(this.clock.now(), zone));
    if (problem) throw refusalFor(problem);
  }

  /** Every US zone turns its day on the hour. */
  #todays() {
    const now = this.clock.now();
    const hour = Math.floor(now / HOUR_MS);
    if (hour !== this.#hour) {
      const zonesByToday = {};
      for (const zone of this.gazetteer.timeZones)
        (zonesByToday[dayIn(now, zone)] ??= []).push(zone);
      this.#hour = hour;
      this.#zonesByToday = Object.entries(zonesByToday);
    }
    return this.#zonesByToday;
  }
}
