import { DAY_MS, dayIn, daysBetween, weekdayOf } from '../dates/index.js';
import {
  formatCount,
  formatDuration,
  formatTime,
  preventLineBreaks,
  WEEKDAY_NAMES,
} from '../format/index.js';
import { getSlotTimes } from './slots.js';

/** From two days on, counts calendar days in `timeZone`: on Friday, Tuesday is always 4 days away. */
export function formatTimeUntil(instant, now, timeZone) {
  const remainingMs = new Date(instant) - now;
  if (remainingMs < 2 * DAY_MS) return formatDuration(remainingMs);
  return formatCount(daysBetween(dayIn(now, timeZone), dayIn(instant, timeZone)), 'day');
}

/** A future 'pickup' or 'return': "tomorrow, 1 PM", "Friday by midnight" or, from a week on, "in 9 days". */
export function formatUpcomingHandover(booking, kind, now) {
  const { pickupTime, returnTime } = getSlotTimes(booking);
  const [day, time] =
    kind === 'pickup' ? [booking.startDate, pickupTime] : [booking.endDate, returnTime];
  const dayCount = daysBetween(dayIn(now, booking.timeZone), day);
  if (dayCount >= WEEKDAY_NAMES.length) return `in ${formatCount(dayCount, 'day')}`;
  const dayName = ['today', 'tomorrow'][dayCount] ?? WEEKDAY_NAMES[weekdayOf(day)];
  return time ? `${dayName}, ${preventLineBreaks(formatTime(time))}` : `${dayName} by midnight`;
}
