import { darken, HUES, lighten, mix } from './inks.js';
import { circle, crossbars, line, rect, shape } from './svg.js';

// Each of these stands on its origin, to be moved and sized with `place`.
export const pine = (color) => [
  rect(-2, -10, 4, 10, darken(color, 0.45)),
  shape('M0-62l11 20H6l11 18h-6l11 17h-44l11-17h-6l11-18h-5z', color),
  shape('M0-62l11 20H6l11 18h-6l11 17H0z', darken(color, 0.16)),
];

export const leafyTree = (color) => [
  circle(12, -32, 14, darken(color, 0.14)),
  circle(-13, -31, 13, darken(color, 0.06)),
  circle(0, -44, 18, color),
  circle(-6, -49, 9, lighten(color, 0.12)),
  line('M0-1v-31M0-16l8-9M0-21l-6-6', mix(darken(color, 0.5), '#6b4226', 0.5), 2.8),
];

export const bush = (color) => [
  shape('M-20 0a9 9 0 0 1 7-13 12 12 0 0 1 23-1A10 10 0 0 1 20 0z', color),
  shape('M0 0a10 10 0 0 1 10-14A10 10 0 0 1 20 0z', darken(color, 0.12)),
];

export const cloud = (color) =>
  shape('M-28 0a7 7 0 0 1 1-14h4a14 14 0 0 1 26-5 10 10 0 0 1 16 6h6a6.5 6.5 0 0 1 0 13z', color);

export const house = ({ wall, roof, pane, trim }) => [
  rect(0, -44, 70, 44, darken(wall, 0.08)),
  shape('M-4-66h62l18 24H-4z', darken(roof, 0.12)),
  rect(12, -33, 48, 33, trim, 1.5),
  crossbars([-25, -17, -9], 13, 59, darken(trim, 0.14), 0.9),
  rect(-62, -96, 10, 26, darken(roof, 0.2)),
  shape('M-74 0v-60l38-34L2-60V0z', wall),
  line('M-79-57l43-39L7-57', roof, 6),
  circle(-36, -67, 7, trim),
  circle(-36, -67, 5, pane),
  rect(-66, -42, 26, 26, trim, 1.5),
  rect(-64, -40, 22, 22, pane),
  line('M-53-40v22M-64-29h22', trim, 1.5),
  rect(-29, -40, 19, 40, roof, 1.5),
  circle(-14, -19, 1.3, HUES.amber),
];
