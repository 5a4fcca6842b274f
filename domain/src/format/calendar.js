import { DAY_MS, HOUR_MS, MINUTE_MS, monthOf, wallClock, weekdayOf } from '../dates/index.js';
import { formatCount } from './amounts.js';

export const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

let deviceZone = {};

/** For moments that belong to the reader, like a message's time, and not to a trailer. */
export function getDeviceTimeZone() {
  // List rows call this, and on a phone each new formatter is a call into the platform's ICU.
  const offset = new Date().getTimezoneOffset();
  if (offset !== deviceZone.offset) {
    deviceZone = { offset, name: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  }
  return deviceZone.name;
}

/** "January", from YYYY-MM or a day. */
export const formatMonthName = (month) => MONTH_NAMES[Number(month.slice(5, 7)) - 1];

/** "Jan" */
export const formatShortMonth = (month) => formatMonthName(month).slice(0, 3);

/** "January 2027" */
export const formatMonth = (month) => `${formatMonthName(month)} ${month.slice(0, 4)}`;

/** "Jan 15" */
export const formatShortDay = (day) => `${formatShortMonth(day)} ${Number(day.slice(8))}`;

/** "Fri, Jan 15" */
export const formatDay = (day) =>
  `${WEEKDAY_NAMES[weekdayOf(day)].slice(0, 3)}, ${formatShortDay(day)}`;

/** "Jan 15, 2027" */
export const formatFullDay = (day) => `${formatShortDay(day)}, ${day.slice(0, 4)}`;

/** "Jan 15", "Jan 15 – 18" or "Jan 30 – Feb 2" */
export function formatDayRange(start, end) {
  if (start === end) return formatShortDay(start);
  const last = monthOf(start) === monthOf(end) ? Number(end.slice(8)) : formatShortDay(end);
  return `${formatShortDay(start)} – ${last}`;
}

/** A day's year, or null if it goes without saying. */
export function yearUnlessCurrent(day, now) {
  const year = day.slice(0, 4);
  return wallClock(now, getDeviceTimeZone()).day.startsWith(year) ? null : year;
}

/** "9 AM" or "4:30 PM", from HH:mm. */
export function formatTime(time) {
  const [hours, minutes] = time.split(':');
  const clock = `${hours % 12 || 12}${minutes === '00' ? '' : `:${minutes}`}`;
  return `${clock} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** "Wed, Jan 13, 9 AM" */
export function formatMoment(instant, timeZone = getDeviceTimeZone()) {
  const { day, time } = wallClock(instant, timeZone);
  return `${formatDay(day)}, ${formatTime(time)}`;
}

/** "12 min", "21 h" or "3 days". Rounds down, so a countdown never promises too much. */
export function formatDuration(ms) {
  if (ms < HOUR_MS) return `${Math.max(1, Math.floor(ms / MINUTE_MS))} min`;
  if (ms < 2 * DAY_MS) return `${Math.floor(ms / HOUR_MS)} h`;
  return formatCount(Math.floor(ms / DAY_MS), 'day');
}
