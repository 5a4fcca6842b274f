import { motorbike } from '../cargo/motorbike.js';
import { HUES } from '../inks.js';
import { deck, fenderedWheels, reflectiveTape, tongue } from '../parts.js';
import { line } from '../svg.js';

const axles = [146];

export const motorcycle = {
  axles,
  draw({ color, cargoColor = HUES.red, loaded, ...style }) {
    const paint = color ?? style.ink.steel;
    return [
      tongue(58, style),
      loaded && motorbike(cargoColor, style),
      line('M61 85V60l5-3M61 68l16 16 15-6', paint, 3.2),
      !style.hitched && line('M211 88l24 22', HUES.zinc, 3.6),
      deck(55, 213, paint),
      reflectiveTape(72, 89.7, 3),
      fenderedWheels(axles, style),
    ];
  },
};
