import { addMonths, listDays, weekdayOf } from '../dates/index.js';
import { formatCount, formatDay } from '../format/index.js';
import { countTripDays } from '../pricing/index.js';

export const MAX_TRIP_DAYS = 90;
export const MAX_MONTHS_AHEAD = 18;

export const lastStartDay = (today) => addMonths(today, MAX_MONTHS_AHEAD);

/** The return day isn't among them: it may be the next trip's first day. */
export const occupiedDays = (stay) => listDays(stay.startDate, countTripDays(stay));

export const createProblem = (code, field, message) => ({ code, field, message });

/** What is wrong with a date range for any trailer, as `{ code, field, message }`, or null. */
export function findRangeProblem(stay, today) {
  if (stay.endDate < stay.startDate) {
    return createProblem('dates_reversed', 'endDate', 'The return date is before the pickup date.');
  }
  if (stay.startDate < today) {
    return createProblem(
      'dates_past',
      'startDate',
      'The pickup date has passed. Choose today or later.',
    );
  }
  if (stay.startDate > lastStartDay(today)) {
    const message = `A trip can start at most ${MAX_MONTHS_AHEAD} months ahead.`;
    return createProblem('dates_too_far', 'startDate', message);
  }
  if (countTripDays(stay) > MAX_TRIP_DAYS) {
    return createProblem(
      'trip_too_long',
      'endDate',
      `A trip can last at most ${MAX_TRIP_DAYS} days.`,
    );
  }
  return null;
}

/** The first day in `blocked` that rules a stay out. The owner must be there on its return day. */
export const findTakenDay = (stay, blocked) =>
  occupiedDays(stay).find((day) => blocked[day]) ??
  (blocked[stay.endDate] === 'owner' ? stay.endDate : undefined);

const HANDOVER_DATE_FIELDS = { pickup: 'startDate', return: 'endDate' };

/** Whether `day` has no free slot for `handover`: 'pickup' or 'return'. See `findClosedDays`. */
export const isDayClosed = (closedDays, handover, day) =>
  Boolean(closedDays?.weekdays.includes(weekdayOf(day)) || closedDays?.[handover].includes(day));

export function createClosedDayProblem(handover, stay) {
  const field = HANDOVER_DATE_FIELDS[handover];
  const message = `This trailer has no ${handover} time open on ${formatDay(stay[field])}.`;
  return createProblem('dates_unavailable', field, message);
}

function findClosedDayProblem(stay, closedDays) {
  const handovers = stay.startDate === stay.endDate ? ['pickup'] : ['pickup', 'return'];
  const handover = handovers.find((name) =>
    isDayClosed(closedDays, name, stay[HANDOVER_DATE_FIELDS[name]]),
  );
  return handover ? createClosedDayProblem(handover, stay) : null;
}

/** Why one trailer can't be had on a stay's dates, or null. `blocked` maps days to 'owner' or 'booking'. */
export function findStayProblem(stay, { today, minDays, blocked, closedDays }) {
  const rangeProblem = findRangeProblem(stay, today);
  if (rangeProblem) return rangeProblem;
  if (countTripDays(stay) < minDays) {
    const message = `This trailer rents for at least ${formatCount(minDays, 'day')}.`;
    return createProblem('trip_too_short', 'endDate', message);
  }
  const takenDay = findTakenDay(stay, blocked);
  if (!takenDay) return findClosedDayProblem(stay, closedDays);
  const message = `This trailer isn’t available on ${formatDay(takenDay)}.`;
  return createProblem('dates_unavailable', 'startDate', message);
}
