import { formatCount, formatMonth, formatPounds } from '../../format/index.js';
import { formatFeeList } from './afterTrip.js';
import {
  describeUnlisted,
  joinSentences,
  prependToPassage,
  quoteRules,
  splitLines,
} from './wording.js';

const formatRating = ({ ratingAvg, ratingCount }) =>
  `${ratingAvg.toFixed(1)} out of 5, from ${formatCount(ratingCount, 'review')}`;

export function describeHost({ listing }) {
  const { owner } = listing;
  if (!owner) return null;
  return {
    text: `It belongs to ${owner.name}, whom you can reach with Message owner on the trailer’s page.`,
    points: [
      owner.verified && 'ID verified by Towfolk',
      owner.ratingCount ? `Rated ${formatRating(owner)}` : 'No reviews yet',
      owner.tripCount && formatCount(owner.tripCount, 'completed trip'),
      owner.createdAt && `Joined in ${formatMonth(owner.createdAt)}`,
      listing.ratingCount && `This trailer is rated ${formatRating(listing)}`,
    ].filter(Boolean),
  };
}

export const describeRatings = ({ listing }) => ({
  text: joinSentences(
    listing.ratingCount
      ? `Renters rate this trailer ${formatRating(listing)}, which you can read on its page.`
      : 'This trailer has no reviews yet.',
    listing.owner?.ratingCount &&
      `Its host, ${listing.owner.name}, is rated ${formatRating(listing.owner)}.`,
  ),
});

export function describeRules({ listing: { rules, specs, capacityLb }, tokens }) {
  const points = splitLines(rules);
  if (specs.saltWater != null) {
    points.push(specs.saltWater ? 'Salt water allowed.' : 'No salt water.');
  }
  const namesCargo = tokens.some(({ parent }) => parent === '~cargo');
  return {
    text: joinSentences(
      namesCargo && `It carries up to ${formatPounds(capacityLb)}.`,
      points.length
        ? 'These are the host’s rules. For anything else, message them.'
        : describeUnlisted('any rules'),
    ),
    points,
  };
}

export const describeTravelRules = ({ listing, passage }) =>
  prependToPassage(
    quoteRules(listing, ['~state', '~region', '~distance', 'state', 'local', 'counti']),
    passage,
  );

export const describeBusinessRules = ({ listing, passage }) =>
  prependToPassage(quoteRules(listing, ['~business', 'personal']), passage);

export const describeDriverRules = ({ listing, passage }) =>
  prependToPassage(quoteRules(listing, ['~companion', 'driver']), passage);

export const describeReturnRules = ({ listing, passage }) =>
  prependToPassage(
    joinSentences(quoteRules(listing, ['~clean', '~return', '~empty']), formatFeeList(listing)),
    passage,
  );

export const describeCondition = ({ listing }) => ({
  text: joinSentences(
    'A listing states its year, make, materials or upkeep only in the host’s own words. Check the photos, and message the host to be sure.',
    listing.description && 'This is their description:',
  ),
  points: splitLines(listing.description),
});
