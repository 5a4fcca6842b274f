import { darken, HUES } from '../inks.js';
import { wheel } from '../parts.js';
import { circle, crossbars, line, rect, shape } from '../svg.js';

export const skidSteer = (color, { ink }) => [
  shape('M108 60l5-35q1-5 6-5h34q5 0 5 5v35z', ink.rubber),
  shape('M113 52l4-27h15v27zM136 25h17v22h-17z', HUES.glass),
  rect(143, 15, 6, 5, HUES.amber, 2),
  shape('M104 56h48V42h26q9 0 10 9l2 23h-86z', darken(color, 0.18)),
  crossbars([51, 55], 173, 183, darken(color, 0.6), 1.4),
  [122, 166].map((x) => wheel(x, 70, 14, { ink, rim: color })),
  line('M168 54l-30-5', HUES.alloy, 2.6),
  line('M178 44l-2-10-68 19-10 21', color, 7.5),
  shape('M99 59v25H62l2-3 22-22z', ink.steel),
  circle(175, 35.5, 1.8, HUES.black),
  circle(108.5, 53.5, 1.8, HUES.black),
];
