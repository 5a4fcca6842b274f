import { DAY_MS, dayIn, daysBetween, listDays } from '@towfolk/domain/dates';
import { iterateOccurrences } from './occurrences.js';
import { readEvents } from './readEvents.js';
import { createIanaZone } from './timeZones.js';

// Bounds the main thread's work on the result. Events with the same days count once.
const MAX_EVENT_COUNT = 2000;
// More than any two zones differ by.
const ZONE_MARGIN_MS = 2 * DAY_MS;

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
  const busyEvents = new Map();
  for (const occurrence of iterateOccurrences(events, range)) {
    const [first, last] = getDayRange(occurrence, range, timeZone) ?? [];
    if (!first || first > lastDay || last < firstDay) continue;
    const event = {
      firstDay: first < firstDay ? firstDay : first,
      lastDay: last > lastDay ? lastDay : last,
      isReservation: occurrence.isReservation,
    };
    busyEvents.set(Object.values(event).join(), event);
  }
  return [...busyEvents.values()];
}

/**
 * The days from `firstDay` to `lastDay` in `timeZone` that an iCalendar file takes, as
 * `{ events: [{ firstDay, lastDay, isReservation }], days }`, or `{ failureCode }`. Events whose UID
 * contains `ownUidMarker` are skipped. Some recurrence rules never return: call it through
 * CalendarReader, which enforces a timeout.
 */
export function parseCalendar(text, options) {
  let events;
  try {
    events = listBusyEvents(text, options);
  } catch {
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
