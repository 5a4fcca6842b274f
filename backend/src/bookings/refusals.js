import { CLAIM_HOURS, findTransition, TRANSITIONS } from '@towfolk/domain/trips';
import { conflict, forbidden } from '../http/refusal.js';

const STATES = {
  requested: 'This request hasn’t been accepted yet.',
  accepted: 'This trip is already accepted, and hasn’t started.',
  declined: 'This request was declined.',
  expired: 'This request has expired.',
  cancelled: 'This trip was cancelled.',
  active: 'This trip is under way.',
  returned: 'This trailer is already back.',
  completed: 'This trip is complete.',
  disputed: 'This trip has an open damage claim.',
};

const SPECIAL_CASES = {
  'cancel active': 'A trip that has started can’t be cancelled. Contact support if you need help.',
  'claim completed': `This trip is complete. Damage can be reported only within ${CLAIM_HOURS} hours of the return.`,
  'escalate active': 'This trailer isn’t due back yet.',
};

const ACTOR_NAMES = {
  renter: 'the renter',
  owner: 'the host',
  staff: 'support',
  system: 'Towfolk',
};

export function assertNoCapture(booking) {
  if (booking.captureId) {
    throw conflict(
      'acceptance_in_progress',
      'This request is being accepted right now. Try again in a moment.',
    );
  }
}

/** The table's row for this event, or a refusal that says what stands in the way. */
export function requireTransition(booking, event, actor, now) {
  const transition = findTransition(booking, event, actor, now);
  if (transition) return transition;

  const { status } = booking;
  const { by } = TRANSITIONS.find((row) => row.event === event && row.from === status) ?? {};
  if (by && !by.includes(actor)) {
    throw forbidden('wrong_party', `Only ${ACTOR_NAMES[by[0]]} can do that.`);
  }
  throw conflict('wrong_state', SPECIAL_CASES[`${event} ${status}`] ?? STATES[status]);
}
