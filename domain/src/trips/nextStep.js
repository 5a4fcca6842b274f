import { getHandoverNames } from '../delivery/index.js';
import { formatDuration, formatMoment, formatMoney, preventLineBreaks } from '../format/index.js';
import { describeBill } from './billStep.js';
import { formatTimeUntil, formatUpcomingHandover } from './countdown.js';
import { formatDue } from './deadlines.js';
import { wasEverAccepted } from './history.js';
import { describeCancellationRefund } from './refundWording.js';

const HOLD_RELEASED = 'The hold on your card is released, and you weren’t charged.';

function requested({ booking, isRenter, other, at, until }) {
  const deadline = at(booking.respondBy);
  if (booking.payment.state === 'capturing') {
    return {
      icon: 'card',
      title: isRenter ? 'Charging your card' : 'Charging the renter’s card',
      message: `${isRenter ? other : 'You'} said yes. The trip is booked once the bank answers.`,
    };
  }
  if (booking.payment.captureFailed || booking.acceptObstacle) {
    return {
      icon: 'hourglass',
      title: `Expires in ${until(booking.respondBy)}`,
      message: `Unless it is accepted by ${deadline}, it expires and ${isRenter ? 'you pay' : `${other} pays`} nothing.`,
    };
  }
  if (isRenter) {
    return {
      icon: 'hourglass',
      title: `${other} has ${until(booking.respondBy)} to answer`,
      message: `With no answer by ${deadline}, the request expires and you pay nothing.`,
    };
  }
  return {
    icon: 'hourglass',
    title: `${until(booking.respondBy)} left to answer`,
    message: `Accept by ${deadline} to earn ${formatMoney(booking.payoutCents)}. The dates stay open to others until you do.`,
  };
}

const describePickupDenial = ({ isRenter, other }) => ({
  icon: 'help-buoy',
  tone: 'waiting',
  title: 'Support is looking into this trip',
  message: `${isRenter ? 'You said that you' : `${other} said that they`} didn’t take the trailer. An agent will cancel the trip or confirm its pickup.`,
  outranksInspection: true,
});

function describeMissedPickup({ booking, isRenter }) {
  const remedy = isRenter ? 'tap “I didn’t take it” below' : 'cancel the trip or contact support';
  return {
    icon: 'alert',
    tone: 'bad',
    title: 'The pickup was never confirmed',
    message: `The trip was to end ${formatDue(booking)}. If the trailer went out, do the pickup inspection. If not, ${remedy}.`,
  };
}

function adviseOnCollection({ booking, isRenter, other, at }) {
  if (booking.collectionFailedAt) {
    return `${isRenter ? other : 'You'} couldn’t collect it on ${at(booking.collectionFailedAt)}. Late days count until the return inspection is recorded.`;
  }
  const advice = isRenter
    ? `If it’s ready for ${other}, record the return inspection to stop any late days.`
    : 'If it isn’t ready, report that to back up a bill for late days.';
  return `The trailer was to be collected ${formatDue(booking)}. ${advice}`;
}

function describeOverdue(context) {
  const { booking, now, isRenter, other } = context;
  const duration = formatDuration(now - new Date(booking.dueAt));
  if (booking.delivery) {
    const title = `Collection overdue by ${preventLineBreaks(duration)}`;
    return { icon: 'alarm', title, message: adviseOnCollection(context) };
  }
  const advice = isRenter
    ? `${booking.canChange ? 'Extend the trip or tell' : 'Tell'} ${other} when to expect you`
    : `Ask ${other} where it is`;
  return {
    icon: 'alarm',
    title: `Overdue by ${duration}`,
    message: `The trailer was due ${formatDue(booking)}. ${advice}, or do the return inspection if it’s back.`,
  };
}

function accepted(context) {
  const { booking, now, isRenter, other } = context;
  if (booking.pickupDenial) return describePickupDenial(context);
  if (booking.overdue) return { ...describeOverdue(context), outranksInspection: true };
  if (now >= new Date(booking.dueAt)) return describeMissedPickup(context);
  const isAhead = now < new Date(booking.startsAt);
  const name = getHandoverNames(booking).pickup;
  return {
    icon: 'calendar',
    title: isAhead
      ? `${name} ${formatUpcomingHandover(booking, 'pickup', now)}`
      : `Time for ${name.toLowerCase()}`,
    message: booking.selfService
      ? `No need to meet: ${isRenter ? 'you unlock' : `${other} unlocks`} it with the access code, and ${isRenter ? 'photograph' : 'photographs'} all four sides.`
      : `Meet ${other} and photograph all four sides. The trip starts once you both confirm.`,
  };
}

function active(context) {
  const { booking, now, isRenter, other } = context;
  if (booking.returnRecordedAt) {
    return {
      icon: 'camera',
      title: 'The return is recorded',
      message: 'The trailer counts as returned once you both confirm.',
    };
  }
  if (booking.overdue || booking.collectionFailedAt) return describeOverdue(context);
  const isAhead = now < new Date(booking.dueAt);
  return {
    icon: 'navigate',
    title: `${booking.delivery ? 'Collection' : 'Due back'} ${isAhead ? formatUpcomingHandover(booking, 'return', now) : 'now'}`,
    message: booking.selfService
      ? `No need to meet: ${isRenter ? 'photograph it and lock it up' : `${other} photographs it and locks it up`}.`
      : `The trip ends once you and ${other} confirm the return inspection.`,
  };
}

