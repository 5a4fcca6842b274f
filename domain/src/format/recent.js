import { dayIn, daysBetween, wallClock } from '../dates/index.js';
import {
  getDeviceTimeZone,
  formatDay,
  formatFullDay,
  formatShortDay,
  formatTime,
} from './calendar.js';

const isSameYear = (day, other) => day.slice(0, 4) === other.slice(0, 4);

/** "Today", "Yesterday", "Fri, Jan 15", or "Jan 15, 2026" in another year. */
export function formatPastDay(day, today, formatThisYear = formatDay) {
  const name = ['Today', 'Yesterday'][daysBetween(day, today)];
  return name ?? (isSameYear(day, today) ? formatThisYear(day) : formatFullDay(day));
}

/** When something happened, as short as a list's corner needs: "4:30 PM", "Yesterday", "Jan 15". */
export function formatRecent(instant, now, timeZone = getDeviceTimeZone()) {
  const { day, time } = wallClock(instant, timeZone);
  const today = dayIn(now, timeZone);
  return day === today ? formatTime(time) : formatPastDay(day, today, formatShortDay);
}
