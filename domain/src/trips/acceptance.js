import { MINUTE_MS } from '../dates/index.js';
import { formatDay } from '../format/index.js';
import { PAYMENT_ESCALATION_MINUTES } from '../payments/index.js';
import { listOutDays } from './custody.js';
import { findTakenDay } from './stay.js';

/** A request can't be ended during its capture, until that has gone unanswered for too long. */
export const isCaptureBlocking = ({ captureStartedAt }, now) =>
  Boolean(captureStartedAt) && now - captureStartedAt < PAYMENT_ESCALATION_MINUTES * MINUTE_MS;

export const canReplaceCard = ({ status, captureFailed, captureId }) =>
  status === 'requested' && captureFailed && !captureId;

export const createObstacle = (code, message, canRetry = false) => ({ code, message, canRetry });

/**
 * Why the owner can't accept a request, as `{ code, message, canRetry }`, or null. With `canRetry`,
 * another attempt may succeed. `blocked` maps the listing's days to 'owner' or 'booking'.
 */
export function findAcceptObstacle(booking, facts) {
  const { isOwnerEligible, isRenterEligible, blocked, isTrailerOut, today } = facts;
  if (!isOwnerEligible) {
    return createObstacle('verification_required', 'Verify your ID to accept this request.');
  }
  if (!isRenterEligible) {
    const message = 'This renter’s ID isn’t verified right now, so the request can’t be accepted.';
    return createObstacle('renter_unverified', message);
  }
  const takenDay = findTakenDay(booking, blocked);
  if (takenDay) {
    const message =
      blocked[takenDay] === 'owner'
        ? `${formatDay(takenDay)} is blocked on your calendar. Free that day to accept this request.`
        : `Another trip has ${formatDay(takenDay)}.`;
    return createObstacle('dates_unavailable', message);
  }
  if (facts.isTimeReserved) {
    return createObstacle('dates_unavailable', 'Another trip overlaps this pickup or return time.');
  }
  if (isTrailerOut && listOutDays(today).includes(booking.startDate)) {
    const message = 'This trailer isn’t back from its last trip. Record its return to accept.';
    return createObstacle('trailer_out', message);
  }
  if (booking.captureFailed) {
    const message = 'The renter has been told. You can try again until the request expires.';
    return createObstacle('capture_failed', message, true);
  }
  return null;
}

/** What the renter learns of `obstacle`: only what they can fix, and not the owner's own affairs. */
export const findRenterObstacle = (obstacle) =>
  obstacle?.code === 'renter_unverified'
    ? createObstacle('verification_required', 'Your ID needs to be verified again first.')
    : null;
