import { darken, HUES } from '../inks.js';
import { circle, crossbars, line, rect, shape, spread } from '../svg.js';

export const excavator = (color, { ink }) => [
  line('M134 58l-20-25M104 17l-24 3', HUES.zinc, 2.6),
  shape('M141 58l-9 6-25-36-30 3-1-7 31-8q4-1 6 3z', color),
  shape('M75 15l7 3-8 43-6-1z', darken(color, 0.16)),
  shape('M66 57l10 2 2 12 15 10-3 3H71q-12-4-10-16z', ink.steel),
  [
    [78, 27],
    [109, 23],
    [71, 60],
  ].map(([x, y]) => circle(x, y, 1.8, HUES.black)),
  rect(144, 62, 34, 8, HUES.zinc),
  shape('M138 50l5-28q1-4 5-4h21q5 0 5 5v27z', ink.rubber),
  shape('M142.5 47l4-24h12v24zM161.5 23h9v24h-9z', HUES.glass),
  rect(141, 15, 35, 5, color, 2.4),
  shape('M133 48h42v-5h12q9 0 9 9v13h-63z', color),
  rect(133, 60, 63, 5, darken(color, 0.22)),
  crossbars([49, 52.5, 56], 180, 190, darken(color, 0.55), 1.3),
  rect(122, 67.5, 76, 17, ink.tireEdge, 8.5),
  rect(124, 69.5, 72, 13, '#30333a', 6.5),
  [131, 189].map((x) => [circle(x, 76, 5, HUES.alloy), circle(x, 76, 1.8, HUES.black)]),
  spread(144, 176, 4).map((x) => circle(x, 78, 2.8, HUES.zinc)),
];
