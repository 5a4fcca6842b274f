import { car } from './cargo/car.js';
import { furniture } from './cargo/furniture.js';
import { gravelHeap } from './cargo/gravelHeap.js';
import { motorbike } from './cargo/motorbike.js';
import { mower } from './cargo/mower.js';
import { runabout } from './cargo/runabout.js';
import { skidSteer } from './cargo/skidSteer.js';
import { sled } from './cargo/sled.js';
import { lumberBundle, roundBale } from './cargo/stacks.js';
import { standingHorse } from './cargo/standingHorse.js';
import { HUES, inksFor } from './inks.js';
import { ellipse, faded, place, svg } from './svg.js';

const lumberAndHay = () => [
  lumberBundle(62, 63, 108, 18),
  lumberBundle(70, 42, 92, 18),
  roundBale(193, 67),
];

// Cargo is drawn where it stands on its trailer, so each has a `middle` to center it by.
const LOAD_FIGURES = {
  car: { draw: car, color: HUES.blue, middle: 138 },
  furniture: { draw: furniture, color: HUES.teal, middle: 134 },
  gravel: { draw: gravelHeap, color: '#9b948b', middle: 137 },
  machine: { draw: skidSteer, color: HUES.amber, middle: 132 },
  mower: { draw: mower, color: HUES.green, middle: 125, scale: 1.3 },
  materials: { draw: lumberAndHay, middle: 136 },
  horses: { draw: standingHorse, color: '#b9713a', middle: 140 },
  motorcycle: { draw: motorbike, color: HUES.red, middle: 132 },
  boat: { draw: runabout, color: HUES.blue, middle: 138, scale: 0.85 },
  snowmobile: { draw: sled, color: HUES.red, middle: 135 },
};

/** One of the guide's loads, without a trailer. */
export function drawLoad(id, { scheme = 'light' } = {}) {
  const { draw, color, middle, scale = 1 } = LOAD_FIGURES[id];
  const ink = inksFor(scheme);
  return svg(192, 96, [
    faded(0.14, ellipse(96, 87, 82, 4, ink.steel)),
    place({ x: 96 - middle * scale, y: 87 - 84 * scale, scale }, draw(color, { ink })),
  ]);
}
