import { BULK_MATERIALS, describeSpecs, specsOf, TRAILER_TYPES } from '../../catalog/index.js';
import { formatCount, formatFeet, formatPounds } from '../../format/index.js';
import { findFillLimit } from '../../loads/index.js';
import { readCubicYards, readLengthFt, readWeightLb } from './quantities.js';
import { describeUnlisted, joinSentences, quoteRules, quoteSentences } from './wording.js';

const MAX_QUOTED_RULES_LENGTH = 160;

const MATERIAL_PATTERNS = {
  concrete: /\bconcrete/i,
  gravel: /\b(gravel|sand|rock|stone)/i,
  soil: /\b((top)?soil|dirt(?! ?bike))/i,
  shingles: /\bshingle/i,
  mulch: /\bmulch/i,
};

/** The length, the width and the type's own numeric specs, with those that the host left out. */
function listMeasurements(listing) {
  const stated = new Map(describeSpecs(listing).map(({ id, text }) => [id, text]));
  return [
    ['Length', formatFeet(listing.lengthFt)],
    ['Deck width', listing.deckWidthIn && `${listing.deckWidthIn} in`],
    ...specsOf(listing.type)
      .filter(({ id, kind }) => kind === 'number' || id === 'hull')
      .map(({ id, label }) => [label, stated.get(id)]),
  ].map(([label, text]) => `${label}: ${text ?? 'not listed'}`);
}

export const describeSize = ({ listing }) => ({
  text: joinSentences(
    `These are this ${TRAILER_TYPES[listing.type].noun}’s measurements.`,
    quoteSentences('The host writes', listing.description, ({ term }) => term === '~lengthAmount'),
    describeUnlisted('any others'),
  ),
  points: [...listMeasurements(listing), `Capacity: ${formatPounds(listing.capacityLb)}`],
});

function judgeWeight({ listing: { capacityLb }, question }) {
  const weightLb = readWeightLb(question);
  if (!weightLb) return null;
  const excessLb = weightLb - capacityLb;
  const verdict = excessLb > 0 ? `${formatPounds(excessLb)} too heavy` : 'within its capacity';
  return `A load of ${formatPounds(weightLb)} is ${verdict}.`;
}

function judgeLength({ listing: { lengthFt, specs }, question }) {
  const loadFt = readLengthFt(question);
  const limitFt = specs.longestBoatFt ?? lengthFt;
  return loadFt > limitFt && `${formatFeet(loadFt)} is longer than its ${formatFeet(limitFt)}.`;
}

function judgeVolume({ listing: { specs }, question }) {
  const yards = readCubicYards(question);
  const isTooMuch = specs.cubicYards && yards > specs.cubicYards;
  return isTooMuch && `${formatCount(yards, 'yard')} is more than its box holds.`;
}

function describeBulkLimit({ listing, question }) {
  const material = Object.keys(MATERIAL_PATTERNS).find((id) =>
    MATERIAL_PATTERNS[id].test(question),
  );
  if (!material) return null;
  const { name, lbPerYard } = BULK_MATERIALS[material];
  const { yards, limitedBy } = findFillLimit({ material }, listing);
  const limit = limitedBy === 'volume' ? 'and its box is full' : 'so that weight is reached';
  return `${name} can weigh ${formatPounds(lbPerYard)} a cubic yard, ${limit} at about ${formatCount(yards, 'yard')}.`;
}

/** For a question about a cargo: short rules whole, else their sentences about that cargo. */
function quoteCargoRules({ listing, tokens, passage }) {
  const cargoTerms = tokens.filter(({ parent }) => parent === '~cargo').map(({ term }) => term);
  const isAboutCargo = cargoTerms.length > 0 || passage.id === 'fit';
  return isAboutCargo && listing.rules?.length <= MAX_QUOTED_RULES_LENGTH
    ? quoteSentences('The host’s rules say', listing.rules, () => true)
    : quoteRules(listing, cargoTerms);
}

export function describeCapacity(context) {
  const { listing } = context;
  const ownWeight = listing.emptyWeightLb ? `’s own ${formatPounds(listing.emptyWeightLb)}` : '';
  return {
    text: joinSentences(
      judgeWeight(context),
      judgeLength(context),
      judgeVolume(context),
      `It carries up to ${formatPounds(listing.capacityLb)} of cargo, as long as your vehicle can tow that plus the trailer${ownWeight}.`,
      describeBulkLimit(context),
      quoteCargoRules(context),
    ),
    points: listMeasurements(listing),
  };
}

export function describeFit(context) {
  const { noun, hauls } = TRAILER_TYPES[context.listing.type];
  const { text, points } = describeCapacity(context);
  const purpose = `This ${noun} is meant for ${hauls[0].toLowerCase()}${hauls.slice(1)}.`;
  return {
    text: joinSentences(purpose, text, 'Check your load’s measurements against these:'),
    points,
  };
}
