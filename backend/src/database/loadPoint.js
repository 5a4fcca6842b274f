// The largest load that a listing takes, as a point that GiST can index. Mirrors checkLoad's sizes.
import { CUBIC_YARD_FT_IN_IN, getLoadWeightLb, NO_RAMP_SPECS } from '@towfolk/domain/loads';
import { readNumberSpec } from './specPoint.js';

// A limit that the host left out refuses no load.
const UNKNOWN_LIMIT = 1_000_000;

const LACKS_RAMP = Object.entries(NO_RAMP_SPECS)
  .map(([type, [specId, value]]) => `(type = '${type}' and specs ->> '${specId}' = '${value}')`)
  .join(' or ');

const BOX_YARDS = `length_ft * deck_width_in * ${readNumberSpec('sideHeightIn')} / ${CUBIC_YARD_FT_IN_IN}`;

const DIMENSIONS = [
  {
    limit: `case when type = 'boat' then ${readNumberSpec('longestBoatFt')} else length_ft end`,
    getMinimum: (load) => load.lengthFt,
  },
  {
    limit: `least(deck_width_in, ${readNumberSpec('fenderWidthIn')})`,
    getMinimum: (load) => load.widthIn,
  },
  { limit: readNumberSpec('insideHeightIn'), getMinimum: (load) => load.heightIn },
  {
    limit: `coalesce(${readNumberSpec('cubicYards')}, ${BOX_YARDS})`,
    getMinimum: (load) => load.cubicYards,
  },
  {
    limit: `case when ${LACKS_RAMP} then 0 else ${readNumberSpec('rampRatingLb')} end`,
    getMinimum: (load) => load.needsRamp && (getLoadWeightLb(load) || 1),
  },
];

export const LOAD_POINT = `cube(array[${DIMENSIONS.map(({ limit }) => `coalesce(${limit}, ${UNKNOWN_LIMIT})`).join(', ')}])`;

/** A cube literal that contains LOAD_POINT of the listings that take `load`; undefined if it has no size. */
export function buildLoadBox(load) {
  const minimums = DIMENSIONS.map(({ getMinimum }) => getMinimum(load) || 0);
  return minimums.some(Boolean) ? `(${minimums}),(${minimums.map(() => Infinity)})` : undefined;
}
