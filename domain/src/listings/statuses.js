const STATUS_LABELS = {
  draft: { label: 'Draft', tone: 'neutral' },
  active: { label: 'Live', tone: 'good' },
  paused: { label: 'Paused', tone: 'waiting' },
  deleted: { label: 'Deleted', tone: 'neutral' },
};

/** `{ label, tone }` */
export const listingStatusLabel = ({ status, takedownReason }) =>
  status === 'paused' && takedownReason
    ? { label: 'Taken down', tone: 'bad' }
    : STATUS_LABELS[status];
