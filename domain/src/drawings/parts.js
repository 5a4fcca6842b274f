import { darken, HUES, lighten } from './inks.js';
import { circle, line, place, rect, ring, shape, spread } from './svg.js';

// Every vehicle faces left and stands on the same ground, so any two can be hitched.
export const GROUND_Y = 112;
const DECK_Y = 85;
export const BUMPER_HITCH = { x: 10 };
const WHEEL_RADIUS = 13;
const AXLE_Y = GROUND_Y - WHEEL_RADIUS;

export const wheel = (x, y, radius, { ink, rim = HUES.white }) =>
  place({ x, y, scale: radius / WHEEL_RADIUS }, [
    circle(0, 0, 13, ink.tireEdge),
    circle(0, 0, 11.5, '#1b1c20'),
    ring(0, 0, 10, '#30333a', 0.7),
    circle(0, 0, 7.6, rim),
    circle(0, 0, 6.5, darken(rim, 0.14)),
    spread(0, 300, 6).map((turn) => place({ turn }, circle(0, -4.6, 1.05, darken(rim, 0.7)))),
    circle(0, 0, 2.6, lighten(rim, 0.3)),
    circle(0, 0, 1.4, HUES.zinc),
  ]);

export const wheels = (axles, style) => axles.map((x) => wheel(x, AXLE_Y, WHEEL_RADIUS, style));

export function fenderedWheels(axles, style, color = HUES.alloy) {
  const arch = `M${axles[0] - 18} 97l3.5-10q2-5 8-5H${axles.at(-1) + 6.5}q6 0 8 5l3.5 10`;
  return [
    shape(`${arch}z`, '#121317'),
    wheels(axles, style),
    line(arch, darken(color, 0.25), 4),
    place({ y: -0.7 }, line(arch, color, 3)),
  ];
}

const drawJack = (x, { hitched }) => [
  rect(x - 1.3, 90, 2.6, hitched ? 10 : 21, HUES.alloy),
  rect(x - 5, hitched ? 99 : 109.6, 10, 2.4, HUES.zinc, 1),
  rect(x - 2.2, 72, 4.4, 25, HUES.zinc, 1.2),
  line(`M${x} 73v-4h6v-3`, HUES.zinc, 1.6),
];

export const tongue = (toX, style) => [
  line('M13 93q5 12 14 0', HUES.zinc, 1.1),
  rect(16, 87.5, toX - 14, 5.5, style.ink.steel),
  shape('M5 92v-2.5a5 5 0 0 1 9.5-2.5H23v6.5H14l-1-1.5z', HUES.zinc),
  line('M14 85.5l7-2', HUES.zinc, 1.6),
  drawJack(31, style),
];

const lamp = (x, y, width, height, color) => [
  rect(x, y, width, height, color, 1.4),
  rect(x + 1, y + 0.7, width - 2.6, 0.9, lighten(color, 0.55), 0.45),
];
export const markerLight = (x, y) => lamp(x, y, 6, 3.2, HUES.amber);
export const tailLight = (x, y) => lamp(x, y, 6, 3.2, HUES.red);
export const tallTailLight = (x, y) => lamp(x, y, 3.6, 11, HUES.red);

export const reflectiveTape = (x, y, count) =>
  Array.from({ length: count }, (_, index) => [
    rect(x + index * 17, y, 5.5, 1.8, HUES.red),
    rect(x + index * 17 + 5.5, y, 5.5, 1.8, HUES.white),
  ]);

/** A plank floor on a steel channel, lit at both ends. */
export const deck = (left, right, color, top = DECK_Y) => [
  rect(left + 1, top - 1, right - left - 2, 4, HUES.wood, 0.8),
  rect(left, top + 2, right - left, 8, color, 1.2),
  rect(left, top + 8.4, right - left, 1.6, darken(color, 0.3), 0.8),
  markerLight(left + 3, top + 4),
  tailLight(right - 9, top + 4),
];

export const strap = (path) => line(path, HUES.amber, 1.7);

export const tongueBox = (x) => [
  shape(`M${x} 88v-10l3-4h13v14z`, HUES.alloy),
  line(`M${x + 1} 79h14`, HUES.zinc, 0.9),
  rect(x + 6.5, 78, 3, 3.6, HUES.black, 0.8),
];

export const sideDoor = (x, y, width, height, color) => [
  rect(x, y, width, height, darken(color, 0.32), 3.5),
  rect(x + 1.2, y + 1.2, width - 2.4, height - 2.4, lighten(color, 0.12), 2.6),
  rect(x + width - 8, y + height / 2, 5, 2.8, HUES.black, 1),
  [0.2, 0.75].map((share) => rect(x - 1, y + height * share, 4, 2.6, HUES.zinc, 0.8)),
];
