import { HITCHES, TRAILER_TYPES } from '../../catalog/index.js';
import { formatFeet, formatPounds, formatPrice } from '../../format/index.js';
import { formatFeeList } from './afterTrip.js';
import { formatBrakes } from './hardware.js';
import { describeRatings } from './host.js';
import { joinSentences, splitLines } from './wording.js';

export function describeOverview({ listing }) {
  const { type, lengthFt, approxCity, capacityLb, hitch, dayPriceCents } = listing;
  const rules = splitLines(listing.rules);
  return {
    text: joinSentences(
      `This ${formatFeet(lengthFt)} ${TRAILER_TYPES[type].noun} in ${approxCity} is ${formatPrice(dayPriceCents)} a day, plus fees.`,
      `It carries up to ${formatPounds(capacityLb)} and takes a ${HITCHES[hitch].toLowerCase()} hitch.`,
      formatBrakes(listing),
      describeRatings({ listing }).text,
      listing.fees?.length && formatFeeList(listing),
      rules.length && 'The host’s rules are:',
    ),
    points: rules,
  };
}
