import { furniture } from '../cargo/furniture.js';
import { mower } from '../cargo/mower.js';
import { HUES } from '../inks.js';
import { deck, fenderedWheels, reflectiveTape, tongue } from '../parts.js';
import { crossbars, line, place, rect, spread, uprights } from '../svg.js';
import { choose } from './variants.js';

const axles = [152];

const ridingMower = (color, style) => place({ x: -32, y: -21, scale: 1.25 }, mower(color, style));

export const drawRampGate = (x, color) =>
  place({ x, y: 86, turn: 4 }, [
    crossbars(spread(-52, -10, 6), 0, 11, color, 2),
    line('M0 0v-61h11V0', color, 3.6),
  ]);

export const utility = {
  axles,
  draw({ color, cargoColor = HUES.green, loaded, variant, ...style }) {
    const paint = color ?? style.ink.steel;
    const hasPlankSides = choose(variant, [false, true]);
    return [
      tongue(50, style),
      loaded && choose(variant, [ridingMower, furniture, ridingMower])(cargoColor, style),
      hasPlankSides && [69, 76.5].map((y) => rect(51, y, 162, 6.6, HUES.wood)),
      uprights(spread(51, 213, 5), 67, 86, paint, 3.2),
      line('M51 67H213', paint, 4),
      drawRampGate(214, paint),
      deck(48, 228, paint),
      reflectiveTape(68, 89.7, 3),
      fenderedWheels(axles, style),
    ];
  },
};
