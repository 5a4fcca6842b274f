// A slot is `{ time, at }`: HH:mm on the listing's clock, and that instant in epoch milliseconds.
// A `calendar` has the listing's `timeZone`, `handoverHours` and `handoverTime`, `now`, `today`,
// and the time ranges that trips have `reserved`, as `{ startsAt, dueAt }`.
import {
  addDays,
  dayIn,
  DAY_MS,
  endOfDayIn,
  instantAt,
  MINUTE_MS,
  wallClock,
  weekdayOf,
} from '../dates/index.js';
import { listClosedWeekdays, listScheduledTimes } from './hours.js';

const toOffsetMs = (time) => (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS;

/** Returns `(time) => instant` for `day`: undefined if a clock change skips it, the first if it repeats. */
function createInstantFinder({ timeZone }, day) {
  const dayStart = instantAt(day, '00:00', timeZone).getTime();
  const clockShiftMs = endOfDayIn(day, timeZone) - dayStart - DAY_MS;
  return (time) => {
    const unshiftedAt = dayStart + toOffsetMs(time);
    if (clockShiftMs === 0) return unshiftedAt;
    return [unshiftedAt, unshiftedAt + clockShiftMs].find(
      (instant) => wallClock(instant, timeZone).time === time,
    );
  };
}

/** A day's slots, ascending. */
export function listSlots(calendar, day) {
  const findInstant = createInstantFinder(calendar, day);
  return listScheduledTimes(calendar, day)
    .map((time) => ({ time, at: findInstant(time) }))
    .filter(({ at }) => at !== undefined);
}

/** When a one-day trip is due if its day has no later slot. */
export const getEndOfDaySlot = ({ timeZone }, day) => ({
  time: null,
  at: endOfDayIn(day, timeZone).getTime(),
});

/** Ranges are half-open, so one trip may start at the instant when another is due. */
export const isRangeFree = ({ reserved }, start, end) =>
  start >= end || reserved.every(({ startsAt, dueAt }) => end <= startsAt || dueAt <= start);

/** Without hours, today's slot stays open after its time: pickup is as soon as the host agrees. */
export const canStartAt = ({ now, handoverHours }, slot) =>
  slot.at >= now || handoverHours.length === 0;

/** The first of `times` that exists on `day`, as a slot. */
function findFirstSlot(calendar, day, times) {
  const findInstant = createInstantFinder(calendar, day);
  const time = times.find((candidate) => findInstant(candidate) !== undefined);
  return time && { time, at: findInstant(time) };
}

// Every trip covers the time from its first day's last slot to its last day's first slot, so each
// day can be judged alone. The backend's search/slotConditions.js mirrors these two in SQL.
function canStartOn(calendar, day) {
  const lastSlot = findFirstSlot(calendar, day, listScheduledTimes(calendar, day).reverse());
  if (!lastSlot || !canStartAt(calendar, lastSlot)) return false;
  return isRangeFree(calendar, lastSlot.at, endOfDayIn(day, calendar.timeZone));
}

function canEndOn(calendar, day) {
  const firstSlot = findFirstSlot(calendar, day, listScheduledTimes(calendar, day));
  if (!firstSlot) return false;
  return isRangeFree(calendar, instantAt(day, '00:00', calendar.timeZone), firstSlot.at);
}

/** US clocks change on the second Sunday of March and the first of November. */
export const isClockChangeDay = (day) =>
  weekdayOf(day) === 0 && /-(?:03-(?:0[89]|1[0-4])|11-0[1-7])$/.test(day);

function getSpringForwardDay(year) {
  const latestDay = `${year}-03-14`;
  return addDays(latestDay, -weekdayOf(latestDay));
}

/** Three years cover the booking horizon. */
const listSpringForwardDays = (today) =>
  [0, 1, 2].map((yearOffset) => getSpringForwardDay(Number(today.slice(0, 4)) + yearOffset));

/**
 * The days with no free slot, as `findStayProblem` takes them: the closed `weekdays`, and the
 * other days on which no trip can start (`pickup`) or end (`return`).
 */
export function findClosedDays(calendar) {
  const { today, timeZone, reserved, handoverHours } = calendar;
  const weekdays = listClosedWeekdays(handoverHours);
  const listFailingDays = (days, isOpen) =>
    [...new Set([...days, ...listSpringForwardDays(today)])].filter(
      (day) => day >= today && !weekdays.includes(weekdayOf(day)) && !isOpen(calendar, day),
    );
  const listEdgeDays = (edge) => reserved.map((range) => dayIn(range[edge], timeZone));
  return {
    weekdays,
    pickup: listFailingDays([today, ...listEdgeDays('dueAt')], canStartOn),
    return: listFailingDays(listEdgeDays('startsAt'), canEndOn),
  };
}

/** A booking's times on its own clock. `returnTime` is null if it is due by the end of the day. */
export function getSlotTimes({ startsAt, dueAt, endDate, timeZone }) {
  const due = wallClock(dueAt, timeZone);
  return {
    pickupTime: wallClock(startsAt, timeZone).time,
    returnTime: due.day > endDate ? null : due.time,
  };
}
