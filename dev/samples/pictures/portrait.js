import {
  circle,
  darken,
  ellipse,
  HUES,
  lighten,
  line,
  mix,
  place,
  rect,
  ring,
  shape,
} from '@towfolk/domain/drawings';
import { toJpeg } from './canvas.js';
import { diceFor } from './dice.js';

const PORTRAIT_SIZE = 600;
const DARK_HAIR = ['#241d1c', '#241d1c', '#33241f', '#3f2a20', '#85868e'];
const ANY_HAIR = [...DARK_HAIR, '#5f3a24', '#96482a', '#c99a4e'];
const COMPLEXIONS = [
  ['#f8d5bb', ANY_HAIR],
  ['#a86b45', DARK_HAIR],
  ['#efbf98', ANY_HAIR],
  ['#87553a', DARK_HAIR],
  ['#d99a6c', DARK_HAIR],
  ['#f3c9ad', ANY_HAIR],
  ['#c2855a', DARK_HAIR],
];
const WALLS = ['#ffdf9e', '#bfe0f2', '#cbe6c8', '#f8cfc4', '#dbd3f3'];
const SHIRTS = ['#2f6fc4', '#d2503f', '#2c8062', '#363b46', '#e89a22', '#7357c4', '#1f9c9a'];
const FEATURES = '#2a1f1d';

const SIDE_PART = 'M30 47q-4-28 20-28t20 28q-3-12-11-17-9 10-25 10z';
const CLOSE_CROP = 'M31 44q-3-24 19-24t19 24q-2-9-5-12-14-4-28 0-3 3-5 12z';
const CENTER_PART = 'M30 48q-3-29 20-29t20 29q-5-14-20-19-15 5-20 19z';

const HAIRCUTS = [
  { short: true, front: 'M31 45q-6-22 9-26 12-7 23 0 12 4 6 26-2-9-6-13-13 5-26 1-4 4-6 12z' },
  { short: true, front: CLOSE_CROP },
  { short: true, front: CLOSE_CROP, capped: true },
  { front: SIDE_PART, back: 'M27 44q0-26 23-26t23 26l3 34q-26 10-52 0z' },
  { front: SIDE_PART, back: 'M27 44q0-26 23-26t23 26q5 24-9 24H36q-14 0-9-24z' },
  { front: CENTER_PART, back: 'M41 16a9 9 0 1 1 18 0a9 9 0 1 1-18 0z' },
  {
    front: CLOSE_CROP,
    back: 'M31 56a9 9 0 0 1-7-15 10 10 0 0 1 4-18 11 11 0 0 1 15-9 11 11 0 0 1 14 0 11 11 0 0 1 15 9 10 10 0 0 1 4 18 9 9 0 0 1-7 15z',
  },
];

const cap = (color) => [
  shape('M30 36q0-20 20-20t20 20z', color),
  shape('M27 38q23-14 46 0-23-4-46 0z', darken(color, 0.3)),
  rect(45, 22, 10, 6, HUES.white, 2),
];

const glasses = () => [
  [42, 58].map((x) => ring(x, 46, 6, FEATURES, 1.1)),
  line('M48 45.5h4M31.5 44l4.5 1M68.5 44L64 45', FEATURES, 1.1),
];

const collar = (color) => shape('M41 72l9 11-8 5-6-12zM59 72l-9 11 8 5 6-12z', lighten(color, 0.3));

/** One person's head and shoulders against a wall, 100 by 100. */
export function portraitFigure(seed) {
  const dice = diceFor(seed, 'portrait');
  const [skin, hairColors] = dice.inTurn(COMPLEXIONS);
  const shade = mix(skin, '#54200f', 0.24);
  const wall = dice.inTurn(WALLS);
  const hair = dice.pick(hairColors);
  const haircut = dice.pick(HAIRCUTS);
  const shirt = dice.pick(SHIRTS);
  return [
    rect(0, 0, 100, 100, wall),
    circle(50, 52, 42, lighten(wall, 0.35)),
    haircut.back && shape(haircut.back, darken(hair, 0.1)),
    shape('M13 100q1-23 27-25h20q26 2 27 25z', shirt),
    shape('M42 60h16v15q-2 8-8 8t-8-8z', shade),
    dice.chance(0.5) && collar(shirt),
    [31, 69].map((x) => circle(x, 48, 3.8, shade)),
    shape('M31.5 42q0-19 18.5-19t18.5 19v7q0 20-18.5 20T31.5 49z', skin),
    [38.5, 61.5].map((x) => ellipse(x, 53.5, 3.6, 2.4, mix(skin, '#f0605a', 0.22))),
    haircut.short &&
      dice.chance(0.4) &&
      shape('M31.5 48q3 8 9 7 9.5-4 19 0 6 1 9-7 1 24-18.5 24T31.5 48z', hair),
    shape(haircut.front, hair),
    haircut.capped && cap(dice.pick(SHIRTS)),
    line('M38.5 41q3.5-2 7-.5M61.5 41q-3.5-2-7-.5', darken(hair), 1.3),
    [42, 58].map((x) => [
      ellipse(x, 46.3, 1.8, 2.2, FEATURES),
      circle(x + 0.6, 45.5, 0.6, '#ffffff'),
    ]),
    line('M47.6 52.4q2.4 2 4.8 0', shade, 1.3),
    dice.chance(0.65)
      ? shape('M43.5 57.5q6.5 1.4 13 0-1 6-6.5 6t-6.5-6z', '#ffffff')
      : line('M44.5 58.5q5.5 5 11 0', mix(skin, '#7a1f1f', 0.7), 1.5),
    dice.chance(0.28) && glasses(),
    !haircut.short && dice.chance(0.5) && [30.5, 69.5].map((x) => circle(x, 53, 1.5, HUES.amber)),
  ];
}

export const renderPortrait = ({ seed }) =>
  toJpeg(place({ scale: PORTRAIT_SIZE / 100 }, portraitFigure(seed)), PORTRAIT_SIZE, PORTRAIT_SIZE);
