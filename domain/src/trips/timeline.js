import { formatDayRange, formatMoment } from '../format/index.js';
import { CLAIM_HOURS, formatDue } from './deadlines.js';
import { describeHistory } from './history.js';

const SETBACKS = ['disputed', 'declined', 'expired', 'cancelled'];

const STEPS_AHEAD = {
  requested: ['answer', 'pickup', 'return', 'completion'],
  accepted: ['pickup', 'return', 'completion'],
  active: ['return', 'completion'],
  returned: ['completion'],
  disputed: ['decision'],
};

/** History and the accepted changes, in order. A reply cached by version 1 has no `changes`. */
function listPastSteps(booking) {
  const changeSteps = (booking.changes ?? [])
    .filter(({ status }) => status === 'accepted')
    .map(({ closedAt, startDate, endDate }) => ({
      title: 'Trip changed',
      causeLabel: formatDayRange(startDate, endDate),
      at: closedAt,
    }));
  return [...describeHistory(booking), ...changeSteps].sort(
    (first, second) => new Date(first.at) - new Date(second.at),
  );
}

/** What has happened and what is still to come: `{ title, detail, state }` for each step. */
export function listTimelineSteps(booking) {
  const formatInstant = (instant) => formatMoment(instant, booking.timeZone);
  const ahead = {
    answer: {
      title: booking.role === 'owner' ? 'Your answer' : 'Host’s answer',
      detail: `By ${formatInstant(booking.respondBy)}`,
    },
    pickup: { title: 'Pickup', detail: formatInstant(booking.startsAt) },
    return: { title: 'Return', detail: formatDue(booking) },
    completion: {
      title: 'Wrap-up and reviews',
      detail: booking.claimBy
        ? formatInstant(booking.claimBy)
        : `${CLAIM_HOURS} hours after the return`,
    },
    decision: { title: 'Support’s decision', detail: 'After both sides are heard' },
  };
  return [
    ...listPastSteps(booking).map(({ status, title, causeLabel, at, byStaff }) => ({
      title,
      detail: [formatInstant(at), causeLabel, byStaff && 'By support'].filter(Boolean).join(' · '),
      state: SETBACKS.includes(status) ? 'setback' : 'done',
    })),
    ...(STEPS_AHEAD[booking.status] ?? []).map((name, index) => ({
      ...ahead[name],
      state: index === 0 ? 'next' : 'later',
    })),
  ];
}
