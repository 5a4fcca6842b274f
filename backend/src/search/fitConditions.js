import { HITCH_IDS, LOAD_PRESETS } from '@towfolk/domain/catalog';
import { CUBIC_YARD_FT_IN_IN, getLoadWeightLb, NO_RAMP_SPECS } from '@towfolk/domain/loads';
import {
  BED_HITCH_IDS,
  getMaxTowWeightLb,
  getMinTonguePercent,
  lacksBrakeWiring,
  lacksTruckBed,
} from '@towfolk/domain/towing';

const TONGUE_PERCENT = `case hitch ${HITCH_IDS.map((hitch) => `when '${hitch}' then ${getMinTonguePercent(hitch)}`).join(' ')} end`;

const MIN_TONGUE_PERCENT = Math.min(...HITCH_IDS.map(getMinTonguePercent));

// Must equal the expression in the listings_search and listings_nearby indexes.
const EMPTY_WEIGHT = 'coalesce(empty_weight_lb, 0)';

/**
 * Mirrors checkTow: a trailer fits unless some check is known to be over. The `indexed` conditions
 * let a light vehicle's search skip heavy trailers without reading their rows.
 */
export function buildTowConditions(vehicle, bind) {
  const { tongueRatingLb, hitches } = vehicle;
  const loadLb = vehicle.loadLb ?? 0;
  const maxLoadedWeightLb = Math.min(
    getMaxTowWeightLb(vehicle) ?? Infinity,
    Math.floor(((tongueRatingLb ?? Infinity) * 100) / MIN_TONGUE_PERCENT),
  );
  return {
    indexed: [
      loadLb && `capacity_lb >= ${bind(loadLb)}`,
      maxLoadedWeightLb < Infinity && `${EMPTY_WEIGHT} <= ${bind(maxLoadedWeightLb - loadLb)}`,
      hitches.length === 1 && `hitch = ${bind(hitches[0])}`,
      vehicle.hasNoHitch && 'false',
    ],
    residual: [
      // GiST can't evaluate `= any(...)` in an ordered scan.
      hitches.length > 1 && `hitch = any(${bind(hitches)})`,
      hitches.length === 0 && lacksTruckBed(vehicle) && `hitch <> all(${bind(BED_HITCH_IDS)})`,
      tongueRatingLb &&
        `(${EMPTY_WEIGHT} + ${bind(loadLb)}) * ${TONGUE_PERCENT} <= ${bind(tongueRatingLb * 100)}`,
      lacksBrakeWiring(vehicle) && `brakes is distinct from 'electric'`,
    ],
  };
}

const readNumberSpec = (specId) => `(specs ->> '${specId}')::float8`;

const BOX_YARDS = `coalesce(${readNumberSpec('cubicYards')},
  length_ft * deck_width_in * ${readNumberSpec('sideHeightIn')} / ${CUBIC_YARD_FT_IN_IN})`;

const LOAD_LENGTH = `case when type = 'boat' then ${readNumberSpec('longestBoatFt')} else length_ft end`;

const LACKS_RAMP = Object.entries(NO_RAMP_SPECS)
  .map(([type, [specId, value]]) => `(type = '${type}' and specs ->> '${specId}' = '${value}')`)
  .join(' or ');

/** Mirrors checkLoad: a trailer fits unless some check is known to be over. */
export function buildLoadConditions({ load, type }, bind) {
  const preset = LOAD_PRESETS[load.preset];
  const weightLb = getLoadWeightLb(load);
  const requireAtLeast = (expression, needed) =>
    needed && `(${expression} >= ${bind(needed)}) is not false`;
  const requireSpec = ([specId, needed]) =>
    typeof needed === 'number'
      ? requireAtLeast(readNumberSpec(specId), needed)
      : `(specs ->> '${specId}' = ${bind(needed)}) is not false`;
  // The indexed length is the deck's, which is not a boat trailer's limit.
  const mayMatchBoats = type ? type === 'boat' : (preset?.carriers.includes('boat') ?? true);
  return {
    indexed: [
      weightLb && `capacity_lb >= ${bind(weightLb)}`,
      !mayMatchBoats && load.lengthFt && `length_ft >= ${bind(load.lengthFt)}`,
    ],
    residual: [
      preset && `type = any(${bind([...preset.carriers, 'other'])})`,
      mayMatchBoats && requireAtLeast(LOAD_LENGTH, load.lengthFt),
      requireAtLeast(`least(deck_width_in, ${readNumberSpec('fenderWidthIn')})`, load.widthIn),
      requireAtLeast(readNumberSpec('insideHeightIn'), load.heightIn),
      requireAtLeast(BOX_YARDS, load.cubicYards),
      load.needsRamp && `(${LACKS_RAMP}) is not true`,
      load.needsRamp && requireAtLeast(readNumberSpec('rampRatingLb'), weightLb),
      ...Object.entries(preset?.specs ?? {}).map(requireSpec),
    ],
  };
}
