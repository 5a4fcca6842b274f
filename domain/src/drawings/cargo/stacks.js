import { darken, HUES, lighten } from '../inks.js';
import { circle, crossbars, line, rect, spread, uprights } from '../svg.js';

const HAY = '#e6bb55';

export const lumberBundle = (x, y, width, height) => [
  [x + 14, x + width - 22].map((left) => rect(left, y + height, 8, 3, darken(HUES.wood, 0.45))),
  rect(x, y, width, height, lighten(HUES.wood, 0.22), 1),
  rect(x + width - 5, y, 5, height, HUES.wood, 1),
  crossbars(
    spread(y, y + height, 5).slice(1, -1),
    x + 0.5,
    x + width - 0.5,
    darken(HUES.wood, 0.18),
    0.9,
  ),
];

export const roundBale = (x, y) => [
  circle(x, y, 17, darken(HAY, 0.14)),
  circle(x, y, 15, HAY),
  line(
    `M${x} ${y}a2 2 0 0 1 4 0a4.5 4.5 0 0 1-9 0a6.5 6.5 0 0 1 13 0a9 9 0 0 1-18 0a11 11 0 0 1 19-7.5`,
    darken(HAY, 0.22),
    1.2,
  ),
];

export const crate = (x, y, width, height) => [
  rect(x, y, width, height, HUES.wood, 1),
  uprights(spread(x, x + width, 7).slice(1, -1), y + 1, y + height - 1, darken(HUES.wood), 0.7),
  line(
    `M${x + 2} ${y + height - 2}V${y + 2}h${width - 4}v${height - 4}H${x + 2}L${x + width - 2} ${y + 2}`,
    lighten(HUES.wood, 0.35),
    4,
  ),
];

export const pipe = (x, y, length, color) => [
  rect(x, y, length, 12, color, 1.5),
  rect(x, y + 8.5, length, 3.5, darken(color, 0.25), 1.5),
  line(`M${x + 14} ${y + 3}h${length - 20}`, lighten(color, 0.4), 1.4),
  rect(x - 1, y - 0.5, 9, 13, darken(color, 0.14), 2),
];
