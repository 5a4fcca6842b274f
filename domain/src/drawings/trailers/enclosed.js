import { darken, HUES } from '../inks.js';
import {
  fenderedWheels,
  markerLight,
  reflectiveTape,
  sideDoor,
  tailLight,
  tallTailLight,
  tongue,
} from '../parts.js';
import { line, rect, shape, spread, uprights } from '../svg.js';
import { choose } from './variants.js';

const axles = [148, 176];

const LIVERIES = [
  (color) => shape('M118 80q58-2 110-36v13q-36 20-72 23z', color),
  (color) => [rect(62, 62, 166, 6, color), rect(62, 70, 166, 2, color)],
  () => null,
];

export const enclosed = {
  axles,
  draw({ color, cargoColor = HUES.amber, variant, ...style }) {
    const paint = color ?? style.ink.panel;
    return [
      tongue(46, style),
      rect(140, 11, 22, 6, HUES.zinc, 2.5),
      shape('M42 92V34q0-19 20-19h165q5 0 5 5v72z', paint),
      shape('M42 92V34q0-19 20-19v77z', darken(paint, 0.12)),
      uprights(spread(118, 206, 5), 19, 86, darken(paint, 0.1), 0.8),
      choose(variant, LIVERIES)(cargoColor),
      shape('M42 66h12l8 8v18H42z', HUES.alloy),
      line('M43 90V34q0-18 19-18h165q4 0 4 4v70', HUES.zinc, 2.8),
      sideDoor(74, 28, 30, 57, paint),
      rect(41.5, 86, 191, 8, HUES.zinc, 1.5),
      reflectiveTape(66, 89, 3),
      markerLight(64, 20.5),
      markerLight(47, 88.4),
      tailLight(220, 20.5),
      tallTailLight(224.5, 70),
      fenderedWheels(axles, style),
    ];
  },
};
