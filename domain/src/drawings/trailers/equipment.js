import { excavator } from '../cargo/excavator.js';
import { skidSteer } from '../cargo/skidSteer.js';
import { HUES, lighten } from '../inks.js';
import { deck, fenderedWheels, reflectiveTape, tongue } from '../parts.js';
import { line } from '../svg.js';
import { choose } from './variants.js';

const axles = [140, 168];
const MACHINE_PAINTS = [HUES.amber, '#f0742a', '#f4cf3a'];

export const equipment = {
  axles,
  draw({ color, loaded, variant, ...style }) {
    const paint = color ?? style.ink.steel;
    return [
      tongue(50, style),
      loaded && choose(variant, [excavator, skidSteer])(choose(variant, MACHINE_PAINTS), style),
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
