import { BULK_MATERIALS } from '../catalog/index.js';
import { formatPounds, preventLineBreaks } from '../format/index.js';
import { getEstimatingClass } from '../towing/index.js';
import { formatInches, formatYards } from './load.js';
import { CUBIC_YARD_FT_IN_IN, getBoxYards } from './loadCheck.js';

// Keeps a limit that is exactly on a tenth of a yard from being rounded below it.
const EPSILON = 1e-9;

/** A class counts at the bottom of its range, since the result tells people how much to load. */
function getTowLimit(vehicle) {
  if (!vehicle || vehicle.hasNoHitch) return {};
  const vehicleClass = getEstimatingClass(vehicle);
  return vehicleClass
    ? { name: 'vehicleClass', ratingLb: vehicleClass.towRangeLb[0] }
    : { name: 'towRating', ratingLb: vehicle.towRatingLb };
}

/**
 * The most of `material` to load: the least of the box's volume, the payload and what the tow rating
 * leaves. `limitedBy` names which; `boxShare` and `depthIn` are null without the box's size.
 */
export function findFillLimit({ material, vehicle }, trailer) {
  const { lbPerYard } = BULK_MATERIALS[material];
  const { capacityLb, emptyWeightLb, lengthFt, deckWidthIn } = trailer;
  const boxYards = getBoxYards(trailer);
  const tow = getTowLimit(vehicle);
  const limits = [
    ['volume', boxYards ?? Infinity],
    ['payload', capacityLb / lbPerYard],
    [tow.name, Math.max(0, (tow.ratingLb ?? Infinity) - (emptyWeightLb ?? 0)) / lbPerYard],
  ];
  const [limitedBy, exactYards] = limits.reduce((least, limit) =>
    limit[1] < least[1] ? limit : least,
  );
  const yards = Math.floor(exactYards * 10 + EPSILON) / 10;
  return {
    material,
    yards,
    limitedBy,
    weightLb: Math.round(yards * lbPerYard),
    boxShare: boxYards && yards / boxYards,
    depthIn: deckWidthIn
      ? Math.floor((yards * CUBIC_YARD_FT_IN_IN) / (lengthFt * deckWidthIn))
      : null,
  };
}

const SHARE_NAMES = [
  [1 / 10, 'a tenth'],
  [1 / 8, 'an eighth'],
  [1 / 6, 'a sixth'],
  [1 / 5, 'a fifth'],
  [1 / 4, 'a quarter'],
  [1 / 3, 'a third'],
  [2 / 5, 'two fifths'],
  [1 / 2, 'half'],
  [3 / 5, 'three fifths'],
  [2 / 3, 'two thirds'],
  [3 / 4, 'three quarters'],
  [9 / 10, 'nine tenths'],
];

/** Rounds down, so that filling by eye stays under the limit. */
function describeShare(boxShare) {
  const name = SHARE_NAMES.filter(([share]) => share <= boxShare + EPSILON).at(-1)?.[1];
  return name ? `about ${name} of the box` : 'under a tenth of the box';
}

const LIMIT_REASONS = {
  volume: 'The box fills before the weight runs out.',
  payload: 'Any more is over the trailer’s capacity.',
  towRating: 'Any more is over your tow rating.',
  vehicleClass:
    'The lowest-rated vehicles like yours tow no more. Your own tow rating may allow more.',
};

function describeFill({ material, yards, weightLb, limitedBy, boxShare, depthIn }, caveat) {
  if (yards === 0) {
    return limitedBy === 'vehicleClass'
      ? {
          title: 'Enter your tow rating first',
          text: 'Some vehicles like yours are at their limit with this trailer empty.',
        }
      : { title: `No room for ${material}`, text: 'The empty trailer leaves no weight to spare.' };
  }
  const level =
    limitedBy === 'volume'
      ? ['level with the sides']
      : [
          depthIn && preventLineBreaks(`${formatInches(depthIn)} deep`),
          boxShare ? describeShare(boxShare) : 'and never above the sides',
        ];
  const amount = [`up to ${formatPounds(weightLb)}`, ...level].filter(Boolean).join(', ');
  const condition = limitedBy === 'vehicleClass' ? ' until you know your tow rating' : '';
  return {
    title: `Stop at ${formatYards(yards)} of ${material}${condition}`,
    text: `That’s ${amount}. ${[LIMIT_REASONS[limitedBy], caveat].filter(Boolean).join(' ')} This is an estimate.`,
  };
}

const describeUncheckedWeight = ({ weightLb }, { emptyWeightLb }) =>
  emptyWeightLb
    ? `Check that your vehicle tows ${formatPounds(emptyWeightLb + weightLb)}.`
    : 'Your vehicle may allow less: ask the host what the trailer weighs empty.';

function describeMissingEmptyWeight(material, trailer) {
  const { yards, weightLb } = findFillLimit({ material }, trailer);
  return {
    title: 'Ask the host what it weighs empty',
    text: `Your vehicle tows the trailer’s weight too, so we can’t tell how much it can take. The trailer’s own limit is about ${formatYards(yards)} of ${material}, or ${formatPounds(weightLb)}, and yours may be far lower.`,
  };
}

/** findFillLimit's result with its `title` and `text`. No line can be drawn if `boxShare` is null. */
export function planFillLine({ material, vehicle }, trailer) {
  const hasTowLimit = getTowLimit(vehicle).ratingLb != null;
  // Counting a missing emptyWeightLb as 0 would put the line above the tow rating.
  if (hasTowLimit && !trailer.emptyWeightLb)
    return { material, boxShare: null, ...describeMissingEmptyWeight(material, trailer) };
  const limit = findFillLimit({ material, vehicle }, trailer);
  const caveat = !hasTowLimit && !vehicle?.hasNoHitch && describeUncheckedWeight(limit, trailer);
  return { ...limit, ...describeFill(limit, caveat) };
}
