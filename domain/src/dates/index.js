// A "day" is a calendar date as a YYYY-MM-DD string, so it can't slip with anyone's time zone.
// Days compare with < and >. An "instant" is anything that `new Date()` takes.
import { TZDate, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const utcDay = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);
const numbersOf = (text) => text.split(/[-:]/).map(Number);

export const addDays = (day, count) => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const listDays = (first, count) =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** YYYY-MM */
export const monthOf = (day) => day.slice(0, 7);

/** Jan 31 plus one month is the last day of February. */
export function addMonths(day, count) {
  const [year, month, date] = numbersOf(day);
  const sameDate = Date.UTC(year, month - 1 + count, date);
  const monthEnd = Date.UTC(year, month + count, 0);
  return utcDay(Math.min(sameDate, monthEnd));
}

export const addHours = (instant, hours) => new Date(new Date(instant).getTime() + hours * HOUR_MS);

// A time zone conversion makes slow Intl calls, and calendars ask for the same few again and again.
const MAX_CACHED_CONVERSIONS = 10_000;
const conversionsByKey = new Map();

function getCachedConversion(key, convert) {
  if (!conversionsByKey.has(key)) {
    if (conversionsByKey.size === MAX_CACHED_CONVERSIONS) conversionsByKey.clear();
    conversionsByKey.set(key, convert());
  }
  return conversionsByKey.get(key);
}

// Zones change their offset only on a quarter hour.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

/** What the calendar and the clock on the wall read in `timeZone`: `{ day, time: 'HH:mm' }`. */
export function wallClock(instant, timeZone) {
  const date = new Date(instant);
  const key = `${Math.floor(date / OFFSET_INTERVAL_MS)} ${timeZone}`;
  const offsetMinutes = getCachedConversion(key, () => tzOffset(timeZone, date));
  const local = new Date(date.getTime() + offsetMinutes * MINUTE_MS).toISOString();
  return { day: local.slice(0, 10), time: local.slice(11, 16) };
}

export const dayIn = (instant, timeZone) => wallClock(instant, timeZone).day;

/** The instant when `timeZone`'s clocks read `time` (HH:mm) on `day`. */
export function instantAt(day, time, timeZone) {
  const epochMs = getCachedConversion(`${day} ${time} ${timeZone}`, () => {
    const [year, month, date] = numbersOf(day);
    const [hours, minutes] = numbersOf(time);
    return new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime();
  });
  return new Date(epochMs);
}

export const endOfDayIn = (day, timeZone) => instantAt(addDays(day, 1), '00:00', timeZone);

/**
 * Joins `entries`, which are sorted by `day`, into ranges of consecutive days with the same
 * `getKey(entry)`. A range is its first entry with `firstDay` and `lastDay` in place of `day`.
 */
export function groupConsecutiveDays(entries, getKey) {
  const ranges = [];
  for (const { day, ...entry } of entries) {
    const range = ranges.at(-1);
    if (range?.lastDay === addDays(day, -1) && getKey(range) === getKey(entry)) range.lastDay = day;
    else ranges.push({ ...entry, firstDay: day, lastDay: day });
  }
  return ranges;
}
