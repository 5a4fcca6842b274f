import { formatDay } from '../format/index.js';
import { createObstacle, findTakenDay, isRangeFree, listAddedRanges } from '../trips/index.js';

/** The message that tells the owner what has taken an open change's time, or null. */
function findChangeClash(change, booking, calendar) {
  const keepsReturnDay = change.endDate === booking.endDate && change.startDate < change.endDate;
  const blocked = { ...calendar.blocked, ...(keepsReturnDay && { [booking.endDate]: null }) };
  const takenDay = findTakenDay(change, blocked);
  if (takenDay) {
    return blocked[takenDay] === 'booking'
      ? `Another trip has ${formatDay(takenDay)}.`
      : `${formatDay(takenDay)} is blocked on your calendar. Open that day to accept this change.`;
  }
  const isTimeFree = listAddedRanges(change, booking).every(({ startsAt, dueAt }) =>
    isRangeFree(calendar, startsAt, dueAt),
  );
  return isTimeFree ? null : 'Another trip overlaps this pickup or return time.';
}

/** Why the owner can't accept an open change, in the shape of `findAcceptObstacle`, or null. */
export function findChangeObstacle(
  change,
  booking,
  { isOwnerEligible, isRenterEligible, calendar },
) {
  if (!isOwnerEligible) {
    return createObstacle('verification_required', 'Verify your ID to accept this change.');
  }
  if (!isRenterEligible) {
    const message = 'This renter’s ID isn’t verified right now, so the change can’t be accepted.';
    return createObstacle('renter_unverified', message);
  }
  const message = findChangeClash(change, booking, calendar);
  return message && createObstacle('dates_unavailable', message);
}
