import {
  bush,
  crossbars,
  darken,
  leafyTree,
  lighten,
  line,
  place,
  rect,
  shape,
  spread,
} from '@towfolk/domain/drawings';
import { gravel, hills, meadowCorners, railFence, scatter, VERGE_Y } from './terrain.js';

const windTurbine = (color, turn) => [
  shape('M-2.5 0l1.5-80h2l1.5 80z', color),
  [0, 120, 240].map((blade) =>
    place({ y: -80, turn: turn + blade }, shape('M-1 0L0-42 4-8 1 0z', color)),
  ),
];

export const rollingHills = (dice, tone) => [
  hills(dice, 320, 62, tone('#7f86a8', 0.55)),
  dice.chance(0.5) &&
    [110, 230, 1010, 1120].map((x) =>
      scatter(dice, [x], 440, 2, windTurbine(tone('#ffffff', 0.15), dice.between(0, 120))),
    ),
  hills(dice, 392, 46, tone(dice.pick(['#c2a45e', '#7fae72']), 0.3)),
  hills(dice, 455, 30, tone('#8db558', 0.12)),
  scatter(dice, [190, 330, 880, 1030], 500, 1.1, leafyTree(tone('#4e8f55', 0.2))),
  hills(dice, 505, 12, tone('#6da04e')),
  scatter(dice, [dice.pick([70, 1130])], VERGE_Y, 3.8, leafyTree(tone('#3f8a50'))),
  gravel(dice, tone('#dfcdab')),
  meadowCorners(dice, tone('#7aa854'), dice.pick(['#fff3c9', '#7d8df0', '#ffb62e'])),
];

const barn = (wall, trim, metal) => [
  rect(52, -100, 30, 100, metal),
  shape('M52-100a15 15 0 0 1 30 0z', darken(metal, 0.25)),
  crossbars(spread(-84, -16, 5), 53, 81, darken(metal, 0.12), 1),
  shape('M-50 0v-50l16-28L0-94l34 16 16 28V0z', wall),
  line('M-54-46l19-33L0-96l35 17 19 33', trim, 4.5),
  line('M-22-1v-40h44v40M-22-41L22-1M22-41L-22-1M0-41v40', trim, 2.4),
  rect(-9, -72, 18, 18, trim),
  rect(-6.5, -69.5, 13, 13, darken(wall, 0.6)),
];

export const farm = (dice, tone) => [
  hills(dice, 365, 40, tone('#6c9f86', 0.5)),
  hills(dice, 425, 26, tone('#e2bf5c', 0.15)),
  hills(dice, 485, 16, tone('#86b257')),
  scatter(dice, [1010, 1130], 525, 3.3, leafyTree(tone('#4a9152', 0.08))),
  place(
    { x: dice.between(110, 170), y: 525, scale: 2.6 },
    barn(
      tone(dice.pick(['#c4453a', '#a5453c', '#587690']), 0.1),
      tone('#fff8ec'),
      tone('#c9ced6', 0.15),
    ),
  ),
  railFence(tone(dice.pick(['#fff8ec', '#b98d5f']))),
  gravel(dice, tone('#dcc298')),
  meadowCorners(dice, tone('#86b257'), '#fff3c9'),
];

const saguaro = (color) => [
  line('M0-4v-58M0-24h-9q-7 0-7-7v-13M0-33h8q7 0 7-7v-12', color, 8.5),
  line('M-1.5-4v-58', lighten(color, 0.2), 1.2),
];

const mesa = (color, top) => [
  shape(`M-60 0l44-44 6-52 8-6h${top}l8 8 5 50 46 44z`, color),
  shape(`M${top - 14}-102h12l8 8 5 50 46 44h-52l-16-46z`, darken(color, 0.13)),
  crossbars([-82, -64, -47], -9, top + 5, lighten(color, 0.14), 2.4),
];

export const desert = (dice, tone) => [
  [180, 560, 900].map((x) =>
    scatter(dice, [x], 500, 1.7, mesa(tone('#b9705e', 0.55), dice.between(20, 120))),
  ),
  [10, 950].map((x) =>
    scatter(dice, [x], 520, 2.7, mesa(tone('#cb6238', 0.14), dice.between(24, 80))),
  ),
  hills(dice, 488, 14, tone('#e3a262')),
  gravel(dice, tone('#f0cf9c')),
  scatter(dice, [dice.pick([70, 1130])], 572, 2.9, saguaro(tone('#4a8a5c'))),
  scatter(dice, [200, 1020], 525, 1.1, saguaro(tone('#5c9468', 0.15))),
  scatter(dice, [60, 1120], 790, 2.8, bush(tone('#a3a862'))),
];
