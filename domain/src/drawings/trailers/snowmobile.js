import { sled } from '../cargo/sled.js';
import { HUES } from '../inks.js';
import { deck, reflectiveTape, tongue, wheel } from '../parts.js';
import { line, place, shape } from '../svg.js';

const axles = [150];

export const snowmobile = {
  axles,
  draw: ({ color = HUES.zinc, cargoColor = '#8358e8', loaded, ...style }) => [
    tongue(130, style),
    loaded && place({ x: 4, y: -12.2, scale: 1.05 }, sled(cargoColor, style)),
    shape('M42 80q0-22 18-36h4L53 80z', HUES.alloy),
    line('M63 45L53 79', HUES.zinc, 1.8),
    shape('M124 86h52l-14 10h-24z', style.ink.steel),
    deck(42, 234, color, 77),
    reflectiveTape(62, 81.7, 9),
    wheel(axles[0], 100.5, 11.5, style),
  ],
};
