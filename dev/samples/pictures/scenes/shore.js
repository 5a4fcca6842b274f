import { darken, line, pine, place, rect, shape, spread, uprights } from '@towfolk/domain/drawings';
import {
  gravel,
  ground,
  hills,
  meadowCorners,
  mountains,
  scatter,
  treeline,
  water,
} from './terrain.js';

const sailboat = (tone) => [
  shape('M0-8v-44l24 44zM-3-8v-36L-21-8z', tone('#ffffff')),
  shape('M-22-5h48l-8 7h-33z', tone('#b8503c', 0.15)),
];

const dock = (wood) => [
  uprights(spread(16, 226, 4), 480, 526, darken(wood, 0.3), 10),
  rect(0, 492, 250, 12, wood, 2),
];

export const lakeRamp = (dice, tone) => [
  dice.chance(0.5)
    ? mountains(dice, 470, tone('#6680a8', 0.42), tone('#ffffff', 0.15))
    : hills(dice, 305, 56, tone('#5c8f8c', 0.5)),
  treeline(dice, 412, 66, tone('#3c7f68', 0.3)),
  water(dice, 410, tone('#56aad4'), tone('#9ad2e6', 0.4)),
  scatter(dice, [dice.pick([130, 1060])], 450, 1.3, sailboat(tone)),
  dock(tone('#bd8d5a')),
  ground(tone('#d9d6cd')),
  line('M260 548L-40 844M940 548l300 296M76 730h1048M6 800h1188', tone('#c4c0b6'), 3),
  scatter(dice, [1185], 565, 4.6, pine(tone('#2c7055'))),
  meadowCorners(dice, tone('#79a85c')),
];

const palm = (leaf, trunk) => [
  line('M0 0q8-36-4-74', trunk, 4.5),
  [false, true].map((mirrored) =>
    [-42, -4, 34].map((turn) =>
      place(
        { x: -4, y: -74, mirrored, turn: mirrored ? -turn : turn },
        shape('M0 0q20-17 38 5Q19-3 0 0z', darken(leaf, (turn + 42) / 400)),
      ),
    ),
  ),
];

const lighthouse = (tone) => [
  shape('M-90 8q20-24 60-22h50q30 4 50 22z', tone('#7d8a80', 0.3)),
  shape('M-12-12l4-66H8l4 66z', tone('#ffffff')),
  shape(
    'M-11-28l1-14h20l1 14zM-9.3-55l.8-13h17l.8 13zM-9-90l9-9 9 9zM-11-80h22v3h-22z',
    tone('#d2493c', 0.1),
  ),
  rect(-6, -90, 12, 10, '#ffd27a'),
];

export const coast = (dice, tone) => [
  water(dice, 385, tone('#4cc4c4'), tone('#3f9bd0', 0.3)),
  scatter(
    dice,
    [120],
    385,
    dice.between(1.7, 2),
    dice.chance(0.6) ? lighthouse(tone) : place({ y: 14 }, sailboat(tone)),
  ),
  hills(dice, 518, 9, tone('#f4fbfa')),
  gravel(dice, tone('#f3e0b6')),
  scatter(dice, [1090, 1160], 565, 3.9, palm(tone('#35925f'), tone('#9a6f48'))),
  meadowCorners(dice, tone('#cfc78a')),
];
