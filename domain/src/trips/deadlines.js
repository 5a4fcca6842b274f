import { addHours, endOfDayIn } from '../dates/index.js';
import { formatDay, formatTime } from '../format/index.js';
import { ACCESS_CODE_HOURS, isOverdue, OVERDUE_HOURS } from './custody.js';
import { getSlotTimes } from './slots.js';

export const RESPONSE_HOURS = 24;
const MIN_RESPONSE_HOURS = 1;
export const FREE_CANCEL_HOURS = 48;
export const CLAIM_HOURS = 48;
/** A handover still unconfirmed this long after it was due goes to support. */
export const STUCK_HOURS = 24;

/** "Mon, Jan 18, 9 AM", or "Fri, Jan 15, by midnight" */
export function formatDue(booking) {
  const { returnTime } = getSlotTimes(booking);
  return `${formatDay(booking.endDate)}, ${returnTime ? formatTime(returnTime) : 'by midnight'}`;
}

/** `isPickupAsap` marks a request for a handover time that has already passed today. */
export function getResponseDeadline({ startDate, startsAt, isPickupAsap, timeZone }, requestedAt) {
  if (isPickupAsap) return endOfDayIn(startDate, timeZone);
  const latest = Math.min(addHours(requestedAt, RESPONSE_HOURS), startsAt);
  return new Date(Math.max(latest, addHours(requestedAt, MIN_RESPONSE_HOURS)));
}

export const claimDeadline = (returnedAt) => addHours(returnedAt, CLAIM_HOURS);

export const freeCancelUntil = (startsAt) => addHours(startsAt, -FREE_CANCEL_HOURS);

export const isLateToCancel = (startsAt, now) => new Date(now) >= freeCancelUntil(startsAt);

const PICKUP_REMINDERS = [
  { name: 'pickupSoon', from: 'startsAt', hours: -24 },
  { name: 'accessCodeReady', from: 'startsAt', hours: -ACCESS_CODE_HOURS, needsSelfService: true },
];
const RETURN_REMINDERS = [
  { name: 'returnSoon', from: 'dueAt', hours: -15 },
  { name: 'overdue', from: 'dueAt', hours: OVERDUE_HOURS },
];

const scheduleReminders = (booking, reminders) =>
  reminders
    .filter(({ needsSelfService }) => !needsSelfService || booking.selfService)
    .map(({ name, from, hours }) => ({
      name,
      from,
      at: addHours(booking[from], hours),
      until: hours < 0 ? booking[from] : Infinity,
    }));

function listScheduledReminders(booking) {
  if (booking.returnRecordedAt) return [];
  if (booking.status === 'active') return scheduleReminders(booking, RETURN_REMINDERS);
  if (booking.status !== 'accepted') return [];
  // A short trip can be due while its pickup still awaits the owner's confirmation.
  return [
    ...scheduleReminders(booking, PICKUP_REMINDERS),
    ...scheduleReminders(booking, RETURN_REMINDERS).filter(({ at }) => at > booking.startsAt),
  ];
}

/** The reminders that apply to a booking, earliest first. Each is stale from `until`. */
export function remindersOf(booking) {
  const awaitsReturn = isOverdue(booking, addHours(booking.dueAt, OVERDUE_HOURS));
  return listScheduledReminders(booking).filter(({ from }) => from === 'startsAt' || awaitsReturn);
}

export const nextReminderAt = (booking, now) =>
  listScheduledReminders(booking).find(({ at }) => at > now)?.at ?? null;
