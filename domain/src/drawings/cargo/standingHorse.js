import { darken, HUES } from '../inks.js';
import { circle, line, rect, shape } from '../svg.js';

const foreleg = (x, color) => shape(`M${x} 46h10l-3 20v15h-5V66z`, color);
const hindLeg = (x, color) => shape(`M${x} 44h16l-3 14 4 7-1 16h-5V67q-9-10-11-23z`, color);

export const standingHorse = (coat, { ink }) => [
  foreleg(128, darken(coat, 0.25)),
  hindLeg(149, darken(coat, 0.25)),
  shape('M171 32q15-2 16 14 0 13 4 22-14-3-14-19 0-8-6-10z', darken(coat, 0.5)),
  foreleg(119, coat),
  hindLeg(160, coat),
  shape('M108 7q17 1 29 24l-10 1z', darken(coat, 0.5)),
  shape(
    'M109 8l-1-7-4 6q-4 1-7 6L87 26q-2 4 2 6t7-1l11-6q3 9 8 16 0 14 15 14 17 2 31-3 15 1 15-10 0-12-14-12-13 3-29 1-12-16-24-23z',
    coat,
  ),
  shape('M135 31q11 1.5 22-.5V45q0 3-3 3h-16q-3 0-3-3z', HUES.teal),
  line('M136 44h20', HUES.white, 1.2),
  line('M91 21.5l6 8M94 25l13-11', HUES.white, 1.2),
  circle(101, 14.5, 1.2, HUES.black),
  [120, 129, 159, 170].map((x) => rect(x, 80, 6.5, 4, ink.steel, 1)),
];
