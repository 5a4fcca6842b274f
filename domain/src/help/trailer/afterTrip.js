import { formatPrice } from '../../format/index.js';
import { prependToPassage } from './wording.js';

/** A reply cached by version 1 has no `fees`. */
export function formatFeeList({ fees = [] }) {
  const prices = fees.map(({ name, priceCents }) => `${name}, ${formatPrice(priceCents)}`);
  return fees.length
    ? `This host lists these fees: ${prices.join('; ')}.`
    : 'This host lists no fees.';
}

export const describeFees = ({ listing, passage }) =>
  prependToPassage(formatFeeList(listing), passage);

export const describeLateDay = ({ listing, passage }) =>
  prependToPassage(`This trailer’s day price is ${formatPrice(listing.dayPriceCents)}.`, passage);

export const describeHandover = ({ listing, passage }) =>
  prependToPassage(
    listing.selfService
      ? 'This trailer is self-service, so you don’t meet the host.'
      : 'This trailer isn’t self-service, so plan to meet the host.',
    passage,
  );
