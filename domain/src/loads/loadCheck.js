import { formatSpec, LOAD_PRESETS, TRAILER_TYPES } from '../catalog/index.js';
import { formatFeet, formatPounds } from '../format/index.js';
import { formatInches, formatYards, getLoadWeightLb } from './load.js';

/** A cubic yard, in feet of length × inches of width × inches of depth. */
export const CUBIC_YARD_FT_IN_IN = 27 * 12 * 12;

/** By type, the spec that says whether it has a ramp, and the value that means it has none. */
export const NO_RAMP_SPECS = {
  utility: ['rampGate', false],
  enclosed: ['rearDoor', 'barn'],
  gooseneck: ['ramps', false],
  motorcycle: ['ramp', false],
};
const DRIVE_ON_TYPES = ['car_hauler', 'equipment', 'snowmobile'];

/** The stated volume, or else the one inside the sides. Null if neither is known. */
export function getBoxYards({ lengthFt, deckWidthIn, specs }) {
  if (specs.cubicYards) return specs.cubicYards;
  return (lengthFt * deckWidthIn * specs.sideHeightIn) / CUBIC_YARD_FT_IN_IN || null;
}

const WITHIN = { status: 'within' };
const createOver = (label, reason) => ({ status: 'over', label, reason });
const createUnknown = (subject) => ({ status: 'unknown', reason: `Ask the host ${subject}.` });

function compareSize({ needed, available, format, label, limitName }) {
  if (needed == null) return null;
  if (available == null) return createUnknown(`for its ${limitName}`);
  if (needed <= available) return { ...WITHIN, spare: available - needed };
  return createOver(
    label,
    `Its ${limitName} is ${format(available)}, and you need ${format(needed)}.`,
  );
}

function checkType(load, { type }) {
  const preset = LOAD_PRESETS[load.preset];
  if (!preset || preset.carriers.includes(type)) return null;
  if (type === 'other') return createUnknown('whether it can carry this');
  const { noun } = TRAILER_TYPES[preset.types[0]];
  return createOver('Wrong type', `It isn’t made for this load. Look at ${noun}s.`);
}

const checkWeight = (load, { capacityLb }) =>
  compareSize({
    needed: getLoadWeightLb(load),
    available: capacityLb,
    format: formatPounds,
    label: 'Load too heavy',
    limitName: 'capacity',
  });

const checkLength = (load, { type, lengthFt, specs }) =>
  compareSize({
    needed: load.lengthFt,
    available: type === 'boat' ? specs.longestBoatFt : lengthFt,
    format: formatFeet,
    label: 'Too short',
    limitName: type === 'boat' ? 'longest boat' : 'length',
  });

function checkWidth({ widthIn }, { type, deckWidthIn, specs }) {
  // A car hauler's deck can prove it too narrow, but only its fenders can prove it wide enough.
  const usesFenders = type === 'car_hauler' && (deckWidthIn ?? Infinity) >= widthIn;
  return compareSize({
    needed: widthIn,
    available: usesFenders ? specs.fenderWidthIn : deckWidthIn,
    format: formatInches,
    label: 'Too narrow',
    limitName: usesFenders ? 'width between the fenders' : 'deck width',
  });
}

const checkHeight = ({ heightIn }, { type, specs }) =>
  TRAILER_TYPES[type].hasRoof &&
  compareSize({
    needed: heightIn,
    available: specs.insideHeightIn,
    format: formatInches,
    label: 'Too low',
    limitName: 'inside height',
  });

const checkVolume = ({ cubicYards }, trailer) =>
  compareSize({
    needed: cubicYards,
    available: getBoxYards(trailer),
    format: formatYards,
    label: 'Too small',
    limitName: 'volume',
  });

function checkRamp({ needsRamp }, { type, specs }) {
  if (!needsRamp) return null;
  if (DRIVE_ON_TYPES.includes(type)) return WITHIN;
  const [specId, noRampValue] = NO_RAMP_SPECS[type] ?? [];
  if (specs[specId] == null) return createUnknown('whether it has a ramp');
  if (specs[specId] !== noRampValue) return WITHIN;
  return createOver('No ramp', 'It has no ramp, and your load needs one.');
}

const checkRampRating = (load, { specs }) =>
  load.needsRamp &&
  specs.rampRatingLb &&
  compareSize({
    needed: getLoadWeightLb(load),
    available: specs.rampRatingLb,
    format: formatPounds,
    label: 'Ramps too light',
    limitName: 'ramp rating',
  });

/** A preset asks for at most one spec: its stalls, places or hull. */
function checkSpec(load, { type, specs }) {
  const [specId, needed] = Object.entries(LOAD_PRESETS[load.preset]?.specs ?? {})[0] ?? [];
  const spec = TRAILER_TYPES[type].specs[specId];
  if (!spec) return null;
  const [available, name] = [specs[specId], spec.label.toLowerCase()];
  const format = (value) => formatSpec(spec, value);
  if (spec.kind === 'number') {
    return compareSize({
      needed,
      available,
      format,
      label: 'Too small',
      limitName: `number of ${name}`,
    });
  }
  if (available == null) return createUnknown(`for its ${name}`);
  if (available === needed) return WITHIN;
  return createOver(
    `Wrong ${name}`,
    `Its ${name} is ${format(available)}, and you need ${format(needed)}.`,
  );
}

const CHECKS = {
  type: checkType,
  weight: checkWeight,
  length: checkLength,
  width: checkWidth,
  height: checkHeight,
  volume: checkVolume,
  ramp: checkRamp,
  rampRating: checkRampRating,
  spec: checkSpec,
};

/**
 * The checks that apply to `load` on `trailer`, each `{ id, status }` with a status of within, over
 * or unknown. One that is not within has a `reason`, and one that is over also a short `label`.
 */
export function checkLoad(load, trailer) {
  // A search card cached by release 1 has no specs.
  const trailerWithSpecs = { specs: {}, ...trailer };
  return Object.entries(CHECKS).flatMap(([id, runCheck]) => {
    const result = runCheck(load, trailerWithSpecs);
    return result ? [{ id, ...result }] : [];
  });
}
