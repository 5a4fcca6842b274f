export const REPLY_SAMPLE_SIZE = 20;
export const MIN_REPLY_COUNT = 3;

/**
 * The minutes within which a host answered more than half of the requests in `replyMinutes`, where
 * one that expired is Infinity. Null if there are too few, or too few were answered.
 */
export function findUsualReplyMinutes(replyMinutes) {
  if (replyMinutes.length < MIN_REPLY_COUNT) return null;
  const answered = replyMinutes.filter(Number.isFinite).sort((first, second) => first - second);
  const median = answered[Math.floor(replyMinutes.length / 2)];
  return median === undefined ? null : Math.max(1, Math.ceil(median));
}

/** Rounds up, so that it never promises too much. */
function formatReplySpan(minutes) {
  if (minutes <= 15) return '15 minutes';
  const hours = Math.ceil(minutes / 60);
  if (hours === 1) return 'an hour';
  return hours <= 12 ? `${hours} hours` : 'a day';
}

/** "Usually replies within an hour", or null for a host without a usual reply time. */
export const formatReplyTime = (minutes) =>
  minutes ? `Usually replies within ${formatReplySpan(minutes)}` : null;
