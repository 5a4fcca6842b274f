import { isDelivered } from '../delivery/index.js';

const STAGES = [
  { doneLabel: 'Booked', label: 'Requested' },
  { doneLabel: 'Picked up', label: 'Pickup' },
  { doneLabel: 'On the road', label: 'On the road' },
  { doneLabel: 'Returned', label: 'Return' },
];

const DELIVERY_STAGES = [
  STAGES[0],
  { doneLabel: 'Delivered', label: 'Delivery' },
  { doneLabel: 'On site', label: 'On site' },
  { doneLabel: 'Collected', label: 'Collection' },
];

// The current stage looks neither untouched nor finished.
const MIN_FRACTION = 0.1;
const MAX_FRACTION = 0.95;

function findCurrentStage({ status, lossCause, createdAt, respondBy, startsAt, dueAt }) {
  const onTheRoad = { index: 2, from: startsAt, until: dueAt };
  const finished = { index: STAGES.length };
  return {
    requested: { index: 0, from: createdAt, until: respondBy },
    accepted: { index: 1, from: createdAt, until: startsAt },
    active: onTheRoad,
    disputed: lossCause ? onTheRoad : finished,
    returned: finished,
    completed: lossCause ? undefined : finished,
  }[status];
}

function getElapsedFraction({ from, until }, now) {
  if (now >= new Date(until)) return MAX_FRACTION;
  const fraction = (now - new Date(from)) / (new Date(until) - new Date(from));
  return Math.min(MAX_FRACTION, Math.max(MIN_FRACTION, fraction));
}

/**
 * A Booking's four stages as `{ label, state, fraction }`, where `state` is done, current or later.
 * Empty for a trip that ended without a return.
 */
export function listTripStages(booking, now) {
  const current = findCurrentStage(booking);
  if (!current) return [];
  return (isDelivered(booking) ? DELIVERY_STAGES : STAGES).map(({ doneLabel, label }, index) => {
    if (index < current.index) return { label: doneLabel, state: 'done', fraction: 1 };
    if (index > current.index) return { label, state: 'later', fraction: 0 };
    return { label, state: 'current', fraction: getElapsedFraction(current, now) };
  });
}
