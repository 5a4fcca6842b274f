import { canReview } from '../reviews/index.js';
import { PARTIES } from './statuses.js';

export const ACTORS = [...PARTIES, 'staff', 'system'];

// A handover's actor is whoever gives its inspection the second confirmation.
const CONFIRMERS = [...PARTIES, 'staff'];

/**
 * Every way in which a booking can change state. `before` and `after` name the booking's deadline
 * that closes or opens the way; the deadline's own instant counts as after.
 */
export const TRANSITIONS = [
  { event: 'accept', from: 'requested', to: 'accepted', by: ['owner'], before: 'respondBy' },
  {
    event: 'decline',
    from: 'requested',
    to: 'declined',
    by: ['owner', 'system'],
    before: 'respondBy',
  },
  { event: 'cancel', from: 'requested', to: 'cancelled', by: ['renter'], before: 'respondBy' },
  { event: 'expire', from: 'requested', to: 'expired', by: ['system'], after: 'respondBy' },
  { event: 'cancel', from: 'accepted', to: 'cancelled', by: PARTIES },
  { event: 'pickup', from: 'accepted', to: 'active', by: CONFIRMERS },
  { event: 'return', from: 'active', to: 'returned', by: CONFIRMERS },
  { event: 'escalate', from: 'active', to: 'disputed', by: ['staff'], after: 'dueAt' },
  { event: 'claim', from: 'returned', to: 'disputed', by: PARTIES, before: 'claimBy' },
  { event: 'complete', from: 'returned', to: 'completed', by: ['system'], after: 'claimBy' },
  { event: 'resolve', from: 'disputed', to: 'completed', by: ['staff'] },
];

/** The transitions that time alone brings about. */
export const LAPSES = TRANSITIONS.filter(({ by, after }) => after && by.includes('system'));

const openTransitions = (booking, actor, now) =>
  TRANSITIONS.filter(
    ({ from, by, before, after }) =>
      from === booking.status &&
      by.includes(actor) &&
      (!before || now < booking[before]) &&
      (!after || now >= booking[after]),
  );

export const findTransition = (booking, event, actor, now) =>
  openTransitions(booking, actor, now).find((transition) => transition.event === event);

/** The lapse that is due, whether or not a timer has noticed. */
export const findLapse = (booking, now) =>
  openTransitions(booking, 'system', now).find((transition) => LAPSES.includes(transition));

/** What `actor` can do with a booking now. */
export const actionsFor = (booking, actor, now) =>
  [
    ...openTransitions(booking, actor, now).map(({ event }) => event),
    actor === 'renter' && booking.balanceDueCents > 0 && 'payBalance',
    PARTIES.includes(actor) && canReview(booking, actor, now) && 'review',
  ].filter(Boolean);
