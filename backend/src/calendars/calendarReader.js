import { fileURLToPath } from 'node:url';
import { Dependencies, Injectable } from '@nestjs/common';
import { lastBlockableDay } from '@towfolk/domain/listings';
import workerpool from 'workerpool';
import { Availability } from '../availability/availability.js';
import { CALENDAR_FETCHER } from '../config/parts.js';
import { CalendarError } from './calendarError.js';
import { getUidMarker } from './calendarFeeds.js';

const WORKER_PATH = fileURLToPath(new URL('./parser/worker.js', import.meta.url));
const WORKER_COUNT = 2;
const WORKER_HEAP_MB = 256;
const PARSE_TIMEOUT_MS = 5000;

const isOverLimit = (error) =>
  error.name === 'TimeoutError' || error.message.includes('memory limit');

/** Fetches and parses other sites' calendars. Parsing runs in threads, which a timeout can end. */
@Injectable()
@Dependencies(CALENDAR_FETCHER, Availability)
export class CalendarReader {
  #pool = workerpool.pool(WORKER_PATH, {
    workerType: 'thread',
    maxWorkers: WORKER_COUNT,
    workerThreadOpts: { resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB } },
  });

  constructor(fetcher, availability) {
    Object.assign(this, { fetcher, availability });
  }

  /** `parseCalendar`'s result for the days that `listing` can block. Never call it in a transaction. */
  async readCalendar(url, listing) {
    const firstDay = this.availability.todayAt(listing);
    const options = {
      firstDay,
      lastDay: lastBlockableDay(firstDay),
      timeZone: listing.timeZone,
      ownUidMarker: getUidMarker(listing.id),
    };
    try {
      const text = await this.fetcher.fetchText(url);
      return await this.#pool.exec('parseCalendar', [text, options]).timeout(PARSE_TIMEOUT_MS);
    } catch (error) {
      if (error instanceof CalendarError) return { failureCode: error.code };
      if (isOverLimit(error)) return { failureCode: 'too_complex' };
      throw error;
    }
  }

  async onApplicationShutdown() {
    await this.#pool.terminate(true);
  }
}
