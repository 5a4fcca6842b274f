import { drawAtv, drawSideBySide } from '../cargo/atv.js';
import { car } from '../cargo/car.js';
import { furniture } from '../cargo/furniture.js';
import { motorbike } from '../cargo/motorbike.js';
import { mower } from '../cargo/mower.js';
import { skidSteer } from '../cargo/skidSteer.js';
import { sled } from '../cargo/sled.js';
import { crate, lumberBundle } from '../cargo/stacks.js';
import { HUES, inksFor } from '../inks.js';
import { GROUND_Y } from '../parts.js';
import { pickupFigure } from '../pickup.js';
import { place } from '../svg.js';

const CARGO_BASE_Y = 84;

const drawPickup = (color, { scheme }) =>
  place({ y: CARGO_BASE_Y - GROUND_Y }, pickupFigure({ scheme, color }));
const drawLumber = () => [lumberBundle(0, 67, 140, 14), lumberBundle(0, 50, 140, 14)];

/**
 * By a preset's `figure`: its drawing, color and bounds in its own coordinates. The optional shares are
 * of its length to its center of mass, and of its height under each strap that goes over it.
 */
export const CARGO_FIGURES = {
  mower: { draw: mower, color: HUES.green, left: 84, right: 168, top: 33 },
  atv: { draw: drawAtv, color: HUES.red, left: 84, right: 175, top: 35 },
  sideBySide: { draw: drawSideBySide, color: HUES.teal, left: 72, right: 192, top: 14 },
  car: { draw: car, color: HUES.blue, left: 59, right: 206, top: 35 },
  pickup: { draw: drawPickup, color: HUES.blue, left: 1, right: 220, top: 8 },
  machine: {
    draw: skidSteer,
    color: HUES.amber,
    left: 62,
    right: 190,
    top: 15,
    massCenterShare: 0.64,
  },
  motorcycle: { draw: motorbike, color: HUES.red, left: 65, right: 203, top: 12 },
  sled: { draw: sled, color: HUES.red, left: 53, right: 214, top: 19 },
  furniture: {
    draw: furniture,
    color: HUES.teal,
    left: 52,
    right: 217,
    top: 24,
    strapHeightShares: [0.88, 0.75],
  },
  lumber: { draw: drawLumber, color: HUES.wood, left: 0, right: 140, top: 50 },
  crate: { draw: () => crate(2, 44, 56, 40), color: HUES.wood, left: 0, right: 60, top: 44 },
};

/** One item scaled to fill `cell` and standing on `deckY`, with its resulting `height`. */
export function drawSideCargo(figure, { cell, deckY, maxHeight = Infinity, scheme }) {
  const { draw, color, left, right, top } = CARGO_FIGURES[figure];
  const scale = Math.min(cell.size / (right - left), maxHeight / (CARGO_BASE_Y - top));
  const x = cell.start + cell.size / 2 - ((left + right) / 2) * scale;
  return {
    height: (CARGO_BASE_Y - top) * scale,
    markup: place(
      { x, y: deckY - CARGO_BASE_Y * scale, scale },
      draw(color, { scheme, ink: inksFor(scheme), hasStraps: false }),
    ),
  };
}
