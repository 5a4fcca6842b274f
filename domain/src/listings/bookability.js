import { getStatusLabel } from '../format/index.js';

/**
 * Why renters can neither see nor book `listing`, or null if they can. The server sends it as
 * `unbookableReason`. Of several reasons it returns the one that the owner must resolve first.
 * Search repeats the null case in SQL, in backend/src/search/matching.js.
 */
export function findUnbookableReason({ status, takedownReason }, { suspendedAt, idStatus }) {
  if (status === 'draft' || status === 'deleted') return status;
  if (takedownReason) return 'taken_down';
  if (suspendedAt) return 'owner_suspended';
  if (idStatus === 'pending') return 'owner_in_review';
  if (idStatus !== 'verified') return 'owner_unverified';
  return status === 'paused' ? 'paused' : null;
}

/** `active`, or the reply's `unbookableReason`. */
export const getListingStanding = ({ status, unbookableReason }) => unbookableReason ?? status;

const STANDING_LABELS = {
  active: { label: 'Live', tone: 'good' },
  draft: { label: 'Draft', tone: 'neutral' },
  paused: { label: 'Paused', tone: 'waiting' },
  deleted: { label: 'Deleted', tone: 'neutral' },
  taken_down: { label: 'Taken down', tone: 'bad' },
  owner_suspended: { label: 'Suspended', tone: 'bad' },
  owner_in_review: { label: 'ID in review', tone: 'waiting' },
  owner_unverified: { label: 'ID needed', tone: 'waiting' },
};

/** `{ label, tone }` */
export const listingStatusLabel = (listing) =>
  getStatusLabel(STANDING_LABELS, getListingStanding(listing));

const ACTIONS_BY_STANDING = {
  active: ['share', 'duplicate'],
  paused: ['resume', 'duplicate'],
  draft: ['duplicate'],
};

/** Whether the server would accept `action` (share, pause, resume or duplicate) from the owner. */
export function isListingActionAllowed(listing, action) {
  // Pausing a hidden listing keeps it from returning to search along with its owner.
  if (action === 'pause') return listing.status === 'active';
  return ACTIONS_BY_STANDING[getListingStanding(listing)]?.includes(action) ?? false;
}
