import { DAY_MS, dayIn, daysBetween, listDays } from '@towfolk/domain/dates';
import { CalendarError } from '../calendarError.js';
import { describeEvents } from './eventTitles.js';
import { iterateOccurrences } from './occurrences.js';
import { readEvents } from './readEvents.js';
import { createIanaZone, ZONE_MARGIN_MS } from './timeZones.js';

// Bounds the main thread's work on the result. Events with the same days count once.
const MAX_EVENT_COUNT = 2000;

const getWallDay = (wallTime) => new Date(wallTime).toISOString().slice(0, 10);

/** The first and last day in `timeZone` of the part of an occurrence within `range`, or null. */
function getDayRange({ start, durationMs }, range, timeZone) {
  const from = Math.max(start.wallTime, range.from);
  const to = Math.min(start.wallTime + Math.max(durationMs, 1), range.to);
  if (from >= to) return null;
  // The end is exclusive, so an event that ends at midnight leaves the next day free.
  return start.isDate
    ? [getWallDay(from), getWallDay(to - 1)]
    : [dayIn(start.zone(from), timeZone), dayIn(start.zone(to) - 1, timeZone)];
}

function listBusyEvents(text, { timeZone, firstDay, lastDay, ownUidMarker }) {
  const range = {
    from: Date.parse(firstDay) - ZONE_MARGIN_MS,
    to: Date.parse(lastDay) + DAY_MS + ZONE_MARGIN_MS,
  };
  const events = readEvents(text, createIanaZone(timeZone)).filter(
    ({ uid }) => !uid.includes(ownUidMarker),
  );
  const eventsByDays = new Map();
  for (const occurrence of iterateOccurrences(events, range)) {
    const { event, start } = occurrence;
    const [first, last] = getDayRange(occurrence, range, timeZone) ?? [];
    if (first && (start.isZoneUnknown || event.end?.isZoneUnknown)) {
      throw new CalendarError('unknown_time_zone');
    }
    if (!first || first > lastDay || last < firstDay) continue;
    const key = [first < firstDay ? firstDay : first, last > lastDay ? lastDay : last].join();
    eventsByDays.set(key, (eventsByDays.get(key) ?? new Set()).add(event));
  }
  return Array.from(eventsByDays, ([key, sameDayEvents]) => {
    const [first, last] = key.split(',');
    return { firstDay: first, lastDay: last, ...describeEvents([...sameDayEvents]) };
  });
}

/**
 * The days from `firstDay` to `lastDay` in `timeZone` that an iCalendar file takes, as
 * `{ events: [{ firstDay, lastDay, kind, titleHash }], days }`, or `{ failureCode }`. Events whose UID
 * contains `ownUidMarker` are skipped. Some recurrence rules never return: call it through
 * CalendarReader, which enforces a timeout.
 */
export function parseCalendar(text, options) {
  let events;
  try {
    events = listBusyEvents(text, options);
  } catch (error) {
    if (error instanceof CalendarError) return { failureCode: error.code };
    // ical.js throws plain Errors and TypeErrors for malformed input.
    return { failureCode: text.trimStart().startsWith('<') ? 'web_page' : 'unreadable' };
  }
  if (events.length > MAX_EVENT_COUNT) return { failureCode: 'too_complex' };
  const days = listDays(
    options.firstDay,
    daysBetween(options.firstDay, options.lastDay) + 1,
  ).filter((day) => events.some(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay));
  return { events, days };
}
