// A newer server may send a status or kind that this version of the app doesn't know.
const UNKNOWN_STATUS_LABEL = { label: 'Updated', tone: 'neutral' };
export const UNKNOWN_STATUS_MESSAGE = 'Update Towfolk to see the details.';

/** `labels` maps each known status to `{ label, tone }`. */
export const getStatusLabel = (labels, status) => labels[status] ?? UNKNOWN_STATUS_LABEL;
