import { AXLE_DECK_SHARE, TONGUE_LENGTH_FT } from '../../loads/index.js';
import { BUMPER_HITCH } from '../parts.js';
import { CARGO_FIGURES } from './sideCargo.js';

/** At this scale the shared wheel is a 26-inch tire. */
const UNITS_PER_FOOT = 12;
export const STRAP_COLOR = '#f0562e';
/** Where straps cross a stack, as shares of its length. */
export const OVER_STRAP_SHARES = [0.2, 0.7];

const AXLE_SPACING = 29;
const REAR_MARGIN = 20;
// Keeps a short trailer from being magnified.
const MIN_CANVAS_WIDTH = 230;
const MAX_SINGLE_AXLE_PAYLOAD_LB = 3000;

/** Positions along the trailer, shared by its side and top views so that the two line up. */
export function layOutTrailer({ lengthFt, axles, capacityLb }) {
  const front = BUMPER_HITCH.x + TONGUE_LENGTH_FT * UNITS_PER_FOOT;
  const length = lengthFt * UNITS_PER_FOOT;
  const rear = front + length;
  const axleX = front + length * AXLE_DECK_SHARE;
  const axleCount = axles ?? (capacityLb > MAX_SINGLE_AXLE_PAYLOAD_LB ? 2 : 1);
  const canvasWidth = Math.max(rear + REAR_MARGIN, MIN_CANVAS_WIDTH);
  return {
    front,
    rear,
    length,
    axleX,
    wheelXs: Array.from(
      { length: axleCount },
      (_, index) => axleX + (index - (axleCount - 1) / 2) * AXLE_SPACING,
    ),
    canvasWidth,
    offsetX: (canvasWidth - rear - REAR_MARGIN) / 2,
  };
}

const DEFAULT_CARGO_LENGTH_FT = 4;

/** The cargo's extent along the deck, centered on the band as far as the deck allows. */
export function layOutCargo({ front, rear, axleX }, { load, band, cargo }) {
  const { massCenterShare = 0.5 } = CARGO_FIGURES[cargo.figure];
  const length = (load.lengthFt ?? DEFAULT_CARGO_LENGTH_FT) * UNITS_PER_FOOT;
  const [bandStart, bandEnd] = [band.maxFt, band.minFt].map(
    (feet) => axleX - feet * UNITS_PER_FOOT,
  );
  const start = Math.max(
    front,
    Math.min((bandStart + bandEnd) / 2 - length * massCenterShare, rear - length),
  );
  return { start, length, bandStart, bandEnd };
}

/** Splits an extent into `count` equal cells, each `{ start, size }`. */
export const splitExtent = (start, size, count) =>
  Array.from({ length: count }, (_, index) => ({
    start: start + (size * index) / count,
    size: size / count,
  }));
