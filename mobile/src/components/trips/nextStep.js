import { DAY_MS, dayIn, daysBetween } from '@towfolk/domain/dates';
import {
  formatCount,
  formatDuration,
  formatMoment,
  formatMoney,
  preventLineBreaks,
} from '@towfolk/domain/format';
import { formatDue } from '@towfolk/domain/trips';

const HOLD_RELEASED = 'The hold on your card is released, and you weren’t charged.';

function requested({ booking, isRenter, other, at, until }) {
  const deadline = at(booking.respondBy);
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

function accepted({ booking, now, other, at, until }) {
  const isAhead = now < new Date(booking.startsAt);
  return {
    icon: 'calendar',
    title: isAhead ? `Pickup in ${until(booking.startsAt)}` : 'Time for pickup',
    message: `${isAhead ? `Meet ${other} on ${at(booking.startsAt)}. ` : ''}Photograph all four sides together. The trip starts once you both confirm.`,
  };
}

function active({ booking, now, isRenter, other, until }) {
  if (booking.overdue) {
    const advice = isRenter ? `Tell ${other} when to expect you` : `Ask ${other} where it is`;
    return {
      icon: 'alarm',
      title: `Overdue by ${formatDuration(now - new Date(booking.dueAt))}`,
      message: `The trailer was due ${formatDue(booking)}. ${advice}, or confirm the return inspection if it’s back.`,
    };
  }
  return {
    icon: 'navigate',
    title: now < new Date(booking.dueAt) ? `Due back in ${until(booking.dueAt)}` : 'Due back now',
    message: `${isRenter ? 'Bring the trailer' : `${other} brings it`} back on ${formatDue(booking)}. Then you both confirm the return inspection.`,
  };
}

const returned = ({ booking, at, until }) => ({
  icon: 'checkmark-done',
  title: `Completes in ${until(booking.claimBy)}`,
  message: `The trailer is back. Unless one of you reports damage, the trip completes on ${at(booking.claimBy)}.`,
});

const disputed = () => ({
  icon: 'shield-half',
  title: 'A claim is open',
  message: 'The trip completes once an agent has decided it.',
});

function completed({ booking, isRenter, other }) {
  if (booking.actions.includes('payBalance')) {
    return {
      icon: 'card',
      title: `${formatMoney(booking.balanceDueCents)} is left to pay`,
      message: 'Pay the damage balance before you book again.',
    };
  }
  const asksForReview = booking.actions.includes('review');
  return {
    icon: asksForReview ? 'star' : 'flag',
    title: asksForReview ? `Review your trip with ${other}` : 'This trip is complete',
    message: `Thanks for ${isRenter ? 'renting' : 'hosting'} with Towfolk.`,
  };
}

const declined = ({ isRenter, other }) => ({
  icon: 'close',
  title: 'This request was declined',
  message: isRenter ? HOLD_RELEASED : `${other} wasn’t charged.`,
});

const expired = ({ isRenter, other }) => ({
  icon: 'time',
  title: isRenter ? `${other} didn’t answer in time` : 'This request expired unanswered',
  message: isRenter ? HOLD_RELEASED : `${other} wasn’t charged, and can ask again.`,
});

function cancelled({ booking, isRenter, other }) {
  const { actor, byStaff } = booking.history.at(-1);
  const party = actor === booking.role ? 'You' : other;
  if (booking.payment.state === 'released') {
    return {
      icon: 'close',
      title: `${party} withdrew the request`,
      message: isRenter ? HOLD_RELEASED : 'There is nothing for you to do.',
    };
  }
  const refund = formatMoney(booking.refundCents);
  return {
    icon: 'close',
    title: `${byStaff ? 'Support' : party} cancelled this trip`,
    message: isRenter
      ? `${refund} goes back to your card.`
      : `${other} gets ${refund} back, and the dates are open again.`,
  };
}

const STEPS = {
  ...{ requested, accepted, active, returned, disputed, completed },
  ...{ declined, expired, cancelled },
};

/** From two days on, counts calendar days in `timeZone`: on Friday, Tuesday is always 4 days away. */
function formatTimeUntil(instant, now, timeZone) {
  const remainingMs = new Date(instant) - now;
  if (remainingMs < 2 * DAY_MS) return formatDuration(remainingMs);
  return formatCount(daysBetween(dayIn(now, timeZone), dayIn(instant, timeZone)), 'day');
}

/** What happens next on a trip and by when, for its viewer: `{ icon, title, message }`. */
export const describeNextStep = (booking, now) =>
  STEPS[booking.status]({
    booking,
    now,
    isRenter: booking.role === 'renter',
    other: booking.otherPerson.name,
    at: (instant) => preventLineBreaks(formatMoment(instant, booking.timeZone)),
    until: (instant) => formatTimeUntil(instant, now, booking.timeZone),
  });
