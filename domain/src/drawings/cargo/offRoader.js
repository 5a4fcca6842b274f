import { darken, HUES, lighten } from '../inks.js';
import { strap, wheel } from '../parts.js';
import { line, rect, shape } from '../svg.js';

export const offRoader = (color, { ink }) => [
  rect(192, 39, 10, 25, ink.tireEdge, 4),
  line('M126 22v-4h58v4M145 18v4M165 18v4', ink.steel, 1.6),
  shape('M68 70V52q0-5 6-5l32-2 9-20h76l3 22v23z', color),
  rect(112, 21.5, 81, 5, HUES.white, 2.5),
  shape('M112 45l7-16h26v16zM150 29h37l2 16h-39z', HUES.glass),
  shape('M122 45l11-16h6l-11 16zM160 45l11-16h4l-11 16z', lighten(HUES.glass, 0.55)),
  rect(68, 51, 126, 2.6, lighten(color, 0.7)),
  line('M110 47v21h37V47M137 57h5', darken(color, 0.35), 1),
  rect(66.5, 50, 4, 7, '#fff3c9', 2),
  rect(63, 67, 135, 5, ink.steel, 2),
  [91, 171].map((x) => [
    shape(`M${x - 18} 71l6-16h24l6 16z`, '#121317'),
    wheel(x, 70.5, 13.5, { ink }),
  ]),
  strap('M80 76l-11 8M182 76l11 8'),
];
