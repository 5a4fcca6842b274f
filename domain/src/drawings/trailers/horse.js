import { HUES, lighten } from '../inks.js';
import { fenderedWheels, markerLight, sideDoor, tallTailLight, tongue } from '../parts.js';
import { circle, rect, shape, spread, uprights } from '../svg.js';
import { choose } from './variants.js';

const axles = [140, 168];
const COATS = ['#b9713a', '#dfb273', '#c9c6c2'];
const MANE = '#4a2a18';

const horseHead = (coat) => [
  shape('M170 55q0-22-18-29l-5 4 14 25z', MANE),
  shape('M165 55q-1-19-13-26l-1-8-5 7q-5 1-8 6l-13 16q-2 4 2 7 4 2 8-1l11-6 2 5z', coat),
  shape('M141 31l-15 18 2 2 15-18z', HUES.white),
  shape('M125 50q-2 4 2 7 4 2 7-1l-6-8z', MANE),
  circle(144, 38, 1.4, HUES.black),
];

const stallWindow = (x, width) => [
  rect(x - 1.5, 22.5, width + 3, 34, HUES.zinc, 5),
  rect(x, 24, width, 31, HUES.tintedGlass, 4),
];

export const horse = {
  axles,
  draw: ({ color = '#2c8062', loaded, variant, ...style }) => [
    tongue(48, style),
    loaded && shape('M213 50q17-3 18 15 0 12 5 19-15-2-15-18 0-7-8-8z', choose(variant, COATS)),
    shape('M43 92V58q0-46 46-47h112q15 0 15 15v66z', style.ink.panel),
    shape('M43 92V62h173v30z', color),
    shape('M64 19q10-8 25-9h112q11 0 14 9z', color),
    rect(43, 65, 173, 2, lighten(color, 0.7)),
    shape('M50 48q3-16 14-22h4v22z', HUES.tintedGlass),
    sideDoor(77, 25, 26, 60, style.ink.panel),
    rect(82, 31, 16, 16, HUES.tintedGlass, 2.5),
    stallWindow(116, 58),
    stallWindow(183, 24),
    uprights([189, 195, 201], 24, 55, HUES.alloy, 1.4),
    loaded
      ? horseHead(choose(variant, COATS))
      : uprights(spread(123, 167, 8), 24, 55, HUES.alloy, 1.4),
    rect(42, 86, 175, 8, HUES.zinc, 1.5),
    markerLight(48, 88.4),
    tallTailLight(210.5, 71),
    fenderedWheels(axles, style),
  ],
};
