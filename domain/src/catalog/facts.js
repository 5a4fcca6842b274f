import { formatFeet, formatNumber, formatPounds } from '../format/index.js';
import { BRAKES, HITCHES, PLUGS } from './hardware.js';
import { describeSpecs } from './specs.js';

const keepStated = (facts) => facts.filter(({ text }) => text);

/** What decides whether a trailer suits a job, each as `{ label, text }`. */
export const listKeyFacts = ({ capacityLb, lengthFt, hitch, plug }) =>
  keepStated([
    { label: 'Capacity', text: capacityLb && formatPounds(capacityLb) },
    { label: 'Length', text: lengthFt && formatFeet(lengthFt) },
    { label: 'Hitch', text: HITCHES[hitch] },
    { label: 'Plug', text: PLUGS[plug] },
  ]);

/** The other specs, in the same form. */
export function listSpecs(listing) {
  const { type, emptyWeightLb, deckWidthIn, axles, brakes } = listing;
  return keepStated([
    ...(type ? describeSpecs(listing) : []),
    { label: 'Deck width', text: deckWidthIn && `${formatNumber(deckWidthIn)} in` },
    { label: 'Empty weight', text: emptyWeightLb && formatPounds(emptyWeightLb) },
    { label: 'Axles', text: axles && formatNumber(axles) },
    { label: 'Brakes', text: BRAKES[brakes] },
  ]);
}
