import { CLAIM_HOURS, findTransition, isCaptureBlocking, TRANSITIONS } from '@towfolk/domain/trips';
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
  disputed: 'This trip has an open claim.',
};

const SPECIAL_CASES = {
  'cancel active': 'A trip that has started can’t be cancelled. Contact support if you need help.',
  'claim completed': `This trip is complete. Damage can be reported only within ${CLAIM_HOURS} hours of the return.`,
  'withdrawDispute disputed': 'Only a dispute opened before the return can be withdrawn.',
  'denyReturn completed': 'This trip is complete. If the trailer isn’t back, contact support.',
  'escalate active': 'This trailer isn’t due back yet.',
};

const PICKUP_UNDER_WAY = {
  renter:
    'It’s too late to cancel this trip yourself. If you didn’t take the trailer, tell support.',
  owner: 'The renter has begun the pickup, so only support can cancel this trip now.',
};

const ACTOR_NAMES = {
  renter: 'the renter',
  owner: 'the host',
  staff: 'support',
  system: 'Towfolk',
};

/** The table's row for this event, or a refusal that says what stands in the way. */
export function requireTransition(booking, event, actor, now) {
  const transition = findTransition(booking, event, actor, now);
  if (transition) return transition;

  const { status } = booking;
  const actors = TRANSITIONS.filter((row) => row.event === event && row.from === status).flatMap(
    ({ by }) => by,
  );
  if (actors.length && !actors.includes(actor)) {
    throw forbidden('wrong_party', `Only ${ACTOR_NAMES[actors[0]]} can do that.`);
  }
  if (isCaptureBlocking(booking, now)) {
    const message = 'This request is being accepted right now. Try again in a moment.';
    throw conflict('acceptance_in_progress', message);
  }
  if (event === 'cancel' && status === 'accepted') {
    throw conflict('pickup_under_way', PICKUP_UNDER_WAY[actor]);
  }
  throw conflict('wrong_state', SPECIAL_CASES[`${event} ${status}`] ?? STATES[status]);
}
