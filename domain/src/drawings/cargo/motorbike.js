import { HUES, lighten } from '../inks.js';
import { strap } from '../parts.js';
import { circle, ellipse, line, place, rect, ring, shape, spread } from '../svg.js';

const spokedWheel = (x, ink) =>
  place({ x, y: 65 }, [
    spread(0, 150, 6).map((turn) => place({ turn }, line('M-13 0h26', HUES.zinc, 0.8))),
    ring(0, 0, 16.5, ink.tireEdge, 5.5),
    ring(0, 0, 13.2, HUES.alloy, 1.6),
    circle(0, 0, 4, HUES.zinc),
  ]);

export const motorbike = (color, { ink, hasStraps = true }) => [
  [84, 180].map((x) => spokedWheel(x, ink)),
  line('M103 32l9 37h38l30-4-22-19-10 22', ink.steel, 3.2),
  rect(116, 56, 33, 14, HUES.zinc, 6),
  line('M122 48l5 10M141 48l-5 10', HUES.alloy, 8),
  circle(133, 63, 4.5, HUES.white),
  line('M70 48q12-9 27-2', color, 4.5),
  shape('M156 56q3-17 24-16 17 1 23 16-10-10-23-10t-24 10z', color),
  line('M84 65l20-43', HUES.alloy, 3.8),
  line('M104 22l4-8 13 2', ink.steel, 3),
  shape('M140 38q12 5 22-1l17-2q5 1 3 6l-24 7q-12 1-19-4z', ink.rubber),
  shape('M106 34q4-9 17-8 13 2 21 14l-2 4h-28q-9-2-8-10z', color),
  line('M113 33q8-4 17 1', lighten(color, 0.6), 1.8),
  shape('M92 22q10 0 10 5.5T92 33z', HUES.alloy),
  ellipse(92, 27.5, 2.2, 5.5, HUES.amber),
  line('M118 56q-4 17 10 17h34l32-4', HUES.alloy, 3.6),
  hasStraps && strap('M102 30l6 54M190 44l16 40'),
];
