import { darken, HUES, lighten } from '../inks.js';
import { circle, line, shape, spread } from '../svg.js';

const stones = (y, from, to, count, color) =>
  spread(from, to, count).map((x, index) => circle(x, y + ((index * 5) % 3) * 2.5, 2.2, color));

export const gravelHeap = (color, { ink }) => [
  line('M171 52l17-33', HUES.wood, 3.4),
  line('M188 19l-2-7 9 4z', ink.steel, 2.4),
  shape('M164 45l16 8-7 16-17-8z', ink.steel),
  shape('M70 84q20-10 36-33 14-21 26-21t28 21q18 23 44 33z', color),
  shape('M132 30q12 0 28 21 18 23 44 33h-52q-2-34-20-54z', darken(color, 0.14)),
  stones(44, 122, 140, 3, lighten(color, 0.4)),
  stones(58, 110, 160, 5, darken(color, 0.32)),
  stones(73, 96, 176, 7, lighten(color, 0.4)),
];
