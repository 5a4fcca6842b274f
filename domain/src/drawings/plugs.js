import { HUES, inksFor } from './inks.js';
import { circle, place, rect, svg } from './svg.js';

const PIN_SPACING = 13;

function drawFlatPlug(pinCount, inks) {
  const width = pinCount * PIN_SPACING + 6;
  const firstPinX = (-(pinCount - 1) * PIN_SPACING) / 2;
  const drawPin = (_, index) => circle(firstPinX + index * PIN_SPACING, 0, 4, HUES.amber);
  return [
    rect(-width / 2, -10, width, 20, inks.rubber, 7),
    Array.from({ length: pinCount }, drawPin),
  ];
}

const drawRoundPlug = (inks) => [
  circle(0, 0, 23, inks.rubber),
  circle(0, 0, 4, HUES.amber),
  [30, 90, 150, 210, 270, 330].map((turn) =>
    place({ turn }, rect(-5, -16, 10, 4, HUES.amber, 1.5)),
  ),
];

const PLUG_FIGURES = {
  flat_4: (inks) => drawFlatPlug(4, inks),
  flat_5: (inks) => drawFlatPlug(5, inks),
  way_7: drawRoundPlug,
};

/** The face of a light connector. `plug` is a key of the catalog's PLUGS. */
export const drawPlug = (plug, { scheme = 'light' } = {}) =>
  svg(75, 50, place({ x: 37.5, y: 25 }, PLUG_FIGURES[plug](inksFor(scheme))));
