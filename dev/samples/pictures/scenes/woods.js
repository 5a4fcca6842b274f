import {
  circle,
  crossbars,
  darken,
  leafyTree,
  line,
  mix,
  pine,
  place,
  rect,
  shape,
  spread,
} from '@towfolk/domain/drawings';
import { WIDTH } from '../canvas.js';
import {
  gravel,
  ground,
  hills,
  meadowCorners,
  mountains,
  scatter,
  treeline,
  VERGE_Y,
} from './terrain.js';

export const pineForest = (dice, tone) => [
  mountains(dice, 500, tone('#61799f', 0.35), tone('#ffffff', 0.1)),
  treeline(dice, 505, 110, tone('#4a8a7c', 0.45)),
  treeline(dice, VERGE_Y, 100, tone('#4d9070', 0.22)),
  hills(dice, 520, 8, tone('#7ba85c')),
  scatter(dice, [135, 1070], VERGE_Y, 3.2, pine(tone('#38805f'))),
  gravel(dice, tone('#d6c8b0')),
  scatter(dice, [20, 1180], 560, 5, pine(tone('#276a52'))),
  meadowCorners(dice, tone('#6a9c58')),
];

const FOLIAGE = ['#e2762f', '#eeb03c', '#c9503a', '#a9a845'];

export const autumnGrove = (dice, tone) => [
  hills(dice, 330, 50, tone('#8c7aa6', 0.55)),
  hills(dice, 410, 34, tone('#c98a56', 0.4)),
  spread(40, 1160, 11).map((x) =>
    scatter(dice, [x], 520, 2.1, leafyTree(tone(dice.pick(FOLIAGE), 0.38))),
  ),
  hills(dice, 512, 8, tone('#b5a653')),
  [50, 1150].map((x) => scatter(dice, [x], VERGE_Y, 5, leafyTree(tone(dice.pick(FOLIAGE))))),
  gravel(dice, tone('#e0cfb4')),
  spread(20, 1180, 20).map((x) =>
    place(
      { x, y: dice.between(720, 834), turn: dice.between(-40, 40) },
      shape('M-12 0q12-11 24 0-12 9-24 0z', tone(dice.pick(FOLIAGE))),
    ),
  ),
];

const snowyPine = (color, snow) => [
  pine(color),
  shape(
    'M0-62l8 14-5-2-3 4-4-4-4 2zM-7-40H7l5 9-7-3-5 4-5-4-7 3zM-12-22h24l5 8-9-3-8 4-8-4-9 3z',
    snow,
  ),
];

const cabin = (logs, snow) => [
  rect(18, -78, 11, 30, darken(logs, 0.3)),
  shape('M-44 0v-40L0-72l44 32V0z', logs),
  crossbars(spread(-40, -8, 5), -45, 45, darken(logs, 0.22), 1.4),
  line('M-51-37L0-74l51 37', snow, 9),
  rect(-31, -33, 22, 18, '#ffd27a', 1),
  line('M-20-33v18M-31-24h22', logs, 1.5),
  rect(8, -33, 19, 33, darken(logs, 0.45)),
];

export function snowfield(dice, tone) {
  const snow = mix(tone('#f6faff'), '#f6faff', 0.45);
  const shade = tone('#cfdff4');
  return [
    dice.chance(0.7)
      ? mountains(dice, 510, tone('#7d97c4', 0.3), snow)
      : hills(dice, 330, 60, tone('#dbe6f8', 0.2)),
    treeline(dice, 510, 100, tone('#5d8a9c', 0.45)),
    hills(dice, 488, 18, shade),
    ground(snow),
    dice.chance(0.6)
      ? scatter(dice, [130], 542, 2.4, cabin(tone('#9a6240'), snow))
      : scatter(dice, [150, 40], 550, 3.8, snowyPine(tone('#35756a'), snow)),
    scatter(dice, [1070, 1170], 555, 4.1, snowyPine(tone('#2c6a60'), snow)),
    line('M0 764q500-44 1200 6M0 800q520-48 1200 8', shade, 9),
    spread(0, WIDTH, 54).map((x) =>
      circle(x, dice.between(20, 520), dice.between(1.8, 4.2), '#ffffffd0'),
    ),
  ];
}
