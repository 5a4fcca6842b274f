import { formatCount, formatNumber } from '../format/index.js';

/** "5,000+ lb" */
export const formatAtLeast = (least, unit = '') => `${formatNumber(least)}+ ${unit}`.trim();

// Counting stops early where trailers are many; `more` says that it did.

/** "3" or "20+" */
export const formatTally = ({ count, more }) => (more ? formatAtLeast(count) : formatNumber(count));

/** "1 trailer" or "20+ trailers" */
export const formatTrailerTally = (tally) =>
  tally.more ? `${formatTally(tally)} trailers` : formatCount(tally.count, 'trailer');
