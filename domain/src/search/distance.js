import { formatFacts, formatNumber } from '../format/index.js';

/** Results past this distance, about half an hour's drive, are listed as farther away. */
export const NEARBY_RADIUS_MI = 25;

/** `distanceMi` is in whole miles. */
export const formatMiles = (distanceMi) =>
  distanceMi ? `${formatNumber(distanceMi)} mi` : 'Under 1 mi';

export const describeLocation = ({ approxCity, distanceMi }) =>
  formatFacts([approxCity, distanceMi != null && formatMiles(distanceMi)]);
