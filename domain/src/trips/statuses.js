import { getStatusLabel } from '../format/index.js';

export const BOOKING_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'expired',
  'cancelled',
  'active',
  'returned',
  'completed',
  'disputed',
];

/** Paid for and not yet over. */
export const UNDER_WAY_STATUSES = ['accepted', 'active', 'returned', 'disputed'];

export const OPEN_STATUSES = ['requested', ...UNDER_WAY_STATUSES];

export const PARTIES = ['renter', 'owner'];

export const otherParty = (role) => (role === 'renter' ? 'owner' : 'renter');

export const partyId = (booking, role) => booking[`${role}Id`];

/** Undefined for a stranger. */
export const roleIn = (booking, userId) =>
  PARTIES.find((role) => partyId(booking, role) === userId);

/** Accepted and not cancelled: the two people may know where and how to find each other. */
export const sharesContacts = ({ status }) =>
  UNDER_WAY_STATUSES.includes(status) || status === 'completed';

const STATUS_LABELS = {
  requested: { label: 'Requested', tone: 'waiting' },
  accepted: { label: 'Accepted', tone: 'good' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  active: { label: 'Active', tone: 'brand' },
  returned: { label: 'Returned', tone: 'good' },
  completed: { label: 'Completed', tone: 'good' },
  disputed: { label: 'Disputed', tone: 'bad' },
};
const REQUEST_LABELS = { renter: 'Waiting for the host', owner: 'Needs your answer' };

/** `{ label, tone }` for a booking as the API presents it. */
export function statusLabel({ status, role, overdue }) {
  if (overdue) return { label: 'Overdue', tone: 'bad' };
  const { label, tone } = getStatusLabel(STATUS_LABELS, status);
  return { label: (status === 'requested' && REQUEST_LABELS[role]) || label, tone };
}
