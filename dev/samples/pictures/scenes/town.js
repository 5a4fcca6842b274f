import {
  bush,
  crossbars,
  darken,
  house,
  leafyTree,
  lighten,
  line,
  place,
  rect,
  shape,
  spread,
  uprights,
} from '@towfolk/domain/drawings';
import { WIDTH } from '../canvas.js';
import { ground, hills, meadowCorners, scatter, VERGE_Y } from './terrain.js';

const WALLS = ['#f4e8d2', '#a9c6d8', '#e8bf9f', '#bccdb0', '#f1d98f'];
const ROOFS = ['#a8503f', '#56627a', '#6d5648'];

const paneFor = (light, tone) => (light.starry ? '#ffd27a' : tone('#a5d2ec'));

const pavement = (color) => [ground(color), rect(0, VERGE_Y - 4, WIDTH, 9, lighten(color, 0.4))];

export function driveway(dice, tone, light) {
  const home = (distance) =>
    house({
      wall: tone(dice.pick(WALLS), distance),
      roof: tone(dice.pick(ROOFS), distance),
      pane: paneFor(light, tone),
      trim: tone('#ffffff', distance),
    });
  return [
    hills(dice, 420, 30, tone('#6fa383', 0.5)),
    scatter(dice, spread(420, 900, 4), 510, 2.6, leafyTree(tone('#5c9c68', 0.35))),
    hills(dice, 498, 5, tone('#86b85e')),
    place({ x: dice.between(1020, 1080), y: 510, scale: 1.9 }, home(0.25)),
    uprights(spread(400, 1195, 37), 482, 534, tone('#ffffff'), 11),
    crossbars([498, 522], 400, WIDTH, tone('#ffffff'), 5),
    place({ x: dice.between(200, 260), y: 537, scale: 3.1 }, home(0.08)),
    scatter(
      dice,
      [1180],
      VERGE_Y,
      4.8,
      leafyTree(tone(dice.pick(['#43904f', '#eba3b8', '#5ba24f']))),
    ),
    scatter(dice, [40], VERGE_Y, 2.6, bush(tone('#43904f'))),
    pavement(tone('#dad8d2')),
    line('M330 548L170 844M870 548l160 296M0 750h1200', tone('#c6c3bb'), 3),
    meadowCorners(dice, tone('#86b85e'), dice.pick(['#ffffff', '#f58aa5'])),
  ];
}

function tower(dice, x, tallest, color, pane) {
  const width = dice.between(70, 112);
  const top = VERGE_Y - tallest * dice.between(0.5, 1);
  const floors = pane ? spread(top + 18, 480, Math.round((510 - top) / 28)) : [];
  const panes = floors.flatMap((y) =>
    spread(x + 12, x + width - 23, 3)
      .filter(() => dice.chance(0.7))
      .map((left) => `M${left} ${y}h11v14h-11z`),
  );
  return [
    dice.chance(0.4) && shape(`M${x + width / 2 - 22} ${top + 1}v-18h19l3-44 3 44h19v18z`, color),
    rect(x, top, width, VERGE_Y - top, color),
    pane && shape(panes.join(''), pane),
  ];
}

export const skyline = (dice, tone, light) => [
  spread(-30, 1150, 13).map((x) => tower(dice, x, 370, tone('#7088b4', 0.64))),
  spread(0, 1110, 9).map((x) =>
    tower(
      dice,
      x,
      300,
      tone(dice.pick(['#5f7aa8', '#7d7fa8', '#a8837d']), 0.34),
      light.starry ? '#ffd27a' : tone('#ffffff', 0.5),
    ),
  ),
  scatter(dice, spread(0, WIDTH, 14), VERGE_Y, 2.7, bush(tone('#6aa56c', 0.15))),
  scatter(dice, [60, 1140], VERGE_Y, 3, leafyTree(tone('#43904f'))),
  pavement(tone('#bfc3cb')),
  spread(30, 1050, 5).map((x) => rect(x, 766, 130, 9, tone('#fff3c9'), 4)),
];

export function storageYard(dice, tone) {
  const door = tone(dice.pick(['#e8935a', '#6aa5cf', '#74b09a']), 0.2);
  return [
    hills(dice, 335, 44, tone('#7b93a8', 0.55)),
    scatter(dice, [90, 250, 760, 1000, 1130], 470, 3.5, leafyTree(tone('#54975f', 0.28))),
    rect(0, 375, WIDTH, 165, tone('#efe8da')),
    rect(0, 360, WIDTH, 20, darken(door, 0.22)),
    spread(26, 1026, 6).map((x) => [
      rect(x, 412, 150, 128, door, 3),
      crossbars(spread(428, 524, 7), x + 2, x + 148, darken(door, 0.1), 2),
      rect(x + 63, 393, 24, 8, '#ffd27a', 4),
    ]),
    pavement(tone('#c9cbd0')),
    line('M130 570L-30 790M1070 570l160 220', tone('#fff3c9'), 8),
  ];
}
