import { isPickupUnderWay } from './custody.js';

const FREE_CANCELLATION = 'You can cancel for a full refund.';

/** What the renter of a trailer that support took down should do. */
export const adviseOnTakedown = (booking, ownerName) =>
  booking.status === 'active' || isPickupUnderWay(booking)
    ? `If it may be unsafe, stop towing it, and arrange its return with ${ownerName} or support.`
    : FREE_CANCELLATION;

export const adviseOnOutTrailer = (ownerName) =>
  `It may not be ready for your pickup. Ask ${ownerName} about it. ${FREE_CANCELLATION}`;

function describeRequestAlert({ status, role, payment, acceptObstacle }) {
  if (acceptObstacle) {
    const { code, message, canRetry } = acceptObstacle;
    return {
      code,
      title: canRetry
        ? 'The card couldn’t be charged'
        : `${role === 'owner' ? 'You' : 'The host'} can’t accept this yet`,
      message,
    };
  }
  if (role !== 'renter' || status !== 'requested' || !payment.captureFailed) return null;
  return {
    code: 'capture_failed',
    title: 'The card couldn’t be charged',
    message:
      'The host tried to accept, but your bank refused the charge. Call your bank, or change the card so that they can try again.',
  };
}

function describeTrailerAlert(booking) {
  if (!booking.trailerAlert) return null;
  const { cause, reason } = booking.trailerAlert;
  const isRenter = booking.role === 'renter';
  const otherName = booking.otherPerson.name;
  if (cause === 'out') {
    return {
      code: cause,
      title: 'The trailer isn’t back from its last trip',
      message: isRenter
        ? adviseOnOutTrailer(otherName)
        : `${otherName} can cancel for a full refund.`,
    };
  }
  const advice = isRenter ? adviseOnTakedown(booking, otherName) : `${otherName} has been told.`;
  return {
    code: cause,
    title: 'Support took this trailer off Towfolk',
    message: `${advice} Reason: ${reason}`,
  };
}

function describeOverlapAlert({ overlappingTripId, otherPerson }) {
  if (!overlappingTripId) return null;
  return {
    code: 'overlap',
    title: 'This trip overlaps another',
    message: `One is picked up before the other is due back. Both keep their times, so agree on a handover with ${otherPerson.name} or the other renter.`,
  };
}

/** What stands in a trip's way, for its viewer: `{ code, title, message }`, or null. */
export const describeTripAlert = (booking) =>
  describeRequestAlert(booking) ?? describeTrailerAlert(booking) ?? describeOverlapAlert(booking);
