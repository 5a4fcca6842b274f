import { darken, HUES } from '../inks.js';
import { fenderedWheels, markerLight, tailLight, tongue } from '../parts.js';
import { circle, line, rect, shape } from '../svg.js';

const axles = [160];
const SHELL = 'M56 90q-9-14-8-32 3-42 54-42 74 0 124 62 4 6 2 12z';

// A teardrop camper stands for everything that fits no other type.
export const other = {
  axles,
  draw: ({ color = HUES.teal, ...style }) => [
    tongue(58, style),
    line('M98 15l20-6', HUES.zinc, 3),
    shape(SHELL, '#f5e9d0'),
    shape('M56 90q-8-12-8-28h163q9 8 15 16 4 6 2 12z', color),
    line(SHELL, HUES.zinc, 3),
    rect(84, 30, 38, 56, darken(color, 0.3), 13),
    rect(85.5, 31.5, 35, 53, color, 12),
    circle(103, 49, 11, HUES.white),
    circle(103, 49, 8.8, HUES.tintedGlass),
    rect(111, 65, 6, 2.8, HUES.white, 1.2),
    circle(148, 47, 8.5, HUES.zinc),
    circle(148, 47, 6.8, HUES.tintedGlass),
    rect(54, 88, 175, 6, style.ink.steel, 2),
    markerLight(59, 76),
    tailLight(215, 80),
    fenderedWheels(axles, style, '#f5e9d0'),
  ],
};
