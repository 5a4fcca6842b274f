import { addDays } from '@towfolk/domain/dates';
import { findStayProblem, isDayClosed, lastStartDay, MAX_TRIP_DAYS } from '@towfolk/domain/trips';
import { MonthCalendar } from './MonthCalendar';

/** The stay that a picker's value stands for: a pickup day alone is a one-day trip. */
export const stayOf = (picked) =>
  picked ? { startDate: picked.startDate, endDate: picked.endDate ?? picked.startDate } : null;

/**
 * Picks a pickup day, then a return day. `value` is null, `{ startDate }` or both dates.
 * `blocked` maps days to 'owner' or 'booking'; `closedDays` have no free slot.
 */
export function StayPicker({ today, blocked = {}, closedDays, value, onChange }) {
  const awaitsReturn = Boolean(value) && !value.endDate;

  // A stay that is too short or too long can be picked, so that the screen can say why it won't do.
  function canReturnOn(endDate) {
    if (!awaitsReturn || endDate < value.startDate) return false;
    const problem = findStayProblem(
      { ...value, endDate },
      { today, minDays: 1, blocked, closedDays },
    );
    return !problem || (problem.code === 'trip_too_long' && !blocked[endDate]);
  }

  function describeDay(day) {
    const hasNoPickup = isDayClosed(closedDays, 'pickup', day);
    if (canReturnOn(day)) return (hasNoPickup || blocked[day]) && { note: 'return only' };
    if (blocked[day]) return { state: 'blocked', note: 'unavailable', disabled: true };
    if (hasNoPickup) return { note: 'no pickups', disabled: true };
    return { disabled: day > lastStartDay(today) };
  }

  const latestReturn = value ? addDays(value.startDate, MAX_TRIP_DAYS) : today;
  return (
    <MonthCalendar
      today={today}
      lastDay={latestReturn > lastStartDay(today) ? latestReturn : undefined}
      range={value}
      describeDay={describeDay}
      onDayPress={(day) =>
        onChange(canReturnOn(day) ? { ...value, endDate: day } : { startDate: day })
      }
    />
  );
}
