// A `context` is `{ booking, tripLines, listing, isBlocked, calendar }`. Its `calendar` is what
// `planStay` takes, without the trip's own days and time (see `freeHeldDays`).
import { addDays, daysBetween, listDays } from '../dates/index.js';
import { countTripDays } from '../pricing/index.js';
import {
  createProblem,
  findTakenDay,
  getSlotTimes,
  isLateToCancel,
  MAX_TRIP_DAYS,
  occupiedDays,
  planStay,
  getRefundableCents,
} from '../trips/index.js';
import { canMovePickup, getChangeDeadline, isInstantChange, movesPickup } from './lifecycle.js';
import { priceChange } from './price.js';

const EXTENSION_CHOICE_COUNT = 3;

const PICKUP_FIXED = createProblem(
  'pickup_fixed',
  'startDate',
  'It’s too late to move the pickup. You can still change the return.',
);
const EARLY_RETURN = createProblem(
  'return_too_early',
  'endDate',
  'A trip that has started can only end later. You can bring the trailer back early, without a refund.',
);

/** A trip keeps its own days, also while an overdue trip closes them to new requests. */
export function freeHeldDays(calendar, booking) {
  const heldDays = occupiedDays(booking);
  const entries = Object.entries(calendar.blocked).filter(([day]) => !heldDays.includes(day));
  return { ...calendar, blocked: Object.fromEntries(entries) };
}

/** Fills what `requested` leaves out from `booking`. A time on a new date is left to `planStay`. */
export function completeStay(requested, booking) {
  const startDate = requested.startDate ?? booking.startDate;
  const keptPickupTime = startDate === booking.startDate ? getSlotTimes(booking).pickupTime : null;
  return {
    startDate,
    endDate: requested.endDate ?? booking.endDate,
    pickupTime: requested.pickupTime ?? keptPickupTime,
    returnTime: requested.returnTime,
  };
}

function planChange(stay, { booking, calendar }) {
  const keepsPickup =
    stay.startDate === booking.startDate && stay.pickupTime === getSlotTimes(booking).pickupTime;
  if (!keepsPickup && !canMovePickup(booking, calendar.now)) return { problem: PICKUP_FIXED };
  const plan = planStay(stay, calendar, booking);
  const endsEarlier = plan.times && plan.times.dueAt < booking.dueAt;
  return booking.status === 'active' && endsEarlier ? { problem: EARLY_RETURN } : plan;
}

/** `stay` comes from `completeStay`. Returns `{ problem }` or `{ quote }`. */
export function quoteChange(stay, context) {
  const { problem, times } = planChange(stay, context);
  if (problem) return { problem };

  const { booking, tripLines, calendar } = context;
  const { now } = calendar;
  const { isPickupAsap: _isPickupAsap, ...slots } = times;
  const days = countTripDays(stay);
  const { ledgerLines: _ledgerLines, amounts, ...price } = priceChange(booking, tripLines, days);
  return {
    quote: {
      ...{ ...stay, ...slots, days, ...price },
      totalCents: amounts.totalCents,
      // Less than the difference if goodwill has already refunded most of the trip.
      refundCents: Math.min(Math.max(0, -price.differenceCents), getRefundableCents(booking)),
      isUnchanged:
        !movesPickup(times, booking) && times.dueAt.getTime() === booking.dueAt.getTime(),
      isInstant: isInstantChange(times, booking, { ...context, now }),
      isLate: isLateToCancel(booking.startsAt, now),
      respondBy: getChangeDeadline(times, booking, now),
    },
  };
}

/**
 * "Keep it longer": quotes for the next few possible return days, and `availableUntil`, the last
 * day before the trailer is taken, or null if only the limit on a trip's length ends them.
 */
export function listExtensions(context) {
  const { booking, calendar } = context;
  const { startDate, endDate } = booking;
  const laterDays = listDays(addDays(endDate, 1), MAX_TRIP_DAYS - daysBetween(startDate, endDate));
  const takenIndex = laterDays.findIndex((day) =>
    findTakenDay({ startDate: addDays(day, -1), endDate: day }, calendar.blocked),
  );
  const freeDays = takenIndex < 0 ? laterDays : laterDays.slice(0, takenIndex);
  const extensions = [];
  for (const day of freeDays.filter((freeDay) => freeDay >= calendar.today)) {
    const { quote } = quoteChange(completeStay({ endDate: day }, booking), context);
    if (quote) extensions.push(quote);
    if (extensions.length === EXTENSION_CHOICE_COUNT) break;
  }
  return { extensions, availableUntil: takenIndex < 0 ? null : (freeDays.at(-1) ?? endDate) };
}
