import { darken, HUES, lighten } from '../inks.js';
import { rect } from '../svg.js';
import { CARGO_FIGURES } from './sideCargo.js';

const CARDBOARD = '#c98f4a';
const TIRE = HUES.black;

// A part is [start, end, width, color, corner radius, offset from the center line], in shares of the
// item's length and width. A part with an offset is drawn on both sides.
// prettier-ignore
const TOP_PARTS = {
  mower: (color) => [
    [0.28, 0.62, 1, HUES.amber, 0.2], [0.03, 0.24, 0.14, TIRE, 0.05, 0.3], [0.68, 1, 0.2, TIRE, 0.06, 0.33],
    [0, 0.6, 0.46, color, 0.16], [0.52, 0.97, 0.62, color, 0.12], [0.08, 0.34, 0.04, darken(color, 0.4), 0.02, 0.08],
    [0.43, 0.49, 0.3, TIRE, 0.05], [0.62, 0.88, 0.36, HUES.amber, 0.09], [0.83, 0.91, 0.4, darken(HUES.amber), 0.05],
  ],
  atv: (color) => [
    [0.02, 0.3, 0.2, TIRE, 0.07, 0.4], [0.7, 0.98, 0.2, TIRE, 0.07, 0.4], [0.3, 0.7, 0.8, darken(color, 0.5), 0.04],
    [0, 0.32, 0.72, color, 0.16], [0.68, 1, 0.72, color, 0.14], [0.25, 0.7, 0.34, color, 0.1],
    [0.47, 0.8, 0.26, TIRE, 0.12], [0.34, 0.375, 0.74, HUES.alloy, 0.03],
  ],
  sideBySide: (color) => [
    [0.03, 0.26, 0.16, TIRE, 0.05, 0.42], [0.73, 0.96, 0.16, TIRE, 0.05, 0.42], [0, 1, 0.8, color, 0.16],
    [0.28, 0.4, 0.7, HUES.glass, 0.05], [0.36, 0.74, 0.84, '#3a3f4a', 0.08], [0.78, 0.97, 0.64, darken(color, 0.35), 0.04],
  ],
  car: (color) => [
    [0, 1, 0.96, color, 0.26], [0.32, 0.35, 0.1, darken(color, 0.3), 0.03, 0.49], [0.29, 0.84, 0.78, HUES.glass, 0.2],
    [0.42, 0.72, 0.7, lighten(color, 0.14), 0.1], [0.015, 0.05, 0.16, '#fff3c9', 0.04, 0.26], [0.965, 0.99, 0.16, HUES.red, 0.03, 0.24],
  ],
  pickup: (color) => [
    [0, 0.94, 0.96, color, 0.14], [0.25, 0.28, 0.1, TIRE, 0.03, 0.49], [0.23, 0.58, 0.8, HUES.tintedGlass, 0.14],
    [0.33, 0.56, 0.76, lighten(color, 0.14), 0.07], [0.61, 0.92, 0.78, darken(color, 0.5), 0.04], [0.01, 0.035, 0.16, '#fff3c9', 0.04, 0.3],
  ],
  machine: (color) => [
    [0.36, 0.58, 0.18, TIRE, 0.05, 0.4], [0.7, 0.92, 0.18, TIRE, 0.05, 0.4], [0.33, 1, 0.64, darken(color, 0.18), 0.1],
    [0, 0.28, 1, '#565d6b', 0.04], [0.24, 0.92, 0.09, color, 0.04, 0.31], [0.38, 0.75, 0.48, TIRE, 0.07], [0.4, 0.47, 0.38, HUES.glass, 0.03],
  ],
  motorcycle: (color) => [
    [0, 1, 0.16, TIRE, 0.08], [0.36, 0.62, 0.56, HUES.alloy, 0.1], [0.05, 0.22, 0.2, color, 0.1], [0.7, 0.96, 0.28, color, 0.12],
    [0.3, 0.56, 0.4, color, 0.2], [0.54, 0.82, 0.34, TIRE, 0.16], [0.26, 0.295, 0.9, TIRE, 0.04],
  ],
  sled: (color) => [
    [0, 0.36, 0.1, TIRE, 0.05, 0.38], [0.2, 0.23, 0.76, HUES.zinc, 0.02], [0.45, 1, 0.4, darken(color, 0.3), 0.06],
    [0.08, 0.52, 0.62, color, 0.28], [0.3, 0.39, 0.46, HUES.glass, 0.1], [0.52, 0.88, 0.28, TIRE, 0.12], [0.44, 0.465, 0.66, TIRE, 0.03],
  ],
  furniture: (color) => [
    [0.02, 0.18, 0.46, CARDBOARD, 0.02, 0.25], [0.19, 0.32, 0.46, darken(CARDBOARD, 0.12), 0.02, 0.25], [0.02, 0.32, 0.06, lighten(CARDBOARD, 0.55), 0, 0.25],
    [0.34, 0.86, 0.7, darken(color, 0.18), 0.1], [0.41, 0.595, 0.52, lighten(color, 0.2), 0.06], [0.605, 0.79, 0.52, lighten(color, 0.2), 0.06],
    [0.88, 0.98, 0.24, '#fff3c9', 0.12],
  ],
  lumber: (color) => [
    [0, 1, 1, darken(color, 0.35), 0.02], [0.005, 0.995, 0.17, lighten(color, 0.6), 0.01],
    [0.005, 0.995, 0.17, lighten(color, 0.5), 0.01, 0.2], [0.005, 0.995, 0.17, lighten(color, 0.6), 0.01, 0.4],
  ],
  crate: (color) => [
    [0.03, 0.97, 1, darken(color, 0.35), 0.03], [0.06, 0.94, 0.29, color, 0.01], [0.06, 0.94, 0.29, color, 0.01, 0.32],
    [0.06, 0.16, 0.94, lighten(color, 0.45), 0.01], [0.84, 0.94, 0.94, lighten(color, 0.45), 0.01],
  ],
};

/** One item from above, facing left, that fills the `row` along the deck and the `column` across it. */
export function drawTopCargo(figure, { row, column }) {
  const centerY = column.start + column.size / 2;
  return TOP_PARTS[figure](CARGO_FIGURES[figure].color).map(
    ([start, end, width, color, radius, offset]) =>
      (offset ? [-offset, offset] : [0]).map((shift) =>
        rect(
          row.start + row.size * start,
          centerY + column.size * (shift - width / 2),
          row.size * (end - start),
          column.size * width,
          color,
          Math.min(column.size * radius, (row.size * (end - start)) / 2),
        ),
      ),
  );
}