const returned = ({ booking, at }) => ({
  icon: 'checkmark-done',
  title: 'The trailer is back',
  message: booking.actions.includes('denyReturn')
    ? `The return was confirmed without you, so check the trailer by ${at(booking.claimBy)}. If it isn’t back, say so on the return inspection.`
    : `Unless one of you reports damage, the trip completes on ${at(booking.claimBy)}.`,
});

const disputed = () => ({
  icon: 'shield-half',
  title: 'A claim is open',
  message: 'The trip completes once an agent has decided it.',
});

function completed({ booking, isRenter }) {
  if (booking.actions.includes('payBalance')) {
    return {
      icon: 'card',
      title: `${formatMoney(booking.balanceDueCents)} is left to pay`,
      message: 'Pay the balance before you book again.',
    };
  }
  const asksForReview = booking.actions.includes('review');
  return {
    icon: asksForReview ? 'star' : 'flag',
    title: asksForReview ? 'Review your trip' : 'This trip is complete',
    message: booking.lossCause
      ? 'Support closed it with its decision on the claim.'
      : `Thanks for ${isRenter ? 'renting' : 'hosting'} with Towfolk.`,
  };
}

/** Who took the trip's last step, as the subject of a sentence. */
function nameLastActor({ booking, other }) {
  const { actor, byStaff } = booking.history.at(-1);
  if (byStaff) return 'Support';
  if (actor === 'system') return 'Towfolk';
  return actor === booking.role ? 'You' : other;
}

function declined(context) {
  const { booking, isRenter, other } = context;
  const verb = booking.history.at(-1).actor === 'system' ? 'closed' : 'declined';
  return {
    icon: 'close',
    title: `${nameLastActor(context)} ${verb} this request`,
    message: isRenter ? HOLD_RELEASED : `${other} wasn’t charged.`,
  };
}

function expired({ booking, isRenter, other }) {
  const outcome = isRenter ? HOLD_RELEASED : `${other} wasn’t charged, and can ask again.`;
  if (booking.history.at(-1).cause !== 'capture_failed') {
    return { icon: 'time', title: 'This request wasn’t accepted in time', message: outcome };
  }
  return {
    icon: 'card',
    title: `${isRenter ? 'Your' : 'The renter’s'} card couldn’t be charged`,
    message: `${isRenter ? other : 'You'} tried to accept, and then the request expired. ${outcome}`,
  };
}

function cancelled(context) {
  const { booking, isRenter } = context;
  if (!wasEverAccepted(booking)) {
    return {
      icon: 'close',
      title: `${nameLastActor(context)} withdrew the request`,
      message: isRenter ? HOLD_RELEASED : 'There is nothing for you to do.',
    };
  }
  const refund = describeCancellationRefund(booking);
  const isTrailerLost = booking.history.at(-1).cause === 'trailer_lost';
  return {
    icon: 'close',
    title: `${nameLastActor(context)} cancelled this trip`,
    message: isTrailerLost
      ? `The trailer didn’t come back from an earlier trip. ${refund}`
      : refund,
  };
}

const describeUnknownStatus = () => ({
  icon: 'information',
  title: 'This trip has changed',
  message: 'Update Towfolk to see what happens next.',
});

const STEPS = {
  ...{ requested, accepted, active, returned, disputed, completed },
  ...{ declined, expired, cancelled },
};

const describeUnansweredBill = ({ booking }) => ({ icon: 'receipt', ...describeBill(booking) });

function describeUnansweredChange({ booking, other, at }) {
  const { startsAt, dueAt, respondBy, isCapturing } = booking.openChange;
  const isExtension = startsAt === booking.startsAt && dueAt > booking.dueAt;
  return {
    icon: 'time',
    title: `${other} asks ${isExtension ? 'to keep it longer' : 'for a change'}`,
    message: isCapturing
      ? 'You said yes. The trip changes once the bank answers.'
      : `Answer by ${at(respondBy)}. Until you accept, the trip stays as booked.`,
    outranksInspection: true,
  };
}

function selectDescriber({ status, role, bill, openChange }) {
  if (role === 'owner' && openChange) return describeUnansweredChange;
  if (role === 'renter' && bill?.status === 'sent') return describeUnansweredBill;
  return STEPS[status] ?? describeUnknownStatus;
}

/**
 * What happens next on a Booking and by when, for its viewer: `{ icon, title, message, tone? }`. With
 * `outranksInspection`, it matters more than where the awaited inspection stands.
 */
export const describeNextStep = (booking, now) =>
  selectDescriber(booking)({
    booking,
    now,
    isRenter: booking.role === 'renter',
    other: booking.otherPerson.name,
    at: (instant) => preventLineBreaks(formatMoment(instant, booking.timeZone)),
    until: (instant) => formatTimeUntil(instant, now, booking.timeZone),
  });
