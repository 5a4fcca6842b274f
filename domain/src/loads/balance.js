import { LOAD_PRESETS } from '../catalog/index.js';
import { getMinTonguePercent, isBedHitch, tonguePercentOf } from '../towing/index.js';
import { getLoadWeightLb } from './load.js';

/** The assumed geometry: the axle group's center along the deck, and the coupler ahead of it. */
export const AXLE_DECK_SHARE = 0.6;
export const TONGUE_LENGTH_FT = 4;
const EMPTY_TONGUE_SHARE = 0.1;

// Keeps a bound that is exactly on a half foot from being rounded past it.
const EPSILON = 1e-9;

const TYPES_WITHOUT_DECK = ['boat', 'horse', 'other'];

/** Whether the renter chooses where the load sits, on a trailer that the formula models. */
export const hasBalanceModel = ({ type, hitch }) =>
  !TYPES_WITHOUT_DECK.includes(type) && !isBedHitch(hitch);

export const canComputeBalance = (load, trailer) =>
  hasBalanceModel(trailer) && !load.material && Boolean(load.weightLb && trailer.emptyWeightLb);

/**
 * Where the load's center belongs, as `{ minFt, maxFt }` ahead of the axle, with the `tongueLb` at
 * the band's middle. Null if no half foot is left. Requires `canComputeBalance`.
 */
export function findBalanceBand({ load, vehicle }, { lengthFt, emptyWeightLb, hitch }) {
  const loadLb = getLoadWeightLb(load);
  const frontToAxleFt = lengthFt * AXLE_DECK_SHARE;
  const couplerToAxleFt = frontToAxleFt + TONGUE_LENGTH_FT;
  const emptyTongueLb = emptyWeightLb * EMPTY_TONGUE_SHARE;
  const getOffsetFt = (tongueLb) => ((tongueLb - emptyTongueLb) * couplerToAxleFt) / loadLb;
  const getShareLb = (percent) => ((emptyWeightLb + loadLb) * percent) / 100;
  // The heavy pieces of a rearrangeable load can go in either half of the floor that it covers.
  const rigidShare = LOAD_PRESETS[load.preset]?.isRearrangeable ? 0.5 : 1;
  const halfLoadFt = ((load.lengthFt ?? 0) * rigidShare) / 2;

  const lowerBoundFt = Math.max(
    getOffsetFt(getShareLb(getMinTonguePercent(hitch))),
    halfLoadFt - (lengthFt - frontToAxleFt),
  );
  const upperBoundFt = Math.min(
    getOffsetFt(getShareLb(tonguePercentOf(hitch))),
    getOffsetFt(vehicle?.tongueRatingLb ?? Infinity),
    frontToAxleFt - halfLoadFt,
  );
  const minFt = Math.ceil(lowerBoundFt * 2 - EPSILON) / 2;
  const maxFt = Math.floor(upperBoundFt * 2 + EPSILON) / 2;
  if (minFt > maxFt) return null;
  const tongueLb = emptyTongueLb + (loadLb * (minFt + maxFt)) / 2 / couplerToAxleFt;
  return { minFt, maxFt, tongueLb: Math.round(tongueLb / 10) * 10 };
}
