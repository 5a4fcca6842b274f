import { runabout } from '../cargo/runabout.js';
import { HUES } from '../inks.js';
import { fenderedWheels, markerLight, tailLight, tongue } from '../parts.js';
import { circle, line, rect, uprights } from '../svg.js';

const axles = [164];

export const boat = {
  axles,
  draw({ color, cargoColor = '#1f74c9', loaded, ...style }) {
    const paint = color ?? style.ink.steel;
    return [
      tongue(50, style),
      uprights([112, 136, 198], 81, 90, HUES.zinc, 3),
      line('M98 79l12 2h98', style.ink.rubber, 4),
      loaded && runabout(cargoColor, style),
      line('M50 89l-7-27M62 89L46 73', paint, 3.6),
      circle(42, 64, 4.4, HUES.zinc),
      line('M42 64l-7-5h-3', HUES.zinc, 1.5),
      circle(47, 58.5, 3.2, HUES.amber),
      line('M205 89V58', HUES.alloy, 3),
      rect(44, 87, 168, 6.5, paint, 2),
      markerLight(68, 88.6),
      tailLight(204, 88.6),
      fenderedWheels(axles, style),
    ];
  },
};
