import { crate, lumberBundle, pipe } from '../cargo/stacks.js';
import { darken, HUES, lighten } from '../inks.js';
import { deck, reflectiveTape, tongue, wheels } from '../parts.js';
import { line, rect, shape, spread, uprights } from '../svg.js';
import { choose } from './variants.js';

const axles = [146, 174];

const LOADS = [
  () => [
    lumberBundle(58, 50, 168, 20),
    lumberBundle(74, 27, 132, 20),
    uprights([104, 176], 27.5, 76, HUES.red, 3.4),
  ],
  (color) => [
    pipe(58, 61, 172, color),
    pipe(64, 49, 168, color),
    pipe(60, 37, 166, color),
    uprights([98, 146, 194], 37.5, 76, HUES.black, 2.4),
  ],
  (color) => [
    crate(60, 37, 46, 36),
    crate(110, 23, 62, 50),
    crate(176, 41, 48, 32),
    line('M83 37v39M141 23v53M200 41v35', color, 2.6),
  ],
];

export const flatbed = {
  axles,
  draw({ color, cargoColor = HUES.teal, loaded, variant, ...style }) {
    const paint = color ?? style.ink.steel;
    return [
      tongue(52, style),
      loaded && choose(variant, LOADS)(cargoColor),
      shape('M48 82h170l-12 11H48z', darken(paint, 0.3)),
      line('M47 76V52h4v24', paint, 3),
      deck(44, 235, paint, 74),
      spread(62, 214, 7).map((x) => rect(x - 2, 76, 4, 7, lighten(paint, 0.25), 0.6)),
      reflectiveTape(58, 87.5, 4),
      rect(190, 84, 2.6, 22, style.ink.rubber, 1),
      wheels(axles, style),
    ];
  },
};
