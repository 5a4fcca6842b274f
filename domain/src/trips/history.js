import { formatDayRange } from '../format/index.js';
import { statusLabel } from './statuses.js';

/** Why Towfolk itself declined a request, by history's cause. */
export const DECLINE_REASONS = {
  dates_taken: 'These dates went to another request.',
  listing_removed: 'The host removed this listing.',
  listing_unavailable: 'This trailer is no longer listed.',
  // The other party isn't told about a suspension.
  account_unavailable: 'Towfolk can’t go ahead with this request.',
};

const EVENT_TITLES = {
  request: 'Trip requested',
  accept: 'Request accepted',
  decline: 'Request declined',
  expire: 'Request expired',
  cancel: 'Trip cancelled',
  pickup: 'Trailer picked up',
  return: 'Trailer returned',
  denyReturn: 'Return set aside',
  escalate: 'Claim opened',
  reportLoss: 'Claim opened',
  claim: 'Claim opened',
  withdrawDispute: 'Claim withdrawn',
  resolve: 'Claim decided',
  complete: 'Trip completed',
};

const LOSS_TITLES = {
  never_returned: 'Trailer not returned',
  wreck: 'Trailer wrecked',
  theft: 'Trailer stolen',
};

export const getClaimTitle = ({ lossCause }) => LOSS_TITLES[lossCause] ?? 'Damage claim';

/** History's causes, in a few words that both parties and agents read. */
export const CAUSE_LABELS = {
  ...LOSS_TITLES,
  instant_book: 'Instant book',
  dates_taken: 'Dates went to another request',
  listing_removed: 'Listing removed',
  listing_unavailable: 'No longer listed',
  account_unavailable: 'Closed by Towfolk',
  blocked: 'Ended by a block',
  capture_failed: 'Card couldn’t be charged',
  late: 'Late cancellation',
  fee_waived: 'Late, at no cost',
  silence: 'Confirmed automatically',
  trailer_lost: 'Trailer lost on an earlier trip',
};

/** What a step of history is called. A reply cached by version 1 has steps with no `event`. */
export function getStepTitle({ event, status, cause }, { wasAccepted }) {
  if (cause === 'instant_book') return 'Trip booked';
  if (status === 'cancelled' && !wasAccepted) return 'Request withdrawn';
  return EVENT_TITLES[event] ?? statusLabel({ status }).label;
}

export const wasEverAccepted = ({ history }) => history.some(({ status }) => status === 'accepted');

/** A Booking's history, each step with its `title` and, if it has a cause, its `causeLabel`. */
export const describeHistory = (booking) =>
  booking.history.map((step) => ({
    ...step,
    title: getStepTitle(step, { wasAccepted: wasEverAccepted(booking) }),
    causeLabel: CAUSE_LABELS[step.cause],
  }));

/** The reason given for the trip's last step. A handover's or a claim's is shown with that record. */
export function findStandingReason({ status, history }) {
  const { event, reason } = history.at(-1);
  const isShown = status === 'declined' || status === 'cancelled' || event === 'withdrawDispute';
  return isShown ? reason : '';
}

/** Whether the trip has a claim that is open or decided. A withdrawn one doesn't count. */
export const hasClaim = ({ status, history }) =>
  status === 'disputed' || (status === 'completed' && history.at(-2)?.status === 'disputed');

/** The line that a step adds to the trip's conversation. */
export function formatThreadLine({ acceptedAt, startDate, endDate, status }, { event, cause }) {
  const title = getStepTitle({ event, status, cause }, { wasAccepted: Boolean(acceptedAt) });
  return `${title} · ${formatDayRange(startDate, endDate)}`;
}
