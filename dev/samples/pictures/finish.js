import { channels, HUES } from '@towfolk/domain/drawings';
import { diceFor } from './dice.js';

const FRAME_PAINTS = [
  '#2a2d35',
  '#c23b2e',
  '#3d4452',
  '#1f5aa8',
  '#23262d',
  '#7f8896',
  '#23644a',
  '#30343c',
  '#d9661f',
  '#243a66',
  '#7c2733',
];
const BODY_PAINTS = [
  '#f4f5f7',
  '#c93a30',
  '#363b46',
  '#2a6cc0',
  '#e9e0cc',
  '#2c8062',
  '#b9c0cb',
  '#ee8426',
  '#263f73',
  '#1f9c9a',
  '#86293a',
];
const BOLD_PAINTS = [
  '#1f9c9a',
  '#c93a30',
  '#3d4452',
  '#2a6cc0',
  '#e8a825',
  '#2c8062',
  '#6f7a8c',
  '#ee8426',
  '#263f73',
  '#79a843',
  '#86293a',
];
const CARGO_PAINTS = ['#e5483c', '#2f7de1', '#f7b22c', '#1fa5a0', '#f0742a', '#8358e8', '#4aa84e'];

const PAINTS_BY_TYPE = {
  enclosed: BODY_PAINTS,
  dump: BOLD_PAINTS,
  horse: BOLD_PAINTS,
  other: BOLD_PAINTS,
};

// Bare, these are a few thin rails that say little in a list.
const SHOWN_LOADED = ['boat', 'snowmobile', 'motorcycle', 'car_hauler'];

const LEAST_COLOR_DISTANCE = 100;

function standsOut(color, against) {
  const gaps = channels(color).map((value, index) => value - channels(against)[index]);
  return Math.hypot(...gaps) > LEAST_COLOR_DISTANCE;
}

/** How one trailer is painted and fitted, the same in every picture of it. */
export function finishFor(type, seed) {
  const dice = diceFor(seed, `${type} finish`);
  const color = dice.inTurn(PAINTS_BY_TYPE[type] ?? FRAME_PAINTS);
  return {
    color,
    cargoColor: dice.pick(CARGO_PAINTS.filter((paint) => standsOut(paint, color))),
    rim: dice.pick([HUES.white, HUES.alloy, HUES.alloy, '#565c68']),
    variant: dice.pick([0, 1, 2, 3, 4, 5]),
    loaded: SHOWN_LOADED.includes(type) || dice.chance(0.85),
  };
}
