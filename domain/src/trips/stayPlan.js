import { formatDay, formatTime } from '../format/index.js';
import { canStartAt, getEndOfDaySlot, getSlotTimes, isRangeFree, listSlots } from './slots.js';
import { createClosedDayProblem, createProblem, findStayProblem } from './stay.js';

const findByTime = (slots, time) => slots.find((slot) => slot.time === time);

const includeSlot = (slots, added) =>
  [...slots.filter(({ at }) => at !== added.at), added].sort(
    (first, second) => first.at - second.at,
  );

/** The slots that `trip` keeps on each date that `stay` leaves as it is. They are always offered. */
function findKeptSlots(stay, trip) {
  if (!trip) return {};
  const { pickupTime, returnTime } = getSlotTimes(trip);
  return {
    pickup: stay.startDate === trip.startDate && { time: pickupTime, at: trip.startsAt.getTime() },
    return: stay.endDate === trip.endDate && { time: returnTime, at: trip.dueAt.getTime() },
  };
}

/** A changed trip is checked only on what it changes. */
function findDateProblem(stay, calendar, trip) {
  if (!trip) return findStayProblem(stay, calendar);
  const keepsPastStart = stay.startDate === trip.startDate && trip.startDate < calendar.today;
  const keepsReturnDay = stay.endDate === trip.endDate && stay.startDate < stay.endDate;
  return findStayProblem(stay, {
    today: keepsPastStart ? trip.startDate : calendar.today,
    minDays: Math.min(calendar.minDays, trip.days),
    blocked: { ...calendar.blocked, ...(keepsReturnDay && { [stay.endDate]: undefined }) },
  });
}

/** Days are counted by date, so a return runs only up to the first slot at or after the pickup's time. */
function limitReturnSlots(slots, pickup, stay, calendar) {
  if (stay.startDate === stay.endDate) {
    const laterSlots = slots.filter(({ at }) => at > pickup.at);
    return laterSlots.length > 0 ? laterSlots : [getEndOfDaySlot(calendar, stay.endDate)];
  }
  const timedSlots = slots.filter(({ time }) => time !== null);
  const lastIndex = timedSlots.findIndex(({ time }) => time >= pickup.time);
  return lastIndex < 0 ? timedSlots : timedSlots.slice(0, lastIndex + 1);
}

/** The free pickup slots, each with the `returns` that may follow it and their test, `isReturnFree`. */
function listPickupOptions(stay, calendar, trip) {
  const { now } = calendar;
  const kept = findKeptSlots(stay, trip);
  const listDaySlots = (day, keptSlot) =>
    keptSlot ? includeSlot(listSlots(calendar, day), keptSlot) : listSlots(calendar, day);
  // A trip's own time is free to it, also where version 1.0.0 let another trip overlap it.
  const isFree = (start, end) =>
    listAddedRanges({ startsAt: start, dueAt: end }, trip).every(({ startsAt, dueAt }) =>
      isRangeFree(calendar, startsAt, dueAt),
    );
  const isPickupOpen = (slot) =>
    trip ? slot === kept.pickup || slot.at >= now : canStartAt(calendar, slot);
  const returnSlots = listDaySlots(stay.endDate, kept.return);
  return listDaySlots(stay.startDate, kept.pickup)
    .filter((pickup) => isPickupOpen(pickup) && isFree(pickup.at, pickup.at + 1))
    .map((pickup) => ({
      time: pickup.time,
      at: pickup.at,
      returns: limitReturnSlots(returnSlots, pickup, stay, calendar),
      isReturnFree: (slot) =>
        (slot === kept.return || slot.at >= now) && isFree(pickup.at, slot.at),
    }));
}

/** The parts of `range` that lie outside `trip`, if there is one. All are `{ startsAt, dueAt }`. */
export function listAddedRanges({ startsAt, dueAt }, trip) {
  const bounds = trip
    ? [
        [startsAt, Math.min(dueAt, trip.startsAt)],
        [Math.max(startsAt, trip.dueAt), dueAt],
      ]
    : [[startsAt, dueAt]];
  return bounds
    .filter(([start, end]) => start < end)
    .map(([start, end]) => ({ startsAt: new Date(start), dueAt: new Date(end) }));
}

const createSlotProblem = (handover, time, day) =>
  createProblem(
    'slot_unavailable',
    `${handover}Time`,
    `${formatTime(time)} isn’t available for ${handover} on ${formatDay(day)}. Choose another time.`,
  );

/**
 * Whether and when a trailer can be had for `stay`: `{ startDate, endDate, pickupTime?, returnTime? }`.
 * `calendar` has what slots.js and `findStayProblem` take. `trip` is the booking that a change would
 * move; `calendar` then leaves out that trip's own days and time. Returns `{ problem }` or `{ times }`.
 */
export function planStay(stay, calendar, trip) {
  const dateProblem = findDateProblem(stay, calendar, trip);
  if (dateProblem) return { problem: dateProblem };

  const options = listPickupOptions(stay, calendar, trip);
  const pickups = options.filter(({ returns, isReturnFree }) => returns.some(isReturnFree));
  if (pickups.length === 0) {
    return { problem: createClosedDayProblem(options.length > 0 ? 'return' : 'pickup', stay) };
  }

  const currentTimes = trip ? getSlotTimes(trip) : {};
  const preferredTime = currentTimes.pickupTime ?? calendar.handoverTime;
  const pickup = stay.pickupTime
    ? findByTime(pickups, stay.pickupTime)
    : (pickups.find(({ time }) => time >= preferredTime) ?? pickups[0]);
  if (!pickup) return { problem: createSlotProblem('pickup', stay.pickupTime, stay.startDate) };

  const returns = pickup.returns.filter(pickup.isReturnFree);
  const due = stay.returnTime
    ? findByTime(returns, stay.returnTime)
    : (findByTime(returns, currentTimes.returnTime) ?? returns.at(-1));
  if (!due) return { problem: createSlotProblem('return', stay.returnTime, stay.endDate) };

  return {
    times: {
      pickupTime: pickup.time,
      returnTime: due.time,
      startsAt: new Date(pickup.at),
      dueAt: new Date(due.at),
      pickupTimes: pickups.map(({ time }) => time),
      returnTimes: returns.flatMap(({ time }) => time ?? []),
      isPickupAsap: !trip && pickup.at < calendar.now,
    },
  };
}
