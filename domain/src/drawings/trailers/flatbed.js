import { lumberBundle } from '../cargo/stacks.js';
import { darken, HUES, lighten } from '../inks.js';
import { deck, reflectiveTape, tongue, wheels } from '../parts.js';
import { line, rect, shape, spread, uprights } from '../svg.js';

const axles = [146, 174];

export const flatbed = {
  axles,
  draw({ color, loaded, ...style }) {
    const paint = color ?? style.ink.steel;
    return [
      tongue(52, style),
      loaded && [
        lumberBundle(58, 50, 168, 20),
        lumberBundle(74, 27, 132, 20),
        uprights([104, 176], 27.5, 76, HUES.red, 3.4),
      ],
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
