import { GEAR, HITCHES, PLUGS, TRAILER_TYPES } from '../catalog/index.js';
import { formatFeet, formatPounds } from '../format/index.js';

const capitalize = (text) => text[0].toUpperCase() + text.slice(1);
const midSentence = (text) => text[0].toLowerCase() + text.slice(1);

const inWords = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ').toLowerCase();

/** "12 ft utility trailer" */
export function suggestTitle({ type, lengthFt, specs }) {
  const noun = specs?.whatItIs ?? TRAILER_TYPES[type].noun;
  return lengthFt ? `${formatFeet(lengthFt)} ${noun}` : capitalize(noun);
}

/** A first draft that says only what the owner has entered. */
export function suggestDescription(listing) {
  const { type, capacityLb, hitch, plug, brakes, gear } = listing;
  const uses = type === 'other' ? '' : `, good for ${midSentence(TRAILER_TYPES[type].hauls)}`;
  const needs = [
    hitch && `a ${HITCHES[hitch]} hitch`,
    plug && `a ${PLUGS[plug]} plug`,
    brakes === 'electric' && 'a brake controller',
  ].filter(Boolean);
  return [
    `${suggestTitle(listing)}${uses}.`,
    capacityLb && `It carries up to ${formatPounds(capacityLb)}.`,
    needs.length && `To tow it, you need ${inWords(needs)}.`,
    gear.length && `Included: ${inWords(gear.map((id) => GEAR[id]))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
