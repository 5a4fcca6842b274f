import { excavator } from '../cargo/excavator.js';
import { HUES, lighten } from '../inks.js';
import { deck, fenderedWheels, reflectiveTape, tongue } from '../parts.js';
import { line } from '../svg.js';

const axles = [140, 168];

export const equipment = {
  axles,
  draw({ color, loaded, variant, ...style }) {
    const paint = color ?? style.ink.steel;
    return [
      tongue(50, style),
      loaded && excavator(variant % 2 ? '#f0742a' : HUES.amber, style),
      line('M50 86V74h5v12', paint, 3),
      line('M216 88l9-52', paint, 5),
      line('M218 82l15-9-8-35M221 66l12 7M223 54l7 5', paint, 2.4),
      line('M203 85l18-28', HUES.zinc, 1),
      deck(47, 219, paint),
      reflectiveTape(64, 89.7, 3),
      fenderedWheels(axles, style, lighten(paint, 0.18)),
    ];
  },
};
