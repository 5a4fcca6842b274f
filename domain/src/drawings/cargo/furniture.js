import { darken, HUES, lighten } from '../inks.js';
import { line, place, rect, shape } from '../svg.js';

const CARDBOARD = '#dcae72';

const carton = (x, y, width, height, shade) => [
  rect(x, y, width, height, darken(CARDBOARD, shade), 1),
  rect(x + width / 2 - 2.5, y, 5, 9, lighten(CARDBOARD, 0.5)),
  rect(x + 3, y + height - 9, 9, 5.5, HUES.white, 0.6),
];

const sofa = (color) => [
  [118, 151].map((x) => rect(x, 39, 32, 28, color, 7)),
  rect(114, 61, 73, 19, lighten(color, 0.2), 4),
  [107, 181].map((x) => rect(x, 52, 13, 32, darken(color, 0.18), 6)),
  place({ x: 124, y: 47, turn: 10 }, rect(0, 0, 15, 14, HUES.white, 3.5)),
];

export const furniture = (color) => [
  carton(56, 54, 26, 30, 0.12),
  carton(83, 54, 22, 30, 0.04),
  carton(66, 31, 29, 23, 0),
  sofa(color),
  line('M203 83V38', HUES.zinc, 1.8),
  shape('M197 24h12l4 16h-20z', '#fff3c9'),
];
