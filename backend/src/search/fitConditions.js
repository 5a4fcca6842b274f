import { HITCH_IDS, LOAD_PRESETS, TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { getLoadWeightLb } from '@towfolk/domain/loads';
import {
  BED_HITCH_IDS,
  getMaxTowWeightLb,
  getMinTonguePercent,
  lacksBrakeWiring,
  lacksTruckBed,
} from '@towfolk/domain/towing';
import { buildLoadBox, LOAD_POINT } from '../database/loadPoint.js';
import { EMPTY_WEIGHT, STATED_BRAKES } from '../database/schema/listings.js';
import { readNumberSpec } from '../database/specPoint.js';

const TONGUE_PERCENT = `case hitch ${HITCH_IDS.map((hitch) => `when '${hitch}' then ${getMinTonguePercent(hitch)}`).join(' ')} end`;

/** Conditions that limit `column` to `allowedIds`. An ordered GiST scan can evaluate `<>`, but not `= any`. */
const excludeOthers = (column, allIds, allowedIds, bind) =>
  allIds.filter((id) => !allowedIds.includes(id)).map((id) => `${column} <> ${bind(id)}`);

function listUsableHitches(vehicle) {
  if (vehicle.hitches.length > 0) return vehicle.hitches;
  return HITCH_IDS.filter((hitch) => !(lacksTruckBed(vehicle) && BED_HITCH_IDS.includes(hitch)));
}

/**
 * Mirrors checkTow: a trailer fits unless some check is known to be over. The `indexed` conditions
 * let a light vehicle's search skip heavy trailers without reading their rows.
 */
export function buildTowConditions(vehicle, bind) {
  const { tongueRatingLb } = vehicle;
  const hitches = listUsableHitches(vehicle);
  const loadLb = vehicle.loadLb ?? 0;
  const minTonguePercent = Math.min(...hitches.map(getMinTonguePercent));
  const maxLoadedWeightLb = Math.min(
    getMaxTowWeightLb(vehicle) ?? Infinity,
    Math.floor(((tongueRatingLb ?? Infinity) * 100) / minTonguePercent),
  );
  return {
    indexed: [
      loadLb && `capacity_lb >= ${bind(loadLb)}`,
      maxLoadedWeightLb < Infinity && `${EMPTY_WEIGHT} <= ${bind(maxLoadedWeightLb - loadLb)}`,
      ...(hitches.length === 1
        ? [`hitch = ${bind(hitches[0])}`]
        : excludeOthers('hitch', HITCH_IDS, hitches, bind)),
      lacksBrakeWiring(vehicle) && `${STATED_BRAKES} <> 'electric'`,
      vehicle.hasNoHitch && 'false',
    ],
    residual:
      tongueRatingLb &&
      `(${EMPTY_WEIGHT} + ${bind(loadLb)}) * ${TONGUE_PERCENT} <= ${bind(tongueRatingLb * 100)}`,
  };
}

export function buildLoadSizeCondition(load, bind) {
  const box = buildLoadBox(load);
  return box && `${LOAD_POINT} <@ ${bind(box)}::cube`;
}

/** Mirrors checkLoad: a trailer fits unless some check is known to be over. */
export function buildLoadConditions(load, bind) {
  const preset = LOAD_PRESETS[load.preset];
  const types = preset ? [...preset.carriers, 'other'] : TRAILER_TYPE_IDS;
  const weightLb = getLoadWeightLb(load);
  const requireSpec = ([specId, needed]) =>
    typeof needed === 'number'
      ? `(${readNumberSpec(specId)} >= ${bind(needed)}) is not false`
      : `(specs ->> '${specId}' = ${bind(needed)}) is not false`;
  return {
    indexed: [
      weightLb && `capacity_lb >= ${bind(weightLb)}`,
      ...excludeOthers('type', TRAILER_TYPE_IDS, types, bind),
      buildLoadSizeCondition(load, bind),
    ],
    residual: Object.entries(preset?.specs ?? {}).map(requireSpec),
  };
}
