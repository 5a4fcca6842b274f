import { addHours, dayIn, daysBetween, instantAt, wallClock } from '../dates/index.js';
import { OVERDUE_HOURS } from './custody.js';

/** A late day starts at the due time of each day on the listing's clock. The first hour is free. */
export function countLateDays({ dueAt, timeZone }, returnedAt) {
  const returned = new Date(returnedAt);
  if (returned < addHours(dueAt, OVERDUE_HOURS)) return 0;
  const due = wallClock(dueAt, timeZone);
  const returnDay = dayIn(returned, timeZone);
  const hasLastDayStarted = returned > instantAt(returnDay, due.time, timeZone);
  return daysBetween(due.day, returnDay) + (hasLastDayStarted ? 1 : 0);
}

/** The late days that no earlier bill of the booking has charged. */
export const countBillableDays = (booking, returnedAt) =>
  Math.max(0, countLateDays(booking, returnedAt) - booking.earlierLateDays);
