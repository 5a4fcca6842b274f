import { formatMoment, formatMoney } from '../format/index.js';
import { formatDue } from '../trips/index.js';

export const CHANGE_LABELS = {
  requested: { label: 'Change requested', tone: 'waiting' },
  accepted: { label: 'Trip changed', tone: 'good' },
  declined: { label: 'Change declined', tone: 'neutral' },
  withdrawn: { label: 'Change withdrawn', tone: 'neutral' },
  expired: { label: 'Change expired', tone: 'neutral' },
  unpaid: { label: 'Change not paid', tone: 'bad' },
};

/** Why Towfolk ended a change, by its `cause`. Both parties and agents read these. */
export const CHANGE_CAUSES = {
  no_answer: 'It wasn’t confirmed in time.',
  picked_up: 'The pickup came first.',
  trip_ended: 'The trip ended first.',
  dates_taken: 'That time went to another trip.',
  listing_unavailable: 'This trailer is no longer listed.',
  account_unavailable: 'Towfolk can’t go ahead with this change.',
  capture_failed: 'The card couldn’t be charged.',
};

/** `{ label, from, to }` for each handover that moves between two stays. */
export function listMovedHandovers(previous, next, timeZone) {
  const formatPickup = ({ startsAt }) => formatMoment(startsAt, timeZone);
  const formatReturn = (stay) => formatDue({ ...stay, timeZone });
  return [
    { label: 'Pickup', from: formatPickup(previous), to: formatPickup(next) },
    { label: 'Return', from: formatReturn(previous), to: formatReturn(next) },
  ].filter(({ from, to }) => from !== to);
}

/** "Return Thu, Jan 14, 1 PM" */
export const formatNewTimes = (change, timeZone) =>
  listMovedHandovers(change.previous, change, timeZone)
    .map(({ label, to }) => `${label} ${to}`)
    .join(' · ');

/** "$69.00 more", "$40.00 less" or "the same" */
export const formatDifference = (cents) =>
  cents === 0 ? 'the same' : `${formatMoney(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'}`;
