import { excavator } from '../cargo/excavator.js';
import { lumberBundle, roundBale } from '../cargo/stacks.js';
import { darken, HUES, lighten } from '../inks.js';
import { deck, reflectiveTape, wheels } from '../parts.js';
import { line, place, rect, shape, uprights } from '../svg.js';
import { choose } from './variants.js';

const axles = [162, 190];

const LOADS = [
  () => [[125, 159].map((x) => roundBale(x, 27)), [108, 142, 176].map((x) => roundBale(x, 56))],
  (style) => place({ x: 34, y: 1.6, scale: 0.85 }, excavator(HUES.amber, style)),
  () => [
    lumberBundle(82, 52, 124, 18),
    lumberBundle(90, 31, 108, 18),
    uprights([118, 168], 31.5, 75, HUES.blue, 2.6),
  ],
];

export const gooseneck = {
  axles,
  bedHitch: { x: 12 },
  draw({ color = '#d2402f', loaded, variant, ...style }) {
    const footY = style.hitched ? 98 : 109.6;
    return [
      loaded && choose(variant, LOADS)(style),
      rect(9, 46, 6, 26, HUES.zinc, 1),
      rect(6.5, 69, 11, 6, style.ink.steel, 2),
      rect(24, 30, 28, 9, style.ink.rubber, 4),
      rect(76.5, 88, 3, footY - 87, HUES.alloy),
      rect(72, footY, 12, 2.4, HUES.zinc, 1),
      shape('M66 82h150l-6 11H66z', darken(color, 0.45)),
      shape('M6 41q0-3 3-3h52q4 0 6 3l9 15v14l14 6v8H63V60l-7-11H26l-9 9H7z', color),
      line('M11 41.5h50', lighten(color, 0.3), 1.2),
      shape('M208 76l28 11v7l-28-10z', color),
      line('M211 73.5l24 9.5', style.ink.steel, 3.4),
      deck(72, 212, color, 74),
      reflectiveTape(92, 78.7, 6),
      wheels(axles, style),
    ];
  },
};
