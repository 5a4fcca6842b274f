import { canReview } from '../reviews/index.js';
import { canReplaceCard, isCaptureBlocking } from './acceptance.js';
import { canReportFailedCollection } from './collection.js';
import { canDenyPickup, isPickupUnderWay, mayHaveTakenTrailer } from './custody.js';
import { getCancellationCause } from './refunds.js';
import { PARTIES } from './statuses.js';

export const ACTORS = [...PARTIES, 'staff', 'system'];

// A handover's actor is whoever gives its inspection the second confirmation, or Towfolk for a
// self-service owner who stays silent.
const CONFIRMERS = ACTORS;

const REQUEST_END = {
  from: 'requested',
  effects: ['voidHold', 'abandonCapture', 'queueReplyCount'],
};
const CANCELLATION = {
  event: 'cancel',
  from: 'accepted',
  to: 'cancelled',
  getCause: getCancellationCause,
  effects: ['freeDates', 'settleCancellation', 'reviseCalendarEvent'],
};
const LOSS = {
  from: 'active',
  to: 'disputed',
  by: ['staff'],
  effects: ['recordLoss', 'pauseListing'],
};
const COMPLETION_EFFECTS = ['openReviews', 'countTrip'];

/**
 * Every way in which a booking can change state.
 * - `before` and `after` name the booking's deadline that closes or opens the row; the deadline's
 *   own instant counts as after. `unless(booking, now)` closes it too.
 * - Only a row marked `duringCapture` is open while `isCaptureBlocking`.
 * - `getCause(booking, actor, now)` gives history's cause where the caller names none.
 * - `effects` name what the server does in the same transaction, in order.
 */
export const TRANSITIONS = [
  {
    event: 'accept',
    from: 'requested',
    to: 'accepted',
    by: ['owner', 'system'],
    before: 'respondBy',
    duringCapture: true,
    effects: ['recordAcceptance', 'queueReplyCount', 'recordSale', 'reviseCalendarEvent'],
  },
  {
    ...REQUEST_END,
    event: 'decline',
    to: 'declined',
    by: ['owner', 'system'],
    before: 'respondBy',
  },
  {
    ...REQUEST_END,
    event: 'cancel',
    to: 'cancelled',
    by: ['renter', 'staff'],
    before: 'respondBy',
  },
  {
    ...REQUEST_END,
    event: 'expire',
    to: 'expired',
    by: ['system'],
    after: 'respondBy',
    duringCapture: true,
    getCause: ({ captureFailed, captureId }) =>
      captureFailed || captureId ? 'capture_failed' : null,
  },
  { ...CANCELLATION, by: ['renter'], unless: mayHaveTakenTrailer },
  { ...CANCELLATION, by: ['owner'], unless: isPickupUnderWay },
  { ...CANCELLATION, by: ['staff', 'system'] },
  { event: 'pickup', from: 'accepted', to: 'active', by: CONFIRMERS, effects: ['unblockPayout'] },
  {
    event: 'return',
    from: 'active',
    to: 'returned',
    by: CONFIRMERS,
    effects: ['openClaimWindow', 'countLateDays'],
  },
  {
    event: 'denyReturn',
    from: 'returned',
    to: 'active',
    by: ['owner'],
    before: 'claimBy',
    unless: ({ returnConfirmedForOwner }) => !returnConfirmedForOwner,
    effects: ['revertReturn'],
  },
  { ...LOSS, event: 'escalate', after: 'dueAt', getCause: () => 'never_returned' },
  { ...LOSS, event: 'reportLoss' },
  {
    event: 'withdrawDispute',
    from: 'disputed',
    to: 'active',
    by: ['staff'],
    unless: ({ lossCause }) => !lossCause,
    effects: ['clearLoss', 'watchReturn'],
  },
  { event: 'claim', from: 'returned', to: 'disputed', by: PARTIES, before: 'claimBy', effects: [] },
  {
    event: 'complete',
    from: 'returned',
    to: 'completed',
    by: ['system'],
    after: 'claimBy',
    effects: COMPLETION_EFFECTS,
  },
  {
    event: 'resolve',
    from: 'disputed',
    to: 'completed',
    by: ['staff'],
    getCause: ({ lossCause }) => lossCause,
    effects: [...COMPLETION_EFFECTS, 'cancelTripsOfLostTrailer'],
  },
];

/** The transitions that time alone brings about. */
export const LAPSES = TRANSITIONS.filter(({ by, after }) => after && by.includes('system'));

const openTransitions = (booking, actor, now) =>
  TRANSITIONS.filter(
    ({ from, by, before, after, unless, duringCapture }) =>
      from === booking.status &&
      by.includes(actor) &&
      (!before || now < booking[before]) &&
      (!after || now >= booking[after]) &&
      (duringCapture || !isCaptureBlocking(booking, now)) &&
      !unless?.(booking, now),
  );

export const findTransition = (booking, event, actor, now) =>
  openTransitions(booking, actor, now).find((transition) => transition.event === event);

/** The lapse that is due, whether or not a timer has noticed. */
export const findLapse = (booking, now) =>
  openTransitions(booking, 'system', now).find((transition) => LAPSES.includes(transition));

/** What `actor` can do with a booking now. `acceptObstacle` comes from `findAcceptObstacle`. */
export function actionsFor(booking, actor, now, acceptObstacle) {
  const canAccept = !acceptObstacle || acceptObstacle.canRetry;
  return [
    ...openTransitions(booking, actor, now)
      .map(({ event }) => event)
      .filter((event) => event !== 'accept' || canAccept),
    actor === 'renter' && canDenyPickup(booking, now) && 'denyPickup',
    actor === 'owner' && canReportFailedCollection(booking, now) && 'reportFailedCollection',
    actor === 'renter' && canReplaceCard(booking) && now < booking.respondBy && 'changeCard',
    actor === 'renter' && booking.balanceDueCents > 0 && 'payBalance',
    PARTIES.includes(actor) && canReview(booking, actor, now) && 'review',
  ].filter(Boolean);
}
